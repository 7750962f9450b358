import { toSummaryCampground, toSummaryTrail } from '@/lib/catalog/summaryTier';
import type { Campground, Trail } from '@/lib/catalog/types';
import type { FakeApi } from './createFakeApi';

export interface CatalogContent {
  campgrounds?: Campground[];
  trails?: Trail[];
}

function createVersionedTable<Item extends { id: string }>(getNextVersion: () => number) {
  const rows = new Map<string, { version: number; item: Item | null }>();
  const listRows = (since: number) => [...rows].filter(([, row]) => row.version > since);
  return {
    put: (item: Item) => void rows.set(item.id, { version: getNextVersion(), item }),
    remove: (id: string) => void rows.set(id, { version: getNextVersion(), item: null }),
    list: (since = 0) => listRows(since).flatMap(([, row]) => row.item ?? []),
    listRemovedIds: (since: number) => listRows(since).flatMap(([id, row]) => (row.item || since === 0 ? [] : id)),
  };
}

/** Serves `GET /catalog` from memory. Any receipt gets the full tier. */
export function createFakeCatalog(api: FakeApi, content: CatalogContent = {}) {
  let version = 1;
  const campgrounds = createVersionedTable<Campground>(() => ++version);
  const trails = createVersionedTable<Trail>(() => ++version);
  content.campgrounds?.forEach(campgrounds.put);
  content.trails?.forEach(trails.put);

  api.handle('get', '/catalog', ({ query, headers }) => {
    const since = Number(query.since ?? 0);
    const isFull = headers.has('X-Receipt');
    return {
      version,
      tier: isFull ? 'full' : 'summary',
      isSnapshot: since === 0,
      campgrounds: campgrounds.list(since).map((item) => (isFull ? item : toSummaryCampground(item))),
      trails: trails.list(since).map((item) => (isFull ? item : toSummaryTrail(item))),
      removedCampgroundIds: campgrounds.listRemovedIds(since),
      removedTrailIds: trails.listRemovedIds(since),
    };
  });

  return { campgrounds, trails };
}

export type FakeCatalog = ReturnType<typeof createFakeCatalog>;
