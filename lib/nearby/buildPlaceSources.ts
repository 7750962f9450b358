import { toLngLat } from '@/lib/map/geometry';
import { MAP_FONTS } from '@/lib/map/mapColors';
import { buildFeatureCollection, buildPointFeature, MARKER_IMAGE_SIZE } from '@/lib/map/sources/features';
import type { MapLayer, MapSource } from '@/lib/map/types';
import { COLORS, type ColorScheme } from '@/lib/theme/colors';
import type { NearbyPlace } from './useNearbyPlaces';

const MARKER_DIAMETER = 30;

/** Returns markers numbered like the list. A failed glyph request hides its whole source, so the text has its own. */
export function buildPlaceSources(places: NearbyPlace[], scheme: ColorScheme): MapSource[] {
  const data = buildFeatureCollection(
    places.map((place, index) => buildPointFeature(toLngLat(place), { number: index + 1 })),
  );
  const markerLayer: MapLayer = {
    id: 'place-markers',
    type: 'symbol',
    layout: {
      'icon-image': `cluster-${scheme}`,
      'icon-size': MARKER_DIAMETER / MARKER_IMAGE_SIZE,
      'icon-allow-overlap': true,
      // Where markers overlap, the nearest place is on top, and its number is the one that shows.
      'symbol-sort-key': ['-', 0, ['get', 'number']],
    },
  };
  const numberLayer: MapLayer = {
    id: 'place-numbers',
    type: 'symbol',
    layout: {
      'text-field': ['to-string', ['get', 'number']],
      'text-font': MAP_FONTS.medium,
      'text-size': 12,
      'symbol-sort-key': ['get', 'number'],
    },
    paint: { 'text-color': COLORS[scheme].background },
  };
  return [
    { id: 'places', data, layers: [markerLayer] },
    { id: 'place-text', data, layers: [numberLayer] },
  ];
}
