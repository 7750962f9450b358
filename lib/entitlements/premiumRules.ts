import { differenceInMilliseconds, isAfter, milliseconds } from 'date-fns';
import type { CachedEntitlement, Entitlement, PremiumStatus } from './types';

export const OFFLINE_VALIDITY_DAYS = 7;

/** Converts the store's answer at `now` to the value to cache. A yearly plan past `expiresAt` becomes free. */
export function toCachedEntitlement(entitlement: Entitlement, now: Date): CachedEntitlement {
  const { kind, expiresAt, receipt } = entitlement;
  const hasExpired = kind === 'yearly' && expiresAt !== null && isAfter(now, expiresAt);
  const premium = entitlement.premium && !hasExpired;
  return { premium, kind, expiresAt, receipt: premium ? receipt : null, checkedAt: now.toISOString() };
}

/** Ignores `expiresAt`: the plan may have renewed, which only a check can tell. */
export function getPremiumStatus({ premium, kind, checkedAt }: CachedEntitlement, now: Date): PremiumStatus {
  if (!premium || !checkedAt) return 'free';
  if (kind === 'lifetime') return 'premium';
  // The absolute value keeps a clock that was set back from extending the validity without limit.
  const ageMs = Math.abs(differenceInMilliseconds(now, checkedAt));
  return ageMs <= milliseconds({ days: OFFLINE_VALIDITY_DAYS }) ? 'premium' : 'unconfirmed';
}
