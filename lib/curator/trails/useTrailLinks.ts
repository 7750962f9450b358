import { useEffect, useState } from 'react';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { useCacheTrail } from './queries';
import { updateTrailLinks } from './trailRequests';
import type { CuratorTrail } from './types';

/** The selection of the Link trails screen, which closes once it is saved. */
export function useTrailLinks(initialTrail: CuratorTrail) {
  const api = useCuratorApi();
  const cacheTrail = useCacheTrail();
  const [baseTrail] = useState(initialTrail);
  const [linkedIds, setLinkedIds] = useState(baseTrail.connectedTrailIds);

  const { mutate, isPending, isSuccess } = useCuratorMutation({
    mutationFn: () => updateTrailLinks(api, baseTrail, linkedIds),
    onSuccess(trail) {
      cacheTrail(trail);
      showToast('Links saved');
    },
  });

  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  return {
    linkedIds,
    hasChanges: !isSuccess && String([...linkedIds].sort()) !== String([...baseTrail.connectedTrailIds].sort()),
    isSaving: isPending,
    toggleLink: (id: string) =>
      setLinkedIds((ids) => (ids.includes(id) ? ids.filter((linkedId) => linkedId !== id) : [...ids, id])),
    saveLinks: () => mutate(),
  };
}
