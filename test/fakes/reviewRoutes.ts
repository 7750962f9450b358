import { randomUUID } from 'node:crypto';
import type { Review } from '@/lib/reviews/types';
import type { FakeApi } from './createFakeApi';

const PAGE_SIZE = 20;
export const OWN_REVIEW_PATH = '/campgrounds/{id}/reviews/mine';

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: randomUUID(),
    campgroundId: randomUUID(),
    rating: 5,
    text: 'Parked on Friday and never moved the truck.',
    author: 'Sample rider',
    isCurator: false,
    createdAt: '2026-06-15T12:00:00.000Z',
    ...overrides,
  };
}

/** Serves `otherReviews` of one campground in pages, after the user's own review once there is one. */
export function addReviewRoutes(api: FakeApi, otherReviews: Review[], initialOwnReview: Review | null = null) {
  let ownReview = initialOwnReview;

  api.handle('get', '/campgrounds/{id}/reviews', ({ query }) => {
    const reviews = ownReview ? [ownReview, ...otherReviews] : otherReviews;
    const start = Number(query.cursor ?? 0);
    const end = start + PAGE_SIZE;
    return { reviews: reviews.slice(start, end), nextCursor: end < reviews.length ? String(end) : null };
  });
  api.handle('get', OWN_REVIEW_PATH, () => ({ review: ownReview }));
  api.handle('put', OWN_REVIEW_PATH, ({ params, body }) => {
    ownReview = buildReview({ ...ownReview, ...body, campgroundId: params.id });
    return ownReview;
  });
  api.handle('delete', OWN_REVIEW_PATH, () => void (ownReview = null));
  api.handle('post', '/reports', () => undefined);
}
