import type { ComponentType } from 'react';
import type { Uploader } from '@/lib/curator/uploads/types';
import type { Entitlements } from '@/lib/entitlements/types';
import type { MapViewProps } from '@/lib/map/types';
import type { OfflineMaps } from '@/lib/offline/types';
import type { PhotoCache } from '@/lib/photos/types';

/** Holds the curator's bearer token. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface LinkOpener {
  /** Rejects when no installed app handles `url`. */
  open(url: string): Promise<void>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  apiBaseUrl: string;
  fetch: typeof fetch;
  entitlements: Entitlements;
  MapView: ComponentType<MapViewProps>;
  offlineMaps: OfflineMaps;
  photoCache: PhotoCache;
  tokenStorage: TokenStorage;
  linkOpener: LinkOpener;
  uploader: Uploader;
}
