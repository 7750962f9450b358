import type { Report } from '@/lib/curator/reports/useReports';
import type { FakeApi } from './createFakeApi';

/** Serves the curator's report queue, and the deletion of a reported review. */
export function addReportQueueRoutes(api: FakeApi, initialReports: Report[] = []) {
  let reports = initialReports;
  const listByStatus = (status: string) => reports.filter(({ resolvedAt }) => (status === 'open') === !resolvedAt);

  api.handle('get', '/curator/reports', ({ query }) => ({
    reports: listByStatus(query.status),
    openCount: listByStatus('open').length,
    totalCount: listByStatus(query.status).length,
    nextOffset: null,
  }));
  api.handle('post', '/curator/reports/{id}/resolve', ({ params }) => {
    const resolvedAt = new Date().toISOString();
    reports = reports.map((report) => (report.id === params.id ? { ...report, resolvedAt } : report));
  });
  api.handle('delete', '/curator/reviews/{id}', ({ params }) => {
    reports = reports.filter((report) => report.review?.id !== params.id);
  });
}
