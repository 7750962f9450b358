import { expect, it } from 'vitest';
import { createCampground } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { curator, pool } = await startTestServer({ keepsData: true });
await createCampground(pool, { name: 'Cedar Lake', town: 'Sparta', state: 'draft' });
await createCampground(pool, { name: 'Pine Hollow', town: 'Lakeville', state: 'published' });
await createCampground(pool, { name: 'Tunnel View', town: 'Elroy', state: 'published' });

const listCampgrounds = async (query) => (await curator.get('/curator/campgrounds').query(query).expect(200)).body;
const getNames = (page) => page.campgrounds.map((campground) => campground.name);

it.each([
  [{}, ['Tunnel View', 'Pine Hollow', 'Cedar Lake']],
  [{ state: 'draft' }, ['Cedar Lake']],
  [{ q: 'LAKE' }, ['Pine Hollow', 'Cedar Lake']],
  [{ q: 'tunnél' }, ['Tunnel View']],
  [{ q: '%' }, []],
])('lists %j as %j, last edited first', async (query, expectedNames) => {
  expect(getNames(await listCampgrounds(query))).toEqual(expectedNames);
});

it('counts the matches in every state while one state is selected', async () => {
  const page = await listCampgrounds({ q: 'lake', state: 'draft' });

  expect(page.stateCounts).toEqual({ draft: 1, verified: 0, published: 1, unpublished: 0 });
});

it('ends paging with the last campground', async () => {
  const firstPage = await listCampgrounds({ limit: 2 });

  const lastPage = await listCampgrounds({ limit: 2, offset: firstPage.nextOffset });

  expect(lastPage).toMatchObject({ campgrounds: [{ name: 'Cedar Lake' }], totalCount: 3, nextOffset: null });
});
