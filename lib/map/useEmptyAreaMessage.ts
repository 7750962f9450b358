import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import { sortByDistance } from '@/lib/catalog/sortEntries';
import type { CatalogEntry } from '@/lib/catalog/types';
import type { BrowseMessage } from '@/lib/catalog/useBrowseMessage';
import { resetFilters } from '@/lib/filters/filterStore';
import { formatDistance } from '@/lib/format/distance';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { calculateBounds, calculateDistanceMiles, isInBounds, toLngLat } from './geometry';
import { moveMap, useMapStore } from './mapStore';
import type { LngLat } from './types';

const NEAREST_COUNT = 3;

/** Says when the place picked in search contains none of the filtered `entries`, and offers a way forward. */
export function useEmptyAreaMessage(entries: CatalogEntry[]): BrowseMessage | null {
  const area = useMapStore((state) => state.searchedArea);
  const units = useUnits();
  const { entries: allEntries } = useCatalogIndex();
  if (!area) return null;

  const isInArea = (entry: CatalogEntry) => isInBounds(entry.campground, area.bounds);
  if (entries.some(isInArea)) return null;
  if (allEntries.some(isInArea)) {
    return {
      title: `No matches in ${area.name}`,
      message: 'Your filters hide the campgrounds here.',
      icon: 'options-outline',
      action: { label: 'Reset filters', onPress: resetFilters },
    };
  }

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
