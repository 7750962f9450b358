import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { getData, type Api } from '@/lib/api/client';
import { OFFSET_PAGING } from '@/lib/curator/api/paging';
import { CURATOR_QUERY_KEY, useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import type { CampgroundState, CuratorCampground } from './states';

export function useCampgroundPages(filter: { q: string; state?: CampgroundState }) {
  const api = useCuratorApi();
  return useInfiniteQuery({
    queryKey: [CURATOR_QUERY_KEY, 'campgrounds', filter],
    queryFn: ({ pageParam }) =>
      getData(api.GET('/curator/campgrounds', { params: { query: { ...filter, offset: pageParam } } })),
    ...OFFSET_PAGING,
  });
}

export function fetchCampground(api: Api, id: string): Promise<CuratorCampground> {
  return getData(api.GET('/curator/campgrounds/{id}', { params: { path: { id } } }));
}

export function getCampgroundQueryKey(id: string): string[] {
  return [CURATOR_QUERY_KEY, 'campground', id];
}

export function useCuratorCampground(id: string, { enabled = true } = {}) {
  const api = useCuratorApi();
  return useQuery({
    queryKey: getCampgroundQueryKey(id),
    queryFn: () => fetchCampground(api, id),
    enabled,
    // An editor never opens on a cached revision. While it is open, only a write refetches.
    gcTime: 0,
    staleTime: Infinity,
  });
}
