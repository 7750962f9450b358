import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createFakeEntitlements, FAKE_STORE_OUTCOMES } from '@/dev/createFakeEntitlements';
import type { Entitlements } from '@/lib/entitlements/types';
import { readPreviewOption } from './previewOptions';

const optionsSchema = z.object({
  store: z.enum(FAKE_STORE_OUTCOMES).nullable(),
  plan: z.enum(['yearly', 'lifetime']).nullable(),
});

/** The fake store, with its outcome set by the preview option `store`. The option `plan` starts as an owner. */
export function createBrowserEntitlements(): Entitlements {
  const { store, plan } = optionsSchema.parse({ store: readPreviewOption('store'), plan: readPreviewOption('plan') });
  const entitlements = createFakeEntitlements(AsyncStorage);
  if (store) entitlements.setOutcome(store);
  if (!plan) return entitlements;

  const granted = entitlements.grant(plan);
  return { ...entitlements, current: () => granted.then(entitlements.current) };
}
