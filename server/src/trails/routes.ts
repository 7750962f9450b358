import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/validation.js';
import { listCuratorTrails } from './listing.js';
import {
  curatorTrailSchema,
  trailCreateSchema,
  trailListQuerySchema,
  trailPageSchema,
  trailUpdateSchema,
} from './schemas.js';
import { createTrail, deleteTrail, getCuratorTrail, updateTrail } from './service.js';

export const trailRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/curator/trails',
      operationId: 'listCuratorTrails',
      summary: 'List trails by name, or nearest first when `lat` and `lon` are given',
      access: 'curator',
      query: trailListQuerySchema,
      response: trailPageSchema,
    },
    ({ query }, { pool }) => listCuratorTrails(pool, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/curator/trails',
      operationId: 'createTrail',
      summary: 'Create a trail',
      access: 'curator',
      body: trailCreateSchema,
      response: curatorTrailSchema,
      status: 201,
    },
    ({ body }, { pool }) => createTrail(pool, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/curator/trails/{id}',
      operationId: 'getCuratorTrail',
      summary: 'Get a trail',
      access: 'curator',
      params: idParamsSchema,
      response: curatorTrailSchema,
    },
    ({ params }, { pool }) => getCuratorTrail(pool, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/curator/trails/{id}',
      operationId: 'updateTrail',
      summary: 'Replace the fields and links. 409: `stale_revision`',
      access: 'curator',
      params: idParamsSchema,
      body: trailUpdateSchema,
      response: curatorTrailSchema,
    },
    ({ params, body }, { pool }) => updateTrail(pool, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/curator/trails/{id}',
      operationId: 'deleteTrail',
      summary: 'Delete a trail. 409: `breaks_published_campground`',
      access: 'curator',
      params: idParamsSchema,
    },
    ({ params }, { pool }) => deleteTrail(pool, params.id),
  ),
];
