import { screen } from 'expo-router/testing-library';
import { updatePreferences } from '@/lib/preferences/preferencesStore';
import { buildCampground } from '../factories/catalog';
import { buildNearbyPlace, handleNearbyRoutes } from '../fakes/nearbyRoutes';
import { advanceTime, launchApp, setOnline } from '../support/createTestApp';
import { getSourceFeatures } from '../support/map';
import { createPremiumApp } from '../support/premium';
import { press } from '../support/press';

const campground = buildCampground({ name: 'Tunnel Hollow' });
const content = { campgrounds: [campground] };
const nearbyUrl = `/campground/${campground.id}/nearby`;
const places = [
  buildNearbyPlace({ name: 'Depot Museum' }),
  buildNearbyPlace({ name: 'Ridge Overlook', lat: 43.86, lon: -90.58, rating: null, distanceKm: 4.8 }),
  buildNearbyPlace({ name: 'Pie Stop', category: 'restaurant' }),
];

async function openNearby(url = nearbyUrl) {
  const app = await createPremiumApp(content);
  handleNearbyRoutes(app.api, places);
  await app.launch(url);
  await advanceTime();
  return app;
}

it('is locked for a free user, and requests nothing', async () => {
  const app = await launchApp(content, nearbyUrl);

  expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  expect(app.api.getRequests('get', '/nearby')).toEqual([]);
});

it('opens from Detail', async () => {
  await openNearby(`/campground/${campground.id}`);

  await press('button', 'Nearby');

  expect(await screen.findByText('Within 5 mi of Tunnel Hollow')).toBeOnTheScreen();
});

it('asks for the places around the campground', async () => {
  const app = await openNearby();

  expect(app.api.getRequests('get', '/nearby')[0].query).toEqual({
    lat: '43.83',
    lon: '-90.62',
    category: 'attraction',
  });
});

it('shows the name, rating and distance of a place', async () => {
  await openNearby();

  expect(screen.getByRole('button', { name: /^Depot Museum/ })).toHaveTextContent(/4\.6 · 0\.8 mi/);
});

it('omits an unknown rating', async () => {
  await openNearby();

  expect(screen.getByRole('button', { name: 'Ridge Overlook. 3 mi. Get directions' })).toBeOnTheScreen();
});

it('shows distances in kilometers when they are selected', async () => {
  updatePreferences({ units: 'km' });

  await openNearby();

  expect(screen.getByText('Within 8 km of Tunnel Hollow')).toBeOnTheScreen();
  expect(screen.getByText('4.8 km')).toBeOnTheScreen();
});

it('numbers the markers in the order of the list', async () => {
  await openNearby();

  expect(getSourceFeatures('places')).toMatchObject([
    { properties: { number: 1 }, geometry: { coordinates: [-90.61, 43.84] } },
    { properties: { number: 2 }, geometry: { coordinates: [-90.58, 43.86] } },
  ]);
});

it('replaces the list when another category is chosen', async () => {
  await openNearby();

  await press('radio', 'Restaurants');

  expect(screen.getByText('Pie Stop')).toBeOnTheScreen();
  expect(screen.queryByText('Depot Museum')).toBeNull();
});

it('opens directions to a place', async () => {
  const app = await openNearby();

  await press('button', /^Ridge Overlook/);
  await press('button', 'Waze');

  expect(app.services.linkOpener.open).toHaveBeenCalledWith('waze://?ll=43.86,-90.58&navigate=yes');
});

it('says that none are listed, not that there are none', async () => {
  await openNearby();

  await press('radio', 'Bike shops');

  expect(screen.getByText('No bike shops listed')).toBeOnTheScreen();
});

it('needs a connection while offline', async () => {
  await openNearby();
  await setOnline(false);

  await press('radio', 'Restaurants');

  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
});

it('loads by itself on reconnect', async () => {
  await openNearby();
  await setOnline(false);
  await press('radio', 'Restaurants');

  await setOnline(true);

  expect(screen.getByText('Pie Stop')).toBeOnTheScreen();
});

it('loads on retry after a timeout', async () => {
  const app = await openNearby();
  app.api.setFault('get', '/nearby', { delayMs: 60_000 });
  await press('radio', 'Restaurants');
  await advanceTime(10_000);
  app.api.setFault('get', '/nearby', {});

  await press('button', 'Try again');

  expect(screen.getByText('Pie Stop')).toBeOnTheScreen();
});

it('explains a link to an unknown campground', async () => {
  await openNearby('/campground/unknown/nearby');

  expect(screen.getByText('This campground isn’t listed')).toBeOnTheScreen();
});
