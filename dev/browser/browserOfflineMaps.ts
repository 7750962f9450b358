import { addProtocol, type RequestParameters } from 'maplibre-gl';
import { PROGRESS_TIMEOUT_MS } from '@/lib/network/runWithProgressTimeout';
import type { OfflineMaps, PackStatus } from '@/lib/offline/types';
import { listPackUrls } from './listPackUrls';

const CACHE_PREFIX = 'pack:';
const STATUS_URL = '/pack-status';
const PROTOCOL = 'pack';
const BATCH_SIZE = 24;

async function loadIntoCache(cache: Cache, url: string): Promise<Response> {
  const cachedResponse = await cache.match(url);
  if (cachedResponse) return cachedResponse;
  const response = await fetch(url, { signal: AbortSignal.timeout(PROGRESS_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
  const body = await response.blob();
  await cache.put(url, new Response(body));
  return new Response(body);
}

/** Downloads each pack's real tiles into a cache of its own. Sizes are uncompressed, so they exceed a phone's. */
export const browserOfflineMaps: OfflineMaps = {
  async listPacks() {
    const cacheNames = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX));
    const responses = await Promise.all(cacheNames.map((cacheName) => caches.match(STATUS_URL, { cacheName })));
    return Promise.all(responses.flatMap((response): Promise<PackStatus> | [] => response?.json() ?? []));
  },
  async downloadPack(region, { signal, onProgress }) {
    const cache = await caches.open(CACHE_PREFIX + region.key);
    const load = (url: string) => loadIntoCache(cache, url);
    const urls = await listPackUrls(region, load);
    let byteCount = 0;
    for (let start = 0; start < urls.length && !signal.aborted; start += BATCH_SIZE) {
      const batch = urls.slice(start, start + BATCH_SIZE);
      const bodies = await Promise.all(batch.map(async (url) => (await load(url)).blob()));
      byteCount += bodies.reduce((total, body) => total + body.size, 0);
      const fraction = (start + batch.length) / urls.length;
      const status: PackStatus = { key: region.key, isComplete: fraction === 1, fraction, byteCount };
      await cache.put(STATUS_URL, Response.json(status));
      onProgress(status);
    }
  },
  async deletePack(key) {
    await caches.delete(CACHE_PREFIX + key);
  },
};

addProtocol(PROTOCOL, async ({ url, type }) => {
  const response = await caches.match(url.slice(`${PROTOCOL}://`.length));
  // Status 404 makes maplibre-gl draw the parent tile instead.
  if (!response) throw Object.assign(new Error(`No pack holds ${url}`), { status: 404 });
  return { data: type === 'json' ? await response.json() : await response.arrayBuffer() };
});

/** Makes the map read from the packs while the browser is offline. */
export function transformMapRequest(url: string): RequestParameters {
  return { url: navigator.onLine ? url : `${PROTOCOL}://${url}` };
}
