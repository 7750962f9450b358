import sharp from 'sharp';
import { createValidationError } from '../http/errors.js';
import type { PhotoSize } from './schemas.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
const LONG_EDGE_PIXELS: Record<PhotoSize, number> = { thumbnail: 480, full: 1600 };

export type PhotoImages = Record<PhotoSize, Buffer>;

function encodeJpeg(content: Buffer, size: PhotoSize): Promise<Buffer> {
  // Phone cameras write JPEGs that decode with warnings. A truncated or corrupt file still fails.
  return sharp(content, { failOn: 'error' })
    .autoOrient()
    .resize(LONG_EDGE_PIXELS[size], LONG_EDGE_PIXELS[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer();
}

async function assertAcceptedImage(content: Buffer): Promise<void> {
  // Only the header is read here, so the pixel limit can be reported below in its own words.
  const metadata =
    content.length > 0 &&
    (await sharp(content, { limitInputPixels: false })
      .metadata()
      .catch(() => false as const));
  if (!metadata || !ACCEPTED_FORMATS.includes(metadata.format)) {
    throw createValidationError({ file: 'Choose a JPEG, PNG or WebP image.' });
  }
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1_000_000) {
    throw createValidationError({ file: `The image is larger than ${MAX_MEGAPIXELS} megapixels.` });
  }
}

/** Converts an upload to upright JPEGs without EXIF data, or throws a 400 that names the reason. */
export async function createPhotoImages(content: Buffer): Promise<PhotoImages> {
  await assertAcceptedImage(content);
  const full = await encodeJpeg(content, 'full').catch(() => {
    throw createValidationError({ file: 'The image is damaged and could not be read.' });
  });
  return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
}
