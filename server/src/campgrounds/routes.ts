import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/validation.js';
import { deleteCampground, publishCampground, unpublishCampground, verifyCampground } from './actions.js';
import { createCampground, updateCampground } from './editing.js';
import { getCuratorCampground, listCuratorCampgrounds } from './reading.js';
import {
  campgroundCreateSchema,
  campgroundListQuerySchema,
  campgroundPageSchema,
  campgroundUpdateSchema,
  curatorCampgroundSchema,
} from './schemas.js';

const singleCampground = { access: 'curator', params: idParamsSchema, response: curatorCampgroundSchema } as const;

export const campgroundRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/curator/campgrounds',
      operationId: 'listCuratorCampgrounds',
      summary: 'List campgrounds in any state, last edited first',
      access: 'curator',
      query: campgroundListQuerySchema,
      response: campgroundPageSchema,
    },
    ({ query }, { pool }) => listCuratorCampgrounds(pool, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/curator/campgrounds',
      operationId: 'createCampground',
      summary: 'Create a campground: a draft, or verified when `rideAccessVerified` is true',
      access: 'curator',
      body: campgroundCreateSchema,
      response: curatorCampgroundSchema,
      status: 201,
    },
    ({ body }, { pool }) => createCampground(pool, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/curator/campgrounds/{id}',
      operationId: 'getCuratorCampground',
      summary: 'Get a campground in any state',
      ...singleCampground,
    },
    ({ params }, { pool }) => getCuratorCampground(pool, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/curator/campgrounds/{id}',
      operationId: 'updateCampground',
      summary: 'Replace the fields. 409: `stale_revision`, `breaks_published_campground`, `reconfirmation_required`',
      body: campgroundUpdateSchema,
      ...singleCampground,
    },
    ({ params, body }, { pool }) => updateCampground(pool, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/curator/campgrounds/{id}',
      operationId: 'deleteCampground',
      summary: 'Delete a draft or an unpublished campground. 409: `action_not_allowed`',
      access: 'curator',
      params: idParamsSchema,
    },
    ({ params }, { pool }) => deleteCampground(pool, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/curator/campgrounds/{id}/verify',
      operationId: 'verifyCampground',
      summary: 'Confirm ride access and refresh `verifiedAt`',
      ...singleCampground,
    },
    ({ params }, { pool }) => verifyCampground(pool, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/curator/campgrounds/{id}/publish',
      operationId: 'publishCampground',
      summary: 'Publish a campground. 409: the first of its `publishErrors`',
      ...singleCampground,
    },
    ({ params }, { pool }) => publishCampground(pool, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/curator/campgrounds/{id}/unpublish',
      operationId: 'unpublishCampground',
      summary: 'Remove a campground from the catalog. 409: `action_not_allowed`',
      ...singleCampground,
    },
    ({ params }, { pool }) => unpublishCampground(pool, params.id),
  ),
];
