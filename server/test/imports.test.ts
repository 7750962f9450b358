import { readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCampground, createReview, createTrail } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const { curator, pool } = await startTestServer();

const TWO_ROWS = 'name,lat,lon\nElm Grove,43.7,-91.9\nOak Hill,44.2,-90.1\n';

const uploadCsv = (content, query = '') =>
  curator.post(`/curator/imports${query}`).attach('file', Buffer.from(content), 'campgrounds.csv');
const importCsv = async (content) => (await uploadCsv(content).expect(200)).body;
const previewCsv = async (content) => (await uploadCsv(content, '?dryRun=true').expect(200)).body;
const listCampgrounds = async () => (await curator.get('/curator/campgrounds').expect(200)).body.campgrounds;
const findCampground = async (name) => (await listCampgrounds()).find((campground) => campground.name === name);

async function editCampground(name, changes) {
  const campground = await findCampground(name);
  await curator
    .put(`/curator/campgrounds/${campground.id}`)
    .send({ ...campground, ...changes })
    .expect(200);
}

beforeEach(() => pool.query('DELETE FROM campground_imports'));

describe('previewing an import', () => {
  it('accounts for every row with its line and cause', async () => {
    await createCampground(pool, { name: 'Oak Hill', lat: 44.2, lon: -90.1 });

    const preview = await previewCsv(`${TWO_ROWS}\nElm Grove,43.7,-91.9\nAsh Flat,,\n,43,-91\n`);

    expect(preview).toMatchObject({
      newCount: 1,
      duplicateCount: 2,
      invalidCount: 2,
      rows: [
        { line: 2, name: 'Elm Grove', status: 'new', cause: null },
        { line: 3, name: 'Oak Hill', status: 'duplicate', cause: 'Already in the catalog as “Oak Hill”.' },
        { line: 5, name: 'Elm Grove', status: 'duplicate', cause: 'Same campground as line 2.' },
        { line: 6, name: 'Ash Flat', status: 'invalid', cause: 'The latitude is missing.' },
        { line: 7, name: '', status: 'invalid', cause: 'The name is missing.' },
      ],
    });
  });

  it('saves nothing', async () => {
    await previewCsv(TWO_ROWS);

    expect(await listCampgrounds()).toEqual([]);
  });

  it.each([
    ['another spelling 300 m away', 'THE ELM-GROVE CAMPGROUND,43.7027,-91.9', 'duplicate'],
    ['the same name 600 m away', 'Elm Grove,43.7054,-91.9', 'new'],
    ['another name at the same position', 'Elm Grove Group Site,43.7,-91.9', 'new'],
  ])('classifies %s', async (_description, row, expectedStatus) => {
    await createCampground(pool, { name: 'Elm Grove', lat: 43.7, lon: -91.9, state: 'draft' });

    const { rows } = await previewCsv(`name,lat,lon\n${row}`);

    expect(rows[0].status).toBe(expectedStatus);
  });
});

describe('importing campgrounds', () => {
  it('stores every column of the documented sample file', async () => {
    const trail = await createTrail(pool, { name: 'Root River Trail' });

    await importCsv(await readFile(new URL('../../docs/sample-campgrounds.csv', import.meta.url)));

    expect(await findCampground('Sample Bluffside RV Park')).toMatchObject({
      lat: 43.7212,
      lon: -91.9684,
      town: 'Lanesboro',
      region: 'MN',
      country: 'US',
      timeZone: 'America/Chicago',
      hookup: 'full',
      accessibleRestroom: true,
      phone: '(507) 555-0142',
      website: 'https://example.com/bluffside',
      trailIds: [trail.id],
      rideAccessNote: 'The path starts behind site 12.',
      hookupNote: '30 and 50 amp, rigs to 45 ft',
    });
  });

  it('creates a draft even when the file says verified', async () => {
    await importCsv('name,lat,lon,state,rideAccessVerified\nElm Grove,43.7,-91.9,published,true');

    expect(await listCampgrounds()).toMatchObject([{ state: 'draft', rideAccessVerified: false }]);
  });

  it('keeps a campground whose phone number is invalid', async () => {
    await importCsv('name,lat,lon,phone\nElm Grove,43.7,-91.9,call us');

    expect(await listCampgrounds()).toMatchObject([{ name: 'Elm Grove', phone: null }]);
  });

  it('adds nothing the second time', async () => {
    await importCsv(TWO_ROWS);

    expect(await importCsv(TWO_ROWS)).toMatchObject({ importId: null, newCount: 0, duplicateCount: 2 });
  });

  it('adds nothing the second time after a draft was renamed and moved', async () => {
    await importCsv(TWO_ROWS);
    await editCampground('Elm Grove', { name: 'Elmwood RV Resort', lat: 43.8 });

    expect(await importCsv(TWO_ROWS)).toMatchObject({ newCount: 0 });
  });

  it('adds each row once when two imports of a file run concurrently', async () => {
    await Promise.all([importCsv(TWO_ROWS), importCsv(TWO_ROWS)]);

    expect(await listCampgrounds()).toHaveLength(2);
  });

  it.each([
    ['no name column', 'lat,lon\n43,-91', 'This file has no name column.'],
    ['no coordinate columns', 'name,town\nElm Grove,Sparta', 'This file has no latitude column.'],
    ['no rows', 'name,lat,lon\n', 'no rows'],
    ['more than 20,000 rows', `name,lat,lon\n${'Elm,43,-91\n'.repeat(20_001)}`, 'more than 20,000 rows'],
  ])('rejects a file with %s', async (_description, content, expectedMessage) => {
    const { body } = await uploadCsv(content).expect(400);

    expect(body.message).toContain(expectedMessage);
  });

  it('rejects a file over 10 MB', async () => {
    const { status } = await uploadCsv(Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(status).toBe(413);
  });

  it('rejects a misspelled dryRun value instead of importing', async () => {
    const { status } = await uploadCsv(TWO_ROWS, '?dryRun=yes');

    expect(status).toBe(400);
  });
});

describe('completing a location', async () => {
  await pool.query(
    `INSERT INTO gazetteer_places (kind, name, region, country, lat, lon, population)
     VALUES ('town', 'Testville', 'ON', 'CA', 48.5, -89.5, 100)`,
  );

  it.each([
    [
      'fills the town, region and country from the nearest town',
      ',',
      { town: 'Testville', region: 'ON', country: 'CA' },
    ],
    ["keeps the file's town and region", 'Elm,Minnesota', { town: 'Elm', region: 'MN', country: 'US' }],
    ["ignores a nearest town outside the file's region", ',MN', { town: '', region: 'MN', country: 'US' }],
  ])('%s', async (_description, townAndRegion, expected) => {
    await importCsv(`name,lat,lon,town,region\nElm Grove,48.5,-89.5,${townAndRegion}`);

    expect(await listCampgrounds()).toMatchObject([expected]);
  });

  it('warns about the row whose longitude lacks its minus sign', async () => {
    const { rows } = await previewCsv('name,lat,lon\nAsh Flat,,\nElm Grove,48.5,-89.5\nOak Hill,48.5,89.5');

    expect(rows.map((row) => row.warnings)).toEqual([[], [], [expect.stringContaining('Check their order and signs')]]);
  });
});

describe('past imports', () => {
  it('lists them newest first with their untouched drafts', async () => {
    await importCsv(TWO_ROWS);
    await importCsv('name,lat,lon\nAsh Flat,45,-89');
    await editCampground('Ash Flat', { hookup: 'full' });

    const { body } = await curator.get('/curator/imports').expect(200);

    expect(body.imports).toMatchObject([
      { fileName: 'campgrounds.csv', importedCount: 1, untouchedDraftCount: 0 },
      { fileName: 'campgrounds.csv', importedCount: 2, untouchedDraftCount: 2 },
    ]);
  });

  it('removes the drafts of one import only', async () => {
    const { importId } = await importCsv(TWO_ROWS);
    await importCsv('name,lat,lon\nAsh Flat,45,-89');

    await curator.delete(`/curator/imports/${importId}/drafts`).expect(200, { removedCount: 2 });

    expect(await listCampgrounds()).toMatchObject([{ name: 'Ash Flat' }]);
  });

  it.each([
    ['edited', () => editCampground('Elm Grove', { hookup: 'full' })],
    ['verified', (id) => curator.post(`/curator/campgrounds/${id}/verify`).expect(200)],
    ['reviewed', (id) => createReview(pool, id, { purchaserId: null })],
    ['given a photo', (id) => pool.query("INSERT INTO photos VALUES (DEFAULT, $1, 0, NULL, '', '')", [id])],
  ])('keeps a draft that was %s', async (_description, modifyCampground) => {
    const { importId } = await importCsv(TWO_ROWS);
    await modifyCampground((await findCampground('Elm Grove')).id);

    await curator.delete(`/curator/imports/${importId}/drafts`).expect(200);

    expect(await listCampgrounds()).toMatchObject([{ name: 'Elm Grove' }]);
  });

  it('imports a file again after its drafts were removed', async () => {
    const { importId } = await importCsv(TWO_ROWS);
    await curator.delete(`/curator/imports/${importId}/drafts`).expect(200);

    expect(await importCsv(TWO_ROWS)).toMatchObject({ newCount: 2 });
  });

  it('answers 404 for an unknown import', async () => {
    const { status } = await curator.delete(`/curator/imports/${crypto.randomUUID()}/drafts`);

    expect(status).toBe(404);
  });
});
