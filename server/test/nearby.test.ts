import { beforeEach, describe, expect, it } from 'vitest';
import { deleteNearbyPlaces, upsertNearbyPlaces } from '../src/nearby/queries.js';
import { startTestServer } from './support/test-server.js';

const { anonymous, premium, pool } = await startTestServer();

const NEARBY_URL = '/nearby?lat=45&lon=-90&category=restaurant';

const insertPlaces = (...places) =>
  upsertNearbyPlaces(
    pool,
    places.map((place) => ({ name: 'Diner', category: 'restaurant', lat: 45, lon: -90, rating: null, ...place })),
  );

async function listNames(url = NEARBY_URL) {
  const { body } = await premium.get(url).expect(200);
  return body.nearbyPlaces.map((place) => place.name);
}

beforeEach(() => deleteNearbyPlaces(pool));

describe('GET /nearby', () => {
  it('returns a place with its rating and distance', async () => {
    await insertPlaces({ lat: 45.01, rating: 4.5 });

    const { body } = await premium.get(NEARBY_URL).expect(200);

    expect(body.nearbyPlaces).toEqual([
      { name: 'Diner', category: 'restaurant', lat: 45.01, lon: -90, rating: 4.5, distanceKm: 1.112 },
    ]);
  });

  it('sorts nearest first', async () => {
    await insertPlaces({ name: 'Far', lat: 44.95 }, { name: 'Near', lat: 45.01 });

    expect(await listNames()).toEqual(['Near', 'Far']);
  });

  it('keeps only places within 8 km', async () => {
    await insertPlaces(
      { name: '7.9 km east', lon: -89.8995 },
      { name: '8.1 km north', lat: 45.073 },
      { name: '9.2 km northeast', lat: 45.06, lon: -89.92 },
    );

    expect(await listNames()).toEqual(['7.9 km east']);
  });

  it('keeps only the requested category', async () => {
    await insertPlaces({ name: 'Diner' }, { name: 'Market', category: 'grocery' });

    expect(await listNames()).toEqual(['Diner']);
  });

  it('returns at most 50 places', async () => {
    await insertPlaces(...Array.from({ length: 51 }, (_value, index) => ({ name: `Diner ${index}` })));

    expect(await listNames()).toHaveLength(50);
  });

  it.each([
    ['the antimeridian, westward', { lat: 52, lon: 179.99 }, 'lat=52&lon=-179.99'],
    ['the antimeridian, eastward', { lat: 52, lon: -179.99 }, 'lat=52&lon=179.99'],
    ['a pole', { lat: 89.99, lon: 100 }, 'lat=89.99&lon=-80'],
  ])('finds a place across %s', async (_description, place, coordinates) => {
    await insertPlaces(place);

    expect(await listNames(`/nearby?${coordinates}&category=restaurant`)).toEqual(['Diner']);
  });

  it('refuses a traveller without premium', async () => {
    const { status } = await anonymous.get(NEARBY_URL);

    expect(status).toBe(403);
  });

  it.each([
    ['lat', 'lat=91&lon=0&category=grocery'],
    ['lon', 'lat=45&lon=&category=grocery'],
    ['category', 'lat=45&lon=0&category=hotel'],
  ])('rejects an invalid %s', async (field, query) => {
    const { body } = await premium.get(`/nearby?${query}`).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });
});
