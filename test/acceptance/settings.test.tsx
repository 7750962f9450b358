import { screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { COLORS } from '@/lib/theme/colors';
import { buildCampground, buildTrail } from '../factories/catalog';
import { advanceTime, launchApp } from '../support/createTestApp';
import { press } from '../support/press';

jest.mock('expo-system-ui');

const trail = buildTrail({ lengthMiles: 33 });
const content = { campgrounds: [buildCampground({ name: 'Tunnel Hollow', trailIds: [trail.id] })], trails: [trail] };

it('acceptance check 9: the dark theme switches the screens and the map', async () => {
  await launchApp(content, '/settings');

  await press('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: COLORS.dark.text });
  await press('tab', 'Map');
  expect(screen.getByTestId('map').props.mapStyle.name).toBe('Rackless dark');
});

it('makes the status bar light in the dark theme', async () => {
  await launchApp(content, '/settings');

  await press('radio', 'Dark');

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
});

it('renders no light frame when it launches in the dark theme', async () => {
  const app = await launchApp(content, '/settings');
  await press('radio', 'Dark');
  jest.mocked(setBackgroundColorAsync).mockClear();

  await app.restart();

  expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([[COLORS.dark.background]]);
});

it('shows distances in the chosen units', async () => {
  await launchApp(content, '/settings');

  await press('radio', 'Km');
  await press('tab', 'List');

  expect(screen.getByRole('button', { name: /About 53 km of connected trail/ })).toBeOnTheScreen();
});

it('shows the chosen maps app', async () => {
  await launchApp(content, '/settings');

  await press('button', 'Default maps app, Ask each time');
  await press('radio', 'Google Maps');

  expect(screen.getByRole('button', { name: 'Default maps app, Google Maps' })).toBeOnTheScreen();
});

it('keeps the age of the last sync current', async () => {
  await launchApp(content, '/settings');

  await advanceTime(5.6 * 60_000);

  expect(screen.getByText('5 minutes ago')).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const app = await launchApp(content, '/settings');
  await app.services.entitlements.grant('lifetime');

  await press('button', 'Restore purchases');

  expect(screen.getByRole('button', { name: /^Rackless Premium.*Active$/ })).toBeOnTheScreen();
});

it('links to the OpenStreetMap copyright from About', async () => {
  const app = await launchApp(content, '/settings');

  await press('button', 'About and credits');
  await press('button', /^© OpenStreetMap contributors/);

  expect(app.services.linkOpener.open).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});

it.each(['Terms', 'Privacy'])('opens "%s" from About', async (title) => {
  await launchApp(content, '/about');

  await press('button', title);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
