import type { CatalogEntry } from '@/lib/catalog/types';

export interface Bookmark {
  campgroundId: string;
  createdAt: string;
  /** The summary-tier copy of the campground and its trails. Null while its stored value is unreadable. */
  summary: CatalogEntry | null;
}

export interface SavedEntry {
  entry: CatalogEntry;
  /** False once a sync has removed the campground from the catalog. */
  isListed: boolean;
}
