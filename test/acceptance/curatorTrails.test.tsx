import { act, screen } from 'expo-router/testing-library';
import { updatePreferences } from '@/lib/preferences/preferencesStore';
import { buildCuratorTrail } from '../factories/curatorTrail';
import { addTrailRoutes } from '../fakes/trailRoutes';
import { advanceTime } from '../support/createTestApp';
import { createCuratorApp, fillField, signIn, UNAUTHORIZED_FAULT } from '../support/curator';
import { setPickedDocument } from '../support/pickDocument';
import { press } from '../support/press';

jest.mock('expo-document-picker');

const spur = buildCuratorTrail({ name: 'Depot Spur', lengthMiles: 2, description: '', campgroundCount: 3 });
const river = buildCuratorTrail({ name: 'River Trail', lengthMiles: 20 });
const STALE_FAULT = {
  rejection: { status: 409, code: 'stale_revision', message: 'Depot Spur was changed after you opened it.' },
};

async function launchWithTrails(path: string, initialTrails = [spur, river]) {
  const app = createCuratorApp();
  const trails = addTrailRoutes(app.api, app.catalog, initialTrails);
  await app.launch(path);
  await advanceTime();
  const getLastUpdate = () => app.api.getRequests('put', '/curator/trails/{id}').at(-1).body;
  return { ...app, trails, getLastUpdate };
}

const openEditor = () => launchWithTrails(`/curator/trail/${spur.id}`);

async function fillRequiredFields() {
  await fillField('Name', 'Root River Trail');
  await fillField('Length in miles', '42');
  await press('radio', 'Paved');
}

async function uploadRoute() {
  setPickedDocument('spur.gpx');
  await press('button', /^Add a route/);
}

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

describe('route', () => {
  it('suggests the length of an uploaded route', async () => {
    await openEditor();
    await uploadRoute();

    await press('button', 'Use as length');

    expect(screen.getByLabelText('Length in miles')).toHaveDisplayValue('32.4');
  });

  it('saves earlier input under the revision of the upload', async () => {
    const app = await openEditor();
    await fillField('Name', 'Depot Connector');
    await uploadRoute();

    await press('button', 'Save trail');

    expect(app.getLastUpdate()).toMatchObject({ name: 'Depot Connector', revision: 2 });
  });

  it('saves a new trail before it uploads the route', async () => {
    const app = await launchWithTrails('/curator/trail/new', []);
    await fillRequiredFields();

    await uploadRoute();

    expect([...app.trails.values()]).toMatchObject([
      { name: 'Root River Trail', routePolylines: [expect.any(String)] },
    ]);
  });

  it('shows why a file was refused, without a retry', async () => {
    const app = await openEditor();
    const message = 'Choose a GPX or GeoJSON file.';
    app.api.setFault('post', '/curator/trails/{id}/route', {
      rejection: { status: 400, code: 'invalid_file', message, fieldErrors: { file: message } },
    });

    await uploadRoute();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('removes the route after a confirmation', async () => {
    await openEditor();
    await uploadRoute();
    await press('button', 'Remove route');

    await press('button', 'Remove from map');

    expect(screen.queryByRole('button', { name: 'Expand map: Trail route' })).toBeNull();
  });
});

describe('links', () => {
  it('previews the connected length through a linked trail', async () => {
    const lake = buildCuratorTrail({ name: 'Lake Loop', lengthMiles: 8, connectedTrailIds: [river.id] });
    await launchWithTrails(`/curator/trail/${spur.id}/links`, [spur, { ...river, connectedTrailIds: [lake.id] }, lake]);

    await press('checkbox', /^River Trail/);

    expect(screen.getByLabelText('About 30 mi connected, across 3 trails')).toBeOnTheScreen();
  });

  it('does not offer the trail itself', async () => {
    await launchWithTrails(`/curator/trail/${spur.id}/links`);

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  it('keeps a link that another curator added meanwhile', async () => {
    const app = await launchWithTrails(`/curator/trail/${spur.id}/links`);
    await press('checkbox', /^River Trail/);
    app.trails.set(spur.id, { ...spur, connectedTrailIds: ['other-trail'], revision: 2 });

    await press('button', 'Save links');

    expect(app.getLastUpdate()).toMatchObject({ connectedTrailIds: ['other-trail', river.id], revision: 2 });
  });

  it('returns to the editor with its unsaved input and the new total', async () => {
    await openEditor();
    await fillField('Name', 'Depot Connector');
    await press('button', /^Link trails/);
    await press('checkbox', /^River Trail/);

    await press('button', 'Save links');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot Connector');
    expect(screen.getByLabelText('About 22 mi connected, across 2 trails')).toBeOnTheScreen();
  });
});
