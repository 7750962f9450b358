import { NativeMapView } from '@/components/map/NativeMapView';
import { createFakeEntitlements } from '@/dev/createFakeEntitlements';
import type { PhotoRequest } from '@/lib/photos/types';
import type { Services } from '@/lib/services/types';
import type { FakeApi } from './createFakeApi';
import { createFakeOfflineMaps } from './createFakeOfflineMaps';
import { createFakeUploader } from './createFakeUploader';
import { connection } from '../mocks/netInfo';

function createFakePhotoCache() {
  const cachedKeys = new Set<string>();
  return {
    cachedKeys,
    load: jest.fn(async ({ key }: PhotoRequest) => {
      if (!cachedKeys.has(key) && !connection.isConnected) throw new TypeError('Network request failed');
      cachedKeys.add(key);
      return `file:///photos/${key}`;
    }),
    clear: async () => cachedKeys.clear(),
  };
}

function createFakeTokenStorage() {
  let token: string | null = null;
  return {
    read: async () => token,
    write: async (value: string) => void (token = value),
    clear: async () => void (token = null),
  };
}

function createStoreAccount() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
  };
}

export function createFakeServices(api: FakeApi) {
  return {
    apiBaseUrl: 'https://api.example.com',
    fetch: api.fetch,
    entitlements: createFakeEntitlements(createStoreAccount()),
    MapView: NativeMapView,
    offlineMaps: createFakeOfflineMaps(),
    photoCache: createFakePhotoCache(),
    tokenStorage: createFakeTokenStorage(),
    linkOpener: { open: jest.fn<Promise<void>, [string]>(async () => undefined) },
    uploader: createFakeUploader(api),
  } satisfies Services;
}
