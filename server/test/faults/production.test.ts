import { rm } from 'node:fs/promises';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createDatabase, runStatement } from '../../dev/databases.js';
import { startSmtpSink } from '../../dev/smtp-sink.js';
import { startBlockedWrite } from '../support/blocked-write.js';
import { createClient } from '../support/client.js';
import { generateDatabaseUrl } from '../support/database.js';
import { runCommand, spawnNode } from '../support/processes.js';
import { createProductionBuild, PRODUCTION_NODE_FLAGS } from '../support/production-build.js';

const EMAIL = 'robin@example.com';
const buildDirectory = await createProductionBuild();
const smtpSink = await startSmtpSink();
const databaseUrl = generateDatabaseUrl();
const env = {
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpSink.url,
  MAIL_FROM: 'no-reply@example.com',
  HOST: '127.0.0.1',
  PORT: '0',
};
afterAll(() => Promise.all([rm(buildDirectory, { recursive: true }), smtpSink.close()]));

const spawnServer = (serverEnv = env) =>
  spawnNode([...PRODUCTION_NODE_FLAGS, 'dist/main.js'], serverEnv, buildDirectory);
const runCli = (...args) =>
  spawnNode([...PRODUCTION_NODE_FLAGS, 'dist/cli/main.js', ...args], env, buildDirectory).exit;

async function startServer() {
  const server = spawnServer();
  const [, port] = await server.waitForOutput(/"port":(\d+)/);
  const url = `http://127.0.0.1:${port}`;
  return { ...server, url, anonymous: createClient(url) };
}

async function signIn({ anonymous, url }) {
  smtpSink.mails.length = 0;
  await anonymous.post('/auth/code').send({ email: EMAIL });
  const [code] = (await vi.waitUntil(() => smtpSink.mails[0], { timeout: 10_000 })).text.match(/\d{6}/);
  const { token } = (await anonymous.post('/auth/verify').send({ email: EMAIL, code }).expect(200)).body;
  return { code, token, curator: createClient(url, { Authorization: `Bearer ${token}` }) };
}

await createDatabase(databaseUrl);
for (const args of [['migrate'], ['add-curator', EMAIL.toUpperCase()]]) {
  await runCommand(process.execPath, [...PRODUCTION_NODE_FLAGS, 'dist/cli/main.js', ...args], {
    cwd: buildDirectory,
    env,
  });
}

describe('the compiled server, with production dependencies only', () => {
  it('starts with an empty catalog', async () => {
    const { anonymous } = await startServer();

    expect((await anonymous.get('/catalog').expect(200)).body).toMatchObject({ campgrounds: [], trails: [] });
  });

  it('names every missing variable', async () => {
    const { exitCode, output } = await spawnServer({} as typeof env).exit;

    expect(exitCode).toBe(1);
    expect(output).toMatch(/DATABASE_URL: is required[^]*SMTP_URL: is required[^]*MAIL_FROM: is required/);
  });

  it('has no test login', async () => {
    const { anonymous } = await startServer();

    await anonymous.post('/auth/code').send({ email: 'curator@example.com' }).expect(204);

    expect(await runStatement(databaseUrl, 'SELECT FROM sign_in_codes')).toEqual([]);
  });

  it('accepts no dev receipt', async () => {
    const { anonymous } = await startServer();

    const response = await anonymous.get('/catalog').set('X-Receipt', 'dev:lifetime:purchaser-1');

    expect(response.body.tier).toBe('summary');
  });

  it('does not serve /dev/mail', async () => {
    const { anonymous } = await startServer();

    await anonymous.get('/dev/mail').expect(404);
  });

  it('logs no token, receipt, code or query string', async () => {
    const server = await startServer();
    const { code, token, curator } = await signIn(server);
    await curator.get('/curator/campgrounds?q=secret-query').set('X-Receipt', 'secret-receipt');

    const { input: log } = await server.waitForOutput(/"path":"\/curator\/campgrounds"/);

    expect(log).not.toMatch(new RegExp(`secret-|${token}|\\D${code}\\D`));
  });

  it('leaves nothing of a write when it is killed', async () => {
    const server = await startServer();
    const { unblock } = await startBlockedWrite((await signIn(server)).curator, databaseUrl);

    server.kill('SIGKILL');
    await server.exit;
    await unblock();

    // The lock waits for the interrupted transaction to end.
    await runStatement(databaseUrl, 'BEGIN; LOCK campgrounds; COMMIT');
    expect(await runStatement(databaseUrl, 'SELECT FROM campgrounds')).toEqual([]);
  });

  it('finishes a request in progress on SIGTERM, and then exits with 0', async () => {
    const server = await startServer();
    const { outcome, unblock } = await startBlockedWrite((await signIn(server)).curator, databaseUrl);

    server.kill('SIGTERM');
    await vi.waitFor(() => expect(server.anonymous.get('/health')).rejects.toThrow(), { timeout: 5_000 });
    await unblock();

    expect((await outcome).status).toBe(201);
    expect((await server.exit).exitCode).toBe(0);
  });
});

describe('the compiled CLI', () => {
  it('fails on an invalid address', async () => {
    expect(await runCli('add-curator', 'robin')).toEqual({ exitCode: 1, output: 'Enter a valid email address.\n' });
  });

  it('fails to remove an unknown curator', async () => {
    expect((await runCli('remove-curator', 'stranger@example.com')).exitCode).toBe(1);
  });

  it('removes a curator', async () => {
    await runCli('add-curator', 'lee@example.com');

    expect(await runCli('remove-curator', 'lee@example.com')).toEqual({
      exitCode: 0,
      output: 'Removed curator lee@example.com.\n',
    });
  });
});
