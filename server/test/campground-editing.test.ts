import { describe, expect, it } from 'vitest';
import { createCampground, createTrail } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { curator, pool } = await startTestServer();

/** Returns a new campground as the editor loads it. */
async function openCampground(overrides = {}) {
  const { id } = await createCampground(pool, overrides);
  return (await curator.get(`/curator/campgrounds/${id}`)).body;
}

const saveCampground = (campground, changes) =>
  curator.put(`/curator/campgrounds/${campground.id}`).send({ ...campground, ...changes });

describe('retries and conflicts', () => {
  it('saves an edit under the next revision', async () => {
    const response = await saveCampground(await openCampground(), { name: 'Renamed' }).expect(200);

    expect(response.body).toMatchObject({ name: 'Renamed', revision: 2, state: 'published' });
  });

  it('accepts exactly one of two edits of the same revision', async () => {
    const campground = await openCampground();

    const responses = await Promise.all(['First', 'Second'].map((name) => saveCampground(campground, { name })));

    expect(responses.map((response) => response.body.code).sort()).toEqual(['stale_revision', undefined]);
  });

  it('changes nothing when an update is repeated', async () => {
    const campground = await openCampground();
    const changes = {
      lon: -105,
      hours: [{ dayOfWeek: 0, opens: '08:00', closes: '20:00' }],
      rideAccessReconfirmed: true,
    };
    const firstResponse = await saveCampground(campground, changes).expect(200);

    await saveCampground(campground, changes).expect(200, firstResponse.body);
  });

  it('changes nothing when a create is repeated', async () => {
    const fields = { id: crypto.randomUUID(), name: 'Riverbend', rideAccessVerified: true };
    const firstResponse = await curator.post('/curator/campgrounds').send(fields);

    await curator.post('/curator/campgrounds').send(fields).expect(201, firstResponse.body);
  });

  it('keeps what was edited between a create and its retry', async () => {
    const id = crypto.randomUUID();
    await curator.post('/curator/campgrounds').send({ id, name: 'Riverbend' });

    const response = await curator.post('/curator/campgrounds').send({ id, name: 'Riverbend', town: 'Lanesboro' });

    expect(response.body.town).toBe('Lanesboro');
  });

  it('answers 404 for a campground that was deleted meanwhile', async () => {
    const campground = await openCampground({ state: 'draft' });
    await curator.delete(`/curator/campgrounds/${campground.id}`);

    await saveCampground(campground, { name: 'Renamed' }).expect(404);
  });
});

describe('ride access', () => {
  it('returns a verified campground to draft when it is unticked', async () => {
    const response = await saveCampground(await openCampground({ state: 'verified' }), { rideAccessVerified: false });

    expect(response.body).toMatchObject({ state: 'draft', verifiedAt: null });
  });

  it('needs reconfirmation when the pin moves', async () => {
    const response = await saveCampground(await openCampground(), { lat: 44 }).expect(409);

    expect(response.body.code).toBe('reconfirmation_required');
  });

  it('needs reconfirmation when the trails change', async () => {
    const otherTrail = await createTrail(pool);

    const response = await saveCampground(await openCampground(), { trailIds: [otherTrail.id] }).expect(409);

    expect(response.body.code).toBe('reconfirmation_required');
  });

  it('needs no reconfirmation when the same trails arrive in another order', async () => {
    const trails = await Promise.all([createTrail(pool), createTrail(pool)]);
    const campground = await openCampground({ trailIds: trails.map((trail) => trail.id) });

    await saveCampground(campground, { name: 'Renamed', trailIds: campground.trailIds.toReversed() }).expect(200);
  });

  it('needs no reconfirmation on a draft', async () => {
    await saveCampground(await openCampground({ state: 'draft' }), { lat: 44 }).expect(200);
  });

  it('gets a new verifiedAt from a reconfirmation', async () => {
    const campground = await openCampground();

    const response = await saveCampground(campground, { lat: 44, rideAccessReconfirmed: true }).expect(200);

    expect(response.body.verifiedAt).not.toBe(campground.verifiedAt);
  });

  it('keeps its verifiedAt through other edits', async () => {
    const campground = await openCampground();

    const response = await saveCampground(campground, { hookup: 'none' }).expect(200);

    expect(response.body.verifiedAt).toBe(campground.verifiedAt);
  });
});

it.each([{ trailIds: [] }, { rideAccessVerified: false }, { lat: null, lon: null }, { hookup: null }])(
  'refuses %j on a published campground, and names the campground',
  async (changes) => {
    const response = await saveCampground(await openCampground({ name: 'Riverbend' }), changes).expect(409);

    expect(response.body).toEqual({
      code: 'breaks_published_campground',
      message: expect.stringContaining('Riverbend'),
    });
  },
);

it('moves the time zone with the pin', async () => {
  const response = await saveCampground(await openCampground({ state: 'draft' }), { lat: 39.74, lon: -104.99 });

  expect(response.body.timeZone).toBe('America/Denver');
});
