import type { RateLimits } from '../src/rate-limits/service.js';

/** High enough for a test suite that signs in as one curator from one address. */
export const DEV_RATE_LIMITS: RateLimits = {
  codesPerEmail: 1000,
  codesPerIp: 1000,
  verificationsPerIp: 1000,
  reportsPerIp: 1000,
};
