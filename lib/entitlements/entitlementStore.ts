import { z } from 'zod';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

const cachedEntitlementSchema = z.object({
  premium: z.boolean().catch(false),
  kind: z.enum(['yearly', 'lifetime', 'none']).catch('none'),
  expiresAt: z.string().nullable().catch(null),
  receipt: z.string().nullable().catch(null),
  checkedAt: z.string().nullable().catch(null),
});

export const useEntitlementStore = createPersistedStore('entitlement', cachedEntitlementSchema);

export function getReceiptHeaders(): Record<string, string> {
  const { receipt } = useEntitlementStore.getState();
  return receipt ? { 'X-Receipt': receipt } : {};
}
