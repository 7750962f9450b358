import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseEnv } from 'node:util';
import { Client } from 'pg';
import { PROJECT_ROOT } from './previewConfig';

const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');

const environment = {
  ...parseEnv(readFileSync(path.join(SERVER_DIRECTORY, 'dev/defaults.env'), 'utf8')),
  ...process.env,
};

const getDatabaseUrl = (databaseName: string) =>
  Object.assign(new URL(environment.DATABASE_URL), { pathname: `/${databaseName}` }).href;

async function dropDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName}`).finally(() => client.end());
}

/** Starts the server's dev entry on a free port and a database of its own. */
export async function startApiServer({ hasSampleData }: { hasSampleData: boolean }) {
  const databaseName = `rackless_e2e_${randomUUID().slice(0, 8)}`;
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...environment,
      DATABASE_URL: getDatabaseUrl(databaseName),
      HOST: '127.0.0.1',
      PORT: '0',
      SEED_SAMPLE_DATA: String(hasSampleData),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      const match = /^API listening on (\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
    void exited.then(([code]) => reject(new Error(`The API server exited with code ${code}`)));
  });

  async function stop() {
    server.kill();
    await exited;
    await dropDatabase(databaseName);
  }

  return { url, stop };
}
