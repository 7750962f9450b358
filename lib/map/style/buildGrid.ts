import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection, Position } from 'geojson';

/** Each zoom range has the line spacing that keeps a few cells on screen. */
const GRID_LEVELS = [
  { stepDegrees: 10, minzoom: 0, maxzoom: 4.5 },
  { stepDegrees: 1, minzoom: 4.5, maxzoom: 7.5 },
  { stepDegrees: 0.2, minzoom: 7.5, maxzoom: 24 },
];

const MAX_LATITUDE = 80;

function buildRange(limit: number, step: number): number[] {
  return Array.from({ length: (2 * limit) / step + 1 }, (_, index) => Math.round((index * step - limit) * 10) / 10);
}

function buildLines(stepDegrees: number): Position[][] {
  const meridians = buildRange(180, stepDegrees).map((lon) => [-MAX_LATITUDE, MAX_LATITUDE].map((lat) => [lon, lat]));
  const parallels = buildRange(MAX_LATITUDE, stepDegrees).map((lat) => [-180, 180].map((lon) => [lon, lat]));
  return [...meridians, ...parallels];
}

export const GRID_DATA: FeatureCollection = {
  type: 'FeatureCollection',
  features: GRID_LEVELS.map(({ stepDegrees }) => ({
    type: 'Feature',
    properties: { stepDegrees },
    geometry: { type: 'MultiLineString', coordinates: buildLines(stepDegrees) },
  })),
};

export function buildGridLayers(color: string): LayerSpecification[] {
  return GRID_LEVELS.map(({ stepDegrees, ...zoomRange }) => ({
    id: `grid-${stepDegrees}`,
    type: 'line',
    source: 'grid',
    ...zoomRange,
    filter: ['==', ['get', 'stepDegrees'], stepDegrees],
    paint: { 'line-color': color },
  }));
}
