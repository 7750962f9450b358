import { z } from 'zod';
import { campgroundSchema, trailSchema } from '../catalog/schemas.js';
import { createTextSchema } from '../http/validation.js';

export const searchQuerySchema = z.object({ q: createTextSchema(200).min(2, 'Type at least 2 characters.') });

export const searchResultsSchema = z
  .object({ campgrounds: z.array(campgroundSchema), trails: z.array(trailSchema) })
  .meta({ id: 'SearchResults', description: 'Summary fields only, best match first' });
export type SearchResults = z.output<typeof searchResultsSchema>;
