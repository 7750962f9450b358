import { expect, type Page } from '@playwright/test';
import { findCampground } from './fixtures';

/** Bookmarks a sample campground from its Detail screen, and returns it. */
export async function addBookmark(page: Page, openApp, apiUrl: string, name?: string) {
  const campground = await findCampground(apiUrl, name);
  await openApp(`/campground/${campground.id}`);
  await page.getByRole('button', { name: `Bookmark ${campground.name}` }).click();
  await expect(page.getByText('Saved to Bookmarks')).toBeVisible();
  return campground;
}
