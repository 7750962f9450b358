import { z } from 'zod';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { searchTargetSchema, type SearchTarget } from './searchTarget';

const MAX_RECENT_COUNT = 6;

/** The search results that the user opened, newest first. */
export const useRecentSearchStore = createPersistedStore(
  'recentSearches',
  z.object({ targets: z.array(searchTargetSchema).catch([]) }),
);

export function addRecentSearch(target: SearchTarget): void {
  useRecentSearchStore.setState(({ targets }) => ({
    targets: [target, ...targets.filter(({ id }) => id !== target.id)].slice(0, MAX_RECENT_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ targets: [] });
}
