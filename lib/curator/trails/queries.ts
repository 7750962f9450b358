import { skipToken, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { getData } from '@/lib/api/client';
import { OFFSET_PAGING } from '@/lib/curator/api/paging';
import { CURATOR_QUERY_KEY, useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import type { Coordinates } from '@/lib/map/types';
import { fetchTrail } from './trailRequests';
import type { CuratorTrail } from './types';

const getTrailQueryKey = (id: string | null) => [CURATOR_QUERY_KEY, 'trail', id];

/** Lists trails by name, or nearest first when `filter` has coordinates. */
export function useTrailPages(filter: { q: string; limit?: number } & Partial<Coordinates>) {
  const api = useCuratorApi();
  const query = useInfiniteQuery({
    queryKey: [CURATOR_QUERY_KEY, 'trails', filter],
    queryFn: ({ pageParam }) =>
      getData(api.GET('/curator/trails', { params: { query: { ...filter, offset: pageParam } } })),
    ...OFFSET_PAGING,
  });
  return { query, trails: query.data?.pages.flatMap((page) => page.trails) ?? [] };
}

/** `id` is null for a trail that has not been saved. */
export function useTrailQuery(id: string | null) {
  const api = useCuratorApi();
  return useQuery({ queryKey: getTrailQueryKey(id), queryFn: id ? () => fetchTrail(api, id) : skipToken });
}

/** Returns a function that shows the response of a write without waiting for the refetch. */
export function useCacheTrail() {
  const queryClient = useQueryClient();
  return (trail: CuratorTrail) => void queryClient.setQueryData(getTrailQueryKey(trail.id), trail);
}
