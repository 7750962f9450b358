import { createSmtpMailer } from './auth/mailer.js';
import { loadConfig, productionConfigSchema } from './config.js';
import { createApp } from './create-app.js';
import { createPool } from './db/pool.js';
import { exitWithError } from './exit-with-error.js';
import { listenUntilSignal } from './http/listen.js';
import { createLogger } from './logger.js';
import { openMapData } from './map/map-data.js';
import { rejectingReceiptVerifier } from './premium/receipt-verifier.js';
import { DEFAULT_RATE_LIMITS } from './rate-limits/service.js';

async function startServer() {
  const config = loadConfig(productionConfigSchema);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const app = createApp({
    pool,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    receiptVerifier: rejectingReceiptVerifier,
    mapData: await openMapData(config.BASEMAP_PATH),
    rateLimits: DEFAULT_RATE_LIMITS,
    trustedProxyCount: config.TRUST_PROXY,
  });

  const port = await listenUntilSignal(app, { host: config.HOST, port: config.PORT }, () => pool.end());
  logger.info({ host: config.HOST, port }, 'Listening');
}

await startServer().catch(exitWithError);
