import { useInfiniteQuery } from '@tanstack/react-query';
import { getData } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import { OFFSET_PAGING } from '@/lib/curator/api/paging';
import { CURATOR_QUERY_KEY, useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { showToast } from '@/lib/feedback/toast';

export type Report = ApiSchemas['Report'];
export type ReportStatus = 'open' | 'resolved';

export function useReportPages(status: ReportStatus) {
  const api = useCuratorApi();
  return useInfiniteQuery({
    queryKey: [CURATOR_QUERY_KEY, 'reports', status],
    queryFn: ({ pageParam }) =>
      getData(api.GET('/curator/reports', { params: { query: { status, offset: pageParam } } })),
    ...OFFSET_PAGING,
    // Open reports must not stand in for resolved ones.
    placeholderData: undefined,
  });
}

/** Returns 0 until the reports have loaded. */
export function useOpenReportCount(): number {
  return useReportPages('open').data?.pages[0]?.openCount ?? 0;
}

export function useResolveReport(id: string) {
  const api = useCuratorApi();
  return useCuratorMutation({
    mutationFn: () => getData(api.POST('/curator/reports/{id}/resolve', { params: { path: { id } } })),
    onSuccess: () => showToast('Report resolved'),
  });
}
