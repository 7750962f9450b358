import { describe, expect, it } from 'vitest';
import { createLogger } from '../src/logger.js';
import { createCampground, createReview, createTrail } from './support/factories.js';
import { uploadPhoto } from './support/images.js';
import { startTestServer } from './support/test-server.js';

const { anonymous, curator, premium, pool } = await startTestServer({ logger: createLogger('silent') });

const getCatalog = async (since = 0) => (await anonymous.get('/catalog').query({ since }).expect(200)).body;
const getIds = (records) => records.map((record) => record.id);

/** Returns the delta that a client receives after `write`. */
async function getDeltaOf(write) {
  const { version } = await getCatalog();
  await write();
  return getCatalog(version);
}

describe('snapshot', () => {
  it('holds published campgrounds only', async () => {
    for (const state of ['draft', 'verified', 'unpublished']) await createCampground(pool, { state });
    const published = await createCampground(pool);

    expect(getIds((await getCatalog()).campgrounds)).toEqual([published.id]);
  });

  it.each([-1e9, 1e9])('answers a version that was never recorded (%d from the current one)', async (offset) => {
    await createCampground(pool);
    const { version } = await getCatalog();

    expect(await getCatalog(version + offset)).toMatchObject({ isSnapshot: true, campgrounds: [{}] });
  });

  it('is read again after a failed read of the same version', async () => {
    await pool.query('ALTER TABLE photos RENAME TO unavailable_photos');
    await anonymous.get('/catalog').expect(500);
    await pool.query('ALTER TABLE unavailable_photos RENAME TO photos');

    await anonymous.get('/catalog').expect(200);
  });

  it('is compressed', async () => {
    for (const name of ['Alder', 'Birch', 'Cedar']) await createCampground(pool, { name });

    await anonymous.get('/catalog').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
  });
});

describe('delta', () => {
  it('is empty, under the same version, after a write that travellers cannot see', async () => {
    const { version } = await getCatalog();

    await curator.post('/curator/campgrounds').send({ name: 'Draft' }).expect(201);

    expect(await getCatalog(version)).toMatchObject({ version, isSnapshot: false, campgrounds: [] });
  });

  it('holds only the campground that changed', async () => {
    const [changed] = [await createCampground(pool), await createCampground(pool)];

    const delta = await getDeltaOf(() => curator.post(`/curator/campgrounds/${changed.id}/verify`));

    expect(delta).toMatchObject({ isSnapshot: false, campgrounds: [{ id: changed.id }], trails: [] });
  });

  it('lists an unpublished campground as removed, also after its deletion', async () => {
    const { id } = await createCampground(pool);

    const delta = await getDeltaOf(async () => {
      await curator.post(`/curator/campgrounds/${id}/unpublish`);
      await curator.delete(`/curator/campgrounds/${id}`);
    });

    expect(delta).toMatchObject({ campgrounds: [], removedCampgroundIds: [id] });
  });

  it('does not list a republished campground as removed', async () => {
    const { id } = await createCampground(pool);

    const delta = await getDeltaOf(async () => {
      await curator.post(`/curator/campgrounds/${id}/unpublish`);
      await curator.post(`/curator/campgrounds/${id}/publish`);
    });

    expect(delta).toMatchObject({ campgrounds: [{ id }], removedCampgroundIds: [] });
  });

  it('lists a deleted trail as removed', async () => {
    const { id } = await createTrail(pool);

    const delta = await getDeltaOf(() => curator.delete(`/curator/trails/${id}`));

    expect(delta.removedTrailIds).toEqual([id]);
  });
});

describe('tiers', () => {
  const PREMIUM_VALUES = [
    '07:45',
    'America/Chicago',
    '555-0142',
    'camp.example.com',
    'Secret caption',
    'Secret review',
    'Secret description',
    '555-0143',
    'trail.example.com',
  ];

  async function createDetailedCampground() {
    const trail = await createTrail(pool, {
      description: 'Secret description',
      phone: '(507) 555-0143',
      website: 'https://trail.example.com',
    });
    const { id } = await createCampground(pool, {
      trailIds: [trail.id],
      hours: [{ dayOfWeek: 1, opens: '07:45', closes: '20:00', seasonStart: null, seasonEnd: null }],
      phone: '(507) 555-0142',
      website: 'https://camp.example.com',
    });
    await createReview(pool, id, { text: 'Secret review' });
    await uploadPhoto(curator, id, undefined, { caption: 'Secret caption' }).expect(201);
  }

  const findPremiumValues = (response) => PREMIUM_VALUES.filter((value) => response.text.includes(value));

  it('sends every premium value with a valid receipt', async () => {
    await createDetailedCampground();

    expect(findPremiumValues(await premium.get('/catalog'))).toEqual(PREMIUM_VALUES);
  });

  it.each([{}, { 'X-Receipt': 'forged' }])('sends no premium value in a snapshot with headers %j', async (headers) => {
    await createDetailedCampground();
    await premium.get('/catalog');

    expect(findPremiumValues(await anonymous.get('/catalog').set(headers).expect(200))).toEqual([]);
  });

  it('sends no premium value in a delta without a receipt', async () => {
    const { version } = await getCatalog();
    await createDetailedCampground();

    expect(findPremiumValues(await anonymous.get('/catalog').query({ since: version }).expect(200))).toEqual([]);
  });

  it('counts photos and reviews in the summary tier', async () => {
    await createDetailedCampground();

    expect(await getCatalog()).toMatchObject({ tier: 'summary', campgrounds: [{ photoCount: 1, ratingCount: 1 }] });
  });
});
