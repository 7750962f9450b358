import { act, screen } from 'expo-router/testing-library';
import { updatePreferences } from '@/lib/preferences/preferencesStore';
import { buildCampground, buildTrail } from '../factories/catalog';
import { deviceLocation } from '../mocks/location';
import { advanceTime, launchApp } from '../support/createTestApp';
import { panMap } from '../support/map';
import { press } from '../support/press';

const trail = buildTrail({ lengthMiles: 22 });
const campgrounds = [
  buildCampground({ name: 'Zumbro Camp', lat: 44, lon: -92, trailIds: [trail.id], accessibleRestroom: true }),
  buildCampground({ name: 'Étang Camp', lat: 46, lon: -74, trailIds: [trail.id] }),
  buildCampground({ name: 'Fox Camp', lat: 43, lon: -88, trailIds: [trail.id], hookup: 'partial' }),
];
const content = { campgrounds, trails: [trail] };

const getListedNames = () => screen.getAllByText(/ Camp$/).map((text) => text.props.children);

it('sorts by distance from the map center', async () => {
  await launchApp(content);
  await panMap({ center: [-89, 43], zoom: 6 });

  await press('tab', 'List');

  expect(getListedNames()).toEqual(['Fox Camp', 'Zumbro Camp', 'Étang Camp']);
});

it('says that each distance is from the map center', async () => {
  await launchApp(content);
  await panMap({ center: [-88, 44], zoom: 6 });

  await press('tab', 'List');

  expect(screen.getByText(/69 mi from map center/)).toBeOnTheScreen();
});

it('is alphabetical and has no distances when location is denied', async () => {
  deviceLocation.status = 'denied';

  await launchApp(content, '/list');

  expect(getListedNames()).toEqual(['Étang Camp', 'Fox Camp', 'Zumbro Camp']);
  expect(screen.queryByText(/from map center/)).not.toBeOnTheScreen();
});

it('shows trail lengths in kilometers when they are selected', async () => {
  await launchApp(content, '/list');

  act(() => updatePreferences({ units: 'km' }));

  expect(screen.getAllByRole('button', { name: /About 35 km of connected trail/ })).toHaveLength(3);
});

it('marks only the campgrounds with an accessible restroom', async () => {
  await launchApp(content, '/list');

  expect(screen.getByRole('button', { name: /\. Accessible restroom/ })).toHaveAccessibleName(/^Zumbro Camp/);
});

it('shares the hookup filter with the map', async () => {
  await launchApp(content);
  await press('checkbox', 'Partial hookups');

  await press('tab', 'List');

  expect(getListedNames()).toEqual(['Fox Camp']);
});

it('syncs on pull to refresh', async () => {
  const app = await launchApp(content, '/list');
  app.catalog.campgrounds.put(buildCampground({ name: 'New Camp' }));

  await act(() => screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());
  await advanceTime();

  expect(screen.getByText('4 campgrounds')).toBeOnTheScreen();
});

it('renders only the rows near the screen out of 5,000', async () => {
  await launchApp({ campgrounds: Array.from({ length: 5000 }, () => buildCampground({ name: 'A Camp' })) }, '/list');

  expect(getListedNames().length).toBeLessThan(40);
});
