import { useQuery } from '@tanstack/react-query';
import { getData } from '@/lib/api/client';
import { CURATOR_QUERY_KEY, useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { showToast } from '@/lib/feedback/toast';
import { formatCount } from '@/lib/format/count';

export function usePastImports() {
  const api = useCuratorApi();
  return useQuery({
    queryKey: [CURATOR_QUERY_KEY, 'imports'],
    queryFn: async () => (await getData(api.GET('/curator/imports'))).imports,
  });
}

export function useRemoveUntouchedDrafts(importId: string) {
  const api = useCuratorApi();
  return useCuratorMutation({
    mutationFn: () => getData(api.DELETE('/curator/imports/{id}/drafts', { params: { path: { id: importId } } })),
    onSuccess: ({ removedCount }) => showToast(`${formatCount(removedCount, 'draft')} removed`),
  });
}
