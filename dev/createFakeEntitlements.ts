import { addYears, isPast, subDays } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { FREE_ENTITLEMENT, type Entitlement, type Entitlements, type PlanKind } from '@/lib/entitlements/types';

/** `expire` makes a yearly plan report that it ended yesterday. */
export type FakeStoreOutcome = 'succeed' | 'cancel' | 'fail' | 'expire';

/** Stands in for the user's store account, which outlives the app's own state. */
interface AccountStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const ACCOUNT_KEY = 'dev:storeAccount';

/** A billing store with fixed prices, whose receipts only the dev server accepts. */
export function createFakeEntitlements(storage: AccountStorage) {
  let outcome: FakeStoreOutcome = 'succeed';

  function assertAvailable() {
    if (outcome === 'fail') throw new Error('The fake store outcome is "fail"');
  }

  async function grant(kind: PlanKind): Promise<Entitlement> {
    const expiresAt = kind === 'yearly' ? addYears(new Date(), 1).toISOString() : null;
    const entitlement = { premium: true, kind, expiresAt, receipt: `dev:${kind}:${randomUUID()}` };
    await storage.setItem(ACCOUNT_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  async function getCurrent(): Promise<Entitlement> {
    assertAvailable();
    const storedValue = await storage.getItem(ACCOUNT_KEY);
    const entitlement: Entitlement = storedValue ? JSON.parse(storedValue) : FREE_ENTITLEMENT;
    if (!entitlement.expiresAt) return entitlement;
    const expiresAt = outcome === 'expire' ? subDays(new Date(), 1).toISOString() : entitlement.expiresAt;
    return isPast(expiresAt) ? { ...entitlement, premium: false, expiresAt, receipt: null } : entitlement;
  }

  const entitlements: Entitlements = {
    getOffers: async () => [
      { kind: 'yearly', price: '$19.99' },
      { kind: 'lifetime', price: '$49.99' },
    ],
    async purchase(kind) {
      assertAvailable();
      return outcome === 'cancel' ? null : grant(kind);
    },
    restore: getCurrent,
    current: getCurrent,
  };

  return { ...entitlements, grant, setOutcome: (nextOutcome: FakeStoreOutcome) => void (outcome = nextOutcome) };
}
