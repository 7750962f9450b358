import { screen } from 'expo-router/testing-library';
import { buildCuratorCampground } from '../factories/curatorCampground';
import { buildCuratorTrail } from '../factories/curatorTrail';
import { addTrailRoutes } from '../fakes/trailRoutes';
import { advanceTime } from '../support/createTestApp';
import { createCuratorApp, fillField } from '../support/curator';
import { press } from '../support/press';

const river = buildCuratorTrail({ name: 'River Trail', lengthMiles: 20 });
const spur = buildCuratorTrail({ name: 'Depot Spur', lengthMiles: 2, connectedTrailIds: [river.id] });

async function openCampgroundEditor(trailIds: string[] = []) {
  const campground = buildCuratorCampground({ lat: 43.83, lon: -90.62, trailIds });
  const app = createCuratorApp([campground]);
  addTrailRoutes(app.api, app.catalog, [spur, river]);
  await app.launch(`/curator/campground/${campground.id}`);
  await advanceTime();
  return app;
}

it('asks for the trails nearest to the campground', async () => {
  const app = await openCampgroundEditor();

  expect(app.api.getRequests('get', '/curator/trails')[0].query).toMatchObject({ lat: '43.83', lon: '-90.62' });
});

it('adds a trail in one tap and shows its connected length', async () => {
  await openCampgroundEditor();

  await press('button', /^Add Depot Spur/);

  expect(screen.getByLabelText('About 22 mi connected, across 2 trails')).toBeOnTheScreen();
});

it('does not offer a trail that the campground already has', async () => {
  await openCampgroundEditor([spur.id]);

  await press('button', 'Add another trail');

  expect(await screen.findByRole('button', { name: /^Add River Trail/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add Depot Spur/ })).toBeNull();
});

it('offers a trail again after it is removed', async () => {
  await openCampgroundEditor([spur.id]);

  await press('button', 'Remove Depot Spur');

  expect(await screen.findByRole('button', { name: /^Add Depot Spur/ })).toBeOnTheScreen();
});

it('creates a trail named after the search text, even while the catalog cannot sync', async () => {
  const app = await openCampgroundEditor();
  app.api.setFault('get', '/catalog', { isUnreachable: true });
  await fillField('Find a trail', 'Bluff Path');
  await press('button', 'New trail');
  await fillField('Length in miles', '7');
  await press('radio', 'Paved');

  await press('button', 'Add trail');

  expect(screen.getByRole('button', { name: 'Remove Bluff Path' })).toBeOnTheScreen();
});
