import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { getErrorMessage } from '@/lib/api/ApiError';
import { createApi } from '@/lib/api/client';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { syncCatalog } from '@/lib/catalog/syncCatalog';
import { showToast } from '@/lib/feedback/toast';
import type { Services } from '@/lib/services/types';
import { downloadPacks, listAllRegions } from './packStore';

export const CATALOG_SAVE_FAILED_MESSAGE =
  'The latest campgrounds couldn’t be saved on this phone. Free up some storage, then try again.';
const MAP_FAILED_MESSAGE = 'The map download stopped. Check your signal and storage, then try again.';

type DownloadState =
  { phase: 'idle' } | { phase: 'catalog' | 'maps'; controller: AbortController } | { phase: 'failed'; message: string };

/** The progress of "Download for offline". It continues while the user leaves Settings. */
export const useDownloadStore = create<{ download: DownloadState }>(() => ({ download: { phase: 'idle' } }));

const setDownload = (download: DownloadState) => useDownloadStore.setState({ download });

/** Resolves to the message of the step that failed, or to null. */
async function runDownload(services: Services, controller: AbortController): Promise<string | null> {
  setDownload({ phase: 'catalog', controller });
  const hasSynced = await syncCatalog(createApi(services));
  if (controller.signal.aborted) return null;
  const { syncError, hasSaveFailed } = useCatalogStore.getState();
  if (!hasSynced) return getErrorMessage(syncError);
  if (hasSaveFailed) return CATALOG_SAVE_FAILED_MESSAGE;

  setDownload({ phase: 'maps', controller });
  return downloadPacks(services, listAllRegions(services.apiBaseUrl), controller.signal).then(
    () => null,
    () => MAP_FAILED_MESSAGE,
  );
}

/** Saves a fresh catalog, the overview map and the area around each bookmark. A repeat resumes incomplete packs. */
export async function startDownload(services: Services): Promise<void> {
  cancelDownload();
  const controller = new AbortController();
  const message = await runDownload(services, controller);
  if (controller.signal.aborted) return;
  setDownload(message ? { phase: 'failed', message } : { phase: 'idle' });
  // The user may have left Settings by now.
  if (message) showToast('The offline download didn’t finish.', { tone: 'error' });
  else showToast('You’re ready to go offline.');
}

/** Restarts a failed download on each reconnect. Returns the unsubscribe function. */
export function retryDownloadOnReconnect(services: Services): () => void {
  return onlineManager.subscribe((isOnline) => {
    if (isOnline && useDownloadStore.getState().download.phase === 'failed') void startDownload(services);
  });
}

export function cancelDownload(): void {
  const { download } = useDownloadStore.getState();
  if ('controller' in download) download.controller.abort();
  setDownload({ phase: 'idle' });
}
