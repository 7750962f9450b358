import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { ApiError } from '@/lib/api/ApiError';
import type { LocalFile } from '@/lib/curator/uploads/types';

/** The largest size that the server keeps. */
const LONG_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.9;
const UNREADABLE_MESSAGE = 'This image couldn’t be read. Choose another.';

async function saveDownscaledJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    // The rendered image is upright, whereas the picker's width and height can precede the EXIF rotation.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > LONG_EDGE_PIXELS) {
      image.release();
      image = await context
        .resize(width > height ? { width: LONG_EDGE_PIXELS } : { height: LONG_EDGE_PIXELS })
        .renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded 48-megapixel photo holds about 190 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}

/**
 * Converts the image at `uri` to a JPEG for upload. The library can hold HEIC, which the server cannot read. An
 * unreadable image rejects in the same way as a file that the server refuses.
 */
export async function downscalePhoto(uri: string): Promise<LocalFile> {
  try {
    return { uri: await saveDownscaledJpeg(uri), name: 'photo.jpg', type: 'image/jpeg' };
  } catch {
    throw new ApiError(0, {
      code: 'invalid_file',
      message: UNREADABLE_MESSAGE,
      fieldErrors: { file: UNREADABLE_MESSAGE },
    });
  }
}
