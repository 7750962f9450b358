import { z } from 'zod';
import { coordinatesQuerySchema } from '../http/field-schemas.js';

export const NEARBY_CATEGORIES = ['attraction', 'restaurant', 'grocery', 'bike_shop'] as const;

const nearbyCategorySchema = z.enum(NEARBY_CATEGORIES).meta({ id: 'NearbyCategory' });
export type NearbyCategory = z.output<typeof nearbyCategorySchema>;

export const nearbyQuerySchema = coordinatesQuerySchema.extend({ category: nearbyCategorySchema });
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;

const nearbyPlaceSchema = z
  .object({
    name: z.string(),
    category: nearbyCategorySchema,
    lat: z.number(),
    lon: z.number(),
    rating: z.number().nullable().meta({ description: 'From 0 to 5; null when unknown' }),
    distanceKm: z.number().meta({ description: 'Great-circle distance from the requested point' }),
  })
  .meta({ id: 'NearbyPlace' });
export type NearbyPlace = z.output<typeof nearbyPlaceSchema>;
export type NearbyPlaceInput = Omit<NearbyPlace, 'distanceKm'>;

export const nearbyResponseSchema = z.object({ nearbyPlaces: z.array(nearbyPlaceSchema) });
