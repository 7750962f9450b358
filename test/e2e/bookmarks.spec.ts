import { addBookmark } from './support/bookmarks';
import { signInAsCurator } from './support/curator';
import { expect, test } from './support/fixtures';
import { getMarkers } from './support/map';

test('acceptance check 6: a bookmark opens in airplane mode', async ({ page, openApp, apiUrl, setOffline }) => {
  await addBookmark(page, openApp, apiUrl, 'Tunnel Hollow RV Park');
  await setOffline(true);
  await openApp('/bookmarks');

  await page.getByRole('button', { name: /^Tunnel Hollow RV Park\. / }).click();

  await expect(page.getByRole('heading', { name: 'Tunnel Hollow RV Park' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Elroy-Sparta.*From the campground/ })).toBeVisible();
  await expect(page.getByText('Full', { exact: true })).toBeVisible();
});

test.describe('on a catalog of one campground', () => {
  test.use({ database: 'empty' });

  test('acceptance check 11: an unpublished campground leaves the map, and its bookmark says so', async ({
    page,
    openApp,
    apiUrl,
  }) => {
    const callApi = await signInAsCurator(page, apiUrl);
    const trail = await callApi('POST', '/curator/trails', { name: 'Katy Trail', lengthMiles: 240, surface: 'hard' });
    const { id, name } = await callApi('POST', '/curator/campgrounds', {
      name: 'Cedar Switch Camp',
      lat: 38.98,
      lon: -92.56,
      hookup: 'full',
      trailIds: [trail.id],
      rideAccessVerified: true,
    });
    await callApi('POST', `/curator/campgrounds/${id}/publish`);
    await addBookmark(page, openApp, apiUrl, name);
    await openApp();
    await expect.poll(() => getMarkers(page)).toHaveLength(1);

    await callApi('POST', `/curator/campgrounds/${id}/unpublish`);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Download for offline/ }).click();

    await page.getByRole('tab', { name: 'Bookmarks' }).click();
    await expect(page.getByText('No longer listed')).toBeVisible();
    await page.getByRole('tab', { name: 'Map' }).click();
    await expect.poll(() => getMarkers(page)).toEqual([]);
  });
});
