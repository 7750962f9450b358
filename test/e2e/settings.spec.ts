import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { waitForMaps } from './support/map';

/** Returns the mean brightness of the screen, from 0 to 255. */
async function measureBrightness(page) {
  const { channels } = await sharp(await page.screenshot()).stats();
  return (channels[0].mean + channels[1].mean + channels[2].mean) / 3;
}

test('acceptance check 9: the dark theme switches the screens and the map', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText(/in view/)).toBeVisible();
  await waitForMaps(page);
  expect(await measureBrightness(page)).toBeGreaterThan(160);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect.poll(() => measureBrightness(page)).toBeLessThan(70);
  await page.getByRole('tab', { name: 'Map' }).click();
  await waitForMaps(page);
  await expect.poll(() => measureBrightness(page)).toBeLessThan(70);
});
