import { OfflineManager, type OfflinePack } from '@maplibre/maplibre-react-native';
import { PROGRESS_TIMEOUT_MS } from '@/lib/network/runWithProgressTimeout';
import type { MapRegion, OfflineMaps, PackDownloadOptions, PackStatus } from '@/lib/offline/types';

const POLL_INTERVAL_MS = 250;

async function findPack(key: string): Promise<OfflinePack | undefined> {
  return (await OfflineManager.getPacks()).find((pack) => pack.metadata.key === key);
}

async function readStatus(pack: OfflinePack): Promise<PackStatus> {
  const { state, percentage, completedTileSize } = await pack.status();
  return {
    key: String(pack.metadata.key),
    isComplete: state === 'complete',
    fraction: percentage / 100,
    byteCount: completedTileSize,
  };
}

/** A new pack starts downloading by itself. */
async function createPack({ key, styleUrl, bounds, minZoom, maxZoom }: MapRegion): Promise<OfflinePack> {
  const ignoreEvent = () => undefined;
  const options = { mapStyle: styleUrl, bounds, minZoom, maxZoom, metadata: { key } };
  const pack = await OfflineManager.createPack(options, ignoreEvent, ignoreEvent);
  OfflineManager.removeListener(pack.id);
  return pack;
}

/**
 * Polls instead of listening to events. The native modules throttle progress events and can drop the last one, as for a
 * pack whose tiles are all stored already. An error event is not final, because MapLibre retries by itself.
 */
async function waitUntilComplete(pack: OfflinePack, { signal, onProgress }: PackDownloadOptions): Promise<void> {
  let previousFraction = 0;
  // Counted in polls rather than by the clock, so that time in the background is no stall.
  let stalledMs = 0;
  while (!signal.aborted) {
    const status = await readStatus(pack);
    onProgress(status);
    if (status.isComplete) return;
    if (status.fraction !== previousFraction) stalledMs = 0;
    if (stalledMs >= PROGRESS_TIMEOUT_MS) throw new Error(`Pack ${pack.id} made no progress for ${stalledMs} ms`);
    previousFraction = status.fraction;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    stalledMs += POLL_INTERVAL_MS;
  }
}

export const mapLibreOfflineMaps: OfflineMaps = {
  async listPacks() {
    return Promise.all((await OfflineManager.getPacks()).map(readStatus));
  },
  async downloadPack(region, options) {
    const existingPack = await findPack(region.key);
    await existingPack?.resume();
    const pack = existingPack ?? (await createPack(region));
    try {
      await waitUntilComplete(pack, options);
    } finally {
      await pack.pause();
    }
  },
  async deletePack(key) {
    const pack = await findPack(key);
    if (pack) await OfflineManager.deletePack(pack.id);
  },
};
