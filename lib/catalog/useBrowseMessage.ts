import { getErrorMessage } from '@/lib/api/ApiError';
import { useApi } from '@/lib/api/client';
import { resetFilters } from '@/lib/filters/filterStore';
import { useIsOnline } from '@/lib/network/connectivity';
import type { IconName } from '@/lib/theme/icons';
import { useCatalogStore } from './catalogStore';
import { syncCatalog } from './syncCatalog';

export interface BrowseMessage {
  title: string;
  message: string;
  /** Absent while loading. */
  icon?: IconName;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** Explains why the map or the list has nothing to show. Returns null when `matchCount` campgrounds are shown. */
export function useBrowseMessage(matchCount: number): BrowseMessage | null {
  const api = useApi();
  const isOnline = useIsOnline();
  const campgroundCount = useCatalogStore((state) => state.catalog?.campgrounds.length);
  const isSyncing = useCatalogStore((state) => state.isSyncing);
  const syncError = useCatalogStore((state) => state.syncError);
  const retry = { label: 'Try again', onPress: () => void syncCatalog(api), isLoading: isSyncing };

  if (matchCount > 0) return null;
  if (campgroundCount === 0) {
    return {
      title: 'No campgrounds yet',
      message: 'Campgrounds appear here once a curator has checked their ride-out access.',
      icon: 'map-outline',
      action: { ...retry, label: 'Check again' },
    };
  }
  if (campgroundCount) {
    return {
      title: 'No campgrounds match.',
      message: 'Try a shorter trail length or more hookup types.',
      icon: 'options-outline',
      action: { label: 'Reset filters', onPress: resetFilters },
    };
  }
  if (!isOnline) {
    return {
      title: 'Connect once to get started',
      message: 'Rackless downloads its campgrounds the first time it opens. After that, it works with no signal.',
      icon: 'cloud-offline-outline',
      action: retry,
    };
  }
  if (syncError) {
    const message = getErrorMessage(syncError);
    return { title: 'Couldn’t load campgrounds', message, icon: 'alert-circle-outline', action: retry };
  }
  return { title: 'Loading campgrounds…', message: 'They’re saved on this phone, so they work with no signal.' };
}
