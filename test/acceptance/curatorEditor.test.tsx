import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { buildRejection, EXISTING_TRAIL, launchEditor } from '../support/campgroundEditor';
import { advanceTime } from '../support/createTestApp';
import { fillField } from '../support/curator';
import { press } from '../support/press';

const UPDATE_ROUTE = ['put', '/curator/campgrounds/{id}'] as const;

/** Renames the campground while another curator's change to its town makes the save stale. */
async function saveWithConflict() {
  const app = await launchEditor({ name: 'Aspen Siding' });
  const stored = app.getSavedCampground();
  await fillField('Name', 'Aspen Siding Camp');
  app.campgrounds.set(stored.id, { ...stored, town: 'Hill City', revision: 2 });
  app.api.setFault(...UPDATE_ROUTE, buildRejection(409, 'stale_revision', 'It was changed.'));
  await press('button', 'Save');
  app.api.setFault(...UPDATE_ROUTE, {});
  return app;
}

it('saves every field', async () => {
  const app = await launchEditor();
  const textByLabel = {
    Name: ' Aspen Siding ',
    Latitude: '43,7167',
    Longitude: '-91.9771',
    Town: 'Lanesboro',
    State: 'MN',
    'How to reach the trail': 'Past site 14',
    'Hookup details': '50 amp',
    'Time zone': 'America/Denver',
    Phone: '507.467.2525',
    Website: 'example.com',
  };

  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
  await press('radio', 'None');
  await press('switch', 'Accessible restroom');
  await press('button', 'Save');

  expect(app.getSavedCampground()).toMatchObject({
    name: 'Aspen Siding',
    lat: 43.7167,
    lon: -91.9771,
    town: 'Lanesboro',
    region: 'MN',
    rideAccessNote: 'Past site 14',
    hookupNote: '50 amp',
    timeZoneOverride: 'America/Denver',
    phone: '507.467.2525',
    website: 'example.com',
    hookup: 'none',
    accessibleRestroom: true,
  });
});

it('blocks saving an invalid website and shows the error on the field', async () => {
  const app = await launchEditor({});

  await fillField('Website', 'aspen siding');
  await press('button', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a web address like example\.com\./);
  expect(app.api.getRequests(...UPDATE_ROUTE)).toEqual([]);
});

it('shows a field error from the server on its field', async () => {
  const app = await launchEditor({});
  app.api.setFault(...UPDATE_ROUTE, buildRejection(400, 'invalid_input', 'Check.', { phone: 'Not a real number.' }));

  await fillField('Phone', '(999) 999-9999');
  await press('button', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not a real number\./);
});

it.each([403, 409])('shows the server’s message for a %d, also on a second attempt', async (status) => {
  const app = await launchEditor({});
  app.api.setFault(...UPDATE_ROUTE, buildRejection(status, 'refused', 'Unpublish it first.'));
  await fillField('Name', 'Renamed Camp');

  await press('button', 'Save');
  await press('button', 'Save');

  expect(screen.getByText('Unpublish it first.')).toBeOnTheScreen();
});

it('dismisses a failure on the next edit', async () => {
  const app = await launchEditor({});
  app.api.setFault(...UPDATE_ROUTE, buildRejection(409, 'refused', 'Unpublish it first.'));
  await fillField('Name', 'Renamed Camp');
  await press('button', 'Save');

  await fillField('Town', 'Sparta');

  expect(screen.queryByText('Unpublish it first.')).not.toBeOnTheScreen();
});

it('repeats a timed-out create with the same id and input', async () => {
  const app = await launchEditor();
  app.api.setFault('post', '/curator/campgrounds', { delayMs: 60_000 });
  await fillField('Name', 'Aspen Siding');
  await press('button', 'Save');
  await advanceTime(10_000);
  app.api.setFault('post', '/curator/campgrounds', {});

  await press('button', 'Save');

  const [firstRequest, secondRequest] = app.api.getRequests('post', '/curator/campgrounds');
  expect(secondRequest.body).toEqual({ ...firstRequest.body, id: app.getSavedCampground().id, name: 'Aspen Siding' });
});

it('keeps what is typed while a save is in flight', async () => {
  const app = await launchEditor({});
  app.api.setFault(...UPDATE_ROUTE, { delayMs: 3000 });
  await fillField('Name', 'Renamed Camp');
  await press('button', 'Save');

  await fillField('Town', 'Sparta');
  await advanceTime(3000);

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Sparta');
});

it('saves both curators’ changes after an edit conflict', async () => {
  const app = await saveWithConflict();

  await press('button', 'Save');

  const { body } = app.api.getRequests(...UPDATE_ROUTE).at(-1);
  expect(body).toMatchObject({ name: 'Aspen Siding Camp', town: 'Hill City', revision: 2 });
});

it('can discard the curator’s edits after an edit conflict', async () => {
  await saveWithConflict();

  await press('button', 'Discard my edits');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aspen Siding');
});

it('asks before leaving with unsaved changes', async () => {
  await launchEditor({});
  await fillField('Name', 'Renamed Camp');

  await press('button', 'Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('sets "every day, 8 to 8, May to October" in three taps', async () => {
  const app = await launchEditor({});

  await press('button', /^Add hours/);
  await press('radio', 'May – Oct');
  await press('button', 'Done');

  await press('button', 'Save');
  const interval = { opens: '08:00', closes: '20:00', seasonStart: '05-01', seasonEnd: '10-31' };
  expect(app.getSavedCampground().hours).toEqual(
    [1, 2, 3, 4, 5, 6, 0].map((dayOfWeek) => ({ dayOfWeek, ...interval })),
  );
});

it('edits the days, time and season of saved hours', async () => {
  const row = { dayOfWeek: 1, opens: '08:00', closes: '20:00', seasonStart: '05-01', seasonEnd: '10-31' };
  await launchEditor({ hours: [row] });

  await press('button', /^Mon, /);
  await press('checkbox', 'Wednesday');
  await press('button', /^Opens/);
  await press('radio', ':30');
  await press('button', /^Last day/);
  await press('radio', 'Sep');
  await press('radio', '15');
  await press('button', 'Done');

  expect(screen.getByRole('button', { name: 'Mon, Wed, 08:30 – 20:00 · May 1 – Sep 15' })).toBeOnTheScreen();
});

it('adds a curator’s review', async () => {
  const app = await launchEditor({});
  app.api.handle('post', '/curator/reviews', ({ body }) => body);

  await press('button', 'Add a curator’s review');
  await press('radio', '4 stars');
  await fillField('Display name', 'Dana');
  await press('button', 'Post review');

  expect(app.api.getRequests('post', '/curator/reviews').map(({ body }) => body)).toEqual([
    { id: expect.any(String), campgroundId: app.getSavedCampground().id, rating: 4, text: '', author: 'Dana' },
  ]);
});

it('asks before discarding a half-typed new trail', async () => {
  await launchEditor({ trailIds: [] });
  await press('button', 'New trail');
  await fillField('Trail name', 'Half-typed trail');

  await press('button', 'Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('does not open a deleted trail from a cached copy', async () => {
  const app = await launchEditor({});
  const openTrail = () => act(async () => router.push(`/curator/trail/${EXISTING_TRAIL.id}`));
  await openTrail();
  await press('button', 'Back');
  app.api.setFault('get', '/curator/trails/{id}', buildRejection(404, 'not_found', 'This trail was not found.'));

  await openTrail();

  expect(await screen.findByText('This trail was not found.')).toBeOnTheScreen();
});
