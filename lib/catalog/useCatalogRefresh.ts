import { useState } from 'react';
import { getErrorMessage } from '@/lib/api/ApiError';
import { useApi } from '@/lib/api/client';
import { showToast } from '@/lib/feedback/toast';
import { useCatalogStore } from './catalogStore';
import { syncCatalog } from './syncCatalog';

/** Returns a list's pull-to-refresh props, which sync the catalog and report a failure. */
export function useCatalogRefresh() {
  const api = useApi();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    const hasSynced = await syncCatalog(api);
    setRefreshing(false);
    if (!hasSynced) showToast(getErrorMessage(useCatalogStore.getState().syncError), { tone: 'error' });
  }

  return { refreshing, onRefresh };
}
