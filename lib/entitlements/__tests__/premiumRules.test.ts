import { getPremiumStatus, toCachedEntitlement } from '../premiumRules';
import type { CachedEntitlement } from '../types';

const CHECKED_AT = '2027-03-10T12:00:00.000Z';
const yearly: CachedEntitlement = {
  premium: true,
  kind: 'yearly',
  expiresAt: '2027-03-12T00:00:00.000Z',
  receipt: 'receipt',
  checkedAt: CHECKED_AT,
};
const lifetime: CachedEntitlement = { ...yearly, kind: 'lifetime', expiresAt: null };

describe('getPremiumStatus', () => {
  it.each([
    ['past expiresAt, before the next check', '2027-03-13T00:00:00.000Z', 'premium'],
    ['exactly 7 days after the check', '2027-03-17T12:00:00.000Z', 'premium'],
    ['1 ms later', '2027-03-17T12:00:00.001Z', 'unconfirmed'],
    ['with the clock set back an hour', '2027-03-10T11:00:00.000Z', 'premium'],
    ['with the clock set back a year', '2026-03-10T12:00:00.000Z', 'unconfirmed'],
  ])('evaluates a yearly plan %s', (_description, now, expected) => {
    expect(getPremiumStatus(yearly, new Date(now))).toBe(expected);
  });

  it('never locks a lifetime purchase', () => {
    expect(getPremiumStatus(lifetime, new Date('2047-01-01'))).toBe('premium');
  });

  it('keeps an ended plan free however old its check is', () => {
    expect(getPremiumStatus({ ...yearly, premium: false }, new Date('2047-01-01'))).toBe('free');
  });
});

describe('toCachedEntitlement', () => {
  it('records the time of the check', () => {
    expect(toCachedEntitlement(yearly, new Date('2027-03-11')).checkedAt).toBe('2027-03-11T00:00:00.000Z');
  });

  it('makes a yearly plan past expiresAt free even when the store calls it premium', () => {
    expect(toCachedEntitlement(yearly, new Date('2027-03-13'))).toMatchObject({ premium: false, receipt: null });
  });

  it('ignores expiresAt on a lifetime purchase', () => {
    expect(toCachedEntitlement({ ...yearly, kind: 'lifetime' }, new Date('2047-01-01')).premium).toBe(true);
  });
});
