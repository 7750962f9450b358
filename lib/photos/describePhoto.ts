import { joinDetails } from '@/lib/format/joinDetails';
import type { Photo } from './types';

/** Describes `photos[index]` for screen readers, as in "Photo 2 of 6, Sites by the river". */
export function describePhoto(photos: Photo[], index: number): string {
  return joinDetails([`Photo ${index + 1} of ${photos.length}`, photos[index]?.caption], ', ');
}
