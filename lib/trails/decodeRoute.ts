import { decode } from '@mapbox/polyline';
import type { LngLat } from '@/lib/map/types';

/** Returns the parts of a trail's route, or none for a trail without one. */
export function decodeRoute({ routePolylines }: { routePolylines: string[] }): LngLat[][] {
  return routePolylines.map((polyline) => decode(polyline).map(([lat, lon]): LngLat => [lon, lat]));
}
