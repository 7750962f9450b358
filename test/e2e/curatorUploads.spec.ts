import sharp from 'sharp';
import { signInAsCurator } from './support/curator';
import { expect, test } from './support/fixtures';
import { buildCameraJpeg, buildGpx, chooseFiles } from './support/uploads';

test.use({ database: 'empty' });

test('stores a camera photo upright, downscaled and without EXIF', async ({ page, apiUrl, openApp }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  const { id } = await callApi('POST', '/curator/campgrounds', { name: 'Aspen Camp' });
  await openApp(`/curator/campground/${id}`);

  await chooseFiles(page, 'Add photos', { 'IMG_0001.jpg': await buildCameraJpeg('lake') });

  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible({ timeout: 60_000 });
  const [photo] = (await callApi('GET', `/curator/campgrounds/${id}`)).photos;
  const token = await page.evaluate(() => localStorage.getItem('curatorToken'));
  const response = await fetch(`${apiUrl}${photo.url}`, { headers: { Authorization: `Bearer ${token}` } });
  const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('saves the length of an uploaded route without an edit conflict', async ({ page, apiUrl, openApp }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  const { id } = await callApi('POST', '/curator/trails', { name: 'Depot Spur', lengthMiles: 2, surface: 'paved' });
  await openApp(`/curator/trail/${id}`);
  // A tenth of a degree of latitude is 6.91 miles.
  const gpx = buildGpx([
    [43.8, -90.6],
    [43.9, -90.6],
  ]);
  await chooseFiles(page, 'Add a route', { 'spur.gpx': gpx });

  await page.getByRole('button', { name: 'Use as length' }).click();
  await page.getByRole('button', { name: 'Save trail' }).click();

  await expect(page.getByText('Trail saved')).toBeVisible();
  expect(await callApi('GET', `/curator/trails/${id}`)).toMatchObject({
    lengthMiles: 6.91,
    routePolylines: [expect.any(String)],
  });
});

test('imports a CSV file at the row limit as drafts', async ({ page, apiUrl, openApp }) => {
  const callApi = await signInAsCurator(page, apiUrl);
  const rows = Array.from(
    { length: 20_000 },
    (_, index) => `Camp ${index},${35 + (index % 100) / 10},${-100 + Math.floor(index / 100) / 10}`,
  );
  await openApp('/curator/import');
  await chooseFiles(page, 'Choose a CSV file', { 'parks.csv': ['name,lat,lon', ...rows].join('\n') });

  await page.getByRole('button', { name: 'Import 20,000 drafts' }).click({ timeout: 60_000 });

  await expect(page.getByText('20,000 drafts added')).toBeVisible({ timeout: 60_000 });
  expect((await callApi('GET', '/curator/campgrounds')).stateCounts.draft).toBe(20_000);
});
