import { expect, it } from 'vitest';
import { buildCampgrounds } from '../dev/sample/campgrounds.js';
import { seedSampleCatalog } from '../dev/sample/seed-sample-catalog.js';
import { readTowns } from '../dev/sample/towns.js';
import { buildTrails } from '../dev/sample/trails.js';
import { campgroundInputSchema } from '../src/campgrounds/schemas.js';
import { phoneSchema } from '../src/http/field-schemas.js';
import { NEARBY_CATEGORIES } from '../src/nearby/schemas.js';
import { startTestServer } from './support/test-server.js';

const { premium, curator, pool } = await startTestServer({ keepsData: true });
await seedSampleCatalog(pool);
const { campgrounds, trails } = (await premium.get('/catalog').expect(200)).body;
const featured = campgrounds.find(({ name }) => name === 'Tunnel Hollow RV Park');

it('publishes at least 520 campgrounds with distinct names', () => {
  expect(new Set(campgrounds.map(({ name }) => name)).size).toBeGreaterThanOrEqual(520);
});

it('draws at least 60 trails', () => {
  expect(trails.filter(({ routePolylines }) => routePolylines.length > 0).length).toBeGreaterThanOrEqual(60);
});

it('has campgrounds in every state of the state machine', async () => {
  const { rows } = await pool.query('SELECT DISTINCT state FROM campgrounds ORDER BY 1');

  expect(rows.map(({ state }) => state)).toEqual(['draft', 'published', 'unpublished', 'verified']);
});

it('builds the same campgrounds on every run', () => {
  const rebuilt = buildCampgrounds(buildTrails(readTowns())).filter(({ state }) => state === 'published');
  const listKeys = (rows) => rows.map(({ id, name, lat }) => `${id} ${name} ${lat}`).sort();

  expect(listKeys(rebuilt)).toEqual(listKeys(campgrounds));
});

it('holds only campgrounds that the editor accepts', () => {
  expect(campgrounds.filter((campground) => !campgroundInputSchema.safeParse(campground).success)).toEqual([]);
});

it('uses only valid phone numbers that are reserved for fiction', () => {
  const phones = [...campgrounds, ...trails].flatMap(({ phone }) => phone ?? []);

  expect(phones.filter((phone) => !/ 555-01\d\d$/.test(phoneSchema.parse(phone)))).toEqual([]);
});

it('links only to example.com', () => {
  const websites = [...campgrounds, ...trails].flatMap(({ website }) => website ?? []);

  expect(websites.filter((website) => !website.endsWith('.example.com'))).toEqual([]);
});

it('keeps about half of the campgrounds open all year', () => {
  const yearRound = campgrounds.filter(({ hours }) => hours.length > 0 && hours[0].seasonStart === null);

  expect(yearRound.length / campgrounds.length).toSatisfy((share) => share > 0.4 && share < 0.6);
});

it.each(['hours', 'photos', 'latestReviews'])('includes campgrounds without %s', (field) => {
  expect(campgrounds.some((campground) => campground[field].length === 0)).toBe(true);
});

it('describes the featured campground', () => {
  expect(featured).toMatchObject({ town: 'Norwalk', region: 'WI', hookup: 'full', photoCount: 6, ratingCount: 38 });
});

it('serves its photos', async () => {
  await premium.get(featured.photos[0].url).expect(200).expect('Content-Type', 'image/jpeg');
});

it.each(NEARBY_CATEGORIES)('has a nearby %s', async (category) => {
  const response = await premium.get(`/nearby?lat=${featured.lat}&lon=${featured.lon}&category=${category}`);

  expect(response.body.nearbyPlaces).not.toEqual([]);
});

it('opens two reports', async () => {
  expect((await curator.get('/curator/reports').expect(200)).body.openCount).toBe(2);
});
