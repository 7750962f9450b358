import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { updatePreferences } from '@/lib/preferences/preferencesStore';
import { buildCampground } from '../factories/catalog';
import { launchApp } from '../support/createTestApp';
import { press } from '../support/press';

const campground = buildCampground({ lat: 43.83, lon: -90.62 });
const detailUrl = `/campground/${campground.id}`;
const APPLE_WEB_URL = 'https://maps.apple.com/?daddr=43.83,-90.62&dirflg=d';

/** Opens Detail on a phone that handles only the URLs that match `handledUrlPattern`. */
async function openDetail(handledUrlPattern = /./) {
  const app = await launchApp({ campgrounds: [campground] }, detailUrl);
  const openedUrls: string[] = [];
  app.services.linkOpener.open.mockImplementation(async (url) => {
    if (!handledUrlPattern.test(url)) throw new Error(`No app handles the URL ${url}`);
    openedUrls.push(url);
  });
  return { ...app, openedUrls };
}

it('acceptance check 7: Waze as the default, and not installed, opens its web version', async () => {
  const app = await openDetail(/^https:/);
  await app.restart('/settings');
  await press('button', /^Default maps app/);
  await press('radio', 'Waze');
  await app.restart(detailUrl);

  await press('button', 'Directions');

  expect(app.openedUrls).toEqual(['https://waze.com/ul?ll=43.83,-90.62&navigate=yes']);
});

it.each([
  [
    'Google Maps',
    { ios: 'comgooglemaps://?daddr=43.83,-90.62&directionsmode=driving', android: 'google.navigation:q=43.83,-90.62' },
  ],
  ['Apple Maps', { ios: 'maps://?daddr=43.83,-90.62', android: APPLE_WEB_URL }],
  ['Waze', { ios: 'waze://?ll=43.83,-90.62&navigate=yes', android: 'waze://?ll=43.83,-90.62&navigate=yes' }],
])('opens %s from the chooser', async (label, expectedUrls) => {
  const app = await openDetail();

  await press('button', 'Directions');
  await press('button', label);

  expect(app.openedUrls).toEqual([expectedUrls[Platform.OS]]);
});

it.each([
  ['Google Maps', 'https://www.google.com/maps/dir/?api=1&destination=43.83,-90.62&travelmode=driving'],
  ['Apple Maps', APPLE_WEB_URL],
])('falls back to the web version of %s', async (label, expectedUrl) => {
  const app = await openDetail(/^https:/);

  await press('button', 'Directions');
  await press('button', label);

  expect(app.openedUrls).toEqual([expectedUrl]);
});

it('asks again when the choice was not remembered', async () => {
  await openDetail();
  await press('button', 'Directions');
  await press('button', 'Waze');

  await press('button', 'Directions');

  expect(screen.getByRole('switch', { name: 'Remember my choice' })).toBeOnTheScreen();
});

it('skips the chooser once the choice is remembered', async () => {
  const app = await openDetail();
  await press('button', 'Directions');
  await press('switch', 'Remember my choice');
  await press('button', 'Waze');

  await press('button', 'Directions');

  expect(app.openedUrls).toHaveLength(2);
});

it('offers the chooser when neither the default app nor its web version opens', async () => {
  updatePreferences({ mapsApp: 'waze' });
  await openDetail(/^maps:/);

  await press('button', 'Directions');
  await press('button', 'Choose another');

  expect(screen.getByRole('button', { name: 'Apple Maps' })).toBeOnTheScreen();
});
