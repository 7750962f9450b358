import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getData, useApi } from '@/lib/api/client';
import { useIsOnline } from '@/lib/network/connectivity';
import { useDebouncedValue } from './useDebouncedValue';
import { useLocalSearch } from './useLocalSearch';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

/**
 * Searches names and places for `query`. The device answers each keystroke, and the server's answer replaces that one.
 * Requests are keyed by `query`, so an answer to an earlier query is never shown.
 */
export function useSearch(query: string) {
  const api = useApi();
  const isOnline = useIsOnline();
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const enabled = useDebouncedValue(query) === query && isSearchable && isOnline;
  const params = { query: { q: query } };

  const names = useQuery({
    queryKey: ['search', query],
    queryFn: ({ signal }) => getData(api.GET('/search', { params, signal })),
    enabled,
  });
  const places = useQuery({
    queryKey: ['geocode', query],
    queryFn: ({ signal }) => getData(api.GET('/geocode', { params, signal })),
    enabled,
  });
  const localSearch = useLocalSearch();
  const localMatches = useMemo(
    () => (isSearchable ? localSearch?.(query) : undefined),
    [isSearchable, localSearch, query],
  );

  const nameMatches = names.data ?? localMatches;
  return {
    query,
    isSearchable,
    isOnline,
    names: {
      campgrounds: nameMatches?.campgrounds ?? [],
      trails: nameMatches?.trails ?? [],
      isPending: !nameMatches || (isOnline && names.isPending),
      error: names.data ? null : names.error,
    },
    places: {
      results: places.data?.results ?? [],
      isPending: isOnline && places.isPending,
      isUnavailable: !places.data && (!isOnline || places.isError),
    },
    retry: () => [names, places].filter((request) => !request.data).forEach((request) => void request.refetch()),
  };
}

export type Search = ReturnType<typeof useSearch>;
