import type { LngLat } from '@/lib/map/types';
import { normalizeText } from '@/lib/search/normalizeText';
import type { CatalogEntry } from './types';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Computes each key once, since a comparator runs many times per entry. */
function sortByKey(entries: CatalogEntry[], getKey: (entry: CatalogEntry) => number | string): CatalogEntry[] {
  return entries
    .map((entry) => ({ entry, key: getKey(entry) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ entry }) => entry);
}

export function sortByDistance(entries: CatalogEntry[], [originLon, originLat]: LngLat): CatalogEntry[] {
  const sinOrigin = Math.sin(originLat * RADIANS_PER_DEGREE);
  const cosOrigin = Math.cos(originLat * RADIANS_PER_DEGREE);
  // The negated cosine of the central angle orders like the great-circle distance, and is cheaper.
  return sortByKey(entries, ({ campground: { lat, lon } }) => {
    const latRadians = lat * RADIANS_PER_DEGREE;
    const cosLonDelta = Math.cos((lon - originLon) * RADIANS_PER_DEGREE);
    return -(sinOrigin * Math.sin(latRadians) + cosOrigin * Math.cos(latRadians) * cosLonDelta);
  });
}

/** Sorts accented letters with their base letters. `localeCompare` is a native call per comparison on Hermes. */
export function sortByName(entries: CatalogEntry[]): CatalogEntry[] {
  return sortByKey(entries, ({ campground }) => normalizeText(campground.name));
}
