import { z } from 'zod';

/** The highest zoom that a PMTiles tile id can address. */
const MAX_ZOOM = 26;

const tileIndexSchema = z.coerce.number().int().min(0);

export const tileParamsSchema = z
  .object({ z: tileIndexSchema.max(MAX_ZOOM), x: tileIndexSchema, y: tileIndexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, { path: ['z'], error: 'x and y must be less than 2^z.' });

export const glyphParamsSchema = z.object({
  fontstack: z.string().meta({ example: 'Noto Sans Regular' }),
  range: z.string().regex(/^\d+-\d+$/, 'range must look like 0-255.'),
});

export const tileJsonSchema = z
  .object({
    tilejson: z.string(),
    tiles: z.array(z.url()),
    minzoom: z.int(),
    maxzoom: z.int(),
    bounds: z.array(z.number()).length(4),
    attribution: z.string(),
  })
  .meta({ id: 'TileJson' });

export const mapStyleSchema = z
  .looseObject({ version: z.int(), glyphs: z.string() })
  .meta({ id: 'MapStyle', description: 'A MapLibre style' });
