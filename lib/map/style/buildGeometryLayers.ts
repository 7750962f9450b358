import type { LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-react-native';
import { layers as buildProtomapsLayers, namedFlavor, type Flavor } from '@protomaps/basemaps';
import { MAP_COLORS } from '@/lib/map/mapColors';
import type { ColorScheme } from '@/lib/theme/colors';

type LineWidth = NonNullable<LineLayerSpecification['paint']>['line-width'];

/** Overview zooms need wider lines than Protomaps draws for a street map. */
const LINE_WIDTHS: Record<string, LineWidth> = {
  roads_highway: ['interpolate', ['exponential', 1.3], ['zoom'], 4, 0.4, 7, 1.3, 10, 2.6, 16, 9],
  roads_major: ['interpolate', ['exponential', 1.3], ['zoom'], 5, 0.3, 8, 1.2, 10, 2.2, 16, 7],
  water_river: ['interpolate', ['exponential', 1.4], ['zoom'], 5, 0.5, 10, 1.8, 16, 7],
  boundaries: ['interpolate', ['linear'], ['zoom'], 3, 0.5, 9, 1.1],
};

function buildFlavor(scheme: ColorScheme): Flavor {
  const { land, water, park, road, roadCasing, highway, boundary } = MAP_COLORS[scheme];
  return {
    ...namedFlavor(scheme),
    landcover: undefined,
    earth: land,
    water,
    park_a: park,
    park_b: park,
    wood_a: park,
    wood_b: park,
    minor_a: road,
    minor_b: road,
    major: road,
    major_casing_early: roadCasing,
    major_casing_late: roadCasing,
    highway,
    highway_casing_early: roadCasing,
    highway_casing_late: roadCasing,
    boundaries: boundary,
  };
}

function buildGroundLayers(scheme: ColorScheme): LayerSpecification[] {
  return [
    {
      id: 'urban',
      type: 'fill',
      source: 'basemap',
      'source-layer': 'landuse',
      filter: ['==', ['get', 'kind'], 'residential'],
      paint: { 'fill-color': MAP_COLORS[scheme].urban },
    },
    {
      id: 'relief',
      type: 'raster',
      source: 'relief',
      maxzoom: 7,
      paint: {
        'raster-opacity': ['interpolate', ['linear'], ['zoom'], 3, 0.5, 7, 0],
        'raster-brightness-max': scheme === 'dark' ? 0.25 : 1,
      },
    },
  ];
}

/** Returns the land, water, road and boundary layers of the `basemap` and `relief` sources. */
export function buildGeometryLayers(scheme: ColorScheme): LayerSpecification[] {
  const protomapsLayers = buildProtomapsLayers('basemap', buildFlavor(scheme)) as LayerSpecification[];
  return protomapsLayers.flatMap((layer): LayerSpecification[] => {
    // The style has its own background, beneath the grid.
    if (layer.type === 'background') return [];
    if (layer.id === 'earth') return [layer, ...buildGroundLayers(scheme)];
    const lineWidth = LINE_WIDTHS[layer.id];
    if (layer.type !== 'line' || !lineWidth) return [layer];
    return [{ ...layer, minzoom: 0, paint: { ...layer.paint, 'line-width': lineWidth } }];
  });
}
