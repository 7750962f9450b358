import type { Bounds, LngLat, MapCamera, Padding, Size } from './types';

export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 16;

/** The zoom that frames a town or a pin. The bundled basemap is sparse beyond it. */
export const TOWN_ZOOM = 10;

export const NORTH_AMERICA_CAMERA: MapCamera = { center: [-96, 40], zoom: 2.2 };

const NO_PADDING: Padding = { top: 0, right: 0, bottom: 0, left: 0 };
const TILE_SIZE = 512;
const EARTH_CIRCUMFERENCE_MILES = 24_901;

/** Converts to Web Mercator coordinates, in which the world is a unit square and y grows southward. */
function projectPoint([lon, lat]: LngLat): [x: number, y: number] {
  return [lon / 360 + 0.5, 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI)];
}

function unprojectPoint(x: number, y: number): LngLat {
  return [(x - 0.5) * 360, (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI];
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/**
 * Returns the camera that fits `bounds` inside `padding`, zoomed no closer than `maxZoom`. MapLibre Native's own
 * `fitBounds` has no zoom limit, and its padding persists into later moves.
 */
export function fitCamera(
  [west, south, east, north]: Bounds,
  size: Size,
  padding: Padding,
  maxZoom = TOWN_ZOOM,
): MapCamera {
  const [left, top] = projectPoint([west, north]);
  const [right, bottom] = projectPoint([east < west ? east + 360 : east, south]);
  const width = Math.max(size.width - padding.left - padding.right, 1);
  const height = Math.max(size.height - padding.top - padding.bottom, 1);
  const fittedZoom = Math.log2(Math.min(width / (right - left), height / (bottom - top)) / TILE_SIZE);
  const zoom = Math.min(Math.max(fittedZoom, MIN_ZOOM), maxZoom);
  const worldSize = getWorldSize(zoom);
  const centerX = (left + right + (padding.right - padding.left) / worldSize) / 2;
  const centerY = (top + bottom + (padding.bottom - padding.top) / worldSize) / 2;
  return { center: unprojectPoint(centerX, centerY), zoom };
}

/** Returns the bounds that `camera` shows inside `padding`. */
export function getVisibleBounds(camera: MapCamera, size: Size, padding = NO_PADDING): Bounds {
  const [x, y] = projectPoint(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const toLngLat = (left: number, top: number) =>
    unprojectPoint(x + (left - size.width / 2) / worldSize, y + (top - size.height / 2) / worldSize);
  return [
    ...toLngLat(padding.left, size.height - padding.bottom),
    ...toLngLat(size.width - padding.right, padding.top),
  ];
}

export function getMilesPerPoint({ center, zoom }: MapCamera): number {
  return (EARTH_CIRCUMFERENCE_MILES * Math.cos((center[1] * Math.PI) / 180)) / getWorldSize(zoom);
}
