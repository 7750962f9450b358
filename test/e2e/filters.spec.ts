import { signInAsCurator } from './support/curator';
import { expect, test } from './support/fixtures';

const getSheet = (page) => page.getByRole('dialog', { name: 'Filters' });

/** Returns the sheet once its opening animation has ended. */
async function openFilters(page) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  await expect(getSheet(page).getByRole('button', { name: /^Apply/ })).toBeInViewport({ ratio: 1 });
  await getSheet(page).getByRole('heading').hover();
  return getSheet(page);
}

async function dragMouse(page, [startX, startY], [endX, endY]) {
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(endX, endY, { steps: 8 });
  await page.mouse.up();
}

test.describe('with two campgrounds', () => {
  test.use({ database: 'empty' });

  test.beforeEach(async ({ page, apiUrl }) => {
    const callApi = await signInAsCurator(page, apiUrl);
    const createTrail = (trail) => callApi('POST', '/curator/trails', { surface: 'paved', ...trail });
    async function publishCampground(campground) {
      const { id } = await callApi('POST', '/curator/campgrounds', { hookup: 'full', lat: 43.7, ...campground });
      await callApi('POST', `/curator/campgrounds/${id}/verify`);
      await callApi('POST', `/curator/campgrounds/${id}/publish`);
    }

    const trailA = await createTrail({ name: 'A', lengthMiles: 2 });
    await createTrail({ name: 'B', lengthMiles: 20, connectedTrailIds: [trailA.id] });
    const trailC = await createTrail({ name: 'C', lengthMiles: 8 });
    await publishCampground({ name: 'Linked Camp', lon: -92, trailIds: [trailA.id] });
    await publishCampground({ name: 'Short Camp', lon: -91, trailIds: [trailC.id], accessibleRestroom: true });
  });

  test('acceptance check 3: linked trails total 22 miles and pass a 20-mile minimum', async ({ page, openApp }) => {
    await openApp('/list');
    const sheet = await openFilters(page);

    const { x, y, width, height } = await sheet.getByRole('slider').boundingBox();
    // The drag drifts downward, as a thumb does, which must not move the sheet.
    await dragMouse(page, [x + 10, y + height / 2], [x + 10 + 0.2 * (width - 20), y + height * 2]);
    await expect(sheet.getByRole('slider')).toHaveAttribute('aria-valuetext', '20 mi');
    await sheet.getByRole('button', { name: 'Apply · 1 match' }).click();

    await expect(page.getByRole('heading', { name: '1 campground' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Linked Camp\. .*About 22 mi/ })).toContainText('~22');
  });

  test('acceptance check 4: the accessible restroom filter shows 1 match', async ({ page, openApp }) => {
    await openApp('/list');
    const sheet = await openFilters(page);
    await expect(sheet.getByRole('button', { name: 'Apply · 2 matches' })).toBeVisible();

    await sheet.getByRole('switch', { name: 'Accessible restroom' }).click();
    await sheet.getByRole('button', { name: 'Apply · 1 match' }).click();

    await expect(page.getByRole('button', { name: /^(Linked|Short) Camp\. / })).toHaveText([/Short Camp/]);
  });
});

test('acceptance check 10: Trails stays collapsed when the sheet reopens', async ({ page, openApp }) => {
  await openApp('/list');
  const sheet = await openFilters(page);
  await sheet.getByRole('button', { name: /^Trails/, expanded: true }).click();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toBeHidden();

  await openFilters(page);

  await expect(sheet.getByRole('button', { name: /^Trails/, expanded: false })).toBeVisible();
  await expect(sheet.getByRole('slider')).toBeHidden();
});

const CLOSE_ACTIONS = {
  Apply: (page) => page.getByRole('button', { name: /^Apply/ }).click(),
  'the Close button': (page) => page.getByRole('button', { name: 'Close', exact: true }).click(),
  'a press on the backdrop': (page) =>
    page.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 195, y: 20 } }),
  'a drag on the handle': async (page) => {
    const { y } = await getSheet(page).boundingBox();
    await dragMouse(page, [195, y - 12], [195, y + 600]);
  },
};

for (const [actionName, closeSheet] of Object.entries(CLOSE_ACTIONS)) {
  test(`reopens the sheet after ${actionName}`, async ({ page, openApp }) => {
    await openApp('/list');
    const sheet = await openFilters(page);
    await closeSheet(page);
    await expect(sheet).toBeHidden();

    await openFilters(page);

    await expect(sheet).toBeVisible();
  });
}

test('reopens the sheet after it is closed during its opening animation', async ({ page, openApp }) => {
  await openApp('/list');
  await page.getByRole('button', { name: 'Filters' }).click();
  await getSheet(page).getByRole('button', { name: 'Close' }).dispatchEvent('click');
  await expect(getSheet(page)).toBeHidden();

  await expect(await openFilters(page)).toBeVisible();
});

test('reopens the sheet when that is requested during its closing animation', async ({ page, openApp }) => {
  await openApp('/list');
  const sheet = await openFilters(page);
  const closingSheet = await sheet.elementHandle();

  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Filters' }).dispatchEvent('click');
  await closingSheet.waitForElementState('hidden');

  await expect(sheet.getByRole('button', { name: /^Apply/ })).toBeInViewport();
});

test('keeps Apply and Reset in view while the sections scroll on a small phone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp('/list');
  const sheet = await openFilters(page);

  await sheet.getByRole('slider').hover();
  await page.mouse.wheel(0, 1000);

  await expect(sheet.getByRole('switch', { name: 'Accessible restroom' })).toBeInViewport({ ratio: 1 });
  await expect(sheet.getByRole('button', { name: 'Reset' })).toBeInViewport({ ratio: 1 });
  await expect(sheet.getByRole('button', { name: /^Apply/ })).toBeInViewport({ ratio: 1 });
});
