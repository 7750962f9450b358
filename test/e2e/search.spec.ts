import { expect, findCampground, test } from './support/fixtures';
import { getMapCamera, getMarkers } from './support/map';

async function searchFor(page, text: string) {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox', { name: 'Campground, trail or town' }).fill(text);
}

test('acceptance check 8: "lake" lists campgrounds, and a town moves the map to its area', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText(/in view$/)).toBeVisible();

  await searchFor(page, 'lake');
  await expect(page.getByRole('button', { name: /^Lake.* hookups/ }).nth(1)).toBeVisible();
  await page.getByRole('button', { name: 'Lakeland, Florida' }).click();

  await expect
    .poll(() => getMapCamera(page))
    .toEqual({ center: [expect.closeTo(-81.95, 1), expect.closeTo(28.04, 1)], zoom: expect.closeTo(10, 0) });
});

test('shows a searched campground’s pin between the chips and its card', async ({ page, openApp, apiUrl }) => {
  const { name } = await findCampground(apiUrl);
  await openApp();
  await expect(page.getByText(/in view$/)).toBeVisible();

  await searchFor(page, 'hollow tunnel');
  await page.getByRole('button', { name: `${name}, ` }).click();

  const card = await page.getByRole('button', { name: `${name}. ` }).boundingBox();
  const chip = await page.getByRole('checkbox', { name: 'Full hookups' }).boundingBox();
  const findPin = async () => (await getMarkers(page)).find((marker) => marker.name === name);
  await expect.poll(findPin).toBeDefined();
  expect((await findPin()).y).toBeGreaterThan(chip.y + chip.height);
  expect((await findPin()).y).toBeLessThan(card.y);
});

test('completes search, filter and list by role and label alone', async ({ page, openApp }) => {
  await openApp();

  await searchFor(page, 'lanesbro');
  await page.getByRole('button', { name: 'Lanesboro, Minnesota' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('checkbox', { name: 'Full hookups' }).click();
  await sheet.getByRole('switch', { name: 'Accessible restroom' }).click();
  await sheet.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('tab', { name: 'List' }).click();

  await expect(page.getByRole('button', { name: 'from map center' }).first()).toHaveAccessibleName(
    /, (MN|WI|IA)\b.*Full hookups.*Accessible restroom/,
  );
});
