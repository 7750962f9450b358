import { screen } from 'expo-router/testing-library';
import { addTrailRoutes } from '../fakes/trailRoutes';
import { buildRejection, EXISTING_TRAIL, launchEditor } from '../support/campgroundEditor';
import { createCuratorApp, fillField } from '../support/curator';
import { getPinNames } from '../support/map';
import { press } from '../support/press';

const VERIFIED = {
  state: 'verified',
  rideAccessVerified: true,
  trailIds: [EXISTING_TRAIL.id],
  allowedActions: ['verify', 'publish'],
};
const PUBLISHED = { ...VERIFIED, state: 'published', allowedActions: ['verify', 'unpublish'] };

it('acceptance check 1: a campground published into an empty catalog is the one pin on the map', async () => {
  const app = createCuratorApp();
  addTrailRoutes(app.api, app.catalog);
  await app.launch('/curator');

  await press('button', 'New campground');
  await fillField('Name', 'Aspen Siding');
  await press('radio', 'Full');
  await fillField('Latitude', '43.7167, -91.9771');
  await press('button', 'New trail');
  await fillField('Trail name', 'Root River Trail');
  await fillField('Length in miles', '42');
  await press('radio', 'Paved');
  await press('button', 'Add trail');
  await press('switch', 'Ride access verified');
  await press('button', 'Publish');
  await press('button', 'Back');

  expect(getPinNames()).toEqual(['Aspen Siding']);
  expect([...app.campgrounds.values()]).toMatchObject([{ rideAccessVerified: true, trailIds: [expect.any(String)] }]);
});

it('acceptance check 2: Publish on a draft without a trail is blocked with the server’s message', async () => {
  const app = await launchEditor({ trailIds: [] });
  const rejection = buildRejection(409, 'trail_required', 'Add at least one trail.');
  app.api.setFault('post', '/curator/campgrounds/{id}/publish', rejection);

  await press('button', 'Publish');

  expect(screen.getByText('Add at least one trail.')).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

it('updates the checklist while the form is edited', async () => {
  await launchEditor();

  await press('radio', 'Partial');
  await press('button', /^Add Root River Trail/);

  expect(screen.getByText('2 steps to publish')).toBeOnTheScreen();
});

it('carries the trail, region and hours over to the next campground', async () => {
  const hours = [{ dayOfWeek: 1, opens: '09:00', closes: '17:00', seasonStart: null, seasonEnd: null }];
  const app = await launchEditor({ ...VERIFIED, region: 'MN', phone: '(507) 467-2525', hours });

  await press('button', 'Publish and add another');
  await fillField('Name', 'Second Camp');
  await press('button', 'Save');

  expect([...app.campgrounds.values()]).toMatchObject([
    { state: 'published' },
    { trailIds: [EXISTING_TRAIL.id], region: 'MN', hours, town: '', phone: '', lat: null, rideAccessVerified: false },
  ]);
});

it.each([
  ['draft', {}, ['Verify', 'Delete']],
  ['verified', VERIFIED, ['Verify again']],
  ['published', PUBLISHED, ['Verify again', 'Unpublish']],
])('lists the allowed actions of a %s campground in its menu', async (_state, overrides, expected) => {
  await launchEditor(overrides);

  await press('button', 'More actions');

  const labels = screen.getAllByText(/^(Verify|Verify again|Publish|Unpublish|Delete)$/);
  expect(labels.map((label) => label.props.children)).toEqual(expected);
});

it('opens a published campground as travelers see it', async () => {
  const app = await launchEditor(PUBLISHED);

  await press('button', /See it as travelers do/);

  expect(screen).toHavePathname(`/campground/${app.getSavedCampground().id}`);
});

it('turns on ride access with Verify', async () => {
  await launchEditor({});

  await press('button', 'More actions');
  await press('button', /^Verify, /);

  expect(screen.getByRole('switch', { name: 'Ride access verified' })).toBeChecked();
});

it('keeps unsaved edits through Unpublish', async () => {
  await launchEditor(PUBLISHED);
  await fillField('Name', 'Renamed Camp');

  await press('button', 'More actions');
  await press('button', /^Unpublish/);

  expect(screen.getByText('Unpublished')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed Camp');
});

it.each([
  ['Cancel', 1],
  ['Delete campground', 0],
])('answers the delete confirmation with %s', async (answer, expectedCount) => {
  const app = await launchEditor({});
  await press('button', 'More actions');
  await press('button', /^Delete, /);

  await press('button', answer);

  expect(app.campgrounds.size).toBe(expectedCount);
});

it('resends an edit once the curator reconfirms ride access', async () => {
  const app = await launchEditor(VERIFIED);
  app.api.setFault('put', '/curator/campgrounds/{id}', buildRejection(409, 'reconfirmation_required', 'Reconfirm.'));
  await fillField('Latitude', '44');
  await press('button', 'Save');
  app.api.setFault('put', '/curator/campgrounds/{id}', {});

  await press('button', 'Yes, they can');

  expect(app.getSavedCampground()).toMatchObject({ lat: 44, rideAccessReconfirmed: true });
});

it('bases a save after Verify on the old revision when another curator edited meanwhile', async () => {
  const app = await launchEditor({});
  const saved = app.getSavedCampground();
  await fillField('Name', 'My edit');
  app.campgrounds.set(saved.id, { ...saved, name: 'Their edit', revision: saved.revision + 1 });
  await press('button', 'More actions');
  await press('button', /^Verify, /);

  await press('button', 'Save');

  expect(app.api.getRequests('put', '/curator/campgrounds/{id}')[0].body.revision).toBe(saved.revision);
});
