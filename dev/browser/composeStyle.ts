import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapViewProps } from '@/lib/map/types';

/** Merges the app's sources and layers into the base style, as MapLibre Native does with its child components. */
export function composeStyle({ mapStyle, sources }: Pick<MapViewProps, 'mapStyle' | 'sources'>): StyleSpecification {
  const baseStyle = mapStyle as StyleSpecification;
  const style = { ...baseStyle, sources: { ...baseStyle.sources }, layers: [...baseStyle.layers] };
  for (const { id, data, layers, clustering } of sources) {
    style.sources[id] = { type: 'geojson', data, ...clustering };
    for (const { beforeId, ...layer } of layers) {
      const index = beforeId ? style.layers.findIndex((other) => other.id === beforeId) : style.layers.length;
      style.layers.splice(index, 0, { ...layer, source: id } as LayerSpecification);
    }
  }
  return style;
}
