import { once } from 'node:events';
import { afterAll, beforeEach } from 'vitest';
import { DEV_RATE_LIMITS } from '../../dev/rate-limits.js';
import { devReceiptVerifier } from '../../dev/receipt-verifier.js';
import { startSmtpSink } from '../../dev/smtp-sink.js';
import { createSmtpMailer } from '../../src/auth/mailer.js';
import { insertCurator } from '../../src/auth/queries.js';
import { createSession } from '../../src/auth/sessions.js';
import { createApp } from '../../src/create-app.js';
import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';
import { openMapData } from '../../src/map/map-data.js';
import { createClient } from './client.js';
import { createMigratedDatabase } from './database.js';

const CLEAR_TABLES_SQL = `
  DELETE FROM campgrounds; DELETE FROM trails; DELETE FROM catalog_tombstones; DELETE FROM rate_limit_counters;
  INSERT INTO catalog_versions SELECT max(version) + 1 FROM catalog_versions;`;

/**
 * Starts the API for one test file, on its own database. Await it at the top level of the file. Campgrounds, trails and
 * mails are cleared before each test unless `keepsData` is set. Other options replace dependencies of `createApp`.
 */
export async function startTestServer({ keepsData = false, databaseUrl = undefined, ...overrides } = {}) {
  databaseUrl ??= await createMigratedDatabase();
  const logger = overrides.logger ?? createLogger('error');
  const pool = createPool(databaseUrl, logger);
  const smtpSink = await startSmtpSink();
  const httpServer = createApp({
    pool,
    logger,
    mailer: createSmtpMailer(smtpSink.url, 'no-reply@example.com'),
    receiptVerifier: devReceiptVerifier,
    mapData: await openMapData(),
    rateLimits: DEV_RATE_LIMITS,
    trustedProxyCount: 0,
    ...overrides,
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const token = await createSession(pool, await insertCurator(pool, `${crypto.randomUUID()}@example.com`));

  beforeEach(async () => {
    if (keepsData) return;
    smtpSink.mails.length = 0;
    await pool.query(CLEAR_TABLES_SQL);
  });
  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await Promise.all([pool.end(), smtpSink.close()]);
  });

  const createPremiumClient = (purchaserId) => createClient(url, { 'X-Receipt': `dev:yearly:${purchaserId}` });
  return {
    url,
    databaseUrl,
    pool,
    token,
    mails: smtpSink.mails,
    anonymous: createClient(url),
    premium: createPremiumClient('purchaser-1'),
    curator: createClient(url, { Authorization: `Bearer ${token}` }),
    createPremiumClient,
  };
}
