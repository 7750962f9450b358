import type { CatalogEntry } from '@/lib/catalog/types';
import type { Filters } from './filterStore';

/** Hookup types combine with OR, and different filters with AND. */
export function filterEntries(entries: CatalogEntry[], filters: Filters): CatalogEntry[] {
  const { hookups, minConnectedMiles, requiresPavedOrHard, requiresAccessibleRestroom } = filters;
  const allowsEveryHookup = hookups.length === 0;
  return entries.filter(
    (entry) =>
      entry.connectedMiles >= minConnectedMiles &&
      (!requiresPavedOrHard || entry.hasPavedOrHardTrail) &&
      (!requiresAccessibleRestroom || entry.campground.accessibleRestroom) &&
      (allowsEveryHookup || hookups.includes(entry.campground.hookup)),
  );
}
