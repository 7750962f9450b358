import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/validation.js';
import { enforceRateLimit, getClientNetwork } from '../rate-limits/service.js';
import { markReportResolved } from './queries.js';
import { reportInputSchema, reportListQuerySchema, reportPageSchema } from './schemas.js';
import { createReport, listReports } from './service.js';

export const reportRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/reports',
      operationId: 'createReport',
      summary: 'Report a problem with a campground or a review',
      access: 'public',
      body: reportInputSchema,
    },
    async ({ body, request }, dependencies) => {
      await enforceRateLimit(dependencies, 'reportsPerIp', getClientNetwork(request));
      await createReport(dependencies.pool, body);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/curator/reports',
      operationId: 'listReports',
      summary: 'List reports, newest first',
      access: 'curator',
      query: reportListQuerySchema,
      response: reportPageSchema,
    },
    ({ query }, { pool }) => listReports(pool, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/curator/reports/{id}/resolve',
      operationId: 'resolveReport',
      summary: 'Resolve a report. Also succeeds when the report was deleted with its review.',
      access: 'curator',
      params: idParamsSchema,
    },
    ({ params }, { pool }) => markReportResolved(pool, params.id),
  ),
];
