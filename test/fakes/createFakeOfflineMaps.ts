import type { MapRegion, PackDownloadOptions, PackStatus } from '@/lib/offline/types';
import { connection } from '../mocks/netInfo';

const PACK_BYTE_COUNT = 2_000_000;

/** Packs complete at once, unless `fault` fails them or holds them half done until the download is aborted. */
export function createFakeOfflineMaps() {
  const packsByKey = new Map<string, PackStatus>();
  const offlineMaps = {
    packsByKey,
    fault: null as 'failure' | 'stall' | null,
    listPacks: async () => [...packsByKey.values()],
    deletePack: async (key: string) => void packsByKey.delete(key),
    downloadPack: jest.fn(async ({ key }: MapRegion, { signal, onProgress }: PackDownloadOptions) => {
      if (offlineMaps.fault === 'failure' || !connection.isConnected) throw new Error(`Pack "${key}" failed`);
      const fraction = offlineMaps.fault === 'stall' ? 0.5 : 1;
      const status = { key, fraction, isComplete: fraction === 1, byteCount: PACK_BYTE_COUNT * fraction };
      packsByKey.set(key, status);
      onProgress(status);
      if (!status.isComplete) await new Promise((resolve) => signal.addEventListener('abort', resolve));
    }),
  };
  return offlineMaps;
}
