import sharp from 'sharp';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export const SMALL_JPEG = await createImage().jpeg().toBuffer();

export function uploadPhoto(curator, campgroundId, content = SMALL_JPEG, fields = {}) {
  return curator.post(`/curator/campgrounds/${campgroundId}/photos`).field(fields).attach('file', content, 'photo.jpg');
}
