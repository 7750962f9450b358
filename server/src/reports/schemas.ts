import { z } from 'zod';
import { createBlankableTextSchema } from '../http/field-schemas.js';
import { pageInfoSchema, pageQuerySchema } from '../http/paging.js';
import { idSchema } from '../http/validation.js';
import { reviewSchema } from '../reviews/schemas.js';

const reportReasonSchema = z
  .enum(['no_ride_access', 'wrong_hookup', 'wrong_location', 'wrong_details', 'closed', 'spam', 'offensive', 'other'])
  .meta({ id: 'ReportReason' });

export const reportInputSchema = z
  .object({
    id: idSchema.optional(),
    campgroundId: idSchema,
    reviewId: idSchema.nullish().meta({ description: "Set to report one of the campground's reviews" }),
    reason: reportReasonSchema,
    message: createBlankableTextSchema(1000),
  })
  .meta({ id: 'ReportInput' });
export type ReportInput = z.output<typeof reportInputSchema>;

const reportSchema = z
  .object({
    id: z.uuid(),
    campgroundId: z.uuid(),
    campgroundName: z.string(),
    review: z.union([reviewSchema, z.null()]),
    reason: reportReasonSchema,
    message: z.string(),
    createdAt: z.iso.datetime(),
    resolvedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Report' });
export type Report = z.output<typeof reportSchema>;

export const reportListQuerySchema = pageQuerySchema.extend({ status: z.enum(['open', 'resolved']).default('open') });
export type ReportListQuery = z.output<typeof reportListQuerySchema>;

export const reportPageSchema = z
  .object({ reports: z.array(reportSchema), openCount: z.int(), ...pageInfoSchema.shape })
  .meta({ id: 'ReportPage' });
