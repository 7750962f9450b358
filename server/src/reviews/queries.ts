import { queryRow, type Queryable } from '../db/pool.js';
import type { Review, ReviewCursor, ReviewInput } from './schemas.js';

/** `createdAt` is formatted here because the catalog nests reviews in JSON, where no type parser applies. */
export const REVIEW_COLUMNS = `
  id, campground_id AS "campgroundId", rating, text, author, purchaser_id IS NULL AS "isCurator",
  to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt"`;

/** Identifies a traveller's review. */
export interface ReviewKey {
  campgroundId: string;
  purchaserId: string;
}

export async function findReviewsAfter(
  db: Queryable,
  campgroundId: string,
  cursor: ReviewCursor | undefined,
  limit: number,
): Promise<Review[]> {
  const { rows } = await db.query<Review>(
    `SELECT ${REVIEW_COLUMNS} FROM reviews
     WHERE campground_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
     ORDER BY created_at DESC, id DESC LIMIT $4`,
    [campgroundId, cursor?.createdAt, cursor?.id, limit],
  );
  return rows;
}

export async function findReview(db: Queryable, id: string): Promise<Review | undefined> {
  return (await db.query<Review>(`SELECT ${REVIEW_COLUMNS} FROM reviews WHERE id = $1`, [id])).rows[0];
}

export async function findPurchaserReview(db: Queryable, key: ReviewKey): Promise<Review | undefined> {
  const { rows } = await db.query<Review>(
    `SELECT ${REVIEW_COLUMNS} FROM reviews WHERE campground_id = $1 AND purchaser_id = $2`,
    [key.campgroundId, key.purchaserId],
  );
  return rows[0];
}

/** Inserts the review, or replaces its content. `purchaserId` is null for a curator's review. */
export function upsertReview(
  db: Queryable,
  review: ReviewInput & { id: string; campgroundId: string; purchaserId: string | null },
): Promise<Review> {
  return queryRow(
    db,
    `INSERT INTO reviews (id, campground_id, purchaser_id, rating, text, author) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET rating = $4, text = $5, author = $6
     RETURNING ${REVIEW_COLUMNS}`,
    [review.id, review.campgroundId, review.purchaserId, review.rating, review.text, review.author],
  );
}

export async function deleteReviewRow(db: Queryable, id: string): Promise<void> {
  await db.query('DELETE FROM reviews WHERE id = $1', [id]);
}

export async function blockReviewer(db: Queryable, reviewId: string): Promise<void> {
  await db.query(
    `INSERT INTO blocked_reviewers (campground_id, purchaser_id)
     SELECT campground_id, purchaser_id FROM reviews WHERE id = $1 AND purchaser_id IS NOT NULL`,
    [reviewId],
  );
}

export async function isReviewerBlocked(db: Queryable, key: ReviewKey): Promise<boolean> {
  const { rowCount } = await db.query('SELECT FROM blocked_reviewers WHERE campground_id = $1 AND purchaser_id = $2', [
    key.campgroundId,
    key.purchaserId,
  ]);
  return rowCount === 1;
}
