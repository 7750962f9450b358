import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Services } from '@/lib/services/types';
import { useEntitlementStore } from './entitlementStore';
import { PREMIUM_QUERY_KEY } from './premiumQueryKey';
import { toCachedEntitlement } from './premiumRules';
import type { CachedEntitlement, Entitlement } from './types';

export type EntitlementDependencies = Pick<Services, 'entitlements' | 'photoCache'> & { queryClient: QueryClient };

/** The time at which the offline validity is evaluated. It advances with each check, so no screen locks mid-read. */
export const useEvaluationTimeStore = create(() => ({ evaluatedAt: new Date() }));

/** Caches an answer of the store. The catalog sync reacts to the receipt, and adds or deletes the premium fields. */
export function saveEntitlement(dependencies: EntitlementDependencies, entitlement: Entitlement): CachedEntitlement {
  const now = new Date();
  const previous = useEntitlementStore.getState();
  const next = toCachedEntitlement(entitlement, now);
  useEvaluationTimeStore.setState({ evaluatedAt: now });
  useEntitlementStore.setState(next);

  const mayHavePremiumData = previous.premium || previous.checkedAt === null;
  if (mayHavePremiumData && !next.premium) {
    dependencies.queryClient.removeQueries({ queryKey: [PREMIUM_QUERY_KEY] });
    void dependencies.photoCache.clear();
  }
  return next;
}

/** Asks the store for the current entitlement, and resolves to whether it answered. A failure changes nothing. */
export async function checkEntitlement(dependencies: EntitlementDependencies): Promise<boolean> {
  useEvaluationTimeStore.setState({ evaluatedAt: new Date() });
  const cachedAtStart = useEntitlementStore.getState();
  const entitlement = await dependencies.entitlements.current().catch(() => null);
  if (!entitlement) return false;
  // Closing the store's payment sheet starts a foreground check, whose answer can predate the purchase.
  if (useEntitlementStore.getState() === cachedAtStart) saveEntitlement(dependencies, entitlement);
  return true;
}
