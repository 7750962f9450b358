import { describe, expect, it } from 'vitest';
import { CAMPGROUND_COLUMNS } from '../src/imports/columns.js';
import { createNameKey } from '../src/imports/name-key.js';
import { parseRow } from '../src/imports/parse-row.js';

const BLANK_VALUES = Object.fromEntries(Object.keys(CAMPGROUND_COLUMNS).map((field) => [field, '']));
const TRAIL_IDS_BY_NAME = new Map([
  [createNameKey('Root River Trail'), ['root-river']],
  [createNameKey('Elroy-Sparta Trail'), ['elroy-sparta']],
  [createNameKey('Rail Trail'), ['first', 'second']],
]);

const parseValues = (values) =>
  parseRow({ ...BLANK_VALUES, name: 'Elm Grove', lat: '43.7', lon: '-91.9', ...values }, TRAIL_IDS_BY_NAME);

describe('parseRow', () => {
  it.each([
    [{ hookup: 'Full hook-ups' }, 'full'],
    [{ hookup: 'W/E/S' }, 'full'],
    [{ hookup: 'Water & Electric' }, 'partial'],
    [{ hookup: 'Dry camping' }, 'none'],
    [{ hookup: '' }, null],
    [{ electric: 'True', water: 'True', sewer: 'True' }, 'full'],
    [{ electric: 'no', water: 'yes', sewer: 'yes' }, 'partial'],
    [{ electric: '0', water: '0', sewer: '0' }, 'none'],
    [{ electric: 'yes' }, null],
    [{ hookup: 'partial', electric: 'no', water: 'no', sewer: 'no' }, 'partial'],
  ])('reads the hookup type of %j as %s', (values, expectedHookup) => {
    expect(parseValues(values).value.hookup).toBe(expectedHookup);
  });

  it.each([
    [{ phone: '507.555.0142' }, { phone: '(507) 555-0142' }],
    [{ website: 'www.example.com' }, { website: 'https://www.example.com' }],
    [{ country: 'United States' }, { country: 'US' }],
    [
      { country: 'mx', region: 'Sonora' },
      { country: 'MX', region: 'Sonora' },
    ],
    [{ accessibleRestroom: 'TRUE' }, { accessibleRestroom: true }],
    [{ trail: 'root river trail; Elroy Sparta Trail' }, { trailIds: ['root-river', 'elroy-sparta'] }],
    [{ trail: 'Root River Trail; Root River Trail' }, { trailIds: ['root-river'] }],
  ])('normalizes %j', (values, expected) => {
    expect(parseValues(values).value).toMatchObject({ ...expected, warnings: [] });
  });

  it.each([
    [{ phone: '608-555-0123; 608-555-0199' }, 'The phone number “608-555-0123; 608-555-0199” was left out.'],
    [{ website: 'javascript:x@example.com' }, 'The website “javascript:x@example.com” was left out.'],
    [{ hookup: 'yes' }, 'Use full, partial or none.'],
    [{ accessibleRestroom: 'some' }, 'Use yes or no.'],
    [{ country: 'America' }, 'two-letter country code'],
    [{ region: 'Midwest' }, 'Use a US state or Canadian province'],
    [{ hookupNote: 'x'.repeat(281) }, 'at most 280 characters'],
    [{ trail: 'Unknown Trail' }, 'No trail has that name.'],
    [{ trail: 'Rail Trail' }, 'Several trails have that name.'],
  ])('warns about bad value %#', (values, expectedWarning) => {
    expect(parseValues(values).value.warnings).toEqual([expect.stringContaining(expectedWarning)]);
  });

  it('rejects a name that the editor would reject', () => {
    expect(parseValues({ name: 'x'.repeat(121) })).toEqual({ error: expect.stringContaining('too long') });
  });
});
