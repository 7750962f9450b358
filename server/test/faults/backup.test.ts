import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createDatabase } from '../../dev/databases.js';
import { generateDatabaseUrl } from '../support/database.js';
import { createCampground, createReview } from '../support/factories.js';
import { uploadPhoto } from '../support/images.js';
import { runCommand } from '../support/processes.js';
import { startTestServer } from '../support/test-server.js';

/** Runs the commands of docs/operations.md, and returns the URL of the restored database. */
async function dumpAndRestore(sourceUrl) {
  const directory = await mkdtemp(join(tmpdir(), 'rackless-backup-'));
  const dumpFile = join(directory, 'rackless.dump');
  const targetUrl = generateDatabaseUrl();
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpFile}`, sourceUrl]);
  await createDatabase(targetUrl);
  await runCommand('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${targetUrl}`, dumpFile]);
  await rm(directory, { recursive: true });
  return targetUrl;
}

const original = await startTestServer({ keepsData: true });
const campground = await createCampground(original.pool);
await createReview(original.pool, campground.id);
const { body: photo } = await uploadPhoto(original.curator, campground.id);
const { body: catalogAtBackup } = await original.premium.get('/catalog');
const restored = await startTestServer({ keepsData: true, databaseUrl: await dumpAndRestore(original.databaseUrl) });

it('restores the catalog', async () => {
  await restored.premium.get('/catalog').expect(200, catalogAtBackup);
});

it('restores photos', async () => {
  const { body: expectedBytes } = await original.premium.get(photo.url);

  expect((await restored.premium.get(photo.url)).body).toEqual(expectedBytes);
});

it('accepts writes after a restore', async () => {
  await restored.curator.post('/curator/campgrounds').send({ name: 'After restore' }).expect(201);
});

it('sends a snapshot to a client that synced after the backup was taken', async () => {
  await createCampground(original.pool);
  const { body: laterCatalog } = await original.anonymous.get('/catalog');

  const response = await restored.anonymous.get('/catalog').query({ since: laterCatalog.version });

  expect(response.body.isSnapshot).toBe(true);
});
