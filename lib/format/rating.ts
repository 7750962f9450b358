import { formatCount } from './count';

export const NO_RATINGS_LABEL = 'No ratings yet';

/** Describes a rating for screen readers. */
export function describeRating({ rating, ratingCount }: { rating: number; ratingCount: number }): string {
  if (ratingCount === 0) return NO_RATINGS_LABEL;
  return `Rated ${rating.toFixed(1)} out of 5 from ${formatCount(ratingCount, 'review')}`;
}
