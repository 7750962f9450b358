import { describePlan } from '../plans';
import { FREE_ENTITLEMENT } from '../types';

const expiresAt = new Date(2028, 0, 9, 12).toISOString();

it.each([
  [{}, null],
  [{ premium: true, kind: 'yearly', expiresAt }, 'Yearly · Paid through Jan 9, 2028'],
  [{ premium: false, kind: 'yearly', expiresAt }, 'Your plan ended Jan 9, 2028'],
  [{ premium: true, kind: 'lifetime' }, 'Lifetime · Never expires'],
] as const)('describes %j as %j', (fields, expected) => {
  expect(describePlan({ ...FREE_ENTITLEMENT, ...fields })).toBe(expected);
});
