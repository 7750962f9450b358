import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { createCampground, createTrail } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { curator, pool } = await startTestServer();

const postTrail = (fields) =>
  curator.post('/curator/trails').send({ name: 'Root River', lengthMiles: 42, surface: 'paved', ...fields });
const saveTrail = (trail, changes) =>
  curator.put(`/curator/trails/${trail.id}`).send({ revision: 1, ...trail, ...changes });
const getTrail = async (id) => (await curator.get(`/curator/trails/${id}`).expect(200)).body;
const listTrails = async (query) => (await curator.get('/curator/trails').query(query).expect(200)).body.trails;

describe('editing', () => {
  it.each([
    ['lengthMiles', { lengthMiles: 0 }],
    ['surface', { surface: 'gravel' }],
    ['website', { website: 'ftp://example.com' }],
    ['phone', { phone: '12' }],
    ['connectedTrailIds', { connectedTrailIds: ['0b0e6a1c-58a4-4d6b-9f0e-3f1f6f1f0001'] }],
  ])('reports an error on %s and stores nothing', async (field, fields) => {
    const response = await postTrail(fields).expect(400);

    expect(response.body.fieldErrors).toHaveProperty(field);
    expect(await listTrails({})).toEqual([]);
  });

  it('changes nothing when a create is repeated', async () => {
    const id = crypto.randomUUID();
    const firstResponse = await postTrail({ id });

    await postTrail({ id }).expect(201, firstResponse.body);
  });

  it('changes nothing when an update is repeated', async () => {
    const trail = await createTrail(pool);
    const firstResponse = await saveTrail(trail, { lengthMiles: 60 });

    await saveTrail(trail, { lengthMiles: 60 }).expect(200, firstResponse.body);
  });

  it('refuses an edit of a stale revision', async () => {
    const trail = await createTrail(pool);
    await saveTrail(trail, { lengthMiles: 60 });

    await saveTrail(trail, { name: 'Renamed' }).expect(409);
  });

  it('keeps the route', async () => {
    const trail = await createTrail(pool, { routePolylines: ['_p~iF~ps|U'] });

    const response = await saveTrail(trail, { name: 'Renamed' });

    expect(response.body.routePolylines).toEqual(['_p~iF~ps|U']);
  });
});

describe('links', () => {
  async function createLinkedTrails() {
    const other = await createTrail(pool);
    const { body: trail } = await postTrail({ connectedTrailIds: [other.id] }).expect(201);
    return { trail, other };
  }

  it('links the other trail back, under a new revision', async () => {
    const { trail, other } = await createLinkedTrails();

    expect(await getTrail(other.id)).toMatchObject({ connectedTrailIds: [trail.id], revision: 2 });
  });

  it('unlinks both trails', async () => {
    const { trail, other } = await createLinkedTrails();

    await saveTrail(trail, { connectedTrailIds: [] }).expect(200);

    expect(await getTrail(other.id)).toMatchObject({ connectedTrailIds: [], revision: 3 });
  });

  it('keeps the revision of a trail whose link did not change', async () => {
    const { trail, other } = await createLinkedTrails();

    await saveTrail(trail, { name: 'Renamed' }).expect(200);

    expect((await getTrail(other.id)).revision).toBe(2);
  });

  it('keeps the links when connectedTrailIds is omitted', async () => {
    const { trail, other } = await createLinkedTrails();

    const response = await saveTrail(trail, { name: 'Renamed', connectedTrailIds: undefined });

    expect(response.body.connectedTrailIds).toEqual([other.id]);
  });

  it('refuses a link to itself, in any letter case', async () => {
    const trail = await createTrail(pool);

    await saveTrail(trail, { connectedTrailIds: [trail.id.toUpperCase()] }).expect(400);
  });
});

describe('deletion', () => {
  it('is refused for the only trail of published campgrounds, which are named', async () => {
    const trail = await createTrail(pool);
    for (const name of ['Alder', 'Birch', 'Cedar', 'Dogwood'])
      await createCampground(pool, { name, trailIds: [trail.id] });

    const response = await curator.delete(`/curator/trails/${trail.id}`).expect(409);

    expect(response.body.message).toContain('Alder, Birch, Cedar, and 1 more');
  });

  it('removes the trail from a campground that has another, under a new revision', async () => {
    const [deleted, kept] = await Promise.all([createTrail(pool), createTrail(pool)]);
    const { id } = await createCampground(pool, { trailIds: [deleted.id, kept.id] });

    await curator.delete(`/curator/trails/${deleted.id}`).expect(204);

    const response = await curator.get(`/curator/campgrounds/${id}`);
    expect(response.body).toMatchObject({ trailIds: [kept.id], revision: 2 });
  });
});

describe('list', () => {
  it('searches by name', async () => {
    await createTrail(pool, { name: 'Katy Trail' });
    await createTrail(pool, { name: 'Root River Trail' });

    expect(await listTrails({ q: 'katy' })).toMatchObject([{ name: 'Katy Trail' }]);
  });

  it('counts the campgrounds of each trail', async () => {
    const { trailIds } = await createCampground(pool);
    await createCampground(pool, { trailIds, state: 'draft' });

    expect(await listTrails({})).toMatchObject([{ campgroundCount: 2 }]);
  });

  it('sorts by the distance to a route or a campground, with unlocated trails last', async () => {
    await createTrail(pool, { name: 'A: unlocated' });
    await createTrail(pool, {
      name: 'B: far route',
      routePolylines: [
        polyline.encode([
          [45, -92],
          [46, -92],
        ]),
      ],
    });
    const nearTrail = await createTrail(pool, { name: 'C: near campground' });
    await createCampground(pool, { lat: 44.1, lon: -92, trailIds: [nearTrail.id] });

    const trails = await listTrails({ lat: 44, lon: -92 });

    expect(trails.map((trail) => trail.distanceMiles)).toEqual([expect.closeTo(6.9, 1), expect.closeTo(69.1, 1), null]);
  });
});
