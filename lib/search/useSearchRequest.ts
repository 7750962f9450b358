import { useIsOnline } from '@/lib/network/connectivity';
import { useDebouncedValue } from './useDebouncedValue';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

/** Decides when `query` goes to the server: once it is long enough, typing has paused and there is a connection. */
export function useSearchRequest(query: string) {
  const isOnline = useIsOnline();
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const shouldSend = useDebouncedValue(query) === query && isSearchable && isOnline;
  return { query, isOnline, isSearchable, shouldSend };
}

export type SearchRequest = ReturnType<typeof useSearchRequest>;
