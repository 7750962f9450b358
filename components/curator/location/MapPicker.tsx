import { useState } from 'react';
import { Modal, View } from 'react-native';
import { MapAttribution } from '@/components/map/MapAttribution';
import { ThemedMap } from '@/components/map/ThemedMap';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { formatDegrees } from '@/lib/format/coordinates';
import { fitCamera } from '@/lib/map/camera';
import type { MapCamera, MapSource, Coordinates } from '@/lib/map/types';
import { useLayoutSize } from '@/lib/map/useLayoutSize';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { PlaceSearch } from './PlaceSearch';

interface MapPickerProps {
  initialCamera: MapCamera;
  sources: MapSource[];
  onPick: (coordinates: Coordinates) => void;
  onClose: () => void;
}

const PIN_SIZE = 48;
const PLACE_PADDING = { top: GUTTER, right: GUTTER, bottom: GUTTER, left: GUTTER };

/** A full-screen map that moves beneath a fixed pin. */
export function MapPicker({ initialCamera, sources, onPick, onClose }: MapPickerProps) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const [targetCamera, setTargetCamera] = useState(initialCamera);
  const [{ center, zoom }, setCurrentCamera] = useState(initialCamera);
  const [lon, lat] = center;

  function moveCamera(camera: MapCamera) {
    setTargetCamera(camera);
    setCurrentCamera(camera);
  }

  function confirmLocation() {
    onPick({ lat, lon });
    onClose();
  }

  return (
    <Modal
      aria-label="Pick on map"
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenHeader title="Pick on map" onBack={onClose} />
        <View style={styles.map} onLayout={handleLayout}>
          <ThemedMap
            label="Map for picking the location"
            camera={targetCamera}
            sources={sources}
            onCameraChange={setCurrentCamera}
            onPress={(point) => moveCamera({ center: point, zoom })}
          />
          <View style={styles.pinLayer}>
            <View style={styles.pinTip} />
            <View style={styles.pin}>
              <Icon name="location-sharp" size={PIN_SIZE} />
            </View>
          </View>
          <View style={styles.attribution}>
            <MapAttribution />
          </View>
          <PlaceSearch onSelect={(bounds) => size && moveCamera(fitCamera(bounds, size, PLACE_PADDING))} />
        </View>
        <ActionBar>
          <View>
            <Text variant="headline" align="center">
              {formatDegrees(lat)}, {formatDegrees(lon)}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              Drag or tap the map to put the pin on the entrance.
            </Text>
          </View>
          <Button label="Use this location" onPress={confirmLocation} />
        </ActionBar>
      </Screen>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { backgroundColor: colors.surfaceMuted, flex: 1 },
  pinLayer: { alignItems: 'center', inset: 0, justifyContent: 'center', pointerEvents: 'none', position: 'absolute' },
  pin: { position: 'absolute', transform: [{ translateY: -PIN_SIZE / 2 }] },
  pinTip: { backgroundColor: colors.accent, borderRadius: RADIUS.pill, height: 6, width: 6 },
  attribution: { bottom: SPACING.sm, left: GUTTER, position: 'absolute' },
}));
