import { capture } from './capture';
import { expect, test } from '../e2e/support/fixtures';

test('search results', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText(/in view/)).toBeVisible();
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await capture(page, 'search-start');

  await page.getByRole('searchbox').fill('lake');
  await expect(page.getByRole('button', { name: /^Lake.*, Florida/ }).first()).toBeVisible();
  await capture(page, 'search-results');

  await page.getByRole('searchbox').fill('zzqqxx');
  await expect(page.getByRole('heading', { name: 'No campgrounds match.' })).toBeVisible();
  await capture(page, 'search-no-match');

  await page.getByRole('searchbox').fill('amarillo');
  await page.getByRole('button', { name: 'Amarillo, Texas' }).first().click();
  await expect(page.getByRole('button', { name: 'Show nearest' })).toBeVisible();
  await capture(page, 'search-empty-area');

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('tunnel hollow');
  await page.getByRole('button', { name: /^Tunnel Hollow RV Park, / }).click();
  await capture(page, 'search-campground-on-map');

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await capture(page, 'search-recent');
});

test('search failures', async ({ page, openApp, apiUrl, setOffline }) => {
  await openApp('/search');
  await expect(page.getByText('Longest trails')).toBeVisible();
  await page.route(`${apiUrl}/{search,geocode}?*`, () => undefined);
  await page.getByRole('searchbox').fill('tunnel');
  await capture(page, 'search-loading');

  await expect(page.getByText('Place search unavailable.')).toBeVisible();
  await capture(page, 'search-timeout');

  await setOffline(true);
  await page.getByRole('searchbox').fill('river');
  await capture(page, 'search-offline');
});

test('filters', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText(/in view/)).toBeVisible();
  await page.getByRole('button', { name: 'Filters' }).click();
  await capture(page, 'filters-default');

  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('checkbox', { name: /^Full/ }).click();
  await sheet.getByRole('checkbox', { name: /^Partial/ }).click();
  await sheet.getByRole('slider').click({ position: { x: 78, y: 20 } });
  await sheet.getByRole('switch', { name: /^Paved/ }).click();
  await sheet.getByRole('button', { name: /^Amenities/ }).click();
  await capture(page, 'filters-edited');

  await sheet.getByRole('button', { name: /^Apply/ }).click();
  await page.getByRole('tab', { name: 'List' }).click();
  await capture(page, 'filters-applied');
});
