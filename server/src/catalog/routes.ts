import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { catalogSchema } from './schemas.js';
import { getCatalog } from './service.js';

export const catalogRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/catalog',
      operationId: 'getCatalog',
      summary: 'Get the changes after version `since`, or a snapshot. After a change of tier, omit `since`.',
      access: 'optionalPremium',
      query: z.object({ since: z.coerce.number().int().min(0).default(0) }),
      response: catalogSchema,
    },
    ({ caller, query }, { pool }) => getCatalog(pool, caller ? 'full' : 'summary', query.since),
  ),
];
