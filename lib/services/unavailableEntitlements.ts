import { FREE_ENTITLEMENT, type Entitlements } from '@/lib/entitlements/types';

/** The entitlements of a build without a billing vendor: nothing is on offer, and nobody is premium. */
export const unavailableEntitlements: Entitlements = {
  getOffers: async () => [],
  purchase: async (kind) => {
    throw new Error(`No billing vendor offers the plan kind "${kind}"`);
  },
  restore: async () => FREE_ENTITLEMENT,
  current: async () => FREE_ENTITLEMENT,
};
