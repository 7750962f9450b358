import { useEffect, useState } from 'react';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { formatSyncAge } from './formatOfflineStatus';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns how long ago the catalog was synced, as text that stays current while the screen is mounted. */
export function useSyncAge(): string {
  const lastSync = useCatalogStore((state) => state.catalog?.lastSync);
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return formatSyncAge(lastSync, now);
}
