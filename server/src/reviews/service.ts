import { randomUUID } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import { updateCampgroundVersion } from '../campgrounds/queries.js';
import { assertCampgroundVisible } from '../campgrounds/reading.js';
import { hasSameFields } from '../catalog/revisions.js';
import { runCatalogWrite } from '../catalog/version-queries.js';
import { createValidationError, HttpError } from '../http/errors.js';
import {
  blockReviewer,
  deleteReviewRow,
  findPurchaserReview,
  findReview,
  findReviewsAfter,
  isReviewerBlocked,
  upsertReview,
  type ReviewKey,
} from './queries.js';
import { formatReviewCursor, type Review, type ReviewCursor, type ReviewInput } from './schemas.js';

export async function listReviews(pool: Pool, campgroundId: string, page: { cursor?: ReviewCursor; limit: number }) {
  // One extra row shows whether another page follows.
  const rows = await findReviewsAfter(pool, campgroundId, page.cursor, page.limit + 1);
  const reviews = rows.slice(0, page.limit);
  const lastReview = reviews.at(-1);
  return { reviews, nextCursor: lastReview && rows.length > page.limit ? formatReviewCursor(lastReview) : null };
}

export function savePurchaserReview(pool: Pool, key: ReviewKey, input: ReviewInput): Promise<Review> {
  return runCatalogWrite(pool, async (client, version) => {
    await assertCampgroundVisible(client, key.campgroundId, 'traveller');
    if (await isReviewerBlocked(client, key)) {
      const message = "A curator removed your review of this campground, so you can't post another.";
      throw new HttpError(403, 'review_removed', message);
    }
    const stored = await findPurchaserReview(client, key);
    if (stored && hasSameFields<ReviewInput>(stored, input)) return stored;
    await updateCampgroundVersion(client, key.campgroundId, version);
    return upsertReview(client, { ...key, ...input, id: stored?.id ?? randomUUID() });
  });
}

export function saveCuratorReview(
  pool: Pool,
  input: ReviewInput & { id?: string; campgroundId: string },
): Promise<Review> {
  const id = input.id ?? randomUUID();
  return runCatalogWrite(pool, async (client, version) => {
    await assertCampgroundVisible(client, input.campgroundId, 'curator');
    const stored = await findReview(client, id);
    if (stored && (!stored.isCurator || stored.campgroundId !== input.campgroundId)) {
      throw createValidationError({ id: 'This id belongs to another review.' });
    }
    if (stored && hasSameFields<ReviewInput>(stored, input)) return stored;
    await updateCampgroundVersion(client, input.campgroundId, version);
    return upsertReview(client, { ...input, id, purchaserId: null });
  });
}

async function removeReview(client: PoolClient, review: Review, version: number): Promise<void> {
  await deleteReviewRow(client, review.id);
  await updateCampgroundVersion(client, review.campgroundId, version);
}

export function deletePurchaserReview(pool: Pool, key: ReviewKey): Promise<void> {
  return runCatalogWrite(pool, async (client, version) => {
    const review = await findPurchaserReview(client, key);
    if (review) await removeReview(client, review, version);
  });
}

export function deleteReviewAsCurator(pool: Pool, id: string): Promise<void> {
  return runCatalogWrite(pool, async (client, version) => {
    const review = await findReview(client, id);
    if (!review) return;
    await blockReviewer(client, id);
    await removeReview(client, review, version);
  });
}
