import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getData, useApi } from '@/lib/api/client';
import { useLocalSearch } from './useLocalSearch';
import { usePlaceSearch } from './usePlaceSearch';
import { useSearchRequest } from './useSearchRequest';

/**
 * Searches names and places for `query`. The device answers each keystroke, and the server's answer replaces that one.
 * Requests are keyed by `query`, so an answer to an earlier query is never shown.
 */
export function useSearch(query: string) {
  const api = useApi();
  const request = useSearchRequest(query);
  const { isOnline, isSearchable } = request;
  const places = usePlaceSearch(request);
  const names = useQuery({
    queryKey: ['search', query],
    queryFn: () => getData(api.GET('/search', { params: { query: { q: query } } })),
    enabled: request.shouldSend,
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
    places,
    retry() {
      if (!names.data) void names.refetch();
      if (places.isUnavailable) void places.refetch();
    },
  };
}

export type Search = ReturnType<typeof useSearch>;
