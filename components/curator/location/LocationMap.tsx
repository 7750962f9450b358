import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ThemedMap } from '@/components/map/ThemedMap';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import type { CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';
import { useFormCoordinates, useSetFormCoordinates } from '@/lib/curator/location/formCoordinates';
import { usePickerCamera } from '@/lib/curator/location/usePickerCamera';
import { buildSelectedPinSource } from '@/lib/map/sources/campgroundSources';
import { buildTrailSource } from '@/lib/map/sources/trailSource';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles, useTheme } from '@/lib/theme/useTheme';
import { MapPicker } from './MapPicker';

/** Previews the form's pin, and opens the map picker. */
export function LocationMap() {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const coordinates = useFormCoordinates();
  const setCoordinates = useSetFormCoordinates();
  const hookup = useWatch<CampgroundFormValues, 'hookup'>({ name: 'hookup' }) ?? 'none';
  const camera = usePickerCamera();

  const { trailsById } = useCatalogIndex();
  const trailSource = useMemo(() => buildTrailSource([...trailsById.values()], scheme), [trailsById, scheme]);
  const pinSource = useMemo(
    () => buildSelectedPinSource(coordinates ? { ...coordinates, hookup, id: 'edited', name: '' } : undefined, scheme),
    [coordinates, hookup, scheme],
  );

  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ThemedMap
          label="Campground location"
          camera={camera}
          sources={[trailSource, pinSource]}
          isInteractive={false}
        />
      </View>
      <Touchable aria-label="Pick on map" onPress={() => setIsPicking(true)} style={styles.overlay}>
        <Row style={styles.pill}>
          <Icon name="locate-outline" size={16} />
          <Text variant="supportStrong" maxFontSizeMultiplier={1.3}>
            Pick on map
          </Text>
        </Row>
      </Touchable>
      {isPicking && (
        <MapPicker
          initialCamera={camera}
          sources={[trailSource]}
          onPick={setCoordinates}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    height: 168,
    overflow: 'hidden',
  },
  overlay: { alignItems: 'flex-end', flex: 1, padding: SPACING.sm },
  pill: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
