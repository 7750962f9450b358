import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { MAP_COLORS } from '@/lib/map/mapColors';
import type { ColorScheme } from '@/lib/theme/colors';
import { buildGeometryLayers } from './buildGeometryLayers';
import { buildGridLayers, GRID_DATA } from './buildGrid';
import { buildLabelLayers } from './buildLabelLayers';

export const MAP_ATTRIBUTION = '© OpenStreetMap contributors, Natural Earth, GeoNames';

/** Builds the bundled style. The grid lies beneath the tile layers, so it shows exactly where no tile has loaded. */
export function buildMapStyle(scheme: ColorScheme, apiBaseUrl: string): StyleSpecification {
  const colors = MAP_COLORS[scheme];
  return {
    version: 8,
    name: `Rackless ${scheme}`,
    glyphs: `${apiBaseUrl}/map/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      grid: { type: 'geojson', data: GRID_DATA },
      basemap: { type: 'vector', url: `${apiBaseUrl}/map/basemap.json` },
      relief: { type: 'raster', url: `${apiBaseUrl}/map/relief.json`, tileSize: 512 },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': colors.land } },
      ...buildGridLayers(colors.grid),
      ...buildGeometryLayers(scheme),
      ...buildLabelLayers(colors),
    ],
  };
}
