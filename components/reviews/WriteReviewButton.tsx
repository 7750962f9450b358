import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';

interface WriteReviewButtonProps {
  campgroundId: string;
  hasOwnReview: boolean;
  variant: 'primary' | 'text';
}

export function WriteReviewButton({ campgroundId, hasOwnReview, variant }: WriteReviewButtonProps) {
  return (
    <Button
      variant={variant}
      label={hasOwnReview ? 'Edit your review' : 'Write a review'}
      onPress={() => router.push(`/campground/${campgroundId}/review`)}
    />
  );
}
