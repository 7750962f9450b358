import { capture } from './capture';
import { addBookmark } from '../e2e/support/bookmarks';
import { signInAsCurator } from '../e2e/support/curator';
import { expect, test } from '../e2e/support/fixtures';

test('bookmarks', async ({ page, openApp, apiUrl, setOffline }) => {
  await openApp('/bookmarks');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await capture(page, 'bookmarks-empty');

  const { campgrounds } = await (await fetch(`${apiUrl}/catalog`)).json();
  const [longestNamed, unlisted] = campgrounds.sort((first, second) => second.name.length - first.name.length);
  await addBookmark(page, openApp, apiUrl, unlisted.name);
  await addBookmark(page, openApp, apiUrl, longestNamed.name);
  await addBookmark(page, openApp, apiUrl);

  const callApi = await signInAsCurator(page, apiUrl);
  await callApi('POST', `/curator/campgrounds/${unlisted.id}/unpublish`);
  // A change of tier syncs at once.
  await openApp('/bookmarks', { plan: 'yearly' });
  await expect(page.getByText('No longer listed')).toBeVisible();
  await callApi('POST', `/curator/campgrounds/${unlisted.id}/publish`);
  await expect(page.getByText('Ready offline')).toHaveCount(2);
  await setOffline(true);
  await capture(page, 'bookmarks-offline');

  await page.getByRole('tab', { name: 'List' }).click();
  await page
    .getByRole('button', { name: /^Bookmark / })
    .first()
    .click();
  await capture(page, 'list-offline');

  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await page.getByRole('button', { name: /^Remove bookmark for Tunnel Hollow/ }).click();
  await capture(page, 'bookmarks-undo');
});
