import { create } from 'zustand';
import { useBookmarkStore } from '@/lib/bookmarks/bookmarkStore';
import type { Bookmark } from '@/lib/bookmarks/types';
import type { Services } from '@/lib/services/types';
import { createTaskQueue } from '@/lib/storage/createTaskQueue';
import { buildAreaRegion, buildOverviewRegion } from './regions';
import type { MapRegion, PackStatus } from './types';

type PackServices = Pick<Services, 'apiBaseUrl' | 'offlineMaps'>;

interface PackState {
  packsByKey: Map<string, PackStatus>;
  /** The regions that are downloading or waiting to. */
  pendingKeys: string[];
}

export const usePackStore = create<PackState>(() => ({ packsByKey: new Map(), pendingKeys: [] }));

const enqueuePackTask = createTaskQueue();

/** Returns the area around each bookmark. Neighboring bookmarks can share one. */
export function listBookmarkRegions(apiBaseUrl: string, bookmarksById: Map<string, Bookmark>): MapRegion[] {
  const regions = [...bookmarksById.values()].flatMap(({ summary }) =>
    summary ? buildAreaRegion(apiBaseUrl, summary.campground) : [],
  );
  return [...new Map(regions.map((region) => [region.key, region])).values()];
}

export function listAllRegions(apiBaseUrl: string): MapRegion[] {
  const { bookmarksById } = useBookmarkStore.getState();
  return [buildOverviewRegion(apiBaseUrl), ...listBookmarkRegions(apiBaseUrl, bookmarksById)];
}

export function loadPacks({ offlineMaps }: PackServices): Promise<void> {
  return enqueuePackTask(async () => {
    const packs = await offlineMaps.listPacks();
    usePackStore.setState({ packsByKey: new Map(packs.map((pack) => [pack.key, pack])) });
  });
}

function setPackStatus(status: PackStatus): void {
  usePackStore.setState(({ packsByKey }) => ({ packsByKey: new Map(packsByKey).set(status.key, status) }));
}

/** Downloads each incomplete pack of `regions` in turn, until `signal` aborts. Rejects at the first failure. */
export function downloadPacks({ offlineMaps }: PackServices, regions: MapRegion[], signal: AbortSignal): Promise<void> {
  return enqueuePackTask(async () => {
    const { packsByKey } = usePackStore.getState();
    const incompleteRegions = regions.filter((region) => !packsByKey.get(region.key)?.isComplete);
    usePackStore.setState({ pendingKeys: incompleteRegions.map((region) => region.key) });
    try {
      for (const region of incompleteRegions) {
        if (!signal.aborted) await offlineMaps.downloadPack(region, { signal, onProgress: setPackStatus });
      }
    } finally {
      usePackStore.setState({ pendingKeys: [] });
    }
  });
}

/** Deletes the packs of bookmarks that were removed or moved. */
export function deleteUnusedPacks({ offlineMaps, apiBaseUrl }: PackServices): Promise<void> {
  return enqueuePackTask(async () => {
    const usedKeys = new Set(listAllRegions(apiBaseUrl).map((region) => region.key));
    const packsByKey = new Map(usePackStore.getState().packsByKey);
    for (const key of packsByKey.keys()) {
      if (usedKeys.has(key)) continue;
      await offlineMaps.deletePack(key);
      packsByKey.delete(key);
      usePackStore.setState({ packsByKey: new Map(packsByKey) });
    }
  });
}
