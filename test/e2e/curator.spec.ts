import { signInAsCurator, signInThroughScreens } from './support/curator';
import { expect, test } from './support/fixtures';
import { getMarkers, waitForMaps } from './support/map';

test.use({ database: 'empty', permissions: ['geolocation'], geolocation: { latitude: 43.7167, longitude: -91.9771 } });

const MAX_TAP_COUNT = 12;

const getButton = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Taps the field, as a curator must, before typing. */
async function typeInto(page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).click();
  await page.keyboard.insertText(text);
}

async function publishCampgroundWithNewTrail(page) {
  await getButton(page, 'New campground').click();
  await typeInto(page, 'Name', 'Aspen Siding');
  await page.getByRole('radio', { name: 'Full' }).click();
  await getButton(page, /use my location/).click();
  await expect(page.getByLabel('Town', { exact: true })).toHaveValue('Lanesboro');
  await getButton(page, 'New trail').click();
  await typeInto(page, 'Trail name', 'Root River Trail');
  await typeInto(page, 'Length in miles', '42');
  await page.getByRole('radio', { name: 'Paved', exact: true }).click();
  await getButton(page, 'Add trail').click();
  await expect(getButton(page, 'Trail added')).toBeAttached();
  await page.getByRole('switch', { name: 'Ride access verified' }).click();
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Aspen Siding, Lanesboro, MN · 1 trail, Published')).toBeVisible();
}

test('a campground published into an empty catalog is the one pin on the map', async ({ page, openApp, apiUrl }) => {
  await openApp('/settings');
  await getButton(page, 'Curator sign-in').click();
  await signInThroughScreens(page, apiUrl);

  await publishCampgroundWithNewTrail(page);

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect.poll(() => getMarkers(page)).toMatchObject([{ name: 'Aspen Siding', count: 1 }]);
});

test('Publish on a draft without a trail is blocked', async ({ page, openApp, apiUrl }) => {
  await openApp('/curator');
  await signInThroughScreens(page, apiUrl);
  await getButton(page, 'New campground').click();
  await typeInto(page, 'Name', 'Aspen Siding');

  await getButton(page, 'Publish').click();

  await expect(page.getByRole('alert')).toContainText('Add at least one trail.');
  await expect(page.getByText('Draft', { exact: true }).filter({ visible: true })).toBeVisible();
});

test(`a campground and its trail are published in at most ${MAX_TAP_COUNT} taps`, async ({ page, openApp, apiUrl }) => {
  await signInAsCurator(page, apiUrl);
  await openApp('/curator');
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });

  await publishCampgroundWithNewTrail(page);

  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a revoked token leads to sign-in and back to the unsaved form', async ({ page, openApp, apiUrl }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  await openApp('/curator/campground/new');
  await typeInto(page, 'Name', 'Aspen Siding');
  await callApi('DELETE', '/auth/session');

  await getButton(page, 'Save').click();
  await signInThroughScreens(page, apiUrl);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Edit campground' })).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Aspen Siding');
});

test('an edit conflict keeps the changes of both curators', async ({ page, openApp, apiUrl }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  const { id, revision } = await callApi('POST', '/curator/campgrounds', { name: 'Aspen Siding' });
  await openApp(`/curator/campground/${id}`);
  await typeInto(page, 'Website', ' www.example.com ');
  await callApi('PUT', `/curator/campgrounds/${id}`, { name: 'Aspen Siding', town: 'Hill City', revision });

  await getButton(page, 'Save').click();
  await expect(page.getByText(/was changed after you opened it/)).toBeVisible();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => callApi('GET', `/curator/campgrounds/${id}`))
    .toMatchObject({ town: 'Hill City', website: 'https://www.example.com' });
});

test('a create whose response was lost is retried without a duplicate', async ({ page, openApp, apiUrl }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  await openApp('/curator/campground/new');
  await typeInto(page, 'Name', 'Aspen Siding');
  await page.route(`${apiUrl}/curator/campgrounds`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Rackless.');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Edit campground' })).toBeVisible();
  expect(await callApi('GET', '/curator/campgrounds')).toMatchObject({ totalCount: 1 });
});

test('a published campground is unpublished, then deleted', async ({ page, openApp, apiUrl }) => {
  await signInAsCurator(page, apiUrl);
  await openApp('/curator');
  await publishCampgroundWithNewTrail(page);
  await getButton(page, /^Aspen Siding, /).click();

  await getButton(page, 'More actions').click();
  await getButton(page, /^Unpublish, /).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'More actions').click();
  await getButton(page, /^Delete, /).click();
  await getButton(page, 'Delete campground').click();

  await expect(page.getByText('Start the catalog')).toBeVisible();
});

test('a pin moved in the map picker is saved once ride access is reconfirmed', async ({ page, openApp, apiUrl }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  const campground = { name: 'Aspen Siding', lat: 43.7, lon: -91.9, rideAccessVerified: true };
  const { id } = await callApi('POST', '/curator/campgrounds', campground);
  await openApp(`/curator/campground/${id}`);

  await getButton(page, 'Pick on map').click();
  await page.getByLabel('Map for picking the location').click({ position: { x: 320, y: 400 } });
  await waitForMaps(page);
  await getButton(page, 'Use this location').click();
  await expect(page.getByLabel('Town', { exact: true })).not.toBeEmpty();
  await getButton(page, 'Save').click();
  await getButton(page, 'Yes, they can').click();

  await expect.poll(async () => (await callApi('GET', `/curator/campgrounds/${id}`)).lon).toBeGreaterThan(-91.85);
});
