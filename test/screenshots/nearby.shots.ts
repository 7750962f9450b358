import { capture } from './capture';
import { expect, findCampground, test } from '../e2e/support/fixtures';

test('nearby and directions', async ({ page, openApp, apiUrl, setOffline }) => {
  const { id } = await findCampground(apiUrl);
  const nearbyUrlPattern = `${apiUrl}/nearby?*`;
  const chooseCategory = (name: string) => page.getByRole('radio', { name }).click();

  await openApp(`/campground/${id}/nearby`);
  await expect(page.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
  await capture(page, 'nearby-locked');

  await openApp(`/campground/${id}/nearby`, { plan: 'yearly' });
  await chooseCategory('Restaurants');
  await expect(page.getByText(/^Within 5 mi/)).toBeVisible();
  await capture(page, 'nearby');

  await page
    .getByRole('button', { name: /Get directions$/ })
    .first()
    .click();
  await capture(page, 'directions');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.route(nearbyUrlPattern, (route) => route.fulfill({ json: { nearbyPlaces: [] } }));
  await chooseCategory('Bike shops');
  await expect(page.getByText('No bike shops listed')).toBeVisible();
  await capture(page, 'nearby-empty');

  await page.route(nearbyUrlPattern, () => undefined);
  await chooseCategory('Groceries');
  await capture(page, 'nearby-loading');
  await expect(page.getByText('Couldn’t load groceries')).toBeVisible();
  await capture(page, 'nearby-error');

  await setOffline(true);
  await expect(page.getByText('Needs a connection.')).toBeVisible();
  await capture(page, 'nearby-offline');
});
