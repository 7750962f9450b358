import { z } from 'zod';
import { createBlankableTextSchema } from '../http/field-schemas.js';
import { createTextSchema, idSchema } from '../http/validation.js';

export const reviewSchema = z
  .object({
    id: z.uuid(),
    campgroundId: z.uuid(),
    rating: z.int().min(1).max(5),
    text: z.string(),
    author: z.string(),
    isCurator: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Review' });
export type Review = z.output<typeof reviewSchema>;

export const reviewInputSchema = z
  .object({
    rating: z.int('Choose a rating from 1 to 5 stars.').min(1).max(5),
    text: createBlankableTextSchema(1000),
    author: createTextSchema(60).min(1, 'Enter a name to show with your review.'),
  })
  .meta({ id: 'ReviewInput' });
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const curatorReviewInputSchema = z
  .object({ id: idSchema.optional(), campgroundId: idSchema, ...reviewInputSchema.shape })
  .meta({ id: 'CuratorReviewInput' });

/** The last review of a page. The year is limited because PostgreSQL rejects the valid ISO year 0000. */
const cursorPositionSchema = z.object({ createdAt: z.iso.datetime().startsWith('2'), id: idSchema });
export type ReviewCursor = z.output<typeof cursorPositionSchema>;

export const formatReviewCursor = ({ createdAt, id }: ReviewCursor) => `${createdAt}_${id}`;

export const reviewPageQuerySchema = z.object({
  cursor: z
    .string()
    .transform((cursor) => {
      const [createdAt = '', id = ''] = cursor.split('_');
      return { createdAt, id };
    })
    .pipe(cursorPositionSchema)
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export const reviewPageSchema = z
  .object({ reviews: z.array(reviewSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ReviewPage' });

export const ownReviewSchema = z.object({ review: z.union([reviewSchema, z.null()]) });
