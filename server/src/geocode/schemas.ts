import { z } from 'zod';
import { campgroundStateSchema } from '../campgrounds/schemas.js';

export const geocodeResultSchema = z
  .object({
    name: z.string().meta({ description: "For a ZIP code, the town's name" }),
    region: z.string().meta({ description: 'The full name of the state or province' }),
    country: z.string(),
    kind: z.enum(['region', 'county', 'town', 'neighborhood', 'postal_code']),
    boundingBox: z.array(z.number()).length(4).meta({ description: '[west, south, east, north]' }),
  })
  .meta({ id: 'GeocodeResult' });
export type GeocodeResult = z.output<typeof geocodeResultSchema>;

export const geocodeResponseSchema = z.object({ results: z.array(geocodeResultSchema) });

const nearestTownSchema = z.object({
  name: z.string(),
  region: z.string().meta({ description: "The postal abbreviation, as in a campground's region" }),
  regionName: z.string(),
  country: z.string(),
  distanceKm: z.number(),
});
export type NearestTown = z.output<typeof nearestTownSchema>;

const nearbyCampgroundSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  state: campgroundStateSchema,
  distanceKm: z.number(),
});
export type NearbyCampground = z.output<typeof nearbyCampgroundSchema>;

export const locationLookupSchema = z
  .object({
    town: nearestTownSchema.nullable().meta({ description: 'Null when no town is within 100 km' }),
    nearbyCampgrounds: z.array(nearbyCampgroundSchema).meta({ description: 'Within 500 m, nearest first' }),
  })
  .meta({ id: 'LocationLookup' });
