import { useCallback, useEffect, useState } from 'react';
import { useBookmarkStore } from '@/lib/bookmarks/bookmarkStore';
import { useForegroundEffect } from '@/lib/lifecycle/useForegroundEffect';
import { useIsOnline } from '@/lib/network/connectivity';
import { useServices } from '@/lib/services/ServicesContext';
import { useDownloadStore } from './downloadStore';
import { deleteUnusedPacks, downloadPacks, listBookmarkRegions, loadPacks } from './packStore';

// A weak signal counts as connected, so no reconnect event follows when it improves.
const RETRY_DELAY_MS = 60_000;

/** Keeps a pack of the area around each bookmark. It yields to "Download for offline", which includes these areas. */
export function useBookmarkPacks(): void {
  const services = useServices();
  const { bookmarksById } = useBookmarkStore();
  const isOnline = useIsOnline();
  const isDownloadRunning = useDownloadStore(({ download }) => 'controller' in download);
  const [attemptCount, setAttemptCount] = useState(0);
  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);

  useEffect(() => void loadPacks(services), [services]);
  useForegroundEffect(retry);

  useEffect(() => {
    // Nothing is deleted offline, where a removal that the user undoes could not get its pack back.
    if (!isOnline || isDownloadRunning) return;
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    Promise.all([
      deleteUnusedPacks(services),
      downloadPacks(services, listBookmarkRegions(services.apiBaseUrl, bookmarksById), controller.signal),
    ]).catch(() => {
      if (!controller.signal.aborted) retryTimer = setTimeout(retry, RETRY_DELAY_MS);
    });
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [services, bookmarksById, isOnline, isDownloadRunning, attemptCount, retry]);
}
