import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '@/lib/api/ApiError';
import { useApi, type Api } from '@/lib/api/client';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { syncCatalog } from '@/lib/catalog/syncCatalog';
import { showToast } from '@/lib/feedback/toast';
import { showAreaOnMap, showCampgroundOnMap } from '@/lib/map/mapStore';
import { addRecentSearch } from './recentSearchStore';
import type { SearchTarget } from './searchTarget';

function isCached({ type, id }: SearchTarget): boolean {
  const { entriesById, trailsById } = useCatalogStore.getState().index;
  return type === 'place' || entriesById.has(id) || trailsById.has(id);
}

async function syncUnlessCached(api: Api, target: SearchTarget): Promise<void> {
  if (!isCached(target) && !(await syncCatalog(api))) throw useCatalogStore.getState().syncError;
}

function navigateToTarget(target: SearchTarget): void {
  if (!isCached(target)) return showToast('No longer listed.');
  addRecentSearch(target);
  if (target.type === 'trail') return router.navigate(`/trail/${target.id}`);

  const entry = useCatalogStore.getState().index.entriesById.get(target.id);
  if (entry) showCampgroundOnMap(entry.campground);
  if (target.type === 'place') showAreaOnMap({ name: target.name, bounds: target.bounds });
  router.dismissTo('/');
}

/** Opens search results. One that is newer than the device's catalog is `syncingId` until a sync has fetched it. */
export function useOpenSearchTarget() {
  const api = useApi();
  const sync = useMutation({ mutationFn: (target: SearchTarget) => syncUnlessCached(api, target) });

  function openTarget(target: SearchTarget): void {
    Keyboard.dismiss();
    // These callbacks run only for the latest call, and not after the user has left the screen.
    sync.mutate(target, {
      onSuccess: () => navigateToTarget(target),
      onError: (error) =>
        showToast(getErrorMessage(error), {
          tone: 'error',
          action: { label: 'Try again', onPress: () => openTarget(target) },
        }),
    });
  }

  return { openTarget, syncingId: sync.isPending && !isCached(sync.variables) ? sync.variables.id : null };
}

export type SearchTargetOpener = ReturnType<typeof useOpenSearchTarget>;
