import { create } from 'zustand';
import { createTaskQueue } from '@/lib/storage/createTaskQueue';
import { buildCatalogIndex } from './buildCatalogIndex';
import { readCatalogCache, writeCatalogCache } from './catalogCache';
import type { Catalog, CatalogEntry, CatalogIndex } from './types';

interface CatalogState {
  /** Null until the first sync succeeds. */
  catalog: Catalog | null;
  index: CatalogIndex;
  isSyncing: boolean;
  /** The failure of the latest finished sync, or null if it succeeded. */
  syncError: unknown;
  /** True while the catalog in memory could not be written to storage. */
  hasSaveFailed: boolean;
}

export const useCatalogStore = create<CatalogState>(() => ({
  catalog: null,
  index: buildCatalogIndex([], []),
  isSyncing: false,
  syncError: null,
  hasSaveFailed: false,
}));

export function useCatalogIndex(): CatalogIndex {
  return useCatalogStore((state) => state.index);
}

export function useCatalogEntry(campgroundId: string | null): CatalogEntry | undefined {
  return useCatalogStore((state) => (campgroundId ? state.index.entriesById.get(campgroundId) : undefined));
}

function setCatalog(catalog: Catalog): void {
  const { catalog: previous, index } = useCatalogStore.getState();
  const isUnchanged = previous?.campgrounds === catalog.campgrounds && previous.trails === catalog.trails;
  useCatalogStore.setState({
    catalog,
    index: isUnchanged ? index : buildCatalogIndex(catalog.campgrounds, catalog.trails),
  });
}

export async function loadCachedCatalog(): Promise<void> {
  const catalog = await readCatalogCache();
  if (catalog) setCatalog(catalog);
}

const enqueueWrite = createTaskQueue();

/** Shows `catalog` at once, then caches it. A storage failure sets `hasSaveFailed` instead of rejecting. */
export async function replaceCatalog(catalog: Catalog): Promise<void> {
  setCatalog(catalog);
  try {
    await enqueueWrite(() => writeCatalogCache(catalog));
    useCatalogStore.setState({ hasSaveFailed: false });
  } catch {
    useCatalogStore.setState({ hasSaveFailed: true });
  }
}
