import { assertCampgroundVisible } from '../campgrounds/reading.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/validation.js';
import { findPurchaserReview } from './queries.js';
import {
  curatorReviewInputSchema,
  ownReviewSchema,
  reviewInputSchema,
  reviewPageQuerySchema,
  reviewPageSchema,
  reviewSchema,
} from './schemas.js';
import {
  deletePurchaserReview,
  deleteReviewAsCurator,
  listReviews,
  saveCuratorReview,
  savePurchaserReview,
} from './service.js';

const ownReview = { path: '/campgrounds/{id}/reviews/mine', access: 'premium', params: idParamsSchema } as const;

export const reviewRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/campgrounds/{id}/reviews',
      operationId: 'listReviews',
      summary: "List a campground's reviews, newest first",
      access: 'premiumOrCurator',
      params: idParamsSchema,
      query: reviewPageQuerySchema,
      response: reviewPageSchema,
    },
    async ({ caller, params, query }, { pool }) => {
      await assertCampgroundVisible(pool, params.id, caller.role);
      return listReviews(pool, params.id, query);
    },
  ),
  defineRoute(
    {
      method: 'get',
      ...ownReview,
      operationId: 'getOwnReview',
      summary: "Get the purchaser's review, which is null when there is none",
      response: ownReviewSchema,
    },
    async ({ caller, params }, { pool }) => {
      await assertCampgroundVisible(pool, params.id, caller.role);
      const review = await findPurchaserReview(pool, { campgroundId: params.id, purchaserId: caller.purchaserId });
      return { review: review ?? null };
    },
  ),
  defineRoute(
    {
      method: 'put',
      ...ownReview,
      operationId: 'saveOwnReview',
      summary: "Create or replace the purchaser's review. 403: `review_removed`",
      body: reviewInputSchema,
      response: reviewSchema,
    },
    ({ caller, params, body }, { pool }) =>
      savePurchaserReview(pool, { campgroundId: params.id, purchaserId: caller.purchaserId }, body),
  ),
  defineRoute(
    { method: 'delete', ...ownReview, operationId: 'deleteOwnReview', summary: "Delete the purchaser's review" },
    ({ caller, params }, { pool }) =>
      deletePurchaserReview(pool, { campgroundId: params.id, purchaserId: caller.purchaserId }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/curator/reviews',
      operationId: 'createCuratorReview',
      summary: "Add a review that is marked as a curator's",
      access: 'curator',
      body: curatorReviewInputSchema,
      response: reviewSchema,
      status: 201,
    },
    ({ body }, { pool }) => saveCuratorReview(pool, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/curator/reviews/{id}',
      operationId: 'deleteReview',
      summary: 'Delete a review and its reports. Its author cannot review that campground again.',
      access: 'curator',
      params: idParamsSchema,
    },
    ({ params }, { pool }) => deleteReviewAsCurator(pool, params.id),
  ),
];
