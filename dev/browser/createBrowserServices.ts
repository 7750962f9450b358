import { getDevApiUrl } from '@/dev/getDevApiUrl';
import type { LinkOpener, Services, TokenStorage } from '@/lib/services/types';
import { BrowserMapView } from './BrowserMapView';
import { browserOfflineMaps } from './browserOfflineMaps';
import { browserPhotoCache } from './browserPhotoCache';
import { browserUploader } from './browserUploader';
import { createBrowserEntitlements } from './createBrowserEntitlements';
import { readPreviewOption } from './previewOptions';

const TOKEN_KEY = 'curatorToken';

const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

/** Behaves like a phone without any maps app installed. */
const linkOpener: LinkOpener = {
  async open(url) {
    if (!/^(https?|tel):/.test(url)) throw new Error(`No app handles the URL ${url}`);
    window.open(url, '_blank', 'noopener');
  },
};

export function createBrowserServices(): Services {
  return {
    apiBaseUrl: readPreviewOption('api') ?? getDevApiUrl(window.location.hostname),
    fetch: window.fetch.bind(window),
    entitlements: createBrowserEntitlements(),
    MapView: BrowserMapView,
    offlineMaps: browserOfflineMaps,
    photoCache: browserPhotoCache,
    tokenStorage,
    linkOpener,
    uploader: browserUploader,
  };
}
