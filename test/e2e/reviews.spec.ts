import type { Page } from '@playwright/test';
import { expect, findCampground, test } from './support/fixtures';

const REVIEW_TEXT = 'Sites 10 to 16 back onto the trail.';

const readStoredText = (page: Page) => page.evaluate(() => Object.values(localStorage).join('\n'));
const getReviewCount = (page: Page, count: number) => page.getByText(`${count} reviews`, { exact: true });

test('posting and deleting a review updates the rating', async ({ page, openApp, apiUrl }) => {
  const { id, ratingCount } = await findCampground(apiUrl);
  await openApp(`/campground/${id}`, { plan: 'yearly' });

  await page.getByRole('button', { name: 'Write a review' }).click();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await page.getByLabel('Review (optional)').fill(REVIEW_TEXT);
  await page.getByLabel('Display name').fill('Dana');
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(getReviewCount(page, ratingCount + 1)).toBeVisible();
  await expect(page.getByText(REVIEW_TEXT)).toBeVisible();

  await page.getByRole('button', { name: 'Edit this review' }).click();
  await page.getByRole('button', { name: 'Delete review' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getReviewCount(page, ratingCount)).toBeVisible();
  await expect(page.getByText(REVIEW_TEXT)).toBeHidden();
});

test('scrolling to the end of the reviews loads the next page', async ({ page, openApp, apiUrl }) => {
  const { id } = await findCampground(apiUrl);
  await openApp(`/campground/${id}/reviews`, { plan: 'lifetime' });
  await page
    .getByRole('button', { name: /^Report the review/ })
    .nth(3)
    .hover();
  const nextPage = page.waitForResponse(/\/reviews\?cursor=/);

  await page.mouse.wheel(0, 5000);

  expect((await (await nextPage).json()).reviews).not.toHaveLength(0);
});

test('a confirmed lapse leaves no premium field in storage', async ({ page, openApp }) => {
  const premiumFields = /"(hours|timeZone|phone|website|photoIds|photos|ratingHistogram|latestReviews|description)":/;
  const hasPremiumFields = async () => premiumFields.test(await readStoredText(page));
  await openApp('/', { plan: 'yearly' });
  await expect.poll(hasPremiumFields).toBe(true);

  await openApp('/', { store: 'expire' });

  await expect.poll(hasPremiumFields).toBe(false);
  expect((await readStoredText(page)).includes('Tunnel Hollow RV Park')).toBe(true);
});
