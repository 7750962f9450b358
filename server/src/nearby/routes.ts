import { defineRoute } from '../http/route.js';
import { findNearbyPlaces } from './queries.js';
import { nearbyQuerySchema, nearbyResponseSchema } from './schemas.js';

const RADIUS_KM = 8;
const MAX_PLACE_COUNT = 50;

export const nearbyRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/nearby',
      operationId: 'listNearbyPlaces',
      summary: `List up to ${MAX_PLACE_COUNT} places of one category within ${RADIUS_KM} km, nearest first`,
      access: 'premium',
      query: nearbyQuerySchema,
      response: nearbyResponseSchema,
    },
    async ({ query }, { pool }) => ({ nearbyPlaces: await findNearbyPlaces(pool, query, RADIUS_KM, MAX_PLACE_COUNT) }),
  ),
];
