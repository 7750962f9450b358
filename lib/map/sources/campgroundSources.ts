import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { HOOKUPS } from '@/lib/catalog/hookups';
import type { Campground } from '@/lib/catalog/types';
import { MAX_ZOOM } from '@/lib/map/camera';
import { toLngLat } from '@/lib/map/geometry';
import { MAP_COLORS, MAP_FONTS } from '@/lib/map/mapColors';
import type { MapLayer, MapSource } from '@/lib/map/types';
import { COLORS, TONES, type ColorScheme } from '@/lib/theme/colors';
import { buildFeatureCollection, buildPointFeature, MARKER_IMAGE_SIZE } from './features';

export type MapPin = Pick<Campground, 'id' | 'name' | 'lat' | 'lon' | 'hookup'>;

// Clustering continues to the closest zoom, so campgrounds at one coordinate never hide each other.
const CLUSTERING = { cluster: true, clusterRadius: 48, clusterMaxZoom: MAX_ZOOM } as const;
const NAME_MIN_ZOOM = 9;

function buildPinData(pins: MapPin[]): FeatureCollection {
  return buildFeatureCollection(
    pins.map((pin) => buildPointFeature(toLngLat(pin), { id: pin.id, name: pin.name, hookup: pin.hookup })),
  );
}

/** Markers are symbols rather than circles, because only symbols push town labels aside. */
function buildPinLayout(scheme: ColorScheme, diameter: number): SymbolLayerSpecification['layout'] {
  return {
    'icon-image': ['concat', ['get', 'hookup'], `-${scheme}`],
    'icon-size': diameter / MARKER_IMAGE_SIZE,
    'icon-allow-overlap': true,
  };
}

function buildMarkerLayers(scheme: ColorScheme): MapLayer[] {
  const [small, medium, large] = [38 / MARKER_IMAGE_SIZE, 44 / MARKER_IMAGE_SIZE, 50 / MARKER_IMAGE_SIZE];
  return [
    {
      id: 'campground-clusters',
      type: 'symbol',
      filter: ['has', 'point_count'],
      layout: {
        'icon-image': `cluster-${scheme}`,
        'icon-size': ['step', ['get', 'point_count'], small, 10, medium, 50, large],
        'icon-allow-overlap': true,
      },
    },
    { id: 'campground-pins', type: 'symbol', filter: ['has', 'hookup'], layout: buildPinLayout(scheme, 36) },
  ];
}

function buildTextLayers(scheme: ColorScheme): MapLayer[] {
  const { full, partial, none } = HOOKUPS;
  return [
    {
      id: 'campground-counts',
      type: 'symbol',
      filter: ['has', 'point_count'],
      layout: {
        'text-field': ['to-string', ['get', 'point_count_abbreviated']],
        'text-font': MAP_FONTS.medium,
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': COLORS[scheme].background },
    },
    {
      id: 'campground-names',
      type: 'symbol',
      // Beneath the markers, so that names give way to them.
      beforeId: 'campground-clusters',
      minzoom: NAME_MIN_ZOOM,
      filter: ['has', 'hookup'],
      layout: {
        'text-field': [
          'format',
          ['get', 'name'],
          {},
          ['concat', '\n', ['match', ['get', 'hookup'], 'full', full.label, 'partial', partial.label, none.label]],
          { 'font-scale': 0.85, 'text-font': ['literal', MAP_FONTS.regular] },
        ],
        'text-font': MAP_FONTS.medium,
        'text-size': 12,
        'text-max-width': 9,
        'text-justify': 'auto',
        'text-radial-offset': 2.4,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      },
      paint: { 'text-color': COLORS[scheme].text, 'text-halo-color': MAP_COLORS[scheme].land, 'text-halo-width': 1.6 },
    },
  ];
}

/**
 * Returns clustered pins as two sources. A failed glyph request hides everything in its source, so the markers have a
 * source without text. Both cluster alike because they share their data and options.
 */
export function buildCampgroundSources(
  pins: MapPin[],
  scheme: ColorScheme,
  onPress?: MapSource['onPress'],
): MapSource[] {
  const data = buildPinData(pins);
  return [
    { id: 'campgrounds', data, clustering: CLUSTERING, layers: buildMarkerLayers(scheme), onPress },
    { id: 'campground-text', data, clustering: CLUSTERING, layers: buildTextLayers(scheme) },
  ];
}

/** Returns the enlarged pin. Its own source spares serializing every campground when the selection changes. */
export function buildSelectedPinSource(pin: MapPin | undefined, scheme: ColorScheme): MapSource {
  const haloColor = COLORS[scheme][TONES[HOOKUPS[pin?.hookup ?? 'none'].tone].foreground];
  return {
    id: 'selected-campground',
    data: buildPinData(pin ? [pin] : []),
    layers: [
      {
        id: 'selected-halo',
        type: 'circle',
        paint: { 'circle-radius': 30, 'circle-color': haloColor, 'circle-opacity': 0.25 },
      },
      { id: 'selected-pin', type: 'symbol', layout: buildPinLayout(scheme, 50) },
    ],
  };
}
