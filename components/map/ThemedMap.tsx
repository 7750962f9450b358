import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { buildMapStyle } from '@/lib/map/style/buildMapStyle';
import type { MapViewProps } from '@/lib/map/types';
import { useServices } from '@/lib/services/ServicesContext';
import { DURATION_MS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

type ThemedMapProps = Omit<MapViewProps, 'mapStyle' | 'cameraDurationMs' | 'isInteractive'> & {
  isInteractive?: boolean;
};

/** The platform's map renderer in the current theme's style. It fills its parent. */
export function ThemedMap({ isInteractive = true, ...props }: ThemedMapProps) {
  const { MapView, apiBaseUrl } = useServices();
  const { scheme } = useTheme();
  const mapStyle = useMemo(() => buildMapStyle(scheme, apiBaseUrl), [scheme, apiBaseUrl]);
  const cameraDurationMs = useReducedMotion() ? 0 : DURATION_MS.camera;
  return <MapView mapStyle={mapStyle} cameraDurationMs={cameraDurationMs} isInteractive={isInteractive} {...props} />;
}
