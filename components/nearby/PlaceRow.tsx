import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDistance, KILOMETERS_PER_MILE } from '@/lib/format/distance';
import { joinDetails } from '@/lib/format/joinDetails';
import type { NearbyPlace } from '@/lib/nearby/useNearbyPlaces';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

interface PlaceRowProps {
  place: NearbyPlace;
  /** The number on the place's map marker. */
  number: number;
  onPress: () => void;
}

export function PlaceRow({ place, number, onPress }: PlaceRowProps) {
  const styles = useStyles();
  const distance = formatDistance(place.distanceKm / KILOMETERS_PER_MILE, useUnits());
  const rating = place.rating?.toFixed(1);
  return (
    <Touchable
      aria-label={joinDetails([place.name, rating && `Rated ${rating} out of 5`, distance, 'Get directions'], '. ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.number}>
        <Text variant="supportStrong" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text variant="headline">{place.name}</Text>
        <Row gap="xs">
          {rating && <Icon name="star" size={13} color="star" />}
          <Text variant="support" color="textSecondary">
            {joinDetails([rating, distance])}
          </Text>
        </Row>
      </View>
      <Icon name="navigate-outline" color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  number: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADIUS.field,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  labels: { flex: 1 },
}));
