import { z } from 'zod';
import { revisionSchema } from '../catalog/revisions.js';
import { surfaceSchema, trailDetailsSchema, trailSummarySchema } from '../catalog/schemas.js';
import {
  coordinatesQuerySchema,
  createBlankableTextSchema,
  nameSchema,
  phoneSchema,
  websiteSchema,
} from '../http/field-schemas.js';
import { pageInfoSchema, pageQuerySchema } from '../http/paging.js';
import { createTextSchema, idSchema, idSetSchema } from '../http/validation.js';

const trailInputSchema = z.object({
  name: nameSchema,
  description: createBlankableTextSchema(4000),
  lengthMiles: z.number('Enter a length from 0.01 to 5,000 miles.').min(0.01).max(5000),
  surface: surfaceSchema,
  website: websiteSchema,
  phone: phoneSchema,
  connectedTrailIds: idSetSchema.optional().meta({ description: 'When omitted, the links stay as they are' }),
});
export type TrailInput = z.output<typeof trailInputSchema>;

export const trailCreateSchema = trailInputSchema.extend({ id: idSchema.optional() }).meta({ id: 'TrailCreate' });

export const trailUpdateSchema = trailInputSchema.extend({ revision: revisionSchema }).meta({ id: 'TrailUpdate' });
export type TrailUpdate = z.output<typeof trailUpdateSchema>;

export const curatorTrailSchema = z
  .object({
    ...trailSummarySchema.shape,
    ...trailDetailsSchema.shape,
    campgroundCount: z.int().meta({ description: 'Campgrounds in any state that reach this trail directly' }),
    revision: z.int(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'CuratorTrail' });
export type CuratorTrail = z.output<typeof curatorTrailSchema>;

export const trailListQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(120).default('').meta({ description: 'Part of the name' }),
  ...coordinatesQuerySchema.partial().shape,
});
export type TrailListQuery = z.output<typeof trailListQuerySchema>;

const trailListItemSchema = z
  .object({
    ...curatorTrailSchema.shape,
    distanceMiles: z
      .number()
      .nullable()
      .meta({ description: "From `lat` and `lon` to the trail's route or its nearest campground" }),
  })
  .meta({ id: 'CuratorTrailListItem' });

export const trailPageSchema = z
  .object({ trails: z.array(trailListItemSchema), ...pageInfoSchema.shape })
  .meta({ id: 'CuratorTrailPage' });
export type TrailPage = z.output<typeof trailPageSchema>;
