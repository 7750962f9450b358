import { distance } from '@turf/distance';
import type { Bounds, LngLat, Coordinates } from './types';

export function toLngLat({ lat, lon }: Coordinates): LngLat {
  return [lon, lat];
}

export function calculateDistanceMiles(from: LngLat, to: LngLat): number {
  return distance(from, to, { units: 'miles' });
}

/** Returns the smallest bounds that contain `points`, which must not be empty. */
export function calculateBounds(points: LngLat[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of points) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

/** Also handles bounds that cross the antimeridian, whether `west` exceeds `east` or an edge exceeds 180 degrees. */
export function isInBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  const west = bounds[0];
  const east = bounds[2] < west ? bounds[2] + 360 : bounds[2];
  return lat >= bounds[1] && lat <= bounds[3] && (lon - west + 720) % 360 <= east - west + 1e-9;
}
