import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { importNearbyPlaces } from '../src/nearby/import-places.js';
import { deleteNearbyPlaces } from '../src/nearby/queries.js';
import { readCsvPlaces, readOsmPlaces } from '../src/nearby/read-places.js';
import { startTestServer } from './support/test-server.js';

const { databaseUrl, pool } = await startTestServer();

const HEADER = 'name,category,latitude,longitude,rating';

function importCsv(rows, options = {}) {
  const records = readCsvPlaces(Buffer.from([HEADER, ...rows].join('\n')));
  return importNearbyPlaces(pool, records, { replace: false, onInvalidRecord: () => undefined, ...options });
}

function readOsmFeature(properties, geometry = { type: 'Point', coordinates: [-90, 45] }) {
  const collection = { type: 'FeatureCollection', features: [{ type: 'Feature', properties, geometry }] };
  return [...readOsmPlaces(Buffer.from(JSON.stringify(collection)))][0];
}

const listPlaces = async () => (await pool.query('SELECT * FROM nearby_places ORDER BY name')).rows;

beforeEach(() => deleteNearbyPlaces(pool));

describe('importing nearby places from CSV', () => {
  it('stores a row', async () => {
    await importCsv(['Spoke Shop,Bike shops,45.5,-90.5,4.5']);

    expect(await listPlaces()).toEqual([
      { name: 'Spoke Shop', category: 'bike_shop', lat: 45.5, lon: -90.5, rating: 4.5 },
    ]);
  });

  it('stores every row of a file that spans several batches', async () => {
    await importCsv(Array.from({ length: 4_001 }, (_value, index) => `Diner ${index},restaurant,45,-90,`));

    expect(await listPlaces()).toHaveLength(4_001);
  });

  it('adds nothing when repeated', async () => {
    await importCsv(['Diner,restaurant,45,-90,4']);

    expect(await importCsv(['Diner,restaurant,45,-90,4'])).toEqual({
      savedCount: 0,
      duplicateCount: 1,
      invalidCount: 0,
    });
  });

  it('treats coordinates that agree to 5 decimals as one place', async () => {
    await importCsv(['Diner,restaurant,45.1234512,-90,', 'Diner,restaurant,45.12345,-90,']);

    expect(await listPlaces()).toHaveLength(1);
  });

  it.each([
    ['updates the rating of a stored place', '3', 3],
    ['keeps the stored rating when the file has none', '', 4],
  ])('%s', async (_description, rating, expectedRating) => {
    await importCsv(['Diner,restaurant,45,-90,4']);

    await importCsv([`Diner,restaurant,45,-90,${rating}`]);

    expect(await listPlaces()).toMatchObject([{ rating: expectedRating }]);
  });

  it.each([
    [',grocery,45,-90,', 'The name is missing.'],
    [`${'x'.repeat(201)},grocery,45,-90,`, 'longer than 200'],
    ['Inn,hotel,45,-90,', 'The category “hotel”'],
    ['Market,grocery,95,-90,', 'The latitude “95”'],
    ['Market,grocery,45,-90,6', 'The rating “6”'],
    ['Market,grocery,45,-90,4,5', '6 values'],
  ])('reports invalid row %# by line', async (row, expectedError) => {
    const reports = [];

    await importCsv(['Diner,restaurant,45,-90,', row], { onInvalidRecord: (...report) => reports.push(report) });

    expect(reports).toEqual([['line 3', expect.stringContaining(expectedError)]]);
  });

  it('removes places that the file lacks when replacing', async () => {
    await importCsv(['Closed Diner,restaurant,45,-90,']);

    await importCsv(['Market,grocery,45,-90,'], { replace: true });

    expect(await listPlaces()).toMatchObject([{ name: 'Market' }]);
  });

  it('keeps the stored places when a replacement has no valid row', async () => {
    await importCsv(['Diner,restaurant,45,-90,']);

    await expect(importCsv(['Inn,hotel,45,-90,'], { replace: true })).rejects.toThrow('no valid place');

    expect(await listPlaces()).toMatchObject([{ name: 'Diner' }]);
  });
});

describe('reading OpenStreetMap GeoJSON', () => {
  it.each([
    [{ shop: 'bicycle', amenity: 'cafe' }, 'bike_shop'],
    [{ shop: 'gift; convenience' }, 'grocery'],
    [{ shop: null, amenity: 'restaurant' }, 'restaurant'],
    [{ tourism: 'museum' }, 'attraction'],
  ])('maps %j to %s', (tags, category) => {
    expect(readOsmFeature({ name: 'Elm', ...tags }).value).toEqual({
      name: 'Elm',
      category,
      lat: 45,
      lon: -90,
      rating: null,
    });
  });

  it('locates an area at its center', () => {
    const ring = [
      [-91, 44],
      [-89, 44],
      [-89, 46],
      [-91, 44],
    ];

    const record = readOsmFeature({ name: 'Elm', leisure: 'park' }, { type: 'MultiPolygon', coordinates: [[ring]] });

    expect(record.value).toMatchObject({ lat: 45, lon: -90 });
  });

  it.each([
    [{ name: null, shop: 'bicycle' }, undefined, 'The name is missing.'],
    [{ name: 'Inn', tourism: 'hotel' }, undefined, 'No tag matches a category.'],
    [{ name: 'Elm', shop: 'bicycle' }, null, 'The geometry is missing or malformed.'],
  ])('reports invalid feature %# by number', (tags, geometry, error) => {
    expect(readOsmFeature(tags, geometry)).toEqual({ source: 'feature 1', error });
  });
});

it('prints the counts and each invalid row from the import-nearby command', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'rackless-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'places.csv');
  await writeFile(filePath, `${HEADER}\nDiner,restaurant,45,-90,\n,grocery,45,-90,\n`);

  const output = await promisify(execFile)('node', ['--import', 'tsx', 'src/cli/main.ts', 'import-nearby', filePath], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });

  expect(output).toEqual({
    stdout: 'Added or updated: 1. Duplicate: 0. Invalid: 1.\n',
    stderr: 'line 3: The name is missing.\n',
  });
});
