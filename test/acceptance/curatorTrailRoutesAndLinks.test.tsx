import { screen } from 'expo-router/testing-library';
import { buildCuratorTrail } from '../factories/curatorTrail';
import { fillField } from '../support/curator';
import { setPickedDocument } from '../support/pickDocument';
import { press } from '../support/press';
import { fillRequiredFields, launchWithTrails, openEditor, river, spur } from '../support/trailEditor';

jest.mock('expo-document-picker');

async function uploadRoute() {
  setPickedDocument('spur.gpx');
  await press('button', /^Add a route/);
}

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
