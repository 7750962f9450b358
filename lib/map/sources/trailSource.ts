import type { Trail } from '@/lib/catalog/types';
import { MAP_COLORS } from '@/lib/map/mapColors';
import type { MapSource } from '@/lib/map/types';
import type { ColorScheme } from '@/lib/theme/colors';
import { decodeRoute } from '@/lib/trails/decodeRoute';
import { buildFeatureCollection } from './features';

export function buildTrailSource(trails: Pick<Trail, 'routePolylines'>[], scheme: ColorScheme): MapSource {
  const colors = MAP_COLORS[scheme];
  // Beneath the labels, so that a line never strikes through a name.
  const base = {
    type: 'line',
    beforeId: 'water-labels',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  return {
    id: 'trails',
    data: buildFeatureCollection(
      trails
        .filter((trail) => trail.routePolylines.length > 0)
        .map((trail) => ({
          type: 'Feature',
          properties: {},
          geometry: { type: 'MultiLineString', coordinates: decodeRoute(trail) },
        })),
    ),
    layers: [
      {
        ...base,
        id: 'trail-casings',
        minzoom: 6,
        paint: { 'line-color': colors.land, 'line-width': ['interpolate', ['linear'], ['zoom'], 6, 3.5, 11, 7] },
      },
      {
        ...base,
        id: 'trail-lines',
        minzoom: 3,
        paint: {
          'line-color': colors.trail,
          'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.8, 6, 2.2, 11, 4],
        },
      },
    ],
  };
}
