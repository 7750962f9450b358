import { describe, expect, it, vi } from 'vitest';
import { prepareDevDatabase } from '../dev/prepare-database.js';
import { createClient } from './support/client.js';
import { createMigratedDatabase, generateDatabaseUrl } from './support/database.js';
import { spawnNode } from './support/processes.js';
import { startTcpProxy } from './support/tcp-proxy.js';

const databaseUrl = generateDatabaseUrl();
const databaseProxy = await startTcpProxy(databaseUrl, 5432);

async function startDevEntry() {
  const env = { DATABASE_URL: databaseUrl, PORT: '0', SEED_SAMPLE_DATA: 'false' };
  const server = spawnNode(['--import=tsx', '--env-file=dev/defaults.env', 'dev/main.ts'], env);
  const [url] = await server.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  return createClient(url);
}

describe('the dev entry', () => {
  it('signs the test login in with the code from /dev/mail', async () => {
    const client = await startDevEntry();
    const email = 'curator@example.com';
    await client.post('/auth/code').send({ email });

    const mail = await vi.waitUntil(async () => (await client.get('/dev/mail')).body[0], { timeout: 10_000 });

    await client
      .post('/auth/verify')
      .send({ email, code: mail.text.match(/\d{6}/)[0] })
      .expect(200);
  });

  it('lets the browser preview send a token and a receipt', async () => {
    const client = await startDevEntry();

    await client.options('/catalog').expect('Access-Control-Allow-Headers', /Authorization.*X-Receipt/);
  });
});

describe('prepareDevDatabase', () => {
  it('refuses a database that has tables but no dev marker', async () => {
    await expect(prepareDevDatabase(await createMigratedDatabase())).rejects.toThrow('may hold real data');
  });

  it('names DATABASE_URL when PostgreSQL is unreachable', async () => {
    databaseProxy.stop();

    await expect(prepareDevDatabase(databaseProxy.url)).rejects.toThrow('Start PostgreSQL, and set DATABASE_URL');
  });
});
