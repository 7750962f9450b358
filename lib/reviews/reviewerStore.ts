import { z } from 'zod';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import type { Review } from './types';

const reviewerSchema = z.object({
  /** The display name of the latest review, which the next one starts with. */
  author: z.string().catch(''),
  hiddenReviewIds: z.array(z.string()).catch([]),
});

export const useReviewerStore = createPersistedStore('reviewer', reviewerSchema);

export function hideReview(reviewId: string): void {
  useReviewerStore.setState(({ hiddenReviewIds }) => ({ hiddenReviewIds: [...hiddenReviewIds, reviewId] }));
}

/** Returns `reviews` without those that were reported on this device. */
export function useVisibleReviews(reviews: Review[]): Review[] {
  const hiddenReviewIds = useReviewerStore((state) => state.hiddenReviewIds);
  return reviews.filter((review) => !hiddenReviewIds.includes(review.id));
}
