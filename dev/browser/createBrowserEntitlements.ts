import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeEntitlements } from '@/dev/createFakeEntitlements';
import type { Entitlements } from '@/lib/entitlements/types';

export function createBrowserEntitlements(): Entitlements {
  return createFakeEntitlements(AsyncStorage);
}
