import type { LngLat, MapSource } from '@/lib/map/types';
import { COLORS } from '@/lib/theme/colors';
import { buildFeatureCollection, buildPointFeature } from './features';

// The blue that phones use for "you are here", in both color schemes.
const POSITION_COLOR = '#1A73E8';

export function buildPositionSource(position: LngLat | null): MapSource {
  return {
    id: 'position',
    data: buildFeatureCollection(position ? [buildPointFeature(position)] : []),
    layers: [
      {
        id: 'position-halo',
        type: 'circle',
        beforeId: 'campground-clusters',
        paint: { 'circle-radius': 18, 'circle-color': POSITION_COLOR, 'circle-opacity': 0.18 },
      },
      {
        id: 'position-dot',
        type: 'circle',
        beforeId: 'campground-clusters',
        paint: {
          'circle-radius': 6,
          'circle-color': POSITION_COLOR,
          'circle-stroke-color': COLORS.light.surface,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
