import { router } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTown } from '@/lib/catalog/formatTown';
import { HOOKUPS } from '@/lib/catalog/hookups';
import type { CatalogEntry } from '@/lib/catalog/types';
import { formatDistance } from '@/lib/format/distance';
import { joinDetails } from '@/lib/format/joinDetails';
import { describeRating } from '@/lib/format/rating';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { SURFACE_LABELS } from '@/lib/trails/surfaces';
import { CampgroundTile } from './CampgroundTile';
import { HookupBadge } from './HookupBadge';
import { RatingSummary } from './RatingSummary';

interface CampgroundCardProps {
  entry: CatalogEntry;
  milesFromCenter?: number;
  style?: StyleProp<ViewStyle>;
}

/** A campground's summary on the map and in lists. It opens Detail. */
export function CampgroundCard({ entry, milesFromCenter, style }: CampgroundCardProps) {
  const styles = useStyles();
  const units = useUnits();
  const { campground, connectedMiles } = entry;
  const [trail] = entry.directTrails;
  const location = joinDetails([
    formatTown(campground),
    milesFromCenter !== undefined && `${formatDistance(milesFromCenter, units)} from map center`,
  ]);
  const label = joinDetails(
    [
      campground.name,
      location,
      HOOKUPS[campground.hookup].label,
      `About ${formatDistance(connectedMiles, units)} of connected trail`,
      describeRating(campground),
      campground.accessibleRestroom && 'Accessible restroom',
    ],
    '. ',
  );

  return (
    <View style={[styles.card, style]}>
      <Touchable aria-label={label} onPress={() => router.push(`/campground/${campground.id}`)} style={styles.content}>
        <CampgroundTile entry={entry} />
        <View style={styles.details}>
          <Text variant="headline" numberOfLines={2}>
            {campground.name}
          </Text>
          <Text variant="support" color="textSecondary" numberOfLines={2}>
            {location}
          </Text>
          {trail && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {joinDetails([SURFACE_LABELS[trail.surface], trail.name])}
            </Text>
          )}
          <Row wrap style={styles.badges}>
            <HookupBadge hookup={campground.hookup} />
            <RatingSummary rating={campground.rating} ratingCount={campground.ratingCount} />
            {campground.accessibleRestroom && <Icon name="wheelchair" size={16} color="textSecondary" />}
          </Row>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderColor: colors.border, borderRadius: RADIUS.card, borderWidth: 1 },
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  details: { flex: 1, gap: 1 },
  badges: { marginTop: 3 },
}));
