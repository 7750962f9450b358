import { z } from 'zod';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { FREE_ENTITLEMENT, type CachedEntitlement } from './types';

// The fields are only meaningful together, so one corrupt field makes the whole entitlement unknown.
const cachedEntitlementSchema: z.ZodType<CachedEntitlement> = z
  .object({
    premium: z.boolean(),
    kind: z.enum(['yearly', 'lifetime', 'none']),
    expiresAt: z.string().nullable(),
    receipt: z.string().nullable(),
    checkedAt: z.iso.datetime().nullable(),
  })
  .catch({ ...FREE_ENTITLEMENT, checkedAt: null });

export const useEntitlementStore = createPersistedStore('entitlement', cachedEntitlementSchema);

export function getReceiptHeaders(): Record<string, string> {
  const { receipt } = useEntitlementStore.getState();
  return receipt ? { 'X-Receipt': receipt } : {};
}
