import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createCampground, createTrail } from './support/factories.js';
import { uploadPhoto } from './support/images.js';
import { startTestServer } from './support/test-server.js';

const WRITER_COUNT = 4;
const WRITES_PER_WRITER = 40;
const RECORD_COUNT = 5;

const firstServer = await startTestServer();
const secondServer = await startTestServer({ databaseUrl: firstServer.databaseUrl });

async function editRecord(curator, path, changes) {
  const { body } = await curator.get(path);
  return curator.put(path).send({ ...body, ...changes });
}

/** Many of these are refused, for example after a deletion. A refusal must leave the catalog consistent too. */
const writes = [
  ({ curator }, { campgroundId }) => curator.post(`/curator/campgrounds/${campgroundId}/publish`),
  ({ curator }, { campgroundId }) => curator.post(`/curator/campgrounds/${campgroundId}/unpublish`),
  ({ curator }, { campgroundId }) => uploadPhoto(curator, campgroundId),
  ({ curator }, { campgroundId, trailId, otherTrailId }) =>
    editRecord(curator, `/curator/campgrounds/${campgroundId}`, {
      trailIds: [trailId, otherTrailId],
      rideAccessReconfirmed: true,
    }),
  ({ curator }, { trailId, otherTrailId }) =>
    editRecord(curator, `/curator/trails/${trailId}`, { connectedTrailIds: [otherTrailId] }),
  ({ curator }, { trailId }) => curator.delete(`/curator/trails/${trailId}`),
  ({ curator }, { trailId }) =>
    curator.post('/curator/trails').send({ id: trailId, name: 'New', lengthMiles: 5, surface: 'hard' }),
  ({ premium }, { campgroundId, rating }) =>
    premium.put(`/campgrounds/${campgroundId}/reviews/mine`).send({ rating, author: 'Pat' }),
  ({ premium }, { campgroundId }) => premium.delete(`/campgrounds/${campgroundId}/reviews/mine`),
];

/** Applies a /catalog response as the app does. */
async function syncReplica(server, replica = { version: 0, records: new Map() }) {
  const { body } = await server.premium.get('/catalog').query({ since: replica.version }).expect(200);
  const records = new Map(body.isSnapshot ? [] : replica.records);
  for (const record of [...body.campgrounds, ...body.trails]) records.set(record.id, record);
  for (const id of [...body.removedCampgroundIds, ...body.removedTrailIds]) records.delete(id);
  return { version: body.version, records };
}

async function runWriter(server, seed, campgroundIds, trailIds) {
  const stepArbitrary = fc.record({
    write: fc.constantFrom(...writes),
    campgroundId: fc.constantFrom(...campgroundIds),
    trailId: fc.constantFrom(...trailIds),
    otherTrailId: fc.constantFrom(...trailIds),
    rating: fc.integer({ min: 1, max: 5 }),
  });
  for (const step of fc.sample(stepArbitrary, { seed, numRuns: WRITES_PER_WRITER, unbiased: true })) {
    expect((await step.write(server, step)).status).toBeLessThan(500);
  }
}

it('gives a client that syncs deltas, while two instances write, exactly the content of the snapshot', async () => {
  const createRecords = async (create) =>
    (await Promise.all(Array.from({ length: RECORD_COUNT }, create))).map(({ id }) => id);
  const trailIds = await createRecords(() => createTrail(firstServer.pool));
  const campgroundIds = await createRecords(() => createCampground(firstServer.pool, { trailIds }));
  let replica = await syncReplica(firstServer);

  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: WRITER_COUNT }, (_, seed) =>
      runWriter(seed % 2 ? firstServer : secondServer, seed, campgroundIds, trailIds),
    ),
  ).finally(() => (isWriting = false));
  while (isWriting) {
    replica = await syncReplica(firstServer, replica);
    // Later writes would hide a missed one, so each version that the other instance also serves is compared at once.
    const snapshot = await syncReplica(secondServer);
    if (snapshot.version === replica.version) expect(replica).toEqual(snapshot);
  }
  await writers;

  expect(await syncReplica(secondServer, replica)).toEqual(await syncReplica(firstServer));
});
