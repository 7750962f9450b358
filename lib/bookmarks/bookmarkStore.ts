import { create } from 'zustand';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { toSummaryCampground, toSummaryTrail } from '@/lib/catalog/summaryTier';
import type { CatalogEntry } from '@/lib/catalog/types';
import { createTaskQueue } from '@/lib/storage/createTaskQueue';
import { deleteBookmark, readBookmarks, serializeBookmark, writeBookmark } from './bookmarkStorage';
import type { Bookmark } from './types';

/** Changes only after storage has, so the screens never show a bookmark that a restart would lose. */
export const useBookmarkStore = create(() => ({ bookmarksById: new Map<string, Bookmark>() }));

export function useIsBookmarked(campgroundId: string): boolean {
  return useBookmarkStore((state) => state.bookmarksById.has(campgroundId));
}

export function getBookmark(campgroundId: string): Bookmark | undefined {
  return useBookmarkStore.getState().bookmarksById.get(campgroundId);
}

export async function loadBookmarks(): Promise<void> {
  const bookmarks = await readBookmarks();
  useBookmarkStore.setState({ bookmarksById: new Map(bookmarks.map((item) => [item.campgroundId, item])) });
}

export function buildBookmark(entry: CatalogEntry, createdAt = new Date().toISOString()): Bookmark {
  const summary = {
    ...entry,
    campground: toSummaryCampground(entry.campground),
    directTrails: entry.directTrails.map(toSummaryTrail),
    connectedTrails: entry.connectedTrails.map(toSummaryTrail),
  };
  return { campgroundId: entry.campground.id, createdAt, summary };
}

// Writes run one at a time, so that a refresh cannot write back a bookmark that is being removed.
const enqueueWrite = createTaskQueue();

async function putBookmark(bookmark: Bookmark): Promise<void> {
  await writeBookmark(bookmark);
  useBookmarkStore.setState((state) => ({
    bookmarksById: new Map(state.bookmarksById).set(bookmark.campgroundId, bookmark),
  }));
}

/** Rejects, and changes nothing, when storage fails. */
export function saveBookmark(bookmark: Bookmark): Promise<void> {
  return enqueueWrite(() => putBookmark(bookmark));
}

/** Rejects, and changes nothing, when storage fails. */
export function removeBookmark(campgroundId: string): Promise<void> {
  return enqueueWrite(async () => {
    await deleteBookmark(campgroundId);
    const bookmarksById = new Map(useBookmarkStore.getState().bookmarksById);
    bookmarksById.delete(campgroundId);
    useBookmarkStore.setState({ bookmarksById });
  });
}

async function refreshBookmark(campgroundId: string): Promise<void> {
  const bookmark = getBookmark(campgroundId);
  const entry = useCatalogStore.getState().index.entriesById.get(campgroundId);
  if (!bookmark || !entry) return;
  const refreshedBookmark = buildBookmark(entry, bookmark.createdAt);
  if (serializeBookmark(refreshedBookmark) !== serializeBookmark(bookmark)) await putBookmark(refreshedBookmark);
}

/** Rewrites each summary that differs from the catalog. A failed write keeps the previous summary until the next call. */
export async function refreshBookmarks(): Promise<void> {
  const campgroundIds = [...useBookmarkStore.getState().bookmarksById.keys()];
  await Promise.allSettled(campgroundIds.map((id) => enqueueWrite(() => refreshBookmark(id))));
}
