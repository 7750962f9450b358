import { onlineManager } from '@tanstack/react-query';
import { addYears, isPast, subDays } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type Entitlements,
  type Offer,
  type PlanKind,
} from '@/lib/entitlements/types';

/** `expire` makes a yearly plan report that it ended yesterday, and `empty` withdraws the offers. */
export const FAKE_STORE_OUTCOMES = ['succeed', 'cancel', 'fail', 'expire', 'empty'] as const;

type FakeStoreOutcome = (typeof FAKE_STORE_OUTCOMES)[number];

/** Stands in for the user's store account, which outlives the app's own state. */
interface AccountStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const ACCOUNT_KEY = 'dev:storeAccount';

const OFFERS: Offer[] = [
  { kind: 'yearly', price: '$19.99' },
  { kind: 'lifetime', price: '$49.99' },
];

function assertOnline() {
  if (!onlineManager.isOnline()) throw new Error('The fake store is unreachable while the device is offline');
}

/** A billing store with fixed prices, whose receipts only the dev server accepts. */
export function createFakeEntitlements(storage: AccountStorage) {
  let outcome: FakeStoreOutcome = 'succeed';

  function assertAvailable() {
    assertOnline();
    if (outcome === 'fail') throw new Error('The fake store outcome is "fail"');
  }

  async function readAccount(): Promise<Entitlement> {
    const storedValue = await storage.getItem(ACCOUNT_KEY);
    return storedValue ? JSON.parse(storedValue) : FREE_ENTITLEMENT;
  }

  /** Makes the account own `kind`. It keeps its purchaser id, and so its reviews, until it is cleared. */
  async function grant(kind: PlanKind): Promise<Entitlement> {
    const purchaserId = (await readAccount()).receipt?.split(':')[2] ?? randomUUID();
    const expiresAt = kind === 'yearly' ? addYears(new Date(), 1).toISOString() : null;
    const entitlement = { premium: true, kind, expiresAt, receipt: `dev:${kind}:${purchaserId}` };
    await storage.setItem(ACCOUNT_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  async function getCurrent(): Promise<Entitlement> {
    const entitlement = await readAccount();
    assertAvailable();
    if (!entitlement.expiresAt) return entitlement;
    const expiresAt = outcome === 'expire' ? subDays(new Date(), 1).toISOString() : entitlement.expiresAt;
    return isPast(expiresAt) ? { ...entitlement, premium: false, expiresAt, receipt: null } : entitlement;
  }

  const entitlements: Entitlements = {
    async getOffers() {
      assertOnline();
      return outcome === 'empty' ? [] : OFFERS;
    },
    async purchase(kind) {
      assertAvailable();
      return outcome === 'cancel' ? null : grant(kind);
    },
    restore: getCurrent,
    current: getCurrent,
  };

  return {
    ...entitlements,
    grant,
    clearAccount: () => storage.setItem(ACCOUNT_KEY, JSON.stringify(FREE_ENTITLEMENT)),
    setOutcome: (nextOutcome: FakeStoreOutcome) => void (outcome = nextOutcome),
  };
}
