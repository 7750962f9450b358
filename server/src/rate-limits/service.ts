import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { HttpError } from '../http/errors.js';
import { deleteExpiredCounters, incrementCounter } from './queries.js';

const WINDOW_MINUTES = 15;

/** Requests allowed in one window. */
export const DEFAULT_RATE_LIMITS = {
  codesPerEmail: 5,
  codesPerIp: 20,
  verificationsPerIp: 50,
  reportsPerIp: 10,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

/** Counts a request by `subject` in PostgreSQL, so that all instances share the count, and throws a 429 past the limit. */
export async function enforceRateLimit(
  { pool, rateLimits }: { pool: Pool; rateLimits: RateLimits },
  limitName: keyof RateLimits,
  subject: string,
): Promise<void> {
  await deleteExpiredCounters(pool);
  const requestCount = await incrementCounter(pool, `${limitName}:${subject}`, WINDOW_MINUTES);
  if (requestCount > rateLimits[limitName]) {
    throw new HttpError(429, 'rate_limited', `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again.`);
  }
}

/** Returns the client's IPv4 address, or its IPv6 /64, since one subscriber controls all of a /64. */
export function getClientNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
