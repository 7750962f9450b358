import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useApi } from '@/lib/api/client';
import { useEntitlementStore } from '@/lib/entitlements/entitlementStore';
import { useForegroundEffect } from '@/lib/lifecycle/useForegroundEffect';
import { useIsOnline } from '@/lib/network/connectivity';
import { useCatalogStore } from './catalogStore';
import { syncCatalog, syncCatalogIfNeeded } from './syncCatalog';

// A weak signal counts as connected, so no reconnect event follows when it improves.
const FIRST_SYNC_RETRY_MS = 15_000;

/** Checks the catalog at launch, on foreground, on reconnect and on a tier change. */
export function useAutomaticSync(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const hasFirstSyncFailed = useCatalogStore((state) => !state.catalog && !state.isSyncing && !!state.syncError);

  useForegroundEffect(useCallback(() => syncCatalogIfNeeded(api), [api]));

  useEffect(
    () =>
      useEntitlementStore.subscribe((state, previous) => {
        if (state.receipt !== previous.receipt) void syncCatalogIfNeeded(api);
      }),
    [api],
  );

  useEffect(
    () =>
      onlineManager.subscribe((isConnected) => {
        if (isConnected) void syncCatalogIfNeeded(api);
      }),
    [api],
  );

  useEffect(() => {
    if (!hasFirstSyncFailed || !isOnline) return;
    const timer = setTimeout(() => void syncCatalog(api), FIRST_SYNC_RETRY_MS);
    return () => clearTimeout(timer);
  }, [api, hasFirstSyncFailed, isOnline]);
}
