import { getStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { deviceLocation } from '../mocks/location';
import { launchEditor } from '../support/campgroundEditor';
import { advanceTime } from '../support/createTestApp';
import { fillField } from '../support/curator';
import { panMap } from '../support/map';
import { press } from '../support/press';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const LANESBORO = { name: 'Lanesboro', region: 'MN', regionName: 'Minnesota', country: 'US', distanceKm: 1 };

const getFieldValues = (...labels: string[]) => labels.map((label) => screen.getByLabelText(label).props.value);

async function movePin(app, lookup) {
  app.api.handle('get', '/curator/location-lookup', () => ({ town: null, nearbyCampgrounds: [], ...lookup }));
  await fillField('Latitude', '43.7167, -91.9771');
  await advanceTime(500);
  await advanceTime();
}

it('fills both fields from a pair that is pasted into one', async () => {
  await launchEditor();

  await fillField('Latitude', '43.7167, -91.9771');

  expect(getFieldValues('Latitude', 'Longitude')).toEqual(['43.7167', '-91.9771']);
});

it('splits a typed pair only when the field is left', async () => {
  await launchEditor();

  for (const character of '43.7, -91.9') await fillField('Latitude', getFieldValues('Latitude')[0] + character);
  fireEvent(screen.getByLabelText('Latitude'), 'blur');
  await advanceTime();

  expect(getFieldValues('Latitude', 'Longitude')).toEqual(['43.7', '-91.9']);
});

it('fills the coordinates from the clipboard', async () => {
  await launchEditor();
  jest.mocked(getStringAsync).mockResolvedValue('43.7167° N, 91.9771° W');

  await press('button', 'Paste coordinates');

  expect(getFieldValues('Latitude', 'Longitude')).toEqual(['43.7167', '-91.9771']);
});

it('fills the coordinates from the phone’s position', async () => {
  await launchEditor();

  await press('button', /use my location/);

  expect(getFieldValues('Latitude', 'Longitude')).toEqual(['43.94', '-90.81']);
});

it('explains a denied location permission', async () => {
  await launchEditor();
  deviceLocation.promptResult = 'denied';

  await press('button', /use my location/);

  expect(screen.getByText(/^Location is off for Rackless/)).toBeOnTheScreen();
});

it('fills the coordinates from the center of the map picker', async () => {
  await launchEditor();

  await press('button', 'Pick on map');
  await panMap({ center: [-91.97712345, 43.71671234], zoom: 12 });
  await press('button', 'Use this location');

  expect(getFieldValues('Latitude', 'Longitude')).toEqual(['43.716712', '-91.977123']);
});

it('moves the map picker to a searched town', async () => {
  const app = await launchEditor();
  const town = { name: 'Lanesboro', region: 'Minnesota', country: 'US', kind: 'town', boundingBox: [-92, 43, -91, 44] };
  app.api.handle('get', '/geocode', () => ({ results: [town] }));

  await press('button', 'Pick on map');
  await fillField('Jump to a town or ZIP code', 'lanes');
  await press('button', 'Lanesboro, Minnesota');

  expect(screen.getByText(/^43\.50\d*, -91\.5$/)).toBeOnTheScreen();
});

it('fills a blank town and region from the coordinates', async () => {
  await movePin(await launchEditor(), { town: LANESBORO });

  expect(getFieldValues('Town', 'State')).toEqual(['Lanesboro', 'MN']);
});

it('only offers the nearest town when the form has one', async () => {
  await movePin(await launchEditor({ town: 'Whalan' }), { town: LANESBORO });

  expect(getFieldValues('Town')).toEqual(['Whalan']);
  expect(screen.getByText('The nearest town is Lanesboro, MN.')).toBeOnTheScreen();
});

it('warns of another campground within 500 m, but not of the edited one', async () => {
  const app = await launchEditor({});
  const nearbyCampgrounds = [
    { id: app.getSavedCampground().id, name: 'Tunnel Hollow RV Park', state: 'draft', distanceKm: 0 },
    { id: 'other', name: 'Millrace Landing', state: 'published', distanceKm: 0.122 },
  ];

  await movePin(app, { nearbyCampgrounds });

  expect(screen.getByText(/^Possible duplicate/)).toHaveTextContent(/Millrace Landing \(published\) is 400 ft away/);
});

it('keeps a typed state when the nearest town is across the border', async () => {
  const app = await launchEditor();
  const town = { name: 'Winona', region: 'MN', regionName: 'Minnesota', country: 'US', distanceKm: 1 };
  app.api.handle('get', '/curator/location-lookup', () => ({ town, nearbyCampgrounds: [] }));
  await fillField('State', 'WI');

  await fillField('Latitude', '44.06, -91.62');
  await advanceTime(500);
  await advanceTime();

  expect(screen.getByLabelText('State')).toHaveDisplayValue('WI');
});
