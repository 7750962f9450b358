import { z } from 'zod';
import { HttpError } from '../http/errors.js';
import { defineRoute } from '../http/route.js';
import { findCatalogVersion } from '../catalog/version-queries.js';

export const healthRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the server can read its database',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
    },
    async (_input, { pool, logger }) => {
      await findCatalogVersion(pool).catch((error: unknown) => {
        logger.error({ err: error }, 'Health check failed');
        throw new HttpError(503, 'database_unavailable', 'The database is unreachable or has not been migrated.');
      });
      return { status: 'ok' as const };
    },
  ),
];
