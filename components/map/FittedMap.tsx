import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitCamera } from '@/lib/map/camera';
import type { Bounds, MapSource } from '@/lib/map/types';
import { useLayoutSize } from '@/lib/map/useLayoutSize';
import { ThemedMap } from './ThemedMap';

export interface FittedMapProps {
  label: string;
  bounds: Bounds;
  sources: MapSource[];
  /** The closest zoom to fit to. Defaults to TOWN_ZOOM. */
  maxZoom?: number;
}

const PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

/** A map that fills its parent and frames `bounds`. */
export function FittedMap({ bounds, maxZoom, ...props }: FittedMapProps & { isInteractive: boolean }) {
  const [layoutSize, handleLayout] = useLayoutSize();
  // A map is slow to create, so the screen around it appears first.
  const size = useDeferredValue(layoutSize);
  const [west, south, east, north] = bounds;
  const camera = useMemo(
    () => size && fitCamera([west, south, east, north], size, PADDING, maxZoom),
    [west, south, east, north, size, maxZoom],
  );
  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {camera && <ThemedMap camera={camera} {...props} />}
    </View>
  );
}
