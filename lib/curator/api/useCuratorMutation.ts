import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { ApiError, getErrorMessage } from '@/lib/api/ApiError';
import { useApi } from '@/lib/api/client';
import { syncCatalog } from '@/lib/catalog/syncCatalog';
import { showToast } from '@/lib/feedback/toast';
import { CURATOR_QUERY_KEY } from './useCuratorApi';

/** Shows the failure of a write, except for a 401, which the sign-in screen already explains. */
export function showWriteError(error: unknown): void {
  if (error instanceof ApiError && error.status === 401) return;
  showToast(getErrorMessage(error), { tone: 'error' });
}

/** `useMutation` for a curator's write. It refreshes the console and the catalog. `onError` defaults to a toast. */
export function useCuratorMutation<Data, Variables = void>(
  options: Omit<UseMutationOptions<Data, Error, Variables>, 'onSettled'>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    onError: showWriteError,
    ...options,
    // Also after a failure, because a write that timed out may have been committed.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: [CURATOR_QUERY_KEY] });
      void syncCatalog(api);
    },
  });
}
