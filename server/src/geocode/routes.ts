import { coordinatesQuerySchema } from '../http/field-schemas.js';
import { DUPLICATE_RADIUS_KM } from '../campgrounds/location.js';
import { defineRoute } from '../http/route.js';
import { searchQuerySchema } from '../search/schemas.js';
import { findNearestTowns } from './town-queries.js';
import { findNearbyCampgrounds } from './queries.js';
import { geocodeResponseSchema, locationLookupSchema } from './schemas.js';
import { geocodeText } from './service.js';

export const geocodeRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/geocode',
      operationId: 'geocode',
      summary: 'Find towns, counties, states, provinces and ZIP codes',
      access: 'public',
      query: searchQuerySchema,
      response: geocodeResponseSchema,
    },
    async ({ query }, { pool }) => ({ results: await geocodeText(pool, query.q) }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/curator/location-lookup',
      operationId: 'lookUpLocation',
      summary: 'Find the nearest town, and campgrounds that may be duplicates',
      access: 'curator',
      query: coordinatesQuerySchema,
      response: locationLookupSchema,
    },
    async ({ query }, { pool }) => {
      const [town = null] = await findNearestTowns(pool, [query]);
      return { town, nearbyCampgrounds: await findNearbyCampgrounds(pool, query, DUPLICATE_RADIUS_KM) };
    },
  ),
];
