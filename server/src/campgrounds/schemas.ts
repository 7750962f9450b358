import validator from 'validator';
import { z } from 'zod';
import { revisionSchema } from '../catalog/revisions.js';
import { campgroundDetailsSchema, campgroundSummarySchema, hookupSchema } from '../catalog/schemas.js';
import {
  createBlankableTextSchema,
  createNormalizedSchema,
  createOptionalTextSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
  websiteSchema,
} from '../http/field-schemas.js';
import { pageInfoSchema, pageQuerySchema } from '../http/paging.js';
import { createTextSchema, idSchema, idSetSchema } from '../http/validation.js';
import { normalizeTimeZone } from './location.js';
import { openingHoursInputSchema } from './opening-hours.js';

export const campgroundStateSchema = z
  .enum(['draft', 'verified', 'published', 'unpublished'])
  .meta({ id: 'CampgroundState' });
export type CampgroundState = z.output<typeof campgroundStateSchema>;

const campgroundActionSchema = z.enum(['verify', 'publish', 'unpublish', 'delete']).meta({ id: 'CampgroundAction' });
export type CampgroundAction = z.output<typeof campgroundActionSchema>;

const publishErrorSchema = z
  .object({
    code: z.enum(['trail_required', 'ride_access_required', 'coordinates_required', 'hookup_required']),
    message: z.string(),
  })
  .meta({ id: 'PublishError' });
export type PublishError = z.output<typeof publishErrorSchema>;

const nullableHookupSchema = z.union([hookupSchema, z.null()], 'Choose full, partial or none.');

const normalizeCountry = (text: string) => (validator.isISO31661Alpha2(text) ? text.toUpperCase() : undefined);

export const campgroundInputSchema = z
  .object({
    name: nameSchema,
    lat: latitudeSchema.nullish(),
    lon: longitudeSchema.nullish(),
    town: createBlankableTextSchema(120),
    region: createBlankableTextSchema(120).meta({ description: 'A state or province, as a code or a name' }),
    country: createNormalizedSchema(60, normalizeCountry, 'Enter a two-letter country code, like US or CA.'),
    hookup: nullableHookupSchema.optional(),
    accessibleRestroom: z.boolean().optional(),
    hours: z.array(openingHoursInputSchema).max(100).optional(),
    timeZoneOverride: createNormalizedSchema(60, normalizeTimeZone, 'Enter a time zone like America/Chicago.'),
    phone: phoneSchema,
    website: websiteSchema,
    rideAccessNote: createOptionalTextSchema(280),
    hookupNote: createOptionalTextSchema(280),
    trailIds: idSetSchema.optional(),
    rideAccessVerified: z.boolean().optional().meta({ description: 'When omitted, the state stays as it is' }),
  })
  .superRefine(({ lat = null, lon = null }, context) => {
    const addFieldError = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (lat === null && lon !== null) addFieldError('lat', 'Enter the latitude too.');
    if (lat !== null && lon === null) addFieldError('lon', 'Enter the longitude too.');
    if (lat === 0 && lon === 0) addFieldError('lat', '0, 0 is in the ocean. Check the coordinates.');
  });
export type CampgroundInput = z.output<typeof campgroundInputSchema>;

export const campgroundCreateSchema = campgroundInputSchema
  .safeExtend({ id: idSchema.optional() })
  .meta({ id: 'CampgroundCreate' });

export const campgroundUpdateSchema = campgroundInputSchema
  .safeExtend({
    revision: revisionSchema,
    rideAccessReconfirmed: z.boolean().optional().meta({ description: 'Answers a 409 `reconfirmation_required`' }),
  })
  .meta({ id: 'CampgroundUpdate' });
export type CampgroundUpdate = z.output<typeof campgroundUpdateSchema>;

export const curatorCampgroundSchema = z
  .object({
    ...campgroundSummarySchema.shape,
    ...campgroundDetailsSchema.shape,
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    hookup: nullableHookupSchema,
    timeZone: z.string().nullable(),
    timeZoneOverride: z.string().nullable().meta({ description: 'Null when `timeZone` follows the coordinates' }),
    rideAccessVerified: z.boolean(),
    verifiedAt: z.iso.datetime().nullable(),
    state: campgroundStateSchema,
    revision: z.int(),
    updatedAt: z.iso.datetime(),
    publishErrors: z.array(publishErrorSchema),
    allowedActions: z.array(campgroundActionSchema),
  })
  .meta({ id: 'CuratorCampground' });
export type CuratorCampground = z.output<typeof curatorCampgroundSchema>;

export const campgroundListQuerySchema = pageQuerySchema.extend({
  state: campgroundStateSchema.optional(),
  q: createTextSchema(120).default('').meta({ description: 'Part of the name or the town' }),
});
export type CampgroundListQuery = z.output<typeof campgroundListQuerySchema>;

export const campgroundPageSchema = z
  .object({
    campgrounds: z.array(curatorCampgroundSchema),
    stateCounts: z
      .object({ draft: z.int(), verified: z.int(), published: z.int(), unpublished: z.int() })
      .meta({ description: 'Matches of `q` in each state, whatever `state` is' }),
    ...pageInfoSchema.shape,
  })
  .meta({ id: 'CuratorCampgroundPage' });
export type CampgroundPage = z.output<typeof campgroundPageSchema>;
