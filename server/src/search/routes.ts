import { defineRoute } from '../http/route.js';
import { searchQuerySchema, searchResultsSchema } from './schemas.js';
import { searchCatalog } from './service.js';

export const searchRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/search',
      operationId: 'searchCatalog',
      summary: 'Find published campgrounds and trails by name',
      access: 'public',
      query: searchQuerySchema,
      response: searchResultsSchema,
    },
    ({ query }, { pool }) => searchCatalog(pool, query.q),
  ),
];
