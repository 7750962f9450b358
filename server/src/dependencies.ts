import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Mailer } from './auth/mailer.js';
import type { MapData } from './map/map-data.js';
import type { RateLimits } from './rate-limits/service.js';
import type { ReceiptVerifier } from './premium/receipt-verifier.js';

/** What an entry point hands to `createApp`. Every route handler receives it. */
export interface Dependencies {
  pool: Pool;
  logger: Logger;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  mapData: MapData;
  rateLimits: RateLimits;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}
