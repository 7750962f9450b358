import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { getData } from '@/lib/api/client';
import { CURATOR_QUERY_KEY, useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { PREMIUM_QUERY_KEY } from '@/lib/entitlements/premiumQueryKey';
import { usePremiumStatus } from '@/lib/entitlements/usePremiumStatus';
import { useServices } from '@/lib/services/ServicesContext';
import { endSession, getBearerHeaders } from './sessionStore';

/** Returns a function that signs out at once, also offline, and leaves the console. */
export function useSignOut(): () => Promise<void> {
  const api = useCuratorApi();
  const { tokenStorage, photoCache } = useServices();
  const isFree = usePremiumStatus() === 'free';
  const queryClient = useQueryClient();

  return async function signOut() {
    const headers = getBearerHeaders();
    // A token that cannot be revoked now is deleted from the device, and expires on the server.
    if (headers.Authorization) getData(api.DELETE('/auth/session', { headers })).catch(() => undefined);
    await endSession(tokenStorage);
    router.dismissTo('/settings');
    queryClient.removeQueries({ queryKey: [CURATOR_QUERY_KEY] });
    if (isFree) {
      // The console showed photos, which a free device does not keep.
      queryClient.removeQueries({ queryKey: [PREMIUM_QUERY_KEY] });
      await photoCache.clear();
    }
  };
}
