import { useBookmarkStore } from '@/lib/bookmarks/bookmarkStore';
import { useServices } from '@/lib/services/ServicesContext';
import { listBookmarkRegions, usePackStore } from './packStore';
import { buildOverviewRegion } from './regions';

// The overview has hundreds of tiles, and an area about ten.
const OVERVIEW_WEIGHT = 40;

/** Totals the packs that "Download for offline" covers. */
export function usePackSummary() {
  const { apiBaseUrl } = useServices();
  const { bookmarksById } = useBookmarkStore();
  const packsByKey = usePackStore((state) => state.packsByKey);
  const overview = packsByKey.get(buildOverviewRegion(apiBaseUrl).key);
  const areas = listBookmarkRegions(apiBaseUrl, bookmarksById).map((region) => packsByKey.get(region.key));
  const packs = [overview, ...areas];
  const completeAreaCount = areas.filter((area) => area?.isComplete).length;
  return {
    isComplete: packs.every((pack) => pack?.isComplete),
    byteCount: packs.reduce((total, pack) => total + (pack?.byteCount ?? 0), 0),
    fraction: ((overview?.fraction ?? 0) * OVERVIEW_WEIGHT + completeAreaCount) / (OVERVIEW_WEIGHT + areas.length),
  };
}
