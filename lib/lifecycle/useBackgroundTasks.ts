import { useEffect } from 'react';
import { useBookmarkRefresh } from '@/lib/bookmarks/useBookmarkRefresh';
import { useAutomaticSync } from '@/lib/catalog/useAutomaticSync';
import { useAutomaticEntitlementCheck } from '@/lib/entitlements/useAutomaticEntitlementCheck';
import { refreshLocationPermission } from '@/lib/location/locationStore';
import { watchConnectivity } from '@/lib/network/connectivity';
import { useBookmarkPacks } from '@/lib/offline/useBookmarkPacks';
import { useForegroundEffect } from './useForegroundEffect';

/** Runs the checks that keep the app's state current for as long as it is open. */
export function useBackgroundTasks(): void {
  useEffect(() => watchConnectivity(), []);
  useForegroundEffect(refreshLocationPermission);
  useAutomaticEntitlementCheck();
  useAutomaticSync();
  useBookmarkRefresh();
  useBookmarkPacks();
}
