import { capture } from './capture';
import { expect, test } from '../e2e/support/fixtures';

test('paywall and legal pages', async ({ page, openApp }) => {
  await openApp('/paywall', { store: 'fail' });
  await page.getByRole('radio', { name: /^Yearly/ }).waitFor();
  await capture(page, 'paywall');

  await page.getByRole('radio', { name: /^Lifetime/ }).click();
  await page.getByRole('button', { name: /^Buy for/ }).click();
  await capture(page, 'paywall-failed');

  await page.getByRole('button', { name: 'Terms' }).click();
  await capture(page, 'terms');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await capture(page, 'privacy');
});

test('paywall without offers', async ({ page, openApp }) => {
  await openApp('/paywall', { store: 'empty' });
  await expect(page.getByText(/not available yet/)).toBeVisible();
  await capture(page, 'paywall-no-offers');
});

test('paywall of an owner', async ({ page, openApp }) => {
  await openApp('/paywall', { plan: 'yearly' });
  await expect(page.getByText('Everything is unlocked')).toBeVisible();
  await capture(page, 'paywall-owner');

  await page.clock.setSystemTime(Date.now() + 8 * 24 * 60 * 60 * 1000);
  await openApp('/paywall', { store: 'fail' });
  await expect(page.getByText('Premium is paused')).toBeVisible();
  await capture(page, 'paywall-unconfirmed');
});
