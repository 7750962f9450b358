import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/lib/feedback/toast';
import { STORE_UNREACHABLE_MESSAGE } from './storeMessages';
import { saveEntitlement } from './updateEntitlement';
import { useEntitlementDependencies } from './useEntitlementDependencies';

/** Restores the store account's purchase and reports the outcome in a toast. `onRestored` runs if one was found. */
export function useRestorePurchases(onRestored?: () => void) {
  const dependencies = useEntitlementDependencies();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => saveEntitlement(dependencies, await dependencies.entitlements.restore()),
    onSuccess: ({ premium }) => showToast(premium ? 'Premium restored.' : 'No active purchase to restore.'),
    onError: () => showToast(STORE_UNREACHABLE_MESSAGE, { tone: 'error' }),
  });

  function restorePurchases() {
    mutate(undefined, { onSuccess: ({ premium }) => premium && onRestored?.() });
  }

  return { restorePurchases, isRestoring: isPending };
}
