import type { Bounds, Coordinates } from '@/lib/map/types';
import type { MapRegion } from './types';

const NORTH_AMERICA_BOUNDS: Bounds = [-168, 18, -52, 71];
const OVERVIEW_MAX_ZOOM = 6;

// MapLibre downloads nothing from a source whose zoom range lies below the pack's: relief ends at 5, the basemap at 9.
const AREA_MIN_ZOOM = 5;
// Adds tiles only where the server has a street-level basemap.
const AREA_MAX_ZOOM = 12;

// Covers a day’s ride out and back: at least 24 miles in each direction, up to latitude 55.
const AREA_LAT_MARGIN = 0.4;
const AREA_LON_MARGIN = 0.7;
const MAX_MERCATOR_LAT = 85;

function buildRegion(apiBaseUrl: string, bounds: Bounds, minZoom: number, maxZoom: number): MapRegion {
  const styleUrl = `${apiBaseUrl}/map/offline-style.json`;
  return { key: [styleUrl, bounds, minZoom, maxZoom].join(' '), styleUrl, bounds, minZoom, maxZoom };
}

export function buildOverviewRegion(apiBaseUrl: string): MapRegion {
  return buildRegion(apiBaseUrl, NORTH_AMERICA_BOUNDS, 0, OVERVIEW_MAX_ZOOM);
}

/** Edges snap to tenths of a degree, so that a small correction of a pin keeps its pack. */
function snapEdge(degrees: number, limit: number): number {
  return Math.min(Math.max(Math.round(degrees * 10) / 10, -limit), limit);
}

export function buildAreaRegion(apiBaseUrl: string, { lat, lon }: Coordinates): MapRegion {
  const bounds: Bounds = [
    snapEdge(lon - AREA_LON_MARGIN, 180),
    snapEdge(lat - AREA_LAT_MARGIN, MAX_MERCATOR_LAT),
    snapEdge(lon + AREA_LON_MARGIN, 180),
    snapEdge(lat + AREA_LAT_MARGIN, MAX_MERCATOR_LAT),
  ];
  return buildRegion(apiBaseUrl, bounds, AREA_MIN_ZOOM, AREA_MAX_ZOOM);
}
