import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import { updateCampgroundVersion } from '../campgrounds/queries.js';
import { assertCampgroundVisible } from '../campgrounds/reading.js';
import { runCatalogWrite } from '../catalog/version-queries.js';
import { createNotFoundError, createValidationError, HttpError } from '../http/errors.js';
import { createPhotoImages } from './images.js';
import {
  deletePhotoRow,
  findCampgroundPhotos,
  findPhoto,
  insertPhoto,
  updatePhotoCaption,
  updatePhotoPositions,
} from './queries.js';
import { MAX_PHOTOS_PER_CAMPGROUND, type Photo } from './schemas.js';

interface PhotoUpload {
  id?: string;
  caption: string | null;
  content: Buffer;
}

export async function addPhoto(pool: Pool, campgroundId: string, upload: PhotoUpload): Promise<Photo> {
  const id = upload.id ?? randomUUID();
  // Encoding is slow, so it happens before the catalog lock is taken.
  const images = await createPhotoImages(upload.content);

  return runCatalogWrite(pool, async (client, version) => {
    await assertCampgroundVisible(client, campgroundId, 'curator');
    const stored = await findPhoto(client, id);
    if (stored?.campgroundId === campgroundId) return stored;
    if (stored) throw createValidationError({ id: 'This id belongs to another photo.' });
    if ((await findCampgroundPhotos(client, campgroundId)).length >= MAX_PHOTOS_PER_CAMPGROUND) {
      const message = `A campground can have ${MAX_PHOTOS_PER_CAMPGROUND} photos. Remove one first.`;
      throw new HttpError(409, 'too_many_photos', message);
    }
    await updateCampgroundVersion(client, campgroundId, version);
    return insertPhoto(client, { id, campgroundId, caption: upload.caption }, images);
  });
}

export function reorderPhotos(pool: Pool, campgroundId: string, photoIds: string[]): Promise<Photo[]> {
  return runCatalogWrite(pool, async (client, version) => {
    await assertCampgroundVisible(client, campgroundId, 'curator');
    const storedIds = (await findCampgroundPhotos(client, campgroundId)).map((photo) => photo.id);
    if (!isDeepStrictEqual(storedIds.toSorted(), photoIds.toSorted())) {
      throw new HttpError(409, 'stale_photo_list', 'Photos were added or removed after you opened this campground.');
    }
    if (!isDeepStrictEqual(storedIds, photoIds)) {
      await updatePhotoPositions(client, photoIds);
      await updateCampgroundVersion(client, campgroundId, version);
    }
    return findCampgroundPhotos(client, campgroundId);
  });
}

export function captionPhoto(pool: Pool, campgroundId: string, id: string, caption: string | null): Promise<Photo> {
  return runCatalogWrite(pool, async (client, version) => {
    const photo = await findPhoto(client, id);
    if (photo?.campgroundId !== campgroundId) throw createNotFoundError('photo');
    if (photo.caption !== caption) {
      await updatePhotoCaption(client, id, caption);
      await updateCampgroundVersion(client, campgroundId, version);
    }
    return { ...photo, caption };
  });
}

export function deletePhoto(pool: Pool, campgroundId: string, id: string): Promise<void> {
  return runCatalogWrite(pool, async (client, version) => {
    if ((await findPhoto(client, id))?.campgroundId !== campgroundId) return;
    await deletePhotoRow(client, id);
    await updateCampgroundVersion(client, campgroundId, version);
  });
}
