import { queryRow, type Queryable } from '../db/pool.js';
import type { PhotoImages } from './images.js';
import type { Photo, PhotoSize } from './schemas.js';

export const PHOTO_COLUMNS = `id, campground_id AS "campgroundId", '/photos/' || id || '/full' AS url, caption`;

const IMAGE_COLUMNS: Record<PhotoSize, string> = { thumbnail: 'thumbnail_jpeg', full: 'full_jpeg' };

export async function findPhoto(db: Queryable, id: string): Promise<Photo | undefined> {
  return (await db.query<Photo>(`SELECT ${PHOTO_COLUMNS} FROM photos WHERE id = $1`, [id])).rows[0];
}

export async function findCampgroundPhotos(db: Queryable, campgroundId: string): Promise<Photo[]> {
  const { rows } = await db.query<Photo>(
    `SELECT ${PHOTO_COLUMNS} FROM photos WHERE campground_id = $1 ORDER BY position`,
    [campgroundId],
  );
  return rows;
}

export async function findPhotoImage(db: Queryable, id: string, size: PhotoSize) {
  const { rows } = await db.query<{ campgroundId: string; jpeg: Buffer }>(
    `SELECT campground_id AS "campgroundId", ${IMAGE_COLUMNS[size]} AS jpeg FROM photos WHERE id = $1`,
    [id],
  );
  return rows[0];
}

/** Appends the photo to its campground's gallery. */
export function insertPhoto(db: Queryable, photo: Omit<Photo, 'url'>, images: PhotoImages): Promise<Photo> {
  return queryRow(
    db,
    `INSERT INTO photos (id, campground_id, caption, thumbnail_jpeg, full_jpeg, position)
     VALUES ($1, $2, $3, $4, $5, (SELECT coalesce(max(position), 0) + 1 FROM photos WHERE campground_id = $2))
     RETURNING ${PHOTO_COLUMNS}`,
    [photo.id, photo.campgroundId, photo.caption, images.thumbnail, images.full],
  );
}

export async function updatePhotoCaption(db: Queryable, id: string, caption: string | null): Promise<void> {
  await db.query('UPDATE photos SET caption = $2 WHERE id = $1', [id, caption]);
}

export async function updatePhotoPositions(db: Queryable, orderedIds: string[]): Promise<void> {
  await db.query('UPDATE photos SET position = array_position($1::uuid[], id) WHERE id = ANY($1)', [orderedIds]);
}

export async function deletePhotoRow(db: Queryable, id: string): Promise<void> {
  await db.query('DELETE FROM photos WHERE id = $1', [id]);
}
