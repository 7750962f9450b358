import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCampground, createTrail } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { anonymous, premium, pool } = await startTestServer();

const requestSearch = (query, client = anonymous) => client.get(`/search?q=${encodeURIComponent(query)}`);

async function searchNames(query, group = 'campgrounds') {
  const response = await requestSearch(query).expect(200);
  return response.body[group].map(({ name }) => name);
}

async function createCampgrounds(names, overrides = {}) {
  for (const name of names) await createCampground(pool, { name, town: 'Elroy', trailIds: [], ...overrides });
}

describe('spelling', () => {
  const SIMILAR_NAMES = ['Saint Anne Camp', 'Fort Hood RV', 'Canyon City Camp', 'Hollow Oak', 'Lake Vista', 'Deville'];

  it.each([
    ['saint croix', 'St. Croix Bluffs'],
    ['st croix', 'Saint Croix Bluffs'],
    ['ft collins', 'Fort Collins Lakeside'],
    ['fort collins', 'Ft. Collins Lakeside'],
    ['mt hood', 'Mount Hood Village'],
    ['mount hood', 'Mt. Hood Village'],
    ['wildcat mtn sp', 'Wildcat Mountain State Park'],
    ['wildcat state park', 'Wildcat SP'],
    ['7 oaks', 'Seven Oaks'],
    ['pedal and paddle', 'Pedal & Paddle'],
    ['devils', "Devil's Lake"],
    ["devil's", 'Devil’s Lake'],
    ['devil’s', "Devil's Lake"],
    ['canon city', 'Cañon City RV Park'],
    ['cañon city', 'Canon City RV Park'],
    ['coeur dalene', 'Cœur d’Alene Resort'],
    ['coeur d alene', 'Cœur d’Alene Resort'],
    ['lanesbro', 'Lanesboro Riverside'],
    ['lnaesboro', 'Lanesboro Riverside'],
    ['lanesbr', 'Lanesboro Riverside'],
    ['whipoorwil', 'Whippoorwill Camp'],
    ['lake view', 'Lakeview RV Park'],
    ['lakeview', 'Lake View RV Park'],
    ['hollow tunnel', 'Tunnel Hollow RV Park'],
    ['tunnel hol', 'Tunnel Hollow RV Park'],
    ['tunnel hollow campground', 'Tunnel Hollow RV Park'],
    ['tunnel hollow campg', 'Tunnel Hollow RV Park'],
    ['the tunnel hollow', 'Tunnel Hollow RV Park'],
  ])('"%s" finds %s first', async (query, name) => {
    await createCampgrounds([...SIMILAR_NAMES, name]);

    expect((await searchNames(query))[0]).toBe(name);
  });

  it('does not take a different number for a typo', async () => {
    await createCampgrounds(['Highway 1082 RV Park']);

    expect(await searchNames('1083')).toEqual([]);
  });
});

describe('ranking', () => {
  it('lists names that start with the query, then later words, then typos', async () => {
    await createCampgrounds(['Blake', 'Bear Lake', 'Lakeshore Pines Family Campground', 'Lake Pepin']);

    expect(await searchNames('lake')).toEqual([
      'Lake Pepin',
      'Lakeshore Pines Family Campground',
      'Bear Lake',
      'Blake',
    ]);
  });

  it('ranks a name above a town', async () => {
    await createCampgrounds(['Riverside'], { town: 'Sparta' });
    await createCampgrounds(['Old Sparta Depot']);

    expect(await searchNames('sparta')).toEqual(['Old Sparta Depot', 'Riverside']);
  });

  it('prefers the name that has a misspelled generic word', async () => {
    await createCampgrounds(['Cottonwood RV Park', 'Cottonwood Campground']);

    expect((await searchNames('cottonwood campgroyund'))[0]).toBe('Cottonwood Campground');
  });

  it('finds the best match among more matches than are scored', async () => {
    await createCampgrounds([...Array.from({ length: 60 }, (_, index) => `Lake ${index}`), 'Lake Campground']);

    expect((await searchNames('lake campground'))[0]).toBe('Lake Campground');
  });
});

describe('a name followed by its location', () => {
  it.each(['riverside wilton', 'riverside wi', 'Riverside, Wilton, Wisconsin', 'riverside wisc', 'riverside wi usa'])(
    '"%s" finds only the campground there',
    async (query) => {
      await createCampgrounds(['Riverside Camp'], { town: 'Lanesboro', region: 'MN' });
      await createCampgrounds(['Riverside RV Park'], { town: 'Wilton', region: 'WI' });

      expect(await searchNames(query)).toEqual(['Riverside RV Park']);
    },
  );

  it('still finds a name that ends in the name of another state', async () => {
    await createCampgrounds(['Camp Texas'], { region: 'MN' });

    expect(await searchNames('camp texas')).toEqual(['Camp Texas']);
  });

  it('finds a trail in the state of its campgrounds', async () => {
    const trail = await createTrail(pool, { name: 'Centennial Trail' });
    await createTrail(pool, { name: 'Centennial Greenway' });
    await createCampground(pool, { trailIds: [trail.id], region: 'ID' });

    expect(await searchNames('centennial idaho', 'trails')).toEqual(['Centennial Trail']);
  });
});

describe('results', () => {
  it('include trails', async () => {
    await createTrail(pool, { name: 'Elroy-Sparta State Trail' });

    expect(await searchNames('elroy sparta', 'trails')).toEqual(['Elroy-Sparta State Trail']);
  });

  it.each(['draft', 'verified', 'unpublished'])('leave out a %s campground', async (state) => {
    await createCampgrounds(['Tunnel Hollow'], { state });

    expect(await searchNames('tunnel')).toEqual([]);
  });

  it('follow a rename', async () => {
    await createCampgrounds(['Tunnel Hollow']);

    await pool.query("UPDATE campgrounds SET name = 'Trestle Bend'");

    expect(await searchNames('trestle')).toEqual(['Trestle Bend']);
  });

  it('hold no premium field, even with a receipt', async () => {
    await createCampgrounds(['Tunnel Hollow'], { phone: '(608) 555-0142' });

    const response = await requestSearch('tunnel', premium).expect(200);

    expect(response.body.campgrounds[0]).not.toHaveProperty('phone');
  });
});

describe('queries without a match', () => {
  it.each(['%%', '__', 'a\\', "':* | !", 'qwzx vbnm', 'tunnel zeppelin', '🚲🚲'])('%s finds nothing', async (query) => {
    await createCampground(pool, { name: 'A Tunnel Hollow' });

    await requestSearch(query).expect(200, { campgrounds: [], trails: [] });
  });

  it.each(['', 'a', '   ', 'a\0b', 'a'.repeat(201)])('%j is refused', async (query) => {
    await requestSearch(query).expect(400);
  });

  it('never fails on arbitrary text', async () => {
    const anyText = fc.oneof(
      fc.string({ size: 'medium' }),
      fc.string({ unit: 'grapheme' }),
      fc.constant('&'.repeat(200)),
    );

    await fc.assert(
      fc.asyncProperty(anyText, fc.constantFrom('search', 'geocode'), async (text, route) => {
        expect((await anonymous.get(`/${route}?q=${encodeURIComponent(text)}`)).status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
