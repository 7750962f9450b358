import { afterEach, describe, expect, it, vi } from 'vitest';
import { runStatement } from '../../dev/databases.js';
import { startSmtpSink } from '../../dev/smtp-sink.js';
import { createSmtpMailer } from '../../src/auth/mailer.js';
import { insertCurator } from '../../src/auth/queries.js';
import { createLogger } from '../../src/logger.js';
import { startBlockedWrite } from '../support/blocked-write.js';
import { createMigratedDatabase } from '../support/database.js';
import { startTcpProxy } from '../support/tcp-proxy.js';
import { startTestServer } from '../support/test-server.js';

const databaseUrl = await createMigratedDatabase();
const databaseProxy = await startTcpProxy(databaseUrl, 5432);
const smtpSink = await startSmtpSink();
const smtpProxy = await startTcpProxy(smtpSink.url);
let log = '';
const { anonymous, curator, pool } = await startTestServer({
  databaseUrl: databaseProxy.url,
  mailer: createSmtpMailer(smtpProxy.url, 'no-reply@example.com'),
  logger: createLogger('error', { write: (line) => (log += line) }),
});

const waitUntilHealthy = () => vi.waitFor(() => anonymous.get('/health').expect(200), { timeout: 20_000 });

afterEach(async () => {
  log = '';
  smtpProxy.restart();
  databaseProxy.restart();
  await waitUntilHealthy();
});

describe('database restart', () => {
  it('makes /health answer 503', async () => {
    databaseProxy.stop();

    await anonymous.get('/health').expect(503);
  });

  it('is not mistaken for an invalid token', async () => {
    databaseProxy.stop();

    await curator.get('/curator/campgrounds').expect(500);
  });

  it('is survived by idle connections that PostgreSQL terminates', async () => {
    await runStatement(
      databaseUrl,
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()',
    );

    await waitUntilHealthy();

    await curator.post('/curator/campgrounds').send({ name: 'Riverbend' }).expect(201);
  });

  it('rolls back a write in progress, and accepts the next one', async () => {
    const { outcome, unblock } = await startBlockedWrite(curator, databaseUrl);

    databaseProxy.stop();
    await outcome;
    await unblock();
    databaseProxy.restart();
    await waitUntilHealthy();
    await curator.post('/curator/campgrounds').send({ name: 'Riverbend' }).expect(201);

    expect((await pool.query('SELECT name FROM campgrounds')).rows).toEqual([{ name: 'Riverbend' }]);
  });
});

describe('SMTP outage', () => {
  const email = 'robin@example.com';

  async function requestCodeDuringOutage() {
    await insertCurator(pool, email);
    smtpProxy.stop();
    const response = await anonymous.post('/auth/code').send({ email });
    await vi.waitUntil(() => log.includes('Sign-in code delivery failed'), { timeout: 20_000 });
    return response;
  }

  it('is logged, and does not reveal that an address is a curator', async () => {
    expect((await requestCodeDuringOutage()).status).toBe(204);
  });

  it('is followed by a delivered resend', async () => {
    await requestCodeDuringOutage();
    smtpProxy.restart();

    await anonymous.post('/auth/code').send({ email });

    await vi.waitFor(() => expect(smtpSink.mails).toMatchObject([{ to: email }]), { timeout: 20_000 });
  });
});
