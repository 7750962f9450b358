import { useIsBookmarked } from '@/lib/bookmarks/bookmarkStore';
import type { Campground } from '@/lib/catalog/types';
import { useServices } from '@/lib/services/ServicesContext';
import { usePackStore } from './packStore';
import { buildAreaRegion } from './regions';

export type AreaStatus = 'ready' | 'saving' | 'missing';

export const AREA_STATUS_LABELS: Record<AreaStatus, string> = {
  ready: 'Ready offline',
  saving: 'Saving map…',
  missing: 'Saved · Map needs signal',
};

/** Returns the state of the map pack around `campground`, or null when it is not bookmarked. */
export function useAreaStatus(campground: Campground): AreaStatus | null {
  const { apiBaseUrl } = useServices();
  const isBookmarked = useIsBookmarked(campground.id);
  return usePackStore(({ packsByKey, pendingKeys }) => {
    if (!isBookmarked) return null;
    const { key } = buildAreaRegion(apiBaseUrl, campground);
    if (packsByKey.get(key)?.isComplete) return 'ready';
    return pendingKeys.includes(key) ? 'saving' : 'missing';
  });
}
