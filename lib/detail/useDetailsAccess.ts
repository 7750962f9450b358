import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { usePremiumStatus } from '@/lib/entitlements/usePremiumStatus';

/** `loading` and `failed` concern the full snapshot that follows a purchase. */
export type DetailsAccess = 'locked' | 'unconfirmed' | 'loading' | 'failed' | 'ready';

/** Returns whether a screen can show the premium fields of the catalog, or else why not. */
export function useDetailsAccess(): DetailsAccess {
  const status = usePremiumStatus();
  const premiumAccess = useCatalogStore(({ catalog, isSyncing }) => {
    if (catalog?.tier === 'full') return 'ready';
    return isSyncing ? 'loading' : 'failed';
  });
  if (status === 'premium') return premiumAccess;
  return status === 'free' ? 'locked' : 'unconfirmed';
}
