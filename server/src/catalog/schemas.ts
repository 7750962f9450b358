import { z } from 'zod';
import { openingHoursSchema } from '../campgrounds/opening-hours.js';
import { photoSchema } from '../photos/schemas.js';
import { reviewSchema } from '../reviews/schemas.js';

export const hookupSchema = z.enum(['full', 'partial', 'none']).meta({ id: 'Hookup' });

export const surfaceSchema = z.enum(['paved', 'hard', 'mixed', 'unpaved']).meta({ id: 'Surface' });

export const campgroundSummarySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  town: z.string(),
  region: z.string(),
  regionName: z.string(),
  country: z.string(),
  hookup: hookupSchema,
  accessibleRestroom: z.boolean(),
  rating: z.number().meta({ description: '0 when ratingCount is 0' }),
  ratingCount: z.int(),
  photoCount: z.int(),
  trailIds: z.array(z.uuid()),
  rideAccessNote: z.string().nullable(),
  hookupNote: z.string().nullable(),
  verifiedAt: z.iso.datetime(),
});

export const campgroundDetailsSchema = z.object({
  hours: z.array(openingHoursSchema),
  timeZone: z.string(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  photoIds: z.array(z.uuid()),
  photos: z.array(photoSchema),
  ratingHistogram: z.array(z.int()).length(5).meta({ description: 'Review counts; index 0 is one star' }),
  latestReviews: z.array(reviewSchema),
});

export const campgroundSchema = z
  .object({ ...campgroundSummarySchema.shape, ...campgroundDetailsSchema.partial().shape })
  .meta({ id: 'Campground', description: 'The optional properties are present in the full tier only.' });
export type Campground = z.output<typeof campgroundSchema>;

export const trailSummarySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  lengthMiles: z.number(),
  surface: surfaceSchema,
  connectedTrailIds: z.array(z.uuid()),
  routePolylines: z.array(z.string()).meta({ description: 'Encoded polylines of precision 5' }),
});

export const trailDetailsSchema = z.object({
  description: z.string(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
});

export const trailSchema = z
  .object({ ...trailSummarySchema.shape, ...trailDetailsSchema.partial().shape })
  .meta({ id: 'Trail', description: 'The optional properties are present in the full tier only.' });
export type Trail = z.output<typeof trailSchema>;

export const catalogSchema = z
  .object({
    version: z.int(),
    tier: z.enum(['summary', 'full']),
    isSnapshot: z.boolean().meta({ description: "True when this replaces the client's catalog, false for a delta" }),
    campgrounds: z.array(campgroundSchema),
    trails: z.array(trailSchema),
    removedCampgroundIds: z.array(z.uuid()),
    removedTrailIds: z.array(z.uuid()),
  })
  .meta({ id: 'Catalog' });
export type Catalog = z.output<typeof catalogSchema>;
export type Tier = Catalog['tier'];
