import { screen } from 'expo-router/testing-library';
import { buildCuratorCampground } from '../factories/curatorCampground';
import { ISSUED_TOKEN } from '../fakes/curatorRoutes';
import { advanceTime, setOnline } from '../support/createTestApp';
import { createCuratorApp, fillField, signIn, STORED_TOKEN, UNAUTHORIZED_FAULT } from '../support/curator';
import { press } from '../support/press';

const draft = buildCuratorCampground({ name: 'Aspen Siding' });

async function launchSignedOut(initialUrl = '/curator') {
  const app = createCuratorApp([draft]);
  await app.services.tokenStorage.clear();
  await app.launch(initialUrl);
  return app;
}

async function requestCode() {
  await fillField('Email', 'curator@example.com');
  await press('button', 'Send code');
}

async function signOut() {
  await press('button', 'Sign out');
  await press('button', 'Yes, sign out');
}

async function saveWithExpiredToken() {
  const app = createCuratorApp([draft]);
  await app.launch(`/curator/campground/${draft.id}`);
  await fillField('Name', 'Aspen Siding Camp');
  app.api.setFault('put', '/curator/campgrounds/{id}', UNAUTHORIZED_FAULT);
  await press('button', 'Save');
  app.api.setFault('put', '/curator/campgrounds/{id}', {});
  return app;
}

it('opens the console after a sign-in from Settings', async () => {
  await launchSignedOut('/settings');

  await press('button', 'Curator sign-in');
  await signIn();

  expect(await screen.findByText('Aspen Siding')).toBeOnTheScreen();
});

it('does not mention the console in Settings while signed out', async () => {
  await launchSignedOut('/settings');

  expect(screen.queryByText('Curator console')).not.toBeOnTheScreen();
});

it.each(['/curator', '/curator/campground/new', `/curator/campground/${draft.id}`, '/curator/import'])(
  'shows only the sign-in screen for a link to the console while signed out (%#)',
  async (initialUrl) => {
    await launchSignedOut(initialUrl);

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Back',
      'Send code',
    ]);
  },
);

it('opens the linked campground after the sign-in', async () => {
  await launchSignedOut(`/curator/campground/${draft.id}`);

  await signIn();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Aspen Siding');
});

it('sends the issued token after a restart', async () => {
  const app = await launchSignedOut();
  await signIn();

  await app.restart('/curator');

  const requests = app.api.getRequests('get', '/curator/campgrounds');
  expect(requests.at(-1).headers.get('Authorization')).toBe(`Bearer ${ISSUED_TOKEN}`);
});

it('rejects a malformed email address', async () => {
  await launchSignedOut();

  await fillField('Email', 'curator@');
  await press('button', 'Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a valid email address\./);
});

it('extracts the code from pasted text', async () => {
  const app = await launchSignedOut();
  await requestCode();

  await fillField('6-digit code', 'Your Rackless sign-in code is 042 317. It expires in 10 minutes.');

  expect(app.api.getRequests('post', '/auth/verify')[0].body).toEqual({ email: 'curator@example.com', code: '042317' });
});

it('shows the server’s message for a wrong code', async () => {
  const app = await launchSignedOut();
  app.api.setFault('post', '/auth/verify', {
    rejection: { status: 400, code: 'invalid_code', message: 'Wrong code.' },
  });

  await signIn();

  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong code\./);
});

it('counts down before it offers a new code', async () => {
  await launchSignedOut();
  await requestCode();

  await advanceTime(10_000);

  expect(screen.getByText('You can send a new code in 20 s')).toBeOnTheScreen();
});

it('resends the code after the countdown', async () => {
  const app = await launchSignedOut();
  await requestCode();
  await advanceTime(30_000);

  await press('button', 'Send a new code');

  expect(app.api.getRequests('post', '/auth/code')).toHaveLength(2);
});

it('revokes the token on sign-out', async () => {
  const app = createCuratorApp();
  await app.launch('/curator');

  await signOut();

  expect(app.api.getRequests('delete', '/auth/session')[0].headers.get('Authorization')).toBe(`Bearer ${STORED_TOKEN}`);
});

it('deletes the photos that the console showed when a free user signs out', async () => {
  const app = createCuratorApp();
  await app.launch('/curator');
  app.services.photoCache.cachedKeys.add('viewed-photo');

  await signOut();

  expect(app.services.photoCache.cachedKeys.size).toBe(0);
});

it('signs out without a connection', async () => {
  const app = createCuratorApp();
  await app.launch('/curator');
  await setOnline(false);

  await signOut();

  expect(await app.services.tokenStorage.read()).toBeNull();
  expect(screen.getByRole('button', { name: 'Curator sign-in' })).toBeOnTheScreen();
});

it('saves the unsaved form after a 401 and a new sign-in', async () => {
  const app = await saveWithExpiredToken();

  await signIn();
  await press('button', 'Save');

  expect(app.campgrounds.get(draft.id).name).toBe('Aspen Siding Camp');
});

it('deletes the stored token after a 401', async () => {
  const app = await saveWithExpiredToken();

  expect(await app.services.tokenStorage.read()).toBeNull();
});
