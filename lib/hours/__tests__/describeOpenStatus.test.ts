import { describeOpenStatus } from '@/lib/hours/describeOpenStatus';
import { getLocalTime } from '@/lib/hours/localTime';
import { buildHours, EVERY_DAY } from '@/test/factories/hours';

function getBadgeText(hours, instant, timeZone = 'UTC', clockFormat = '12h') {
  const { label, nextChange } = describeOpenStatus(hours, getLocalTime(new Date(instant), timeZone), clockFormat);
  return nextChange ? `${label}, ${nextChange}` : label;
}

// 2027-07-05 is a Monday.
describe('Monday 19:00 to 02:00', () => {
  it.each([
    ['2027-07-05T22:46Z', 'Open now, Closes 2 AM'],
    ['2027-07-06T01:00Z', 'Open now, Closes 2 AM'],
    ['2027-07-05T01:00Z', 'Closed, Opens 7 PM'],
    ['2027-07-06T02:00Z', 'Closed, Opens Mon 7 PM'],
  ])('at %s reads "%s"', (instant, expected) => {
    expect(getBadgeText(buildHours([1], '19:00-02:00'), instant)).toBe(expected);
  });
});

it('names Monday as the next opening on a closed Sunday', () => {
  expect(getBadgeText(buildHours([1, 2, 3, 4, 5, 6], '08:00-18:00'), '2027-07-04T12:00Z')).toBe(
    'Closed, Opens Mon 8 AM',
  );
});

it.each(['00:00', '12:00', '23:59'])('reads "Open 24 hours" at %s on a day from 00:00 to 00:00', (time) => {
  expect(getBadgeText(buildHours([1], '00:00-00:00'), `2027-07-05T${time}Z`)).toBe('Open 24 hours');
});

it('has no badge without rows', () => {
  expect(describeOpenStatus([], getLocalTime(new Date(), 'UTC'), '12h')).toBeNull();
});

describe('a season from October 1 to March 31', () => {
  it.each([
    ['2027-11-30', 'Open now, Closes 8 PM'],
    ['2027-01-01', 'Open now, Closes 8 PM'],
    ['2027-03-31', 'Open now, Closes 8 PM'],
    ['2027-04-01', 'Closed for season, Reopens Oct 1'],
    ['2027-09-30', 'Closed for season, Reopens Oct 1'],
    ['2027-10-01', 'Open now, Closes 8 PM'],
  ])('on %s reads "%s"', (date, expected) => {
    expect(getBadgeText(buildHours(EVERY_DAY, '08:00-20:00', ['10-01', '03-31']), `${date}T12:00Z`)).toBe(expected);
  });
});

it.each([
  ['America/Los_Angeles', 'Open now, Closes 5 PM'],
  ['America/New_York', 'Closed, Opens Fri 9 AM'],
])('at 23:30 UTC in %s reads "%s", whatever the zone of the device', (timeZone, expected) => {
  expect(getBadgeText(buildHours(EVERY_DAY, '09:00-17:00'), '2027-07-01T23:30Z', timeZone)).toBe(expected);
});

it.each([
  ['2027-03-13', 'Closed, Opens 8 AM'],
  ['2027-03-14', 'Open now, Closes 8 PM'],
])('follows the start of daylight saving time in Chicago at 13:30 UTC on %s', (date, expected) => {
  expect(getBadgeText(buildHours(EVERY_DAY, '08:00-20:00'), `${date}T13:30Z`, 'America/Chicago')).toBe(expected);
});

it('has no local time in a zone that the device rejects', () => {
  expect(getLocalTime(new Date(), 'Mars/Olympus_Mons')).toBeNull();
});

it('names the afternoon opening during a midday break', () => {
  const hours = [...buildHours([1], '14:00-19:00'), ...buildHours([1], '08:00-12:00')];

  expect(getBadgeText(hours, '2027-07-05T12:30Z')).toBe('Closed, Opens 2 PM');
});

it('closes at the end of the last of several touching intervals', () => {
  const hours = [
    ...buildHours([1], '08:00-00:00'),
    ...buildHours([2], '00:00-00:00'),
    ...buildHours([3], '00:00-06:00'),
  ];

  expect(getBadgeText(hours, '2027-07-05T09:00Z')).toBe('Open now, Closes Wed 6 AM');
});

it('names the date of an opening that is a week away', () => {
  expect(getBadgeText(buildHours([1], '08:00-18:00'), '2027-07-05T19:00Z')).toBe('Closed, Opens Jul 12');
});

it('stays open past midnight after the last day of a season', () => {
  const hours = buildHours(EVERY_DAY, '19:00-02:00', ['05-01', '10-31']);

  expect(getBadgeText(hours, '2027-11-01T01:00Z')).toBe('Open now, Closes 2 AM');
});

it('reopens on the first open weekday of the season', () => {
  const hours = buildHours([1], '08:00-18:00', ['05-01', '10-31']);

  expect(getBadgeText(hours, '2027-02-01T12:00Z')).toBe('Closed for season, Reopens May 3');
});

it('names no reopening that is more than a year away', () => {
  const hours = buildHours(EVERY_DAY, '08:00-18:00', ['02-29', '02-29']);

  expect(getBadgeText(hours, '2029-06-01T12:00Z')).toBe('Closed for season');
});

it('uses the 24-hour clock', () => {
  const hours = buildHours(EVERY_DAY, '08:00-20:30');

  expect(getBadgeText(hours, '2027-07-05T12:00Z', 'UTC', '24h')).toBe('Open now, Closes 20:30');
});
