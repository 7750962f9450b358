import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { useEntitlementStore } from './entitlementStore';
import { getPremiumStatus } from './premiumRules';
import type { PremiumStatus } from './types';
import { useEvaluationTimeStore } from './updateEntitlement';

export function usePremiumStatus(): PremiumStatus {
  const entitlement = useEntitlementStore();
  const evaluatedAt = useEvaluationTimeStore((state) => state.evaluatedAt);
  const hasFullCatalog = useCatalogStore((state) => state.catalog?.tier === 'full');
  // A full catalog without any check means that an owner's stored entitlement was corrupted.
  if (entitlement.checkedAt === null && hasFullCatalog) return 'unconfirmed';
  return getPremiumStatus(entitlement, evaluatedAt);
}
