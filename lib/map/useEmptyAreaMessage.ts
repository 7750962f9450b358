import { sortByDistance } from '@/lib/catalog/sortEntries';
import type { CatalogEntry } from '@/lib/catalog/types';
import type { BrowseMessage } from '@/lib/catalog/useBrowseMessage';
import { formatDistance } from '@/lib/format/distance';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { calculateBounds, calculateDistanceMiles, isInBounds, toLngLat } from './geometry';
import { moveMap, useMapStore } from './mapStore';
import type { LngLat } from './types';

const NEAREST_COUNT = 3;

/** Offers the nearest of `entries` when the place picked in search contains none of them. */
export function useEmptyAreaMessage(entries: CatalogEntry[]): BrowseMessage | null {
  const area = useMapStore((state) => state.searchedArea);
  const units = useUnits();
  if (!area || entries.some((entry) => isInBounds(entry.campground, area.bounds))) return null;

  const [west, south, east, north] = area.bounds;
  const center: LngLat = [(west + east) / 2, (south + north) / 2];
  const nearestPoints = sortByDistance(entries, center)
    .slice(0, NEAREST_COUNT)
    .map((entry) => toLngLat(entry.campground));
  if (!nearestPoints[0]) return null;

  return {
    title: `No campgrounds in ${area.name}`,
    message: `The nearest one is about ${formatDistance(calculateDistanceMiles(center, nearestPoints[0]), units)} away.`,
    icon: 'location-outline',
    action: { label: 'Show nearest', onPress: () => moveMap({ bounds: calculateBounds([center, ...nearestPoints]) }) },
  };
}
