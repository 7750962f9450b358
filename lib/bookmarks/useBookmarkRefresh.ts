import { useEffect } from 'react';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { refreshBookmarks } from './bookmarkStore';

/** Keeps the bookmarks' summaries equal to the catalog: at launch, and after each sync. */
export function useBookmarkRefresh(): void {
  const catalog = useCatalogStore((state) => state.catalog);
  useEffect(() => void refreshBookmarks(), [catalog]);
}
