import pretty from 'pino-pretty';
import { z } from 'zod';
import { createSmtpMailer } from '../src/auth/mailer.js';
import { insertCurator } from '../src/auth/queries.js';
import { loadConfig, serverConfigSchema } from '../src/config.js';
import { createApp } from '../src/create-app.js';
import { createPool } from '../src/db/pool.js';
import { exitWithError } from '../src/exit-with-error.js';
import { loadGazetteer } from '../src/geocode/load-gazetteer.js';
import { listenUntilSignal } from '../src/http/listen.js';
import { createLogger } from '../src/logger.js';
import { openMapData } from '../src/map/map-data.js';
import { createDevApp } from './create-dev-app.js';
import { isCatalogEmpty, prepareDevDatabase } from './prepare-database.js';
import { DEV_RATE_LIMITS } from './rate-limits.js';
import { devReceiptVerifier } from './receipt-verifier.js';
import { seedSampleCatalog } from './sample/seed-sample-catalog.js';
import { startSmtpSink } from './smtp-sink.js';

const TEST_LOGIN = 'curator@example.com';

async function startDevServer() {
  const config = loadConfig(serverConfigSchema.extend({ SEED_SAMPLE_DATA: z.stringbool() }));
  const logger = createLogger(config.LOG_LEVEL, pretty({ sync: true }));

  await prepareDevDatabase(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL, logger);
  await insertCurator(pool, TEST_LOGIN);
  const shouldSeed = config.SEED_SAMPLE_DATA && (await isCatalogEmpty(pool));
  if (shouldSeed) console.log('Seeding the sample catalog…');
  await Promise.all([loadGazetteer(pool), shouldSeed && seedSampleCatalog(pool)]);

  const smtpSink = await startSmtpSink((mail) => console.log(`Mail to ${mail.to}: ${mail.text}`));
  const api = createApp({
    pool,
    logger,
    mailer: createSmtpMailer(smtpSink.url, 'Rackless <no-reply@example.com>'),
    receiptVerifier: devReceiptVerifier,
    mapData: await openMapData(config.BASEMAP_PATH),
    rateLimits: DEV_RATE_LIMITS,
    trustedProxyCount: config.TRUST_PROXY,
  });

  const port = await listenUntilSignal(
    createDevApp(api, smtpSink.mails),
    { host: config.HOST, port: config.PORT },
    () => Promise.all([pool.end(), smtpSink.close()]),
  );
  console.log(`API listening on http://${config.HOST}:${port}`);
  console.log(`Test login: ${TEST_LOGIN}. Its code is printed here and served at http://127.0.0.1:${port}/dev/mail`);
}

await startDevServer().catch(exitWithError);
