import { screen } from 'expo-router/testing-library';
import { buildCampground } from '../factories/catalog';
import { deviceLocation } from '../mocks/location';
import { advanceTime, launchApp, returnToForeground } from '../support/createTestApp';
import { getMapCamera } from '../support/map';
import { press } from '../support/press';

const launchMap = () => launchApp({ campgrounds: [buildCampground()] });
const queryLocateButton = () => screen.queryByRole('button', { name: 'Show my location' });

it('asks for no permission at launch', async () => {
  await launchMap();

  expect(deviceLocation.status).toBe('undetermined');
});

it('centers the map on the phone once permission is granted', async () => {
  await launchMap();

  await press('button', 'Show my location');

  expect(getMapCamera().center).toEqual([-90.81, 43.94]);
});

it('hides the locate button when permission is denied', async () => {
  deviceLocation.promptResult = 'denied';
  await launchMap();

  await press('button', 'Show my location');

  expect(queryLocateButton()).not.toBeOnTheScreen();
});

it('shows the locate button again after permission is granted in the system settings', async () => {
  deviceLocation.status = 'denied';
  await launchMap();
  deviceLocation.status = 'granted';

  await returnToForeground();

  expect(queryLocateButton()).toBeOnTheScreen();
});

it('keeps the locate button after a one-time grant expires', async () => {
  Object.assign(deviceLocation, { status: 'denied', canAskAgain: true });

  await launchMap();

  expect(queryLocateButton()).toBeOnTheScreen();
});

it('remembers a refusal at the prompt after a restart', async () => {
  Object.assign(deviceLocation, { promptResult: 'denied', canAskAgain: true });
  const app = await launchMap();
  await press('button', 'Show my location');

  await app.restart();

  expect(queryLocateButton()).not.toBeOnTheScreen();
});

it('says when location services are off', async () => {
  deviceLocation.hasServicesEnabled = false;
  await launchMap();

  await press('button', 'Show my location');

  expect(screen.getByText(/Turn on your phone’s location services/)).toBeOnTheScreen();
});

it('falls back to the last known position after the timeout', async () => {
  Object.assign(deviceLocation, { currentCoords: null, lastKnownCoords: { latitude: 45, longitude: -93 } });
  await launchMap();

  await press('button', 'Show my location');
  await advanceTime(10_000);

  expect(getMapCamera().center).toEqual([-93, 45]);
});

it('says when no position is found', async () => {
  deviceLocation.currentCoords = null;
  await launchMap();

  await press('button', 'Show my location');
  await advanceTime(10_000);

  expect(screen.getByText(/Couldn’t find your location/)).toBeOnTheScreen();
});
