import { capture } from './capture';
import { expect, findCampground, test } from '../e2e/support/fixtures';

const REVIEW_TEXT = 'Rode the tunnels both days and never unhitched. Sites 10 to 16 back onto the trail.';

test('reading and writing reviews', async ({ page, openApp, apiUrl, setOffline }) => {
  const { id } = await findCampground(apiUrl);
  await openApp(`/campground/${id}/reviews`, { plan: 'yearly' });
  await page
    .getByRole('button', { name: /^Report the review/ })
    .nth(3)
    .waitFor();
  await capture(page, 'reviews');

  await page
    .getByRole('button', { name: /^Report the review/ })
    .first()
    .click();
  await capture(page, 'review-report');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Write a review' }).click();
  await page.getByRole('button', { name: 'Post review' }).click();
  await capture(page, 'review-invalid');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Review (optional)').fill(REVIEW_TEXT);
  await page.getByLabel('Display name').fill('Dana');
  await page.getByRole('button', { name: 'Post review' }).click();
  await page.getByRole('button', { name: 'Edit your review' }).click();
  await expect(page.getByText(/^Review saved/)).toBeHidden();
  await capture(page, 'review-edit');

  await setOffline(true);
  await openApp(`/campground/${id}/reviews`);
  await expect(page.getByText('More reviews need a connection.')).toBeAttached();
  await capture(page, 'reviews-offline', { extraHeight: 160 });
});

test('locked reviews and a problem report', async ({ page, openApp, apiUrl }) => {
  const { id } = await findCampground(apiUrl);
  await openApp(`/campground/${id}/reviews`);
  await page.getByRole('button', { name: 'Unlock with Premium' }).waitFor();
  await capture(page, 'reviews-locked');

  await openApp(`/campground/${id}/report`);
  await page.getByRole('radio', { name: 'Hookups are wrong' }).click();
  await capture(page, 'report-problem');
});

test('the reviews section', async ({ page, openApp, apiUrl }) => {
  const { campgrounds } = await (await fetch(`${apiUrl}/catalog`)).json();
  const examples = {
    'reviews-section': await findCampground(apiUrl),
    'reviews-section-empty': campgrounds.find((campground) => campground.ratingCount === 0),
  };
  for (const [name, { id }] of Object.entries(examples)) {
    await openApp(`/campground/${id}`, { plan: 'yearly' });
    await page.getByRole('heading', { name: 'Reviews' }).evaluate((node) => node.scrollIntoView({ block: 'center' }));
    await capture(page, name);
  }
});
