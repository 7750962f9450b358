import { describe, expect, it } from 'vitest';
import { COORDINATE_COLUMNS } from '../src/input-files/csv-header.js';
import { parseCoordinates } from '../src/input-files/parse-values.js';
import { readCsv } from '../src/input-files/read-csv.js';

const COLUMNS = { name: { names: ['name', 'map label'], isRequired: true }, ...COORDINATE_COLUMNS };

async function readRows(content) {
  const rows = [];
  for await (const row of readCsv(Buffer.from(content), COLUMNS).rows) rows.push(row);
  return rows;
}

describe('readCsv', () => {
  it.each([
    ['commas', 'name,lat,lon\nElm,43.5,-91\n'],
    ['semicolons', 'name;lat;lon\nElm;43.5;-91\n'],
    ['tabs and an empty cell', 'id\tname\tlat\tlon\n\tElm\t43.5\t-91\n'],
    ['a byte order mark', '\ufeff"name",lat,lon\nElm,43.5,-91\n'],
    ['mixed line endings', 'name,lat,lon\r\n\rElm,43.5,-91\n'],
    ['a title above the header', 'Campgrounds; 2026\n\nname,lat,lon\nElm,43.5,-91\n'],
    ['empty rows', 'name,lat,lon\n,,\n\nElm,43.5,-91\n , ,\n'],
    ['other header spellings', 'X,Latitude (deg),MapLabel\n-91,43.5,Elm\n'],
    ['spaces around values', 'name, lat, lon\n "Elm" , 43.5 , -91\n'],
    ['trailing delimiters', 'name,lat,lon\nElm,43.5,-91,,\n'],
    ['NA in the preferred column', 'name,map_label,lat,lon\nNA,Elm,43.5,-91\n'],
  ])('reads a file with %s', async (_description, content) => {
    const rows = await readRows(content);

    expect(rows).toEqual([{ line: expect.any(Number), values: { name: 'Elm', lat: '43.5', lon: '-91' } }]);
  });

  it('counts titles, empty rows and quoted line breaks in line numbers', async () => {
    const rows = await readRows('Title\r\nname,lat,lon\r\n"Elm\r\nGrove",1,1\r\n\r\nOak,2,2\r\n');

    expect(rows.map((row) => row.line)).toEqual([3, 6]);
  });

  it('keeps quotation marks inside an unquoted value', async () => {
    const [row] = await readRows('name,lat,lon\nThe "Big" Elm,1,1\n');

    expect(row.values.name).toBe('The "Big" Elm');
  });

  it('replaces control characters with a space', async () => {
    const [row] = await readRows('name,lat,lon\nElm\0Grove,1,1\n');

    expect(row.values.name).toBe('Elm Grove');
  });

  it('marks a row that has more values than the header', async () => {
    const [row] = await readRows('name,lat,lon\nElm,43,5,-91,2\n');

    expect(row.error).toContain('5 values but the header has 3');
  });

  it('lists the columns that it does not recognize', () => {
    expect(readCsv(Buffer.from('id,name,lat,lon,Pets\n'), COLUMNS).ignoredColumns).toEqual(['id', 'Pets']);
  });

  it.each([
    ['an empty file', '\n', 'This file is empty.'],
    ['a missing name column', 'label,lat,lon\nElm,1,1\n', 'no name column'],
    ['a missing coordinate column', 'Title\nname,lat\nElm,1\n', /^This file has no longitude column/],
    ['Windows-1252 text', Buffer.from('name,lat,lon\nCañon,1,1\n', 'latin1'), 'CSV UTF-8'],
    ['a quote that is never closed', 'name,lat,lon\nElm,1,1\n"Oak,2,2\nAsh,3,3\n', 'Line 3 has a quotation mark'],
    ['a quote that absorbs later rows', 'name,lat,lon\n"Oak,2,2\n"Ash",3,3\n', 'Line 2 has a quotation mark'],
  ])('rejects %s', async (_description, content, expectedMessage) => {
    await expect(readRows(content)).rejects.toThrow(expectedMessage);
  });
});

describe('parseCoordinates', () => {
  it.each([
    ['43.7167', '-91.9771'],
    ['43,7167', '-91,9771'],
    ['+43.7167°', '−91.9771°'],
    ['43.7167° N', '91.9771 W'],
    ['4.37167E+01', '-9.19771E+01'],
  ])('reads %s and %s', (lat, lon) => {
    expect(parseCoordinates(lat, lon)).toEqual({ value: { lat: 43.7167, lon: -91.9771 } });
  });

  it.each([
    ['', '-91', 'The latitude is missing.'],
    ['91', '-91', 'The latitude “91” isn’t between -90 and 90.'],
    ['43', '-181', 'The longitude “-181” isn’t between -180 and 180.'],
    ['43.716.700', '-91', 'The latitude “43.716.700” isn’t a number in decimal degrees.'],
    ['43 W', '-91', 'The latitude “43 W” isn’t a number in decimal degrees.'],
    ['0', '0', 'The coordinates are 0, 0.'],
  ])('rejects "%s" and "%s"', (lat, lon, error) => {
    expect(parseCoordinates(lat, lon)).toEqual({ error });
  });
});
