import { capture } from './capture';
import { signInAsCurator } from '../e2e/support/curator';
import { expect, findCampground, test } from '../e2e/support/fixtures';

const getButton = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
const getField = (page, label: string) => page.getByLabel(label, { exact: true });

test('curator sign-in', async ({ page, openApp }) => {
  await openApp('/curator');
  await expect(getButton(page, 'Send code')).toBeVisible();
  await capture(page, 'curator-sign-in');

  await getField(page, 'Email').fill('visitor@example.com');
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill('482913');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'curator-sign-in-code');
});

test('curator campground list', async ({ page, openApp, apiUrl, setOffline }) => {
  await signInAsCurator(page, apiUrl);
  await openApp('/curator');
  await expect(page.getByRole('radio', { name: /^All \d/ })).toBeVisible();
  await capture(page, 'curator-campgrounds');

  await setOffline(true);
  await page.getByRole('radio', { name: /^Draft/ }).click();
  await expect(page.getByText('Needs a connection.')).toBeVisible();
  await capture(page, 'curator-campgrounds-offline');
});

test('curator editor of a new campground', async ({ page, openApp, apiUrl }) => {
  await signInAsCurator(page, apiUrl);
  await openApp('/curator/campground/new');
  await expect(getField(page, 'Name')).toBeVisible();
  await capture(page, 'curator-editor-new');

  const { lat, lon } = await findCampground(apiUrl);
  await getField(page, 'Name').fill('Aspen Siding Camp');
  await page.getByRole('radio', { name: 'Full' }).click();
  await getField(page, 'Latitude').fill(`${lat + 0.001}, ${lon}`);
  await expect(page.getByText(/Possible duplicate/)).toBeVisible();
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'curator-editor-blocked');

  await getButton(page, /^Add Elroy/).click();
  await page.getByRole('switch', { name: 'Ride access verified' }).click();
  await capture(page, 'curator-editor-ready', { extraHeight: 2200 });

  await getButton(page, 'Pick on map').click();
  await page.getByRole('searchbox', { name: /^Jump/ }).fill('sparta');
  await expect(getButton(page, /^Sparta, /)).toBeVisible();
  await capture(page, 'curator-map-picker');
});

test('curator editor of a published campground', async ({ page, openApp, apiUrl }) => {
  await signInAsCurator(page, apiUrl);
  await openApp(`/curator/campground/${(await findCampground(apiUrl)).id}`);
  await getButton(page, 'More actions').click();
  await capture(page, 'curator-editor-actions');
  await getButton(page, 'Close').click();

  await getField(page, 'Website').fill('tunnel hollow');
  await getField(page, 'Website').blur();
  await capture(page, 'curator-editor-published', { extraHeight: 3200 });

  await getButton(page, /^Add hours/).click();
  await capture(page, 'curator-hours');
  await page.getByRole('radio', { name: 'May – Oct' }).click();
  await capture(page, 'curator-hours-season');
  await getButton(page, /^Opens/).click();
  await capture(page, 'curator-hours-time');
  await getButton(page, 'Close').click();

  await getButton(page, 'Add a curator’s review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await capture(page, 'curator-review');
});

test('curator conflict and expired session', async ({ page, openApp, apiUrl }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  const { id, revision } = await callApi('POST', '/curator/campgrounds', { name: 'Iron Bridge' });
  await openApp(`/curator/campground/${id}`);
  await getField(page, 'Name').fill('Iron Bridge Landing');
  await callApi('PUT', `/curator/campgrounds/${id}`, { name: 'Iron Bridge', hookup: 'partial', revision });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Discard my edits')).toBeVisible();
  await capture(page, 'curator-editor-conflict');

  await callApi('DELETE', '/auth/session');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your session ended')).toBeVisible();
  await capture(page, 'curator-session-expired');

  await getButton(page, 'Back').click();
  await getButton(page, 'Leave').click();
  await expect(getButton(page, 'Curator sign-in')).toBeVisible();
});

test.describe('empty catalog', () => {
  test.use({ database: 'empty' });

  test('curator console without campgrounds', async ({ page, openApp, apiUrl }) => {
    await signInAsCurator(page, apiUrl);
    await openApp('/curator');
    await expect(page.getByText('Start the catalog')).toBeVisible();
    await capture(page, 'curator-campgrounds-empty');
  });
});
