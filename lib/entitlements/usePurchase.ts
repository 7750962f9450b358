import { useMutation, useQuery } from '@tanstack/react-query';
import { playLightHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast';
import { useServices } from '@/lib/services/ServicesContext';
import type { PlanKind } from './types';
import { saveEntitlement } from './updateEntitlement';
import { useEntitlementDependencies } from './useEntitlementDependencies';

export function useOffers() {
  const { entitlements } = useServices();
  return useQuery({ queryKey: ['offers'], queryFn: () => entitlements.getOffers() });
}

/** Buys a plan. `onPurchased` runs on success; a canceled purchase is neither a success nor a failure. */
export function usePurchase(onPurchased: () => void) {
  const dependencies = useEntitlementDependencies();
  const { mutate, isPending, isError } = useMutation({
    async mutationFn(kind: PlanKind) {
      const entitlement = await dependencies.entitlements.purchase(kind);
      if (!entitlement) return false;
      if (!saveEntitlement(dependencies, entitlement).premium) {
        throw new Error(`The purchase of plan kind "${kind}" granted no premium entitlement`);
      }
      playLightHaptic();
      showToast('Premium is unlocked. Enjoy the ride!');
      return true;
    },
  });

  function purchasePlan(kind: PlanKind) {
    mutate(kind, { onSuccess: (hasPurchased) => hasPurchased && onPurchased() });
  }

  return { purchasePlan, isPurchasing: isPending, hasFailed: isError };
}
