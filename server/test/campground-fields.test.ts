import { describe, expect, it } from 'vitest';
import { startTestServer } from './support/test-server.js';

const { curator } = await startTestServer();

const postCampground = (fields) => curator.post('/curator/campgrounds').send({ name: 'Riverbend', ...fields });
const buildHours = (overrides) => [{ dayOfWeek: 1, opens: '08:00', closes: '20:00', ...overrides }];

describe('normalization', () => {
  it.each([
    [{ name: '  Riverbend ' }, { name: 'Riverbend' }],
    [{ name: `O'Brien's "%_\\" 🚲` }, { name: `O'Brien's "%_\\" 🚲` }],
    [{ website: ' www.example.com ' }, { website: 'https://www.example.com' }],
    [{ website: 'HTTP://example.com/camp?site=4' }, { website: 'http://example.com/camp?site=4' }],
    [
      { website: 'example.com/go?to=https://example.org' },
      { website: 'https://example.com/go?to=https://example.org' },
    ],
    [
      { website: '', phone: ' ', hookupNote: '' },
      { website: null, phone: null, hookupNote: null },
    ],
    [{ phone: '(507) 467-2525' }, { phone: '(507) 467-2525' }],
    [{ phone: '507.467.2525' }, { phone: '(507) 467-2525' }],
    [{ phone: '1-800-555-0199 ext. 12' }, { phone: '(800) 555-0199 ext. 12' }],
    [{ phone: '613-555-0123 x4' }, { phone: '(613) 555-0123 ext. 4' }],
    [{ phone: '+44 20 7946 0958' }, { phone: '+44 20 7946 0958' }],
    [{ region: 'wisconsin' }, { region: 'WI', regionName: 'Wisconsin', country: 'US' }],
    [{ region: 'Québec' }, { region: 'QC', regionName: 'Quebec', country: 'CA' }],
    [
      { region: 'BC', country: 'mx' },
      { region: 'BC', regionName: 'BC', country: 'MX' },
    ],
    [
      { lat: 43.7167, lon: -91.9771 },
      { timeZone: 'America/Chicago', timeZoneOverride: null },
    ],
    [
      { lat: 43.7167, lon: -91.9771, timeZoneOverride: 'america/denver' },
      { timeZone: 'America/Denver', timeZoneOverride: 'America/Denver' },
    ],
    [{ hours: buildHours() }, { hours: buildHours({ seasonStart: null, seasonEnd: null }) }],
    [{ hours: buildHours({ seasonStart: '10-01', seasonEnd: '02-29' }) }, { hours: [{ seasonEnd: '02-29' }] }],
  ])('stores %j as %j', async (fields, expected) => {
    const response = await postCampground(fields).expect(201);

    expect(response.body).toMatchObject(expected);
  });
});

describe('validation', () => {
  it.each([
    ['name', { name: '   ' }],
    ['name', { name: 'a\0b' }],
    ['website', { website: 'info@example.com' }],
    ['website', { website: 'javascript:x@example.com' }],
    ['website', { website: 'ftp://example.com' }],
    ['phone', { phone: '608-555-0123; 608-555-0199' }],
    ['phone', { phone: '(999) 999-9999' }],
    ['phone', { phone: '467-2525' }],
    ['lat', { lat: 91, lon: 0 }],
    ['lat', { lat: 0, lon: 0 }],
    ['lon', { lat: 43.7 }],
    ['country', { country: 'USA' }],
    ['hookup', { hookup: 'electric' }],
    ['hookupNote', { hookupNote: 'x'.repeat(281) }],
    ['timeZoneOverride', { timeZoneOverride: 'Central' }],
    ['trailIds', { trailIds: ['0b0e6a1c-58a4-4d6b-9f0e-3f1f6f1f0001'] }],
    ['hours.0.opens', { hours: buildHours({ opens: '8:00' }) }],
    ['hours.0.dayOfWeek', { hours: buildHours({ dayOfWeek: 7 }) }],
    ['hours.0.seasonStart', { hours: buildHours({ seasonStart: '02-30', seasonEnd: '10-31' }) }],
    ['hours.0.seasonEnd', { hours: buildHours({ seasonStart: '05-01' }) }],
  ])('reports an error on %s for %j', async (field, fields) => {
    const response = await postCampground(fields).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('reports every invalid field at once', async () => {
    const response = await postCampground({ name: '', phone: '12', website: 'nowhere', lat: 43.7 }).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['name', 'phone', 'website', 'lon']);
  });
});
