import { useQuery } from '@tanstack/react-query';
import { getData, useApi } from '@/lib/api/client';
import type { SearchRequest } from './useSearchRequest';

/** Asks the server's geocoder for places. */
export function usePlaceSearch({ query, isOnline, shouldSend }: SearchRequest) {
  const api = useApi();
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: ['geocode', query],
    queryFn: () => getData(api.GET('/geocode', { params: { query: { q: query } } })),
    enabled: shouldSend,
  });
  return {
    results: data?.results ?? [],
    isPending: isOnline && isPending,
    isUnavailable: !data && (!isOnline || isError),
    refetch,
  };
}
