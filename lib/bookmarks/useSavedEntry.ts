import { useMemo } from 'react';
import { useCatalogEntry, useCatalogIndex, useCatalogStore } from '@/lib/catalog/catalogStore';
import type { CatalogEntry } from '@/lib/catalog/types';
import { useBookmarkStore } from './bookmarkStore';
import type { Bookmark, SavedEntry } from './types';

function resolveSavedEntry(
  catalogEntry: CatalogEntry | undefined,
  bookmark: Bookmark | undefined,
  lastSync: string | undefined,
): SavedEntry | undefined {
  if (catalogEntry) return { entry: catalogEntry, isListed: true };
  if (!bookmark?.summary) return undefined;
  // A catalog that is missing, or older than the bookmark, is no evidence that the campground was removed.
  return { entry: bookmark.summary, isListed: lastSync === undefined || lastSync < bookmark.createdAt };
}

const useLastSync = () => useCatalogStore((state) => state.catalog?.lastSync);

/** Returns the catalog's entry for `campgroundId`, or else the summary that its bookmark stores. */
export function useSavedEntry(campgroundId: string): SavedEntry | undefined {
  const catalogEntry = useCatalogEntry(campgroundId);
  const bookmark = useBookmarkStore((state) => state.bookmarksById.get(campgroundId));
  const lastSync = useLastSync();
  return useMemo(() => resolveSavedEntry(catalogEntry, bookmark, lastSync), [catalogEntry, bookmark, lastSync]);
}

/** Returns the bookmarked campgrounds, newest first. */
export function useBookmarkedEntries(): SavedEntry[] {
  const { entriesById } = useCatalogIndex();
  const { bookmarksById } = useBookmarkStore();
  const lastSync = useLastSync();
  return useMemo(
    () =>
      [...bookmarksById.values()]
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
        .flatMap((bookmark) => resolveSavedEntry(entriesById.get(bookmark.campgroundId), bookmark, lastSync) ?? []),
    [bookmarksById, entriesById, lastSync],
  );
}
