import { expect, test } from './support/fixtures';
import { clickMarker, getMapCamera, getMarkers, jumpMapTo } from './support/map';

const isClearOfControls = ({ x, y }) => x > 20 && x < 370 && y > 200 && y < 640;

test('goes from a cluster to a pin, its card and Detail', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText(/^5\d\d in view$/)).toBeVisible();

  let marker;
  do {
    const { zoom } = await getMapCamera(page);
    marker = await clickMarker(page, isClearOfControls);
    if (marker.count > 1) await expect.poll(async () => (await getMapCamera(page)).zoom).toBeGreaterThan(zoom);
  } while (marker.count > 1);
  await page.getByRole('button', { name: `${marker.name}. ` }).click();

  await expect(page.getByRole('heading', { name: marker.name }).first()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'The ride' })).toBeVisible();
});

test('draws every pin from the cache when neither tiles nor glyphs load', async ({ page, openApp, setOffline }) => {
  const countPins = async () => (await getMarkers(page)).reduce((total, marker) => total + marker.count, 0);
  await openApp();
  await expect.poll(countPins).toBeGreaterThan(500);

  await setOffline(true);
  await page.reload();

  await expect.poll(countPins).toBeGreaterThan(500);
});

test('restores the viewport after a reload', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText(/in view$/)).toBeVisible();
  await jumpMapTo(page, [-91, 44], 7);

  await page.reload();

  await expect(page.getByText(/in view$/)).toBeVisible();
  expect(await getMapCamera(page)).toEqual({ center: [expect.closeTo(-91), expect.closeTo(44)], zoom: 7 });
});

test('frames the preview as a phone with sample data in a wide window', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1280, height: 960 });

  await openApp();

  await expect(page.getByText(/sample data/)).toBeVisible();
  await expect(page.frameLocator('iframe').getByText(/in view$/)).toBeVisible();
});

test('follows a change of the system color scheme', async ({ page, openApp }) => {
  await openApp();
  const tabBar = page.getByRole('tablist');
  await expect(tabBar).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(tabBar).toHaveCSS('background-color', 'rgb(23, 27, 24)');
});
