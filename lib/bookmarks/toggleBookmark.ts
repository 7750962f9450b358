import type { CatalogEntry } from '@/lib/catalog/types';
import { playLightHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast';
import { buildBookmark, getBookmark, removeBookmark, saveBookmark } from './bookmarkStore';
import type { Bookmark } from './types';

async function saveWithFeedback(bookmark: Bookmark): Promise<void> {
  try {
    await saveBookmark(bookmark);
    showToast('Saved to Bookmarks');
  } catch {
    showToast('Couldn’t save that bookmark. Your phone’s storage may be full.', {
      tone: 'error',
      action: { label: 'Try again', onPress: () => void saveWithFeedback(bookmark) },
    });
  }
}

async function removeWithFeedback(bookmark: Bookmark): Promise<void> {
  try {
    await removeBookmark(bookmark.campgroundId);
    showToast('Bookmark removed', { action: { label: 'Undo', onPress: () => void saveWithFeedback(bookmark) } });
  } catch {
    showToast('Couldn’t remove that bookmark. Your phone’s storage may be full.', { tone: 'error' });
  }
}

/** Adds or removes the bookmark of `entry`, and reports the outcome in a toast. */
export function toggleBookmark(entry: CatalogEntry): Promise<void> {
  playLightHaptic();
  const bookmark = getBookmark(entry.campground.id);
  return bookmark ? removeWithFeedback(bookmark) : saveWithFeedback(buildBookmark(entry));
}
