import { loadBookmarks } from '@/lib/bookmarks/bookmarkStore';
import { loadCachedCatalog } from '@/lib/catalog/catalogStore';
import { useEntitlementStore } from '@/lib/entitlements/entitlementStore';
import { useFilterStore } from '@/lib/filters/filterStore';
import { useFilterSectionStore } from '@/lib/filters/sectionStore';
import { useLocationPermissionStore } from '@/lib/location/locationStore';
import { useViewportStore } from '@/lib/map/mapStore';
import { usePreferencesStore } from '@/lib/preferences/preferencesStore';
import { useReviewerStore } from '@/lib/reviews/reviewerStore';
import { useRecentSearchStore } from '@/lib/search/recentSearchStore';

const PERSISTED_STORES = [
  usePreferencesStore,
  useEntitlementStore,
  useFilterStore,
  useFilterSectionStore,
  useViewportStore,
  useLocationPermissionStore,
  useReviewerStore,
  useRecentSearchStore,
];

/** Loads everything that the first screen needs. Each value loads on its own, so a corrupt one affects no other. */
export async function loadStoredState(): Promise<void> {
  await Promise.allSettled([
    ...PERSISTED_STORES.map((store) => store.persist.rehydrate()),
    loadCachedCatalog(),
    loadBookmarks(),
  ]);
}
