import { StyleSheet, View } from 'react-native';
import { RatingSummary } from '@/components/campground/RatingSummary';
import { OpenStatusBadge } from '@/components/hours/OpenStatusBadge';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatTown } from '@/lib/catalog/formatTown';
import type { CatalogEntry } from '@/lib/catalog/types';
import { listCampgroundStats } from '@/lib/detail/stats';
import { useDetailsAccess } from '@/lib/detail/useDetailsAccess';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { SPACING } from '@/lib/theme/tokens';
import { StatsCard } from './StatsCard';

/** The top of Detail: what a traveler needs to rule a campground in or out. */
export function CampgroundOverview({ entry, isListed }: { entry: CatalogEntry; isListed: boolean }) {
  const units = useUnits();
  const access = useDetailsAccess();
  const { campground } = entry;

  return (
    <View style={styles.overview}>
      <View style={styles.labels}>
        <Text role="heading" variant="display">
          {campground.name}
        </Text>
        <Row wrap gap="md">
          <RatingSummary rating={campground.rating} ratingCount={campground.ratingCount} />
          <Text variant="support" color="textSecondary" style={styles.town}>
            {formatTown({ town: campground.town, region: campground.regionName || campground.region })}
          </Text>
        </Row>
        {access === 'ready' && <OpenStatusBadge campground={campground} />}
      </View>
      {!isListed && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message="No longer listed. This is the copy saved with your bookmark, so check before you go."
        />
      )}
      <StatsCard stats={listCampgroundStats(entry, units)} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  labels: { gap: 6 },
  town: { flexShrink: 1 },
});
