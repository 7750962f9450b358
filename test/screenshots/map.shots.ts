import { capture } from './capture';
import { expect, findCampground, test } from '../e2e/support/fixtures';
import { clickMarker, jumpMapTo } from '../e2e/support/map';

test('map and list', async ({ page, openApp, apiUrl }) => {
  await openApp();
  await expect(page.getByText(/in view/)).toBeVisible();
  await capture(page, 'map-overview');

  const { name, lat, lon } = await findCampground(apiUrl);
  await jumpMapTo(page, [lon, lat], 10);
  await clickMarker(page, (marker) => marker.name === name);
  await capture(page, 'map-selected');

  await page.getByRole('tab', { name: 'List' }).click();
  await capture(page, 'list');

  await page.getByRole('button', { name: 'Hookup guide' }).click();
  await capture(page, 'hookup-guide');
});

test('map states', async ({ page, openApp, apiUrl, setOffline, context }) => {
  const catalogUrl = `${apiUrl}/catalog*`;
  await setOffline(true);
  await openApp();
  await expect(page.getByText('Connect once to get started')).toBeVisible();
  await capture(page, 'map-first-launch-offline');

  await page.route(catalogUrl, (route) => route.abort());
  await setOffline(false);
  await page.getByRole('tab', { name: 'List' }).click();
  await expect(page.getByRole('heading', { name: 'Couldn’t load campgrounds' })).toBeVisible();
  await capture(page, 'list-server-unreachable');

  await page.unroute(catalogUrl);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 43.94, longitude: -90.81 });
  await openApp();
  await expect(page.getByText(/in view/)).toBeVisible();
  await page.getByRole('button', { name: 'Show my location' }).click();
  await capture(page, 'map-located');

  await setOffline(true);
  await page.reload();
  await expect(page.getByText(/in view/)).toBeVisible();
  await capture(page, 'map-offline-grid');
});

test('first load', async ({ page, openApp, apiUrl }) => {
  // Drops the request timeout, which would end the loading state during the capture.
  await page.addInitScript(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...rest) => delayMs !== 10_000 && setTimeout(callback, delayMs, ...rest);
  });
  await page.route(`${apiUrl}/catalog*`, () => undefined);
  await openApp();
  await expect(page.getByText('Loading campgrounds…')).toBeVisible();
  await capture(page, 'map-loading');

  await page.getByRole('tab', { name: 'List' }).click();
  await capture(page, 'list-loading');
});

test.describe(() => {
  test.use({ database: 'empty' });

  test('empty catalog and unknown link', async ({ page, openApp }) => {
    await openApp();
    await expect(page.getByText('No campgrounds yet')).toBeVisible();
    await capture(page, 'map-empty-catalog');

    await openApp('/no/such/screen');
    await expect(page.getByText('The trail ends here')).toBeVisible();
    await capture(page, 'not-found');
  });
});
