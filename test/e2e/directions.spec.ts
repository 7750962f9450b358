import { expect, findCampground, test } from './support/fixtures';

test('acceptance check 7: Waze as the default, and not installed, opens its web version', async ({
  page,
  openApp,
  apiUrl,
}) => {
  const { id, lat, lon } = await findCampground(apiUrl);
  // Records the URL instead of opening it, so that no request leaves the machine.
  await page.addInitScript(() => (window.open = (url) => void (window.openedUrl = url)));
  await openApp('/settings');
  await page.getByRole('button', { name: /^Default maps app/ }).click();
  await page.getByRole('radio', { name: 'Waze' }).click();
  await openApp(`/campground/${id}`);

  await page.getByRole('button', { name: 'Directions', exact: true }).click();

  await expect
    .poll(() => page.evaluate(() => window.openedUrl))
    .toBe(`https://waze.com/ul?ll=${lat},${lon}&navigate=yes`);
});
