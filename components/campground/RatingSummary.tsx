import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { describeRating, NO_RATINGS_LABEL } from '@/lib/format/rating';

export function RatingSummary({ rating, ratingCount }: { rating: number; ratingCount: number }) {
  if (ratingCount === 0) {
    return (
      <Text variant="caption" color="textMuted">
        {NO_RATINGS_LABEL}
      </Text>
    );
  }
  return (
    <Row gap="xs" accessible role="img" aria-label={describeRating({ rating, ratingCount })}>
      <Icon name="star" size={13} color="star" />
      <Text variant="supportStrong">{rating.toFixed(1)}</Text>
      <Text variant="support" color="textSecondary">
        ({ratingCount.toLocaleString('en-US')})
      </Text>
    </Row>
  );
}
