import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatReviewAge } from '@/lib/reviews/formatReviewAge';
import type { Review } from '@/lib/reviews/types';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { Stars } from './Stars';

interface ReviewRowProps {
  review: Review;
  isOwn?: boolean;
  /** An `IconButton` for the top right corner. */
  action?: ReactNode;
}

/** One review, padded as a row of a `Card` with the `rows` layout. */
export function ReviewRow({ review, isOwn, action }: ReviewRowProps) {
  const styles = useStyles();
  const [initial] = review.author.toUpperCase();
  return (
    <View style={styles.review}>
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          <Text variant="headline" color="textSecondary" maxFontSizeMultiplier={1}>
            {initial}
          </Text>
        </View>
        <View style={styles.byline}>
          <Row wrap>
            <Text variant="headline" style={styles.author}>
              {review.author}
            </Text>
            {review.isCurator && <Badge label="Curator" tone="success" icon="shield-checkmark" />}
            {isOwn && <Badge label="You" tone="accent" />}
          </Row>
          <Row wrap>
            <Stars rating={review.rating} />
            <Text variant="caption" color="textMuted">
              {formatReviewAge(review.createdAt)}
            </Text>
          </Row>
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      {review.text ? <Text color="textSecondary">{review.text}</Text> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  review: { gap: SPACING.sm, padding: SPACING.lg },
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADIUS.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  byline: { flex: 1, gap: 2 },
  author: { flexShrink: 1, maxWidth: '100%' },
  action: { alignSelf: 'flex-start', marginHorizontal: -SPACING.sm, marginVertical: -2 },
}));
