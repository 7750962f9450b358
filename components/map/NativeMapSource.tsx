import {
  GeoJSONSource,
  Layer,
  type GeoJSONSourceRef,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { memo, useRef } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import type { MapSource } from '@/lib/map/types';

/** Memoized, because `GeoJSONSource` serializes its data on every render. */
export const NativeMapSource = memo(function NativeMapSource({ source }: { source: MapSource }) {
  const { id, data, layers, clustering, onPress } = source;
  const sourceRef = useRef<GeoJSONSourceRef>(null);

  function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>) {
    // The press would otherwise also reach the map's own handler.
    event.stopPropagation();
    const { features, lngLat } = event.nativeEvent;
    if (sourceRef.current) onPress?.({ features, lngLat, clusters: sourceRef.current });
  }

  return (
    <GeoJSONSource ref={sourceRef} id={id} data={data} {...clustering} onPress={onPress && handlePress}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});
