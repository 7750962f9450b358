import { encode } from '@mapbox/polyline';
import { screen } from 'expo-router/testing-library';
import { buildCampground, buildTrail } from '../factories/catalog';
import { launchApp } from '../support/createTestApp';
import { getSourceFeatures } from '../support/map';
import { launchPremiumApp } from '../support/premium';
import { press } from '../support/press';

const ROUTE = encode([
  [44, -91],
  [43, -90],
]);
const trail = buildTrail({
  id: 'elroy',
  connectedTrailIds: ['river'],
  routePolylines: [ROUTE],
  phone: '(608) 555-0177',
});
const riverTrail = buildTrail({ id: 'river', name: 'River Trail', lengthMiles: 22, connectedTrailIds: ['elroy'] });
const southCamp = buildCampground({ name: 'Acorn Camp', lat: 43.1, lon: -90.1, trailIds: ['elroy'] });
const northCamp = buildCampground({ name: 'Willow Camp', lat: 43.9, lon: -90.9, trailIds: ['elroy'] });
const content = { campgrounds: [southCamp, northCamp], trails: [trail, riverTrail] };

it('opens from the trail row on Detail', async () => {
  await launchApp(content, `/campground/${southCamp.id}`);

  await press('button', /^Elroy-Sparta State Trail, From the campground/);

  expect(screen).toHavePathname('/trail/elroy');
});

it.each(['Length: about 33 mi', 'Surface: Hard-packed', 'With connections: about 55 mi'])(
  'shows "%s"',
  async (label) => {
    await launchApp(content, '/trail/elroy');

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

it('draws the route', async () => {
  await launchApp(content, '/trail/elroy');

  expect(getSourceFeatures('trails')[0].geometry.coordinates[0]).toEqual([
    [-91, 44],
    [-90, 43],
  ]);
});

it('lists the campgrounds from the start of the route', async () => {
  await launchApp(content, '/trail/elroy');

  expect(screen.getAllByText(/ Camp$/).map((text) => text.children[0])).toEqual(['Willow Camp', 'Acorn Camp']);
});

it('opens a connected trail', async () => {
  await launchApp(content, '/trail/elroy');

  await press('button', /^River Trail/);

  expect(screen.getByRole('heading', { name: 'River Trail' })).toBeOnTheScreen();
});

it('says when a trail has no route', async () => {
  await launchApp(content, '/trail/river');

  expect(screen.getByText('This trail’s route isn’t mapped yet.')).toBeOnTheScreen();
});

it('says when a trail has no campground', async () => {
  await launchApp(content, '/trail/river');

  expect(screen.getByText(/^No listed campground/)).toBeOnTheScreen();
});

it('locks the description for a free user', async () => {
  await launchApp(content, '/trail/elroy');

  expect(screen.getByRole('button', { name: /^Description, locked/ })).toBeOnTheScreen();
});

it('shows the description and the phone to a premium user', async () => {
  await launchPremiumApp(content, '/trail/elroy');

  expect(screen.getByText(trail.description)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call (608) 555-0177' })).toBeOnTheScreen();
});

it('says that an unknown trail is not listed', async () => {
  await launchApp(content, '/trail/unknown');

  expect(screen.getByText('This trail isn’t listed')).toBeOnTheScreen();
});
