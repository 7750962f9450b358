import { z } from 'zod';

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
type PageQuery = z.output<typeof pageQuerySchema>;

export const pageInfoSchema = z.object({
  totalCount: z.int(),
  nextOffset: z.int().nullable().meta({ description: 'Null on the last page' }),
});

export function createPageInfo({ offset, limit }: PageQuery, totalCount: number): z.output<typeof pageInfoSchema> {
  return { totalCount, nextOffset: offset + limit < totalCount ? offset + limit : null };
}
