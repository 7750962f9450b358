import { act, screen } from 'expo-router/testing-library';
import { getVisibleBounds, MAX_ZOOM } from '@/lib/map/camera';
import { isInBounds } from '@/lib/map/geometry';
import { showAreaOnMap } from '@/lib/map/mapStore';
import { buildPointFeature } from '@/lib/map/sources/features';
import { buildCampground, buildTrail } from '../factories/catalog';
import { sourceMethods } from '../mocks/mapLibre';
import { launchApp } from '../support/createTestApp';
import { getMapCamera, getPinNames, getSourceFeatures, panMap, pressMap, pressMarker, pressPin } from '../support/map';
import { press } from '../support/press';

const ROUTE = '_p~iF~ps|U_ulLnnqC';
const trail = buildTrail({ routePolylines: [ROUTE] });
const hollow = buildCampground({ name: 'Tunnel Hollow', trailIds: [trail.id], rating: 4.7, ratingCount: 38 });
const mesa = buildCampground({ name: 'Mesa Camp', hookup: 'none', lat: 39.1, lon: -108.5, trailIds: [trail.id] });
const content = { campgrounds: [hollow, mesa], trails: [trail] };
const cluster = buildPointFeature([-100, 41], { cluster_id: 7, point_count: 2 });

it('shows a pin for each campground', async () => {
  await launchApp(content);

  expect(getPinNames()).toEqual(['Tunnel Hollow', 'Mesa Camp']);
});

it('frames the catalog on the first launch', async () => {
  await launchApp(content);

  const bounds = getVisibleBounds(getMapCamera(), { width: 390, height: 760 });
  expect([hollow, mesa].map((campground) => isInBounds(campground, bounds))).toEqual([true, true]);
  expect(getMapCamera().zoom).toBeGreaterThan(3);
});

it('restores the last viewport after a restart', async () => {
  const app = await launchApp(content);
  await panMap({ center: [-80, 35], zoom: 7 });

  await app.restart();

  expect(screen.getByTestId('map-camera').props.initialViewState).toEqual({ center: [-80, 35], zoom: 7 });
});

it('shows the name, hookup type, connected miles and rating on the card of a pressed pin', async () => {
  await launchApp(content);

  await pressPin('Tunnel Hollow');

  expect(screen.getByRole('button', { name: /^Tunnel Hollow\. Norwalk/ })).toHaveAccessibleName(
    /Full hookups\. About 33 mi of connected trail\. Rated 4\.7 out of 5 from 38 reviews/,
  );
});

it('says that a campground without reviews has no ratings', async () => {
  await launchApp(content);

  await pressPin('Mesa Camp');

  expect(screen.getByText('No ratings yet')).toBeOnTheScreen();
});

it('closes the card when the map is pressed', async () => {
  await launchApp(content);
  await pressPin('Tunnel Hollow');

  await pressMap();

  expect(screen.queryByText('Tunnel Hollow')).not.toBeOnTheScreen();
});

it('pans without zooming when the card would hide the selected pin', async () => {
  await launchApp(content);
  await panMap({ center: [hollow.lon, hollow.lat + 0.16], zoom: 10 });

  await pressPin('Tunnel Hollow');

  expect(getMapCamera()).toMatchObject({ center: [expect.closeTo(hollow.lon), expect.closeTo(hollow.lat)], zoom: 10 });
});

it('zooms past the expansion zoom of a pressed cluster', async () => {
  await launchApp(content);
  sourceMethods.getClusterExpansionZoom.mockResolvedValue(6);

  await pressMarker(cluster);

  expect(getMapCamera()).toMatchObject({ center: [-100, 41], zoom: expect.closeTo(6.6) });
});

it('offers both campgrounds of a cluster that no zoom separates', async () => {
  await launchApp(content);
  sourceMethods.getClusterExpansionZoom.mockResolvedValue(MAX_ZOOM + 1);
  sourceMethods.getClusterLeaves.mockResolvedValue(getSourceFeatures('campgrounds'));

  await pressMarker(cluster);

  expect(screen.getAllByRole('button', { name: /^(Tunnel Hollow|Mesa Camp), / })).toHaveLength(2);
});

it('counts only the campgrounds in view', async () => {
  await launchApp(content);

  await panMap({ center: [mesa.lon, mesa.lat], zoom: 8 });

  expect(screen.getByText('1 in view')).toBeOnTheScreen();
});

it('filters the pins as soon as a hookup chip is pressed', async () => {
  await launchApp(content);

  await press('checkbox', 'No hookups');

  expect(getPinNames()).toEqual(['Mesa Camp']);
});

it('explains each hookup type in the guide', async () => {
  await launchApp(content);

  await press('button', 'Hookup guide');

  expect(screen.getAllByText(/^(Water, power and sewer|Power or water|Dry camping)\. /)).toHaveLength(3);
});

it('hides the screen behind an open sheet from screen readers', async () => {
  await launchApp(content);

  await press('button', 'Hookup guide');

  expect(screen.queryByRole('tab', { name: 'List' })).not.toBeOnTheScreen();
});

it('draws only the trails that connect to a published campground', async () => {
  await launchApp({ ...content, trails: [trail, buildTrail({ routePolylines: [ROUTE] })] });

  expect(getSourceFeatures('trails')).toHaveLength(1);
});

it('says when a filter hides the campgrounds of a searched place', async () => {
  await launchApp(content);
  await press('checkbox', 'No hookups');

  act(() => showAreaOnMap({ name: 'Norwalk', bounds: [-90.7, 43.8, -90.5, 43.9] }));

  expect(screen.getByText('No matches in Norwalk')).toBeOnTheScreen();
});
