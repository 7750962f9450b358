import { describe, expect, it } from 'vitest';
import { loadGazetteer } from '../src/geocode/load-gazetteer.js';
import { createCampground } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { anonymous, curator, pool } = await startTestServer();

const requestGeocode = (query) => anonymous.get(`/geocode?q=${encodeURIComponent(query)}`);

const geocodeQuery = async (query) => (await requestGeocode(query).expect(200)).body.results;

describe('GET /geocode', () => {
  it.each([
    ['saint croix', 'Saint Croix Falls', 'Wisconsin'],
    ['st croix falls', 'Saint Croix Falls', 'Wisconsin'],
    ['saint louis', 'St. Louis', 'Missouri'],
    ['ft collins', 'Fort Collins', 'Colorado'],
    ['mt hood', 'Mount Hood', 'Oregon'],
    ['devils', 'Devils Lake', 'North Dakota'],
    ["devil's", 'Devils Lake', 'North Dakota'],
    ['devil’s', 'Devils Lake', 'North Dakota'],
    ['canon city', 'Cañon City', 'Colorado'],
    ['coeur dalene', "Coeur d'Alene", 'Idaho'],
    ['lanesbro', 'Lanesboro', 'Minnesota'],
    ['cincinatti', 'Cincinnati', 'Ohio'],
    ['lake view oregon', 'Lakeview', 'Oregon'],
    ['collins fort', 'Fort Collins', 'Colorado'],
    ['portland', 'Portland', 'Oregon'],
    ['portland, me', 'Portland', 'Maine'],
    ['portland maine', 'Portland', 'Maine'],
    ['portland mai', 'Portland', 'Maine'],
    ['charleston west virginia', 'Charleston', 'West Virginia'],
    ['washington d.c.', 'Washington', 'District of Columbia'],
    ['london canada', 'London', 'Ontario'],
    ['little canada', 'Little Canada', 'Minnesota'],
    ['montreal', 'Montréal', 'Quebec'],
    ['chica', 'Chicago', 'Illinois'],
    ['ohiopyle', 'Ohiopyle', 'Pennsylvania'],
    ['rocheport', 'Rocheport', 'Missouri'],
    ['monroe county wi', 'Monroe County', 'Wisconsin'],
    ['55949', 'Lanesboro', 'Minnesota'],
    ['Lanesboro, MN 55949-1234', 'Lanesboro', 'Minnesota'],
    ['wisconsin', 'Wisconsin', 'Wisconsin'],
    ['mn', 'Minnesota', 'Minnesota'],
  ])('"%s" finds %s, %s first', async (query, name, region) => {
    expect((await geocodeQuery(query))[0]).toMatchObject({ name, region });
  });

  it('lists places that start with the query before those with a later word', async () => {
    const names = (await geocodeQuery('lake')).map(({ name }) => name);

    expect(names).toEqual(Array(6).fill(expect.stringMatching(/^Lake/)));
  });

  it('lists a state once when its abbreviation is also its prefix', async () => {
    expect((await geocodeQuery('wi')).filter(({ name }) => name === 'Wisconsin')).toHaveLength(1);
  });

  it("returns a state's own bounds", async () => {
    const [{ boundingBox }] = await geocodeQuery('wisconsin');

    expect(boundingBox.map(Math.round)).toEqual([-93, 42, -87, 47]);
  });

  it("centers a town's bounding box on the town", async () => {
    const [
      {
        boundingBox: [west, south, east, north],
      },
    ] = await geocodeQuery('lanesboro mn');

    expect([(south + north) / 2, (west + east) / 2]).toEqual([expect.closeTo(43.72), expect.closeTo(-91.977)]);
  });

  it('gives a city a larger bounding box than a village', async () => {
    const measureHeight = ([{ boundingBox }]) => boundingBox[3] - boundingBox[1];

    expect(measureHeight(await geocodeQuery('chicago'))).toBeGreaterThan(measureHeight(await geocodeQuery('ohiopyle')));
  });

  it.each(['%%', '__', 'a\\', 'qwzx vbnm', '00000', 'portland zeppelin'])('%s finds nothing', async (query) => {
    expect(await geocodeQuery(query)).toEqual([]);
  });

  it.each(['a', '   ', 'a\0b'])('%j is refused', async (query) => {
    await requestGeocode(query).expect(400);
  });
});

describe('GET /curator/location-lookup', () => {
  const lookUpLocation = async (lat, lon) =>
    (await curator.get(`/curator/location-lookup?lat=${lat}&lon=${lon}`).expect(200)).body;

  it('names the nearest town', async () => {
    const { town } = await lookUpLocation(43.7167, -91.9771);

    expect(town).toMatchObject({ name: 'Lanesboro', region: 'MN', regionName: 'Minnesota', country: 'US' });
  });

  it('names no town in the open ocean', async () => {
    expect((await lookUpLocation(30, -50)).town).toBeNull();
  });

  it('lists campgrounds in any state within 500 m, nearest first', async () => {
    await createCampground(pool, { name: '450 m', lat: 44, lon: -92.0056 });
    await createCampground(pool, { name: '110 m', lat: 44.001, lon: -92, state: 'draft' });
    await createCampground(pool, { name: '560 m', lat: 44, lon: -92.007 });

    const { nearbyCampgrounds } = await lookUpLocation(44, -92);

    expect(nearbyCampgrounds.map(({ name }) => name)).toEqual(['110 m', '450 m']);
  });

  it('requires a curator', async () => {
    await anonymous.get('/curator/location-lookup?lat=44&lon=-92').expect(401);
  });
});

describe('loadGazetteer', () => {
  const countPlaces = async () => (await pool.query('SELECT count(*) FROM gazetteer_places')).rows[0].count;

  it('skips a gazetteer that is current', async () => {
    expect(await loadGazetteer(pool)).toBe(false);
  });

  it('replaces the gazetteer of an earlier release', async () => {
    const expectedCount = await countPlaces();
    await pool.query(
      "UPDATE gazetteer_checksums SET checksum = 'earlier'; DELETE FROM gazetteer_places WHERE region = 'WI'",
    );

    await loadGazetteer(pool);

    expect(await countPlaces()).toBe(expectedCount);
  });
});
