import { act, screen } from 'expo-router/testing-library';
import { updatePreferences } from '@/lib/preferences/preferencesStore';
import { advanceTime } from '../support/createTestApp';
import { fillField, signIn, UNAUTHORIZED_FAULT } from '../support/curator';
import { press } from '../support/press';
import { fillRequiredFields, launchWithTrails, openEditor, spur } from '../support/trailEditor';

const STALE_FAULT = {
  rejection: { status: 409, code: 'stale_revision', message: 'Depot Spur was changed after you opened it.' },
};

describe('trail list', () => {
  it('narrows the trails by name', async () => {
    await launchWithTrails('/curator');
    await press('radio', 'Trails');

    await fillField('Search trails', 'River');
    await advanceTime(400);
    await advanceTime();

    expect(screen.getByText('River Trail')).toBeOnTheScreen();
    expect(screen.queryByText('Depot Spur')).toBeNull();
  });

  it('shows a new trail after it is saved', async () => {
    await launchWithTrails('/curator', []);
    await press('radio', 'Trails');
    await press('button', 'New trail');
    await fillRequiredFields();

    await press('button', 'Save trail');

    expect(await screen.findByRole('button', { name: /^Root River Trail, 42 mi, Paved/ })).toBeOnTheScreen();
  });
});

describe('trail editor', () => {
  it('names each missing field', async () => {
    await launchWithTrails('/curator/trail/new');

    await press('button', 'Save trail');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a length like 12.5, up to 5,000 mi.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a surface.')).toBeOnTheScreen();
  });

  it('suggests the length from the description', async () => {
    await launchWithTrails('/curator/trail/new');
    await fillField('Description', 'A 42-mile paved trail.');

    await press('button', 'Use 42 mi from the description');

    expect(screen.getByLabelText('Length in miles')).toHaveDisplayValue('42');
  });

  it('saves a length typed in km as miles', async () => {
    const app = await launchWithTrails('/curator');
    await press('radio', 'Trails');
    act(() => updatePreferences({ units: 'km' }));
    await press('button', /^Depot Spur/);
    await fillField('Length in kilometers', '68');

    await press('button', 'Save trail');

    expect(app.trails.get(spur.id).lengthMiles).toBe(42.25);
  });

  it('shows a server error on its field', async () => {
    const app = await openEditor();
    const fieldErrors = { phone: 'Enter one phone number with its area code.' };
    app.api.setFault('put', '/curator/trails/{id}', {
      rejection: { status: 400, code: 'invalid_input', message: 'Invalid input.', fieldErrors },
    });
    await fillField('Phone', '(999) 999-9999');

    await press('button', 'Save trail');

    expect(screen.getByText(fieldErrors.phone)).toBeOnTheScreen();
  });

  it('retries a create that timed out under the same id', async () => {
    const app = await launchWithTrails('/curator/trail/new');
    await fillRequiredFields();
    app.api.setFault('post', '/curator/trails', { delayMs: 60_000 });
    await press('button', 'Save trail');
    await advanceTime(10_000);
    app.api.setFault('post', '/curator/trails', {});

    await press('button', 'Save trail');

    const [first, second] = app.api.getRequests('post', '/curator/trails');
    expect(second.body).toEqual(first.body);
  });

  it('keeps the input across a 401 and a new sign-in', async () => {
    const app = await openEditor();
    await fillField('Name', 'Depot Connector');
    app.api.setFault('put', '/curator/trails/{id}', UNAUTHORIZED_FAULT);
    await press('button', 'Save trail');

    await signIn();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot Connector');
  });

  it('sends the opened revision when another curator changed a field', async () => {
    const app = await openEditor();
    app.trails.set(spur.id, { ...spur, lengthMiles: 3, revision: 2 });

    await press('button', 'Save trail');

    expect(app.getLastUpdate()).toMatchObject({ revision: 1 });
  });

  it('merges the input with the latest version after a 409', async () => {
    const app = await openEditor();
    await fillField('Name', 'Depot Connector');
    app.trails.set(spur.id, { ...spur, lengthMiles: 3, revision: 2 });
    app.api.setFault('put', '/curator/trails/{id}', STALE_FAULT);
    await press('button', 'Save trail');
    await screen.findByText(/was changed after you opened it/);
    app.api.setFault('put', '/curator/trails/{id}', {});

    await press('button', 'Save trail');

    expect(app.getLastUpdate()).toMatchObject({ name: 'Depot Connector', lengthMiles: 3, revision: 2 });
  });

  it('asks before discarding changes', async () => {
    await launchWithTrails('/curator');
    await press('radio', 'Trails');
    await press('button', /^Depot Spur/);
    await fillField('Name', 'Depot Connector');

    await press('button', 'Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('deletes a trail after a confirmation that counts its campgrounds', async () => {
    const app = await openEditor();
    await press('button', 'Delete trail');
    await screen.findByText(/removed from 3 campgrounds/);

    await press('button', 'Delete');

    expect(app.trails.has(spur.id)).toBe(false);
  });

  it('shows why the server refuses a deletion', async () => {
    const app = await openEditor();
    const message = 'This is the only trail of Tunnel Hollow.';
    app.api.setFault('delete', '/curator/trails/{id}', {
      rejection: { status: 409, code: 'breaks_published_campground', message },
    });
    await press('button', 'Delete trail');

    await press('button', 'Delete');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
