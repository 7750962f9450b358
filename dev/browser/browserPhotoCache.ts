import type { PhotoCache } from '@/lib/photos/types';

const CACHE_NAME = 'photos';

export const browserPhotoCache: PhotoCache = {
  async load({ url, headers }) {
    const cache = await caches.open(CACHE_NAME);
    let response = await cache.match(url);
    if (!response) {
      response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
      await cache.put(url, new Response(await response.clone().blob()));
    }
    return URL.createObjectURL(await response.blob());
  },
  async clear() {
    await caches.delete(CACHE_NAME);
  },
};
