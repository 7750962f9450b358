import type { Pool } from 'pg';
import { assertCampgroundVisible } from '../campgrounds/reading.js';
import { runInTransaction } from '../db/transaction.js';
import { createNotFoundError } from '../http/errors.js';
import { createPageInfo } from '../http/paging.js';
import { findReview } from '../reviews/queries.js';
import { countReportsByStatus, findReportPage, insertReport, lockReportSubjects } from './queries.js';
import type { ReportInput, ReportListQuery } from './schemas.js';

export function createReport(pool: Pool, report: ReportInput): Promise<void> {
  return runInTransaction(pool, async (client) => {
    await lockReportSubjects(client, report);
    await assertCampgroundVisible(client, report.campgroundId, 'traveller');
    if (report.reviewId && (await findReview(client, report.reviewId))?.campgroundId !== report.campgroundId) {
      throw createNotFoundError('review');
    }
    await insertReport(client, report);
  });
}

export async function listReports(pool: Pool, query: ReportListQuery) {
  const reports = await findReportPage(pool, query);
  const counts = await countReportsByStatus(pool);
  return { reports, openCount: counts.open, ...createPageInfo(query, counts[query.status]) };
}
