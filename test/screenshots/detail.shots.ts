import { addDays } from 'date-fns';
import { capture } from './capture';
import { expect, findCampground, test } from '../e2e/support/fixtures';
import { buildHours, EVERY_DAY } from '../factories/hours';

const PREMIUM = { plan: 'yearly' };
const SUMMER_FRIDAY = new Date('2027-07-02T19:00:00Z');

test('detail for a free user', async ({ page, openApp, apiUrl }) => {
  const { id } = await findCampground(apiUrl);
  await openApp(`/campground/${id}`);
  await expect(page.getByText('The ride')).toBeVisible();
  await capture(page, 'detail-free', { extraHeight: 1250 });

  await page.getByRole('button', { name: /^Elroy-Sparta.*From the campground/ }).click();
  await expect(page.getByText(/campgrounds on this trail/)).toBeVisible();
  await capture(page, 'trail-free', { extraHeight: 600 });
});

test('detail for a premium user', async ({ page, openApp, apiUrl }) => {
  const { id } = await findCampground(apiUrl);
  await page.clock.setSystemTime(SUMMER_FRIDAY);
  await openApp(`/campground/${id}`, PREMIUM);
  await expect(page.getByText('Open now')).toBeVisible();
  await capture(page, 'detail-premium');

  await page.getByRole('heading', { name: 'Hours' }).evaluate((heading) => heading.scrollIntoView());
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -130);
  await capture(page, 'detail-premium-scrolled', { extraHeight: 500 });

  await page.getByRole('button', { name: /^Elroy-Sparta.*From the campground/ }).click();
  await expect(page.getByText(/campgrounds on this trail/)).toBeVisible();
  await capture(page, 'trail-premium', { extraHeight: 600 });
});

test('photo viewer', async ({ page, openApp, apiUrl, setOffline }) => {
  const { id } = await findCampground(apiUrl);
  await openApp(`/campground/${id}`, PREMIUM);
  await page.getByRole('button', { name: /^Photo 1 of/ }).click();
  await expect(page.getByRole('img', { name: /^Photo 1 of/ })).toBeVisible();
  await capture(page, 'photos');

  await setOffline(true);
  await page.getByRole('radio', { name: 'Show photo 3' }).click();
  await expect(page.getByText(/This photo needs a connection/)).toBeVisible();
  await capture(page, 'photos-offline');
});

test('detail whose photo and full snapshot fail', async ({ page, openApp, apiUrl }) => {
  const { id } = await findCampground(apiUrl);
  await openApp(`/campground/${id}`);
  await page.getByRole('button', { name: 'Unlock with Premium' }).click();
  await page.route(`${apiUrl}/catalog*`, (route) => route.abort());
  await page.route(`${apiUrl}/photos/**`, (route) => route.abort());
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await capture(page, 'detail-premium-failed');

  await page.unroute(`${apiUrl}/catalog*`);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: /^Photo 1 of/ }).scrollIntoViewIfNeeded();
  await expect(page.getByText(/Photo didn’t load/)).toBeVisible();
  await capture(page, 'detail-photo-failed');
});

test('detail of an unknown id', async ({ page, openApp }) => {
  await openApp('/campground/unknown');
  await expect(page.getByText('This campground isn’t listed')).toBeVisible();
  await capture(page, 'detail-not-listed');
});

/** Makes the server's catalog pass through `editCatalog`. */
async function interceptCatalog(page, apiUrl, editCatalog) {
  await page.route(`${apiUrl}/catalog*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editCatalog(await response.json()) });
  });
}

test('detail with long text, mixed surfaces and two seasons', async ({ page, openApp, apiUrl }) => {
  const { id } = await findCampground(apiUrl);
  const overrides = {
    name: 'Saint Christopher of the Northern Woods Family RV Campground',
    hookup: 'partial',
    accessibleRestroom: false,
    photos: [],
    photoCount: 0,
    phone: null,
    website: null,
    hours: [
      ...buildHours([1, 2, 3, 4, 5], '08:30-12:00', ['04-15', '05-31']),
      ...buildHours([1, 2, 3, 4, 5], '14:00-17:30', ['04-15', '05-31']),
      ...buildHours(EVERY_DAY, '00:00-00:00', ['09-01', '10-31']),
    ],
  };
  await interceptCatalog(page, apiUrl, (catalog) => ({
    ...catalog,
    campgrounds: catalog.campgrounds.map((item) => (item.id === id ? { ...item, ...overrides } : item)),
    trails: catalog.trails.map((trail) => ({
      ...trail,
      surface: ['paved', 'hard', 'mixed', 'unpaved'][trail.name.length % 4],
    })),
  }));
  await page.clock.setSystemTime(SUMMER_FRIDAY);
  await openApp(`/campground/${id}`, PREMIUM);
  await expect(page.getByText('Closed for season')).toBeVisible();
  await capture(page, 'detail-seasonal', { extraHeight: 1400 });
});

test('detail while loading', async ({ page, openApp, apiUrl }) => {
  const { id } = await findCampground(apiUrl);
  await page.route(`${apiUrl}/catalog*`, () => undefined);
  await openApp(`/campground/${id}`);
  await expect(page.getByRole('progressbar', { name: 'Loading campground' })).toBeVisible();
  await capture(page, 'detail-loading');
});

test('detail while Premium is unconfirmed', async ({ page, openApp, apiUrl }) => {
  const { id } = await findCampground(apiUrl);
  await openApp(`/campground/${id}`, { plan: 'yearly' });
  await expect(page.getByRole('heading', { name: 'Hours' })).toBeVisible();
  await page.clock.setSystemTime(addDays(new Date(), 8));
  await openApp(`/campground/${id}`, { store: 'fail' });
  await expect(page.getByText(/Connect to confirm Premium/)).toBeVisible();
  await capture(page, 'detail-unconfirmed', { extraHeight: 900 });
});

test('detail of a bookmark that is no longer listed', async ({ page, openApp, apiUrl }) => {
  const { id, name } = await findCampground(apiUrl);
  await openApp(`/campground/${id}`);
  await page.getByRole('button', { name: `Bookmark ${name}` }).click();
  await interceptCatalog(page, apiUrl, (catalog) => ({ ...catalog, removedCampgroundIds: [id] }));
  // A clock change would disturb the running animation of the bookmark's toast.
  await page.goto('about:blank');
  await page.clock.setSystemTime(addDays(new Date(), 2));
  await openApp(`/campground/${id}`);
  await expect(page.getByText(/^No longer listed/)).toBeVisible();
  await capture(page, 'detail-no-longer-listed');
});
