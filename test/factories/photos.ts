import type { Campground } from '@/lib/catalog/types';

/** Returns `campground` with one photo per caption. The photo ids are "photo-1", "photo-2" and so on. */
export function addPhotos(campground: Campground, captions: (string | null)[]): Campground {
  const photos = captions.map((caption, index) => {
    const id = `photo-${index + 1}`;
    return { id, campgroundId: campground.id, url: `/photos/${id}/full`, caption };
  });
  return { ...campground, photos, photoIds: photos.map((photo) => photo.id), photoCount: photos.length };
}
