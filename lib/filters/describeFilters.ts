import { HOOKUP_TYPES, HOOKUPS } from '@/lib/catalog/hookups';
import { formatDistance } from '@/lib/format/distance';
import { joinDetails } from '@/lib/format/joinDetails';
import type { Units } from '@/lib/preferences/preferencesStore';
import type { Filters } from './filterStore';

export const ANY_LABEL = 'Any';
export const RESTROOM_LABEL = 'Accessible restroom';

function formatSummary(parts: (string | false)[], separator?: string): string {
  const summary = joinDetails(parts, separator) || ANY_LABEL;
  return summary.charAt(0).toUpperCase() + summary.slice(1).toLowerCase();
}

export function describeHookupFilter({ hookups }: Filters): string {
  if (hookups.length === HOOKUP_TYPES.length) return ANY_LABEL;
  return formatSummary(
    hookups.map((type) => (hookups.length === 1 ? HOOKUPS[type].label : HOOKUPS[type].shortLabel)),
    ' or ',
  );
}

export function describeTrailFilters({ minConnectedMiles, requiresPavedOrHard }: Filters, units: Units): string {
  return formatSummary([
    minConnectedMiles > 0 && `at least ${formatDistance(minConnectedMiles, units)}`,
    requiresPavedOrHard && 'paved or hard',
  ]);
}

export function describeAmenityFilters({ requiresAccessibleRestroom }: Filters): string {
  return requiresAccessibleRestroom ? RESTROOM_LABEL : ANY_LABEL;
}

/** Counts each selected hookup type, so that the result equals the number of selected chips. */
export function countActiveFilters(filters: Filters): number {
  const { hookups, minConnectedMiles, requiresPavedOrHard, requiresAccessibleRestroom } = filters;
  return (
    hookups.length + [minConnectedMiles > 0, requiresPavedOrHard, requiresAccessibleRestroom].filter(Boolean).length
  );
}
