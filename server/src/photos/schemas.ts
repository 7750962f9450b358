import { z } from 'zod';
import { createOptionalTextSchema } from '../http/field-schemas.js';
import { idSchema } from '../http/validation.js';

export const MAX_PHOTOS_PER_CAMPGROUND = 30;

export const photoSchema = z
  .object({
    id: z.uuid(),
    campgroundId: z.uuid(),
    url: z.string().meta({ description: 'The path of the full size, relative to the API base URL' }),
    caption: z.string().nullable(),
  })
  .meta({ id: 'Photo' });
export type Photo = z.output<typeof photoSchema>;

export const photoSizeSchema = z.enum(['thumbnail', 'full']);
export type PhotoSize = z.output<typeof photoSizeSchema>;

export const photoCaptionSchema = z.object({ caption: createOptionalTextSchema(200) });

export const photoUploadSchema = photoCaptionSchema.extend({ id: idSchema.optional() });

export const photoOrderSchema = z.object({ photoIds: z.array(idSchema).max(MAX_PHOTOS_PER_CAMPGROUND) });
