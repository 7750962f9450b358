import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import { MAP_FONTS, type MapColors } from '@/lib/map/mapColors';

/** Returns the basemap's labels. Where two collide, the later layer wins. */
export function buildLabelLayers(colors: MapColors): SymbolLayerSpecification[] {
  const base = { type: 'symbol', source: 'basemap' } as const;
  const halo = { 'text-halo-color': colors.land, 'text-halo-width': 1.4 };
  return [
    {
      ...base,
      id: 'water-labels',
      'source-layer': 'water',
      minzoom: 4,
      filter: ['all', ['==', ['geometry-type'], 'Point'], ['has', 'name']],
      layout: { 'text-field': ['get', 'name'], 'text-font': MAP_FONTS.italic, 'text-size': 12, 'text-max-width': 7 },
      paint: { 'text-color': colors.waterLabel },
    },
    {
      ...base,
      id: 'road-numbers',
      'source-layer': 'roads',
      minzoom: 6.5,
      filter: ['has', 'ref'],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 360,
        'text-field': ['get', 'ref'],
        'text-font': MAP_FONTS.medium,
        'text-size': 10,
        'text-max-angle': 360,
        'text-padding': 16,
        'text-rotation-alignment': 'viewport',
      },
      paint: { 'text-color': colors.label, 'text-halo-color': colors.road, 'text-halo-width': 2.5 },
    },
    {
      ...base,
      id: 'region-labels',
      'source-layer': 'places',
      minzoom: 3.6,
      maxzoom: 7,
      filter: ['==', ['get', 'kind'], 'region'],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': MAP_FONTS.medium,
        'text-size': ['interpolate', ['linear'], ['zoom'], 4, 10, 7, 14],
        'text-letter-spacing': 0.1,
        'text-max-width': 7,
        'text-transform': 'uppercase',
      },
      paint: { ...halo, 'text-color': colors.regionLabel },
    },
    {
      ...base,
      id: 'town-labels',
      'source-layer': 'places',
      filter: ['==', ['get', 'kind'], 'locality'],
      layout: {
        'symbol-sort-key': ['-', 0, ['coalesce', ['get', 'population'], 0]],
        'text-field': ['get', 'name'],
        'text-font': MAP_FONTS.regular,
        'text-size': ['step', ['coalesce', ['get', 'population'], 0], 12, 20_000, 13, 500_000, 14],
        'text-max-width': 8,
        'text-padding': 6,
        // A label tries each offset in turn, which moves it out from under a pin.
        'text-variable-anchor-offset': [
          'center',
          [0, 0],
          'top',
          [0, 2],
          'bottom',
          [0, -2],
          'left',
          [2, 0],
          'right',
          [-2, 0],
        ],
      },
      paint: { ...halo, 'text-color': colors.label },
    },
  ];
}
