import { formatDayRange, formatSeason, formatTime } from '@/lib/hours/formatHours';

it.each([
  ['00:00', '12h', '12 AM'],
  ['12:00', '12h', '12 PM'],
  ['20:30', '12h', '8:30 PM'],
  ['08:00', '24h', '08:00'],
])('formats %s on the %s clock as "%s"', (time, clockFormat, expected) => {
  expect(formatTime(time, clockFormat)).toBe(expected);
});

it.each([
  [[5], 'Friday'],
  [[6, 0, 1], 'Saturday – Monday'],
  [[3, 4, 5, 6, 0, 1, 2], 'Every day'],
])('formats the days %j as "%s"', (days, expected) => {
  expect(formatDayRange(days)).toBe(expected);
});

it('formats a season that ends on a leap day', () => {
  expect(formatSeason('11-01', '02-29')).toBe('Nov 1 – Feb 29');
});
