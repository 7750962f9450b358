import { z } from 'zod';
import { assertCampgroundVisible } from '../campgrounds/reading.js';
import { createNotFoundError } from '../http/errors.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema, idSchema } from '../http/validation.js';
import { findPhotoImage } from './queries.js';
import { photoCaptionSchema, photoOrderSchema, photoSchema, photoSizeSchema, photoUploadSchema } from './schemas.js';
import { addPhoto, captionPhoto, deletePhoto, reorderPhotos } from './service.js';

const gallery = { path: '/curator/campgrounds/{id}/photos', access: 'curator', params: idParamsSchema } as const;

const singlePhoto = {
  path: '/curator/campgrounds/{id}/photos/{photoId}',
  access: 'curator',
  params: idParamsSchema.extend({ photoId: idSchema }),
} as const;

export const photoRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/photos/{id}/{size}',
      operationId: 'getPhotoImage',
      summary: 'Get a photo as a JPEG',
      access: 'premiumOrCurator',
      params: idParamsSchema.extend({ size: photoSizeSchema }),
      contentType: 'image/jpeg',
    },
    async ({ caller, params, response }, { pool }) => {
      const image = await findPhotoImage(pool, params.id, params.size);
      if (!image) throw createNotFoundError('photo');
      await assertCampgroundVisible(pool, image.campgroundId, caller.role);
      // Vary keeps a device's HTTP cache from serving the photo after the receipt is gone.
      response.set('Cache-Control', 'private, max-age=31536000, immutable').vary('X-Receipt').vary('Authorization');
      response.type('jpeg').send(image.jpeg);
    },
  ),
  defineRoute(
    {
      method: 'post',
      ...gallery,
      operationId: 'uploadPhoto',
      summary: 'Append a JPEG, PNG or WebP image to the gallery. 409: `too_many_photos`',
      upload: { maxMegabytes: 15 },
      body: photoUploadSchema,
      response: photoSchema,
      status: 201,
    },
    ({ params, body, file }, { pool }) => addPhoto(pool, params.id, { ...body, content: file.content }),
  ),
  defineRoute(
    {
      method: 'put',
      ...gallery,
      operationId: 'reorderPhotos',
      summary: 'Set the order of all photos of a campground. 409: `stale_photo_list`',
      body: photoOrderSchema,
      response: z.object({ photos: z.array(photoSchema) }),
    },
    async ({ params, body }, { pool }) => ({ photos: await reorderPhotos(pool, params.id, body.photoIds) }),
  ),
  defineRoute(
    {
      method: 'put',
      ...singlePhoto,
      operationId: 'captionPhoto',
      summary: 'Set or clear the caption',
      body: photoCaptionSchema,
      response: photoSchema,
    },
    ({ params, body }, { pool }) => captionPhoto(pool, params.id, params.photoId, body.caption),
  ),
  defineRoute(
    { method: 'delete', ...singlePhoto, operationId: 'deletePhoto', summary: 'Delete a photo' },
    ({ params }, { pool }) => deletePhoto(pool, params.id, params.photoId),
  ),
];
