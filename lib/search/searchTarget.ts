import { z } from 'zod';

/** What a search result opens. A place carries its own bounds, so that a recent one opens offline. */
export const searchTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('campground'), id: z.string() }),
  z.object({ type: z.literal('trail'), id: z.string() }),
  z.object({
    type: z.literal('place'),
    id: z.string(),
    name: z.string(),
    description: z.string(),
    bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  }),
]);

export type SearchTarget = z.infer<typeof searchTargetSchema>;
export type PlaceTarget = Extract<SearchTarget, { type: 'place' }>;
