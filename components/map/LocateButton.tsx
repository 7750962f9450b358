import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/lib/feedback/toast';
import { LOCATION_FAILURE_MESSAGES, locateDevice, useLocationPermissionStore } from '@/lib/location/locationStore';
import { moveMap } from '@/lib/map/mapStore';
import { useTheme } from '@/lib/theme/useTheme';

// About an hour's drive across.
const LOCATE_ZOOM = 8;

export function LocateButton() {
  const { colors } = useTheme();
  const isDenied = useLocationPermissionStore((state) => state.isDenied);
  const [isLocating, setIsLocating] = useState(false);

  async function handlePress() {
    setIsLocating(true);
    const result = await locateDevice().finally(() => setIsLocating(false));
    if (result.failure) showToast(LOCATION_FAILURE_MESSAGES[result.failure]);
    else moveMap({ center: result.position, zoom: LOCATE_ZOOM });
  }

  if (isDenied) return null;
  return (
    <View>
      <IconButton
        icon="navigate-outline"
        label="Show my location"
        variant="floating"
        color={isLocating ? 'surface' : 'text'}
        disabled={isLocating}
        onPress={handlePress}
      />
      {isLocating && <ActivityIndicator aria-label="Locating" color={colors.text} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
