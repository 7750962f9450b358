import { queryRow, type Queryable } from '../db/pool.js';
import { REVIEW_COLUMNS } from '../reviews/queries.js';
import type { Report, ReportInput, ReportListQuery } from './schemas.js';

/** Keeps the campground and the review from being deleted until the transaction ends. */
export async function lockReportSubjects(db: Queryable, { campgroundId, reviewId }: ReportInput): Promise<void> {
  await db.query('SELECT FROM campgrounds WHERE id = $1 FOR KEY SHARE', [campgroundId]);
  await db.query('SELECT FROM reviews WHERE id = $1 FOR KEY SHARE', [reviewId]);
}

/** Does nothing when a report with this id exists. */
export async function insertReport(db: Queryable, report: ReportInput): Promise<void> {
  await db.query(
    `INSERT INTO reports (id, campground_id, review_id, reason, message)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5) ON CONFLICT (id) DO NOTHING`,
    [report.id, report.campgroundId, report.reviewId, report.reason, report.message],
  );
}

export async function findReportPage(db: Queryable, query: ReportListQuery): Promise<Report[]> {
  const { rows } = await db.query<Report>(
    `SELECT report.id, campground_id AS "campgroundId", campground.name AS "campgroundName", reason, message,
       created_at AS "createdAt", resolved_at AS "resolvedAt",
       (SELECT to_json(review) FROM (SELECT ${REVIEW_COLUMNS} FROM reviews WHERE id = review_id) AS review) AS review
     FROM reports AS report JOIN campgrounds AS campground ON campground.id = campground_id
     WHERE (resolved_at IS NULL) = $1
     ORDER BY created_at DESC, report.id OFFSET $2 LIMIT $3`,
    [query.status === 'open', query.offset, query.limit],
  );
  return rows;
}

export function countReportsByStatus(db: Queryable): Promise<Record<ReportListQuery['status'], number>> {
  return queryRow(db, 'SELECT count(*) - count(resolved_at) AS open, count(resolved_at) AS resolved FROM reports');
}

export async function markReportResolved(db: Queryable, id: string): Promise<void> {
  await db.query('UPDATE reports SET resolved_at = now() WHERE id = $1 AND resolved_at IS NULL', [id]);
}
