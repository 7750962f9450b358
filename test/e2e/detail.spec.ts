import { expect, findCampground, test } from './support/fixtures';

// The thumbnail stays in the DOM for a moment after the full size has replaced it.
const getViewerPhoto = (page, photoNumber) =>
  page.getByRole('img', { name: new RegExp(`^Photo ${photoNumber} of`) }).last();
const getWidth = async (locator) => (await locator.boundingBox()).width;

async function openViewer(page, openApp, apiUrl) {
  await openApp(`/campground/${(await findCampground(apiUrl)).id}`, { plan: 'yearly' });
  await page.getByRole('button', { name: /^Photo 1 of/ }).click();
  await expect(getViewerPhoto(page, 1)).toBeVisible();
}

/** Moves each finger from its `from` point to its `to` point, as real touch input. */
async function dragFingers(page, fingers) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = fingers.map(({ from, to }, id) => {
      const [x, y] = from.map((start, axis) => start + ((to[axis] - start) * step) / 10);
      return { id, x, y };
    });
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('acceptance check 5: a yearly purchase unlocks photos and reviews', async ({ page, openApp, apiUrl }) => {
  await openApp(`/campground/${(await findCampground(apiUrl)).id}`);
  await expect(page.getByRole('button', { name: /^Reviews, locked/ })).toBeVisible();

  await page.getByRole('button', { name: /^Photos, locked/ }).click();
  await page.getByRole('button', { name: /^Subscribe/ }).click();

  await expect(page.getByRole('button', { name: /^See all \d+ reviews/ })).toBeVisible();
  const headerPhoto = page.getByRole('button', { name: /^Photo 1 of/ });
  await headerPhoto.scrollIntoViewIfNeeded();
  await expect(headerPhoto.locator('img').last()).toHaveJSProperty('complete', true);
  await expect(page.getByRole('button', { name: /locked/ })).toHaveCount(0);
});

test('a viewed photo shows offline after a restart', async ({ page, openApp, apiUrl, setOffline }) => {
  await openViewer(page, openApp, apiUrl);

  await setOffline(true);
  await page.reload();

  await expect.poll(() => getViewerPhoto(page, 1).evaluate((image) => image.naturalWidth)).toBeGreaterThan(480);
});

test('a pinch zooms the photo', async ({ page, openApp, apiUrl }) => {
  await openViewer(page, openApp, apiUrl);

  await dragFingers(page, [
    { from: [170, 420], to: [70, 420] },
    { from: [220, 420], to: [320, 420] },
  ]);

  await expect.poll(() => getWidth(getViewerPhoto(page, 1))).toBeGreaterThan(780);
});

test('a drag pans a zoomed photo instead of paging', async ({ page, openApp, apiUrl }) => {
  await openViewer(page, openApp, apiUrl);
  await page.mouse.dblclick(195, 422, { delay: 40 });
  await expect.poll(() => getWidth(getViewerPhoto(page, 1))).toBe(975);
  const { x: initialX } = await getViewerPhoto(page, 1).boundingBox();

  await dragFingers(page, [{ from: [340, 420], to: [60, 420] }]);

  await expect.poll(async () => (await getViewerPhoto(page, 1).boundingBox()).x).toBeLessThan(initialX - 150);
  await expect(page.getByText(/^1 of \d+$/)).toBeVisible();
});

test('a swipe to the left shows the next photo', async ({ page, openApp, apiUrl }) => {
  await openViewer(page, openApp, apiUrl);

  await dragFingers(page, [{ from: [340, 420], to: [60, 420] }]);

  await expect(getViewerPhoto(page, 2)).toBeInViewport({ ratio: 0.99 });
});

test('a swipe down closes the viewer', async ({ page, openApp, apiUrl }) => {
  await openViewer(page, openApp, apiUrl);

  await dragFingers(page, [{ from: [195, 350], to: [195, 650] }]);

  await expect(page.getByRole('heading', { name: 'The ride' })).toBeVisible();
});
