import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/validation.js';
import { curatorTrailSchema } from '../trails/schemas.js';
import { buildRoute } from './build-route.js';
import { parseRouteFile } from './parse-route-file.js';
import { routeUploadSchema } from './schemas.js';
import { setTrailRoute } from './service.js';

export const trailRouteRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/curator/trails/{id}/route',
      operationId: 'uploadTrailRoute',
      summary: "Replace a trail's route with the simplified lines of a GPX or GeoJSON file",
      access: 'curator',
      params: idParamsSchema,
      upload: { maxMegabytes: 5 },
      response: routeUploadSchema,
    },
    async ({ params, file }, { pool }) => {
      const { routePolylines, routeLengthMiles } = buildRoute(parseRouteFile(file.content));
      return { trail: await setTrailRoute(pool, params.id, routePolylines), routeLengthMiles };
    },
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/curator/trails/{id}/route',
      operationId: 'deleteTrailRoute',
      summary: "Remove a trail's route",
      access: 'curator',
      params: idParamsSchema,
      response: curatorTrailSchema,
    },
    ({ params }, { pool }) => setTrailRoute(pool, params.id, []),
  ),
];
