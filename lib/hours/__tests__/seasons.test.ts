import { sortByNextStart, splitIntoSeasons } from '@/lib/hours/seasons';
import { buildHours, EVERY_DAY } from '@/test/factories/hours';

it('gives year-round hours no date range', () => {
  const hours = buildHours(EVERY_DAY, '08:00-20:00');

  expect(splitIntoSeasons(hours)).toEqual([{ ranges: [], hours }]);
});

it('keeps a season that spans New Year as one range', () => {
  const hours = buildHours(EVERY_DAY, '08:00-20:00', ['10-01', '03-31']);

  expect(splitIntoSeasons(hours)).toEqual([{ ranges: [{ start: '10-01', end: '03-31' }], hours }]);
});

it('includes year-round rows in the week of an overlapping season', () => {
  const weekdays = buildHours([1, 2, 3, 4, 5], '09:00-17:00');
  const summerWeekend = buildHours([6, 0], '08:00-20:00', ['06-01', '08-31']);

  expect(splitIntoSeasons([...weekdays, ...summerWeekend])).toEqual([
    { ranges: [{ start: '09-01', end: '05-31' }], hours: weekdays },
    { ranges: [{ start: '06-01', end: '08-31' }], hours: [...weekdays, ...summerWeekend] },
  ]);
});

it('lists both ranges of a season that another one interrupts', () => {
  const hours = [
    ...buildHours([1], '09:00-17:00', ['05-01', '10-31']),
    ...buildHours([6], '08:00-20:00', ['06-01', '08-31']),
  ];

  expect(splitIntoSeasons(hours)[0].ranges).toEqual([
    { start: '05-01', end: '05-31' },
    { start: '09-01', end: '10-31' },
  ]);
});

it('orders seasons by their next start', () => {
  const spring = buildHours([1], '09:00-17:00', ['04-15', '05-31']);
  const fall = buildHours([1], '10:00-16:00', ['09-01', '10-31']);

  const seasons = sortByNextStart(splitIntoSeasons([...spring, ...fall]), new Date(2027, 6, 2));

  expect(seasons.map((season) => season.hours)).toEqual([fall, spring]);
});
