import { useInfiniteQuery } from '@tanstack/react-query';
import { getData } from '@/lib/api/client';
import { OFFSET_PAGING } from '@/lib/curator/api/paging';
import { CURATOR_QUERY_KEY, useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import type { CampgroundState } from './states';

export function useCampgroundPages(filter: { q: string; state?: CampgroundState }) {
  const api = useCuratorApi();
  return useInfiniteQuery({
    queryKey: [CURATOR_QUERY_KEY, 'campgrounds', filter],
    queryFn: ({ pageParam, signal }) =>
      getData(api.GET('/curator/campgrounds', { params: { query: { ...filter, offset: pageParam } }, signal })),
    ...OFFSET_PAGING,
  });
}
