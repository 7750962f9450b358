import { z } from 'zod';
import { HOOKUP_TYPES, type Hookup } from '@/lib/catalog/hookups';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

export const CONNECTED_MILES_LIMIT = 100;
export const CONNECTED_MILES_STEP = 5;

const filtersSchema = z.object({
  /** Empty means every type. */
  hookups: z.array(z.enum(HOOKUP_TYPES)).catch([]),
  minConnectedMiles: z.number().min(0).max(CONNECTED_MILES_LIMIT).multipleOf(CONNECTED_MILES_STEP).catch(0),
  requiresPavedOrHard: z.boolean().catch(false),
  requiresAccessibleRestroom: z.boolean().catch(false),
});

export type Filters = z.infer<typeof filtersSchema>;

export const DEFAULT_FILTERS: Filters = filtersSchema.parse({});

/** The one filter state that the map, the list and the chips share. */
export const useFilterStore = createPersistedStore('filters', filtersSchema);

export function updateFilters(changes: Partial<Filters>): void {
  useFilterStore.setState(changes);
}

export function resetFilters(): void {
  updateFilters(DEFAULT_FILTERS);
}

export function toggleHookup(hookups: Hookup[], hookup: Hookup): Hookup[] {
  return HOOKUP_TYPES.filter((type) => hookups.includes(type) !== (type === hookup));
}
