import { describe, expect, it } from 'vitest';
import { createCampground, createTrail } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { anonymous, curator, pool } = await startTestServer();

const applyAction = (id, action) =>
  action === 'delete'
    ? curator.delete(`/curator/campgrounds/${id}`)
    : curator.post(`/curator/campgrounds/${id}/${action}`);

describe('acceptance', () => {
  it('check 1: a campground that is created, verified and published is the one pin of the catalog', async () => {
    const trail = await curator.post('/curator/trails').send({ name: 'Root River', lengthMiles: 42, surface: 'paved' });
    const fields = { name: 'Riverbend', lat: 43.7167, lon: -91.9771, hookup: 'full', trailIds: [trail.body.id] };
    const { body: draft } = await curator.post('/curator/campgrounds').send(fields).expect(201);

    await applyAction(draft.id, 'verify').expect(200);
    await applyAction(draft.id, 'publish').expect(200);

    const { body: catalog } = await anonymous.get('/catalog');
    expect(catalog.campgrounds).toMatchObject([fields]);
  });

  it('check 2: publishing a draft without a trail is blocked', async () => {
    const { body: draft } = await curator.post('/curator/campgrounds').send({ name: 'Riverbend' });

    await applyAction(draft.id, 'publish').expect(409, { code: 'trail_required', message: 'Add at least one trail.' });
  });
});

describe('state transitions', () => {
  it.each([
    ['draft', 'verify', 'verified'],
    ['verified', 'publish', 'published'],
    ['published', 'verify', 'published'],
    ['published', 'unpublish', 'unpublished'],
    ['unpublished', 'publish', 'published'],
  ])('%s + %s = %s', async (state, action, expectedState) => {
    const { id } = await createCampground(pool, { state });

    const response = await applyAction(id, action).expect(200);

    expect(response.body.state).toBe(expectedState);
  });

  it.each([
    ['draft', 'publish'],
    ['draft', 'unpublish'],
    ['verified', 'unpublish'],
    ['verified', 'delete'],
    ['published', 'delete'],
  ])('%s + %s is a conflict', async (state, action) => {
    const { id } = await createCampground(pool, { state });

    await applyAction(id, action).expect(409);
  });

  it.each(['draft', 'unpublished'])('deletes a campground that is %s', async (state) => {
    const { id } = await createCampground(pool, { state });

    await applyAction(id, 'delete').expect(204);

    await curator.get(`/curator/campgrounds/${id}`).expect(404);
  });

  it.each([
    ['verified', 'publish'],
    ['published', 'unpublish'],
    ['draft', 'delete'],
  ])('%s + %s can be repeated without a further change', async (state, action) => {
    const { id } = await createCampground(pool, { state });
    const firstResponse = await applyAction(id, action);

    await applyAction(id, action).expect(firstResponse.status, firstResponse.body);
  });

  it('refreshes verifiedAt when verifying again', async () => {
    const { id } = await createCampground(pool, { verifiedAt: '2020-01-01T00:00:00.000Z' });

    const response = await applyAction(id, 'verify');

    expect(response.body.verifiedAt > '2021').toBe(true);
  });

  it('creates a verified campground when ride access is ticked', async () => {
    const response = await curator.post('/curator/campgrounds').send({ name: 'Riverbend', rideAccessVerified: true });

    expect(response.body.state).toBe('verified');
  });
});

describe('publish conditions', () => {
  it('lists them in order on a draft that has only a name', async () => {
    const { body } = await curator.post('/curator/campgrounds').send({ name: 'Riverbend' });

    expect(body.publishErrors.map((error) => error.code)).toEqual([
      'trail_required',
      'ride_access_required',
      'coordinates_required',
      'hookup_required',
    ]);
  });

  it.each([
    ['coordinates_required', { lat: null, lon: null }],
    ['hookup_required', { hookup: null }],
  ])('refuses with %s', async (expectedCode, overrides) => {
    const { id } = await createCampground(pool, { state: 'verified', ...overrides });

    const response = await applyAction(id, 'publish').expect(409);

    expect(response.body.code).toBe(expectedCode);
  });

  it('holds when a publish races the deletion of the only trail', async () => {
    const trail = await createTrail(pool);
    const { id } = await createCampground(pool, { state: 'verified', trailIds: [trail.id] });

    const responses = await Promise.all([applyAction(id, 'publish'), curator.delete(`/curator/trails/${trail.id}`)]);

    expect(responses.filter((response) => response.status === 409)).toHaveLength(1);
  });
});
