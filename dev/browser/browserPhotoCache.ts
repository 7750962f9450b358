import { runWithProgressTimeout } from '@/lib/network/runWithProgressTimeout';
import type { PhotoCache, PhotoRequest } from '@/lib/photos/types';

const CACHE_NAME = 'photos';

/** One object URL per photo, because a new URL would make a visible image load again. */
const objectUrlsByKey = new Map<string, string>();

function downloadPhoto({ url, headers }: PhotoRequest): Promise<Blob> {
  return runWithProgressTimeout(async ({ signal, reportProgress }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
    const progressStream = new TransformStream({
      transform(chunk, controller) {
        reportProgress();
        controller.enqueue(chunk);
      },
    });
    return new Response(response.body?.pipeThrough(progressStream), { headers: response.headers }).blob();
  });
}

export const browserPhotoCache: PhotoCache = {
  async load(request) {
    const knownUrl = objectUrlsByKey.get(request.key);
    if (knownUrl) return knownUrl;

    const cache = await caches.open(CACHE_NAME);
    const cachedResponse = await cache.match(request.url);
    const blob = await (cachedResponse?.blob() ?? downloadPhoto(request));
    if (!cachedResponse) await cache.put(request.url, new Response(blob));
    const objectUrl = URL.createObjectURL(blob);
    objectUrlsByKey.set(request.key, objectUrl);
    return objectUrl;
  },
  async clear() {
    objectUrlsByKey.clear();
    await caches.delete(CACHE_NAME);
  },
};
