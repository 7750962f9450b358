import { z } from 'zod';
import { curatorTrailSchema } from '../trails/schemas.js';

export const routeUploadSchema = z
  .object({
    trail: curatorTrailSchema,
    routeLengthMiles: z.number().meta({ description: 'A suggestion: `trail.lengthMiles` is not changed' }),
  })
  .meta({ id: 'TrailRouteUpload' });
