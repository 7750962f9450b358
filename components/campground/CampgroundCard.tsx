import { router } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { BookmarkButton } from '@/components/bookmarks/BookmarkButton';
import { AreaStatusLabel } from '@/components/offline/AreaStatusLabel';
import { Badge } from '@/components/ui/Badge';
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
import { AREA_STATUS_LABELS, useAreaStatus } from '@/lib/offline/useAreaStatus';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { isPavedOrHard, SURFACE_LABELS } from '@/lib/trails/surfaces';
import { CampgroundTile } from './CampgroundTile';
import { HookupBadge } from './HookupBadge';
import { RatingSummary } from './RatingSummary';

const UNLISTED_LABEL = 'No longer listed';

interface CampgroundCardProps {
  entry: CatalogEntry;
  milesFromCenter?: number;
  /** False for a bookmark whose campground has left the catalog. */
  isListed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A campground's summary on the map and in lists. It opens Detail. */
export function CampgroundCard({ entry, milesFromCenter, isListed = true, style }: CampgroundCardProps) {
  const styles = useStyles();
  const units = useUnits();
  const { campground, connectedMiles } = entry;
  const areaStatus = useAreaStatus(campground);
  const trail = entry.directTrails.find(isPavedOrHard) ?? entry.directTrails[0];
  const town = formatTown(campground);
  const distance = milesFromCenter !== undefined && `${formatDistance(milesFromCenter, units)} from map center`;
  const facts = isListed
    ? [
        HOOKUPS[campground.hookup].label,
        `About ${formatDistance(connectedMiles, units)} of connected trail`,
        describeRating(campground),
        campground.accessibleRestroom && 'Accessible restroom',
        areaStatus && AREA_STATUS_LABELS[areaStatus],
      ]
    : [UNLISTED_LABEL];

  return (
    <View style={[styles.card, style]}>
      <Touchable
        aria-label={joinDetails([campground.name, town, distance, ...facts], '. ')}
        onPress={() => router.push(`/campground/${campground.id}`)}
        style={styles.content}
      >
        {isListed ? (
          <CampgroundTile entry={entry} />
        ) : (
          <View style={styles.unlistedTile}>
            <Icon name="eye-off-outline" size={24} color="textMuted" />
          </View>
        )}
        <View style={styles.details}>
          <Text variant="headline" color={isListed ? 'text' : 'textSecondary'} numberOfLines={3} style={styles.name}>
            {campground.name}
          </Text>
          <Row wrap style={styles.location}>
            <Text variant="support" color="textSecondary" style={styles.locationText}>
              {town}
            </Text>
            {distance && (
              <Text variant="caption" color="textMuted" style={styles.locationText}>
                {distance}
              </Text>
            )}
          </Row>
          {trail && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {joinDetails([SURFACE_LABELS[trail.surface], trail.name])}
            </Text>
          )}
          {isListed ? (
            <Row wrap style={styles.badges}>
              <HookupBadge hookup={campground.hookup} />
              <RatingSummary rating={campground.rating} ratingCount={campground.ratingCount} />
              {campground.accessibleRestroom && <Icon name="wheelchair" size={16} color="textSecondary" />}
            </Row>
          ) : (
            <Row style={styles.badges}>
              <Badge label={UNLISTED_LABEL} tone="warning" />
            </Row>
          )}
          {isListed && areaStatus && <AreaStatusLabel status={areaStatus} />}
        </View>
      </Touchable>
      <BookmarkButton entry={entry} style={styles.bookmark} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderColor: colors.border, borderRadius: RADIUS.card, borderWidth: 1 },
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  unlistedTile: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADIUS.field,
    height: 86,
    justifyContent: 'center',
    width: 74,
  },
  details: { flex: 1, gap: 1 },
  // Clears the bookmark's icon.
  name: { paddingRight: SPACING.xl },
  location: { alignItems: 'baseline', rowGap: 0 },
  locationText: { flexShrink: 1 },
  badges: { marginTop: 3 },
  bookmark: { position: 'absolute', right: 0, top: 0 },
}));
