import { expect, findCampground, test } from '../e2e/support/fixtures';
import { clickMarker, jumpMapTo } from '../e2e/support/map';
import { capture } from './capture';

test('map and list', async ({ page, openApp, apiUrl }) => {
  await openApp();
  await expect(page.getByText(/in view/)).toBeVisible();
  await capture(page, 'map-overview');

  const { name, lat, lon } = await findCampground(apiUrl);
  await jumpMapTo(page, [lon, lat], 9.2);
  await clickMarker(page, (marker) => marker.name === name);
  await capture(page, 'map-selected');

  await page.getByRole('tab', { name: 'List' }).click();
  await capture(page, 'list');

  await page.getByRole('button', { name: 'Hookup guide' }).click();
  await capture(page, 'hookup-guide');
});
