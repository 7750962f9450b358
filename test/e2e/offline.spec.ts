import { addBookmark } from './support/bookmarks';
import { expect, findCampground, test } from './support/fixtures';
import { getMarkers, jumpMapTo } from './support/map';

const INDICATOR_TEXT = /^Offline · Synced/;

/** Returns the number of features that the first map draws from a source. */
function countRenderedFeatures(page, sourceId: string): Promise<number> {
  return page
    .locator('.maplibregl-map')
    .first()
    .evaluate(({ map }, id) => map.queryRenderedFeatures().filter(({ source }) => source === id).length, sourceId);
}

const getFirstPhoto = (page) => page.getByRole('img', { name: /^Photo 1 of/ });
const isImageDecoded = (element) => (element.querySelector('img') ?? element).naturalWidth > 0;

test('a restart with no signal keeps the core job working', async ({ page, openApp, apiUrl, setOffline }) => {
  const { id, name, lat, lon } = await findCampground(apiUrl);
  await openApp(`/campground/${id}`, { plan: 'yearly' });
  await page.getByRole('button', { name: /^Photo 1 of/ }).click();
  await expect.poll(() => getFirstPhoto(page).evaluate(isImageDecoded)).toBe(true);

  await setOffline(true);
  await openApp();
  await expect(page.getByText(INDICATOR_TEXT)).toBeVisible();

  await test.step('pins and trail lines', async () => {
    await expect.poll(() => getMarkers(page)).not.toEqual([]);
    await jumpMapTo(page, [lon, lat], 10);
    await expect.poll(async () => (await getMarkers(page))[0]?.name).toBe(name);
    expect(await countRenderedFeatures(page, 'trails')).toBeGreaterThan(0);
  });

  await test.step('list and filters', async () => {
    await page.getByRole('tab', { name: 'List' }).click();
    const card = page.getByRole('button', { name: new RegExp(`^${name}\\. `) });
    await expect(card).toBeVisible();
    await page.getByRole('checkbox', { name: 'No hookups' }).click();
    await expect(card).toBeHidden();
  });

  await test.step('name search and Detail', async () => {
    await page.getByRole('button', { name: 'Search', exact: true }).click();
    await page.getByRole('searchbox').fill('tunnel hollow');
    await expect(page.getByRole('button', { name: new RegExp(`^${name}, `) })).toBeVisible();
    await openApp(`/campground/${id}`);
    await expect(page.getByRole('heading', { name: 'Hours' })).toBeVisible();
  });

  await test.step('the viewed photo', async () => {
    await page.getByRole('button', { name: /^Photo 1 of/ }).click();
    await expect.poll(() => getFirstPhoto(page).evaluate(isImageDecoded)).toBe(true);
  });
});

test('Nearby recovers by itself on reconnect', async ({ page, openApp, apiUrl, setOffline }) => {
  const { id } = await findCampground(apiUrl);
  await openApp(`/campground/${id}`, { plan: 'yearly' });
  await expect(page.getByRole('heading', { name: 'Hours' })).toBeVisible();
  await setOffline(true);
  await page.getByRole('button', { name: 'Nearby', exact: true }).click();
  await expect(page.getByText('Needs a connection.', { exact: true })).toBeVisible();

  await setOffline(false);

  await expect(page.getByText(/^Within 5 mi of/)).toBeVisible();
});

test('the basemap around a bookmark draws with no signal', async ({ page, openApp, apiUrl, setOffline }) => {
  const { lat, lon } = await addBookmark(page, openApp, apiUrl);
  await openApp('/bookmarks');
  await expect(page.getByText('Ready offline')).toBeVisible();

  await setOffline(true);
  await openApp();
  await expect.poll(() => getMarkers(page)).not.toEqual([]);
  await jumpMapTo(page, [lon, lat], 10);

  await expect.poll(() => countRenderedFeatures(page, 'basemap')).toBeGreaterThan(0);
});
