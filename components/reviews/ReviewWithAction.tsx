import { router } from 'expo-router';
import { IconButton } from '@/components/ui/IconButton';
import type { Review } from '@/lib/reviews/types';
import { ReviewRow } from './ReviewRow';

interface ReviewWithActionProps {
  review: Review;
  isOwn: boolean;
  onReport: (review: Review) => void;
}

/** A review that its author can edit and any other reader can report. */
export function ReviewWithAction({ review, isOwn, onReport }: ReviewWithActionProps) {
  const action = isOwn ? (
    <IconButton
      icon="create-outline"
      label="Edit this review"
      color="accent"
      onPress={() => router.push(`/campground/${review.campgroundId}/review`)}
    />
  ) : (
    <IconButton
      icon="ellipsis-horizontal"
      label={`Report the review by ${review.author}`}
      color="textMuted"
      onPress={() => onReport(review)}
    />
  );
  return <ReviewRow review={review} isOwn={isOwn} action={action} />;
}
