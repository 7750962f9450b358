import { capture } from './capture';
import { expect, test } from '../e2e/support/fixtures';

test('settings and about', async ({ page, openApp }) => {
  await openApp('/settings');
  await expect(page.getByText('Just now')).toBeVisible();
  await capture(page, 'settings', { extraHeight: 120 });

  await page.getByRole('button', { name: /^Default maps app/ }).click();
  await capture(page, 'settings-maps-app');

  await openApp('/about');
  await expect(page.getByText('Credits')).toBeVisible();
  await capture(page, 'about', { extraHeight: 250 });
});

test('download for offline', async ({ page, openApp, apiUrl }) => {
  const tileUrlPattern = `${apiUrl}/map/basemap/6/**`;
  const heldRoutes = [];
  await page.route(tileUrlPattern, (route) => heldRoutes.push(route));
  await openApp('/settings', { plan: 'yearly' });
  await page.getByRole('button', { name: /^Download for offline/ }).click();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await capture(page, 'download-progress', { extraHeight: 250 });

  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await capture(page, 'download-failed', { extraHeight: 250 });

  await page.unroute(tileUrlPattern);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Ready', { exact: true })).toBeVisible({ timeout: 90_000 });
  await capture(page, 'download-ready', { extraHeight: 250 });
});
