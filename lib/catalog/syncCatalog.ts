import { differenceInHours, isAfter } from 'date-fns';
import { getData, type Api } from '@/lib/api/client';
import { useEntitlementStore } from '@/lib/entitlements/entitlementStore';
import { applyCatalogResponse } from './applyCatalogResponse';
import { replaceCatalog, useCatalogStore } from './catalogStore';
import { toSummaryCatalog } from './summaryTier';
import type { Catalog, CatalogResponse, Tier } from './types';

const MAX_CATALOG_AGE_HOURS = 24;

const getReceipt = () => useEntitlementStore.getState().receipt;
const getEntitledTier = (): Tier => (getReceipt() ? 'full' : 'summary');

/** A lost entitlement record is not a confirmed lapse, so a premium catalog stays untouched until a check succeeds. */
function isAwaitingEntitlementCheck(): boolean {
  const { receipt, checkedAt } = useEntitlementStore.getState();
  return !receipt && !checkedAt && useCatalogStore.getState().catalog?.tier === 'full';
}

async function fetchChanges(api: Api, catalog: Catalog | null): Promise<CatalogResponse> {
  const fetchSince = (since: number) => getData(api.GET('/catalog', { params: { query: { since } } }));
  if (catalog?.tier !== getEntitledTier()) return fetchSince(0);
  const response = await fetchSince(catalog.version);
  // A delta applies only to its own tier, and the server may no longer accept the receipt.
  return response.isSnapshot || response.tier === catalog.tier ? response : fetchSince(0);
}

let latestSyncId = 0;
let latestSyncReceipt: string | null = null;
let latestSync = Promise.resolve(false);

async function runSync(api: Api, syncId: number): Promise<boolean> {
  const { catalog } = useCatalogStore.getState();
  useCatalogStore.setState({ isSyncing: true });
  try {
    const response = await fetchChanges(api, catalog);
    if (syncId !== latestSyncId) return latestSync;
    if (latestSyncReceipt !== getReceipt()) return syncCatalog(api);
    const saved = replaceCatalog(applyCatalogResponse(catalog, response, new Date()));
    useCatalogStore.setState({ isSyncing: false, syncError: null });
    await saved;
    return true;
  } catch (error) {
    if (syncId !== latestSyncId) return latestSync;
    useCatalogStore.setState({ isSyncing: false, syncError: error });
    return false;
  }
}

/**
 * Brings the catalog up to date, and resolves to whether that succeeded. A new call supersedes a running one: the
 * earlier response is discarded, and its caller gets the result of the new call.
 */
export function syncCatalog(api: Api): Promise<boolean> {
  if (isAwaitingEntitlementCheck()) return Promise.resolve(false);
  latestSyncId += 1;
  latestSyncReceipt = getReceipt();
  latestSync = runSync(api, latestSyncId);
  return latestSync;
}

function isStale(catalog: Catalog, now: Date): boolean {
  return isAfter(catalog.lastSync, now) || differenceInHours(now, catalog.lastSync) >= MAX_CATALOG_AGE_HOURS;
}

/** Syncs when the catalog is missing, stale or of the wrong tier, or when the last sync failed. */
export async function syncCatalogIfNeeded(api: Api): Promise<void> {
  if (isAwaitingEntitlementCheck()) return;
  const { catalog, isSyncing, syncError } = useCatalogStore.getState();
  const entitledTier = getEntitledTier();
  if (catalog?.tier === 'full' && entitledTier === 'summary') {
    // Premium fields are deleted without waiting for a connection.
    await replaceCatalog(toSummaryCatalog(catalog));
  }
  if (isSyncing && latestSyncReceipt === getReceipt()) return;
  if (!catalog || catalog.tier !== entitledTier || syncError || isStale(catalog, new Date())) await syncCatalog(api);
}
