import { useCalendars } from 'expo-localization';
import { screen } from 'expo-router/testing-library';
import { buildCampground } from '../factories/catalog';
import { buildHours, EVERY_DAY } from '../factories/hours';
import { advanceTime, returnToForeground } from '../support/createTestApp';
import { createPremiumApp } from '../support/premium';

jest.mock('expo-localization', () => ({ useCalendars: jest.fn() }));

const SUMMER_HOURS = [
  ...buildHours([1, 2, 3, 4], '09:00-18:00', ['05-01', '10-31']),
  ...buildHours([5, 6], '08:00-20:00', ['05-01', '10-31']),
];
const FRIDAY_NOON = '2027-07-02T12:00-05:00';

/** Opens Detail in Chicago's zone, and then sets the clock, because `launch` resets it. */
async function openDetailAt(instant, overrides = {}) {
  const campground = buildCampground({ hours: SUMMER_HOURS, ...overrides });
  const app = await createPremiumApp({ campgrounds: [campground] }, 'lifetime');
  await app.launch(`/campground/${campground.id}`);
  jest.setSystemTime(new Date(instant));
  await returnToForeground();
}

beforeEach(() => jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock: false }]));

it('shows the open-now badge with the next change', async () => {
  await openDetailAt(FRIDAY_NOON);

  expect(screen.getByText('Open now')).toBeOnTheScreen();
  expect(screen.getByText('Closes 8 PM')).toBeOnTheScreen();
});

it('updates the badge while the screen is open', async () => {
  await openDetailAt('2027-07-02T19:59-05:00');
  expect(screen.getByText('Open now')).toBeOnTheScreen();

  await advanceTime(120_000);

  expect(screen.getByText('Opens Sat 8 AM')).toBeOnTheScreen();
});

it('groups the week from today', async () => {
  await openDetailAt(FRIDAY_NOON);

  expect(screen.getAllByText(/day$/).map((text) => text.children.join(''))).toEqual([
    'Today, Friday',
    'Saturday',
    'Sunday',
    'Monday – Thursday',
  ]);
});

it('names the season and the time zone', async () => {
  await openDetailAt(FRIDAY_NOON);

  expect(screen.getByText('Season May 1 – Oct 31 · Central Time')).toBeOnTheScreen();
});

it('marks no day as today outside the season', async () => {
  await openDetailAt('2027-12-03T12:00-06:00');

  expect(screen.getByText('Closed for season')).toBeOnTheScreen();
  expect(screen.queryByText(/^Today/)).toBeNull();
});

it('follows the 24-hour setting of the device', async () => {
  jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock: true }]);

  await openDetailAt(FRIDAY_NOON);

  expect(screen.getByText('09:00 – 18:00')).toBeOnTheScreen();
});

it('shows "Hours not listed" and no badge without rows', async () => {
  await openDetailAt(FRIDAY_NOON, { hours: [] });

  expect(screen.getByText('Hours not listed')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Open|Closed)/)).toBeNull();
});

it('shows the hours without a badge in a zone that the device rejects', async () => {
  await openDetailAt(FRIDAY_NOON, { hours: buildHours(EVERY_DAY, '08:00-20:00'), timeZone: 'Mars/Olympus_Mons' });

  expect(screen.getByText('8 AM – 8 PM')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Open|Closed)/)).toBeNull();
});
