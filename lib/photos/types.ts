import type { ApiSchemas } from '@/lib/api/types';

export type Photo = ApiSchemas['Photo'];

export interface PhotoRequest {
  /** Identifies one size of one photo, and is safe as a file name. */
  key: string;
  url: string;
  headers: Record<string, string>;
}

export interface PhotoCache {
  /** Returns a local URI of the photo, which it downloads and keeps on first use. */
  load(request: PhotoRequest): Promise<string>;
  clear(): Promise<void>;
}
