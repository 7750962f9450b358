import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Campground } from '@/lib/catalog/types';
import { formatCount } from '@/lib/format/count';
import { describeRating, NO_RATINGS_LABEL } from '@/lib/format/rating';
import { STAR_VALUES } from '@/lib/reviews/reviewForm';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { Stars } from './Stars';

const HISTOGRAM_ORDER = [...STAR_VALUES].reverse();

/** The average and the histogram of a campground's ratings. */
export function RatingOverview({ campground }: { campground: Campground }) {
  const styles = useStyles();
  const { rating, ratingCount, ratingHistogram } = campground;
  if (ratingCount === 0) {
    return (
      <ListRow
        leading={<IconTile icon="star-outline" />}
        title={NO_RATINGS_LABEL}
        titleVariant="headline"
        subtitle="Stayed here? Tell other riders how it was."
      />
    );
  }

  const bars = HISTOGRAM_ORDER.map((stars) => ({ stars, count: ratingHistogram?.[stars - 1] ?? 0 }));
  const histogramLabel = bars.map(({ stars, count }) => `${count} with ${formatCount(stars, 'star')}`).join(', ');

  return (
    <Row gap="xl" style={styles.overview}>
      <View accessible role="img" aria-label={describeRating(campground)} style={styles.average}>
        <Text variant="display" style={styles.figure}>
          {rating.toFixed(1)}
        </Text>
        <Stars rating={rating} />
        <Text variant="caption" color="textMuted">
          {formatCount(ratingCount, 'review')}
        </Text>
      </View>
      <View accessible role="img" aria-label={histogramLabel} style={styles.histogram}>
        {bars.map(({ stars, count }) => (
          <Row key={stars}>
            <Text variant="caption" color="textMuted" style={styles.barLabel}>
              {stars}
            </Text>
            <View style={styles.track}>
              {count > 0 && <View style={[styles.fill, { width: `${(count / ratingCount) * 100}%` }]} />}
            </View>
          </Row>
        ))}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overview: { padding: SPACING.lg },
  average: { alignItems: 'center', gap: 2 },
  figure: { fontSize: 52, lineHeight: 56 },
  histogram: { flex: 1, gap: 1 },
  barLabel: { fontVariant: ['tabular-nums'] },
  track: { backgroundColor: colors.surfaceMuted, borderRadius: RADIUS.pill, flex: 1, height: 6 },
  fill: { backgroundColor: colors.star, borderRadius: RADIUS.pill, height: 6, minWidth: 6 },
}));
