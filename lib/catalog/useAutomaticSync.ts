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

/** Checks the catalog at launch, on foreground, on reconnect and after an entitlement check. */
export function useAutomaticSync(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const hasFirstSyncFailed = useCatalogStore((state) => !state.catalog && !state.isSyncing && !!state.syncError);
  const syncIfNeeded = useCallback(() => void syncCatalogIfNeeded(api), [api]);

  useForegroundEffect(syncIfNeeded);
  useEffect(() => useEntitlementStore.subscribe(syncIfNeeded), [syncIfNeeded]);
  useEffect(() => onlineManager.subscribe((isConnected) => isConnected && syncIfNeeded()), [syncIfNeeded]);

  useEffect(() => {
    if (!hasFirstSyncFailed || !isOnline) return;
    const timer = setTimeout(() => void syncCatalog(api), FIRST_SYNC_RETRY_MS);
    return () => clearTimeout(timer);
  }, [api, hasFirstSyncFailed, isOnline]);
}
