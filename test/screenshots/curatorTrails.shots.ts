import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { capture } from './capture';
import { signInAsCurator } from '../e2e/support/curator';
import { expect, findCampground, test } from '../e2e/support/fixtures';
import { buildCameraJpeg, buildGpx, chooseFiles } from '../e2e/support/uploads';

const CSV = `Name,Latitude,Longitude,Phone,Elevation,Fee,Agency,Sites,Source
Aspen Siding Camp,43.93,-103.57,(605) 555-0142,1520,30
Bluff Spring Campground and Riverside Cabins at the Old Depot,43.55,-92.01,call the office,410,25
ASPEN SIDING CAMP,43.931,-103.571,,1520,30
Cedar Switch Camp,,-92.56,,180,20
,44.1,-90.2,,,
Heron Bend RV Resort,42.96,-90.13,,370,45`;

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();

const scrollToText = (page: Page, text: string | RegExp) =>
  page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => {
      // scrollIntoView would also scroll the preview's page.
      let scrollView = element.parentElement;
      while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement;
      scrollView.scrollTop += element.getBoundingClientRect().top - scrollView.getBoundingClientRect().top;
    });

test.describe.configure({ timeout: 240_000 });

test('trail list, editor and links', async ({ page, openApp, apiUrl }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  await openApp('/curator');
  await page.getByRole('radio', { name: 'Trails' }).click();
  await expect(page.getByText(/\d campground/).first()).toBeVisible();
  await capture(page, 'curator-trails');

  await page.getByLabel('Search trails').fill('elroy');
  await clickButton(page, /^Elroy/);
  await expect(page.getByText(/connected, across/)).toBeVisible();
  await capture(page, 'curator-trail-editor', { extraHeight: 800 });

  await clickButton(page, /^Link trails/);
  await expect(page.getByRole('checkbox').nth(4)).toBeVisible();
  await capture(page, 'curator-trail-links');
  await page.getByRole('button', { name: 'Back' }).last().click();

  const [trail] = (await callApi('GET', '/curator/trails?q=elroy')).trails;
  await callApi('PUT', `/curator/trails/${trail.id}`, { ...trail, phone: '608-555-0171' });
  await page.getByLabel('Name', { exact: true }).fill('Elroy-Sparta Trail');
  await clickButton(page, 'Save trail');
  await expect(page.getByText(/was changed after/)).toBeVisible();
  await capture(page, 'curator-trail-conflict');

  await clickButton(page, 'Delete trail');
  await capture(page, 'curator-trail-delete');
});

test('reports', async ({ page, openApp, apiUrl }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  const { id: campgroundId } = await findCampground(apiUrl);
  const [review] = (await callApi('GET', `/campgrounds/${campgroundId}/reviews`)).reviews;
  await callApi('POST', '/reports', { campgroundId, reviewId: review.id, reason: 'spam' });
  const message = 'The gate behind site 14 is locked now. We had to ride a mile on the highway.';
  await callApi('POST', '/reports', { campgroundId, reason: 'no_ride_access', message });
  await openApp('/curator');
  await page.getByRole('radio', { name: /^Reports/ }).click();
  await expect(page.getByText(message)).toBeVisible();
  await capture(page, 'curator-reports');
});

test('trail picker', async ({ page, openApp, apiUrl }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  const { id } = await callApi('POST', '/curator/campgrounds', { name: 'Depot Camp', lat: 43.9, lon: -90.7 });
  await openApp(`/curator/campground/${id}`);
  await clickButton(page, /^Add Elroy/);
  await clickButton(page, 'Add another trail');
  await expect(page.getByText(/mi away/).first()).toBeVisible();
  await scrollToText(page, /^Trails and/);
  await capture(page, 'curator-trail-picker');

  await clickButton(page, 'New trail');
  await clickButton(page, 'Add trail');
  await capture(page, 'curator-trail-picker-new');
});

test.describe('empty catalog', () => {
  test.use({ database: 'empty' });

  test('new trail', async ({ page, openApp, apiUrl }) => {
    await signInAsCurator(page, apiUrl);
    await openApp('/curator');
    await page.getByRole('radio', { name: /^Reports/ }).click();
    await expect(page.getByText('All clear')).toBeVisible();
    await capture(page, 'curator-reports-empty');
    await page.getByRole('radio', { name: 'Trails' }).click();
    await expect(page.getByText('No trails yet')).toBeVisible();
    await capture(page, 'curator-trails-empty');

    await clickButton(page, 'New trail');
    await page.getByLabel('Name', { exact: true }).fill('Root River State Trail');
    await page.getByLabel('Description').fill('A 42-mile paved trail under limestone bluffs.');
    await clickButton(page, 'Save trail');
    await capture(page, 'curator-trail-new');

    await clickButton(page, /^Use 42 mi/);
    await page.getByRole('radio', { name: 'Paved', exact: true }).click();
    await chooseFiles(page, 'Add a route', { 'notes.txt': 'Not a route' });
    await expect(page.getByText('Choose a GPX or GeoJSON file.')).toBeVisible();
    await scrollToText(page, 'Route');
    await capture(page, 'curator-trail-route-refused');

    const points = Array.from({ length: 80 }, (_, index): [number, number] => [
      43.72 + index / 900 + Math.sin(index / 4) / 70,
      -92.13 + index / 140,
    ]);
    await chooseFiles(page, 'Add a route', { 'root-river.gpx': buildGpx(points) });
    await expect(page.getByText(/The route is/)).toBeVisible();
    await capture(page, 'curator-trail-route');
  });

  test('import', async ({ page, openApp, apiUrl }) => {
    await signInAsCurator(page, apiUrl);
    await openApp('/curator/import');
    await chooseFiles(page, 'Choose a CSV file', { 'towns.csv': 'name,town\nAspen Camp,Hill City' });
    await expect(page.getByRole('alert').filter({ hasText: /latitude/i })).toBeVisible();
    await capture(page, 'curator-import-refused');

    await chooseFiles(page, 'Choose a CSV file', { 'midwest-campgrounds.csv': CSV });
    await expect(page.getByText(/Ignored columns/)).toBeVisible();
    await capture(page, 'curator-import-preview');

    await clickButton(page, 'Import 3 drafts');
    await expect(page.getByText('3 drafts added')).toBeVisible();
    await capture(page, 'curator-import-done');

    await clickButton(page, 'Import another');
    await expect(page.getByText('Past imports')).toBeVisible();
    await capture(page, 'curator-import');

    await chooseFiles(page, 'Choose a CSV file', { 'midwest-campgrounds.csv': CSV });
    await expect(page.getByText(/no new campgrounds/)).toBeVisible();
    await capture(page, 'curator-import-nothing-new');

    await page.route('**/curator/imports?*', () => undefined);
    await chooseFiles(page, 'Choose another file', { 'midwest-campgrounds.csv': CSV });
    await capture(page, 'curator-import-uploading');
  });

  test('trail that does not load', async ({ page, openApp, apiUrl }) => {
    await signInAsCurator(page, apiUrl);
    await openApp(`/curator/trail/${randomUUID()}`);
    await expect(page.getByText('Couldn’t load this trail')).toBeVisible();
    await capture(page, 'curator-trail-error');
  });

  test('photos', async ({ page, openApp, apiUrl }) => {
    const callApi = await signInAsCurator(page, apiUrl);
    const { id } = await callApi('POST', '/curator/campgrounds', { name: 'Aspen Camp' });
    const buildFiles = async (names: string[]) =>
      Object.fromEntries(
        await Promise.all(names.map(async (name) => [`${name}.jpg`, await buildCameraJpeg(name, 600, 800)])),
      );
    await openApp(`/curator/campground/${id}`);
    await scrollToText(page, 'Photos');
    await capture(page, 'curator-photos-empty');

    await chooseFiles(page, 'Add photos', await buildFiles(['lake', 'autumn', 'alpine', 'night']));
    await clickButton(page, 'Photo 2 of 4');
    await page.getByLabel('Caption').fill('The gate to the trail, behind site 14');
    await scrollToText(page, 'Photos');
    await capture(page, 'curator-photos');

    await clickButton(page, /^Photo 2 of 4/);
    // The first upload fails, and the second never gets an answer.
    await page.route('**/photos', () => undefined);
    await page.route('**/photos', (route) => route.abort(), { times: 1 });
    await chooseFiles(page, 'Add photos', await buildFiles(['river', 'desert']));
    await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
    await capture(page, 'curator-photos-uploading');
  });
});
