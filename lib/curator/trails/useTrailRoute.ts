import { useState } from 'react';
import { getData } from '@/lib/api/client';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { pickFile } from '@/lib/curator/uploads/pickFile';
import type { LocalFile } from '@/lib/curator/uploads/types';
import { useFileRequest } from '@/lib/curator/uploads/useFileRequest';
import { useCacheTrail } from './queries';
import type { CuratorTrail } from './types';

export const MAX_ROUTE_MEGABYTES = 5;

/** Uploads and removes a trail's route. Both take effect at once, apart from the trail form. */
export function useTrailRoute() {
  const api = useCuratorApi();
  const buildFileRequest = useFileRequest();
  const cacheTrail = useCacheTrail();
  const [fraction, setFraction] = useState(0);

  const upload = useCuratorMutation({
    mutationFn: ({ id, file }: { id: string; file: LocalFile }) =>
      getData(
        api.POST('/curator/trails/{id}/route', {
          params: { path: { id } },
          ...buildFileRequest(file, { onProgress: setFraction }),
        }),
      ),
    onMutate: () => setFraction(0),
    onSuccess: ({ trail }) => cacheTrail(trail),
    // The route section shows the error.
    onError: undefined,
  });

  const removal = useCuratorMutation({
    mutationFn: (id: string) => getData(api.DELETE('/curator/trails/{id}/route', { params: { path: { id } } })),
    onSuccess(trail) {
      cacheTrail(trail);
      upload.reset();
    },
  });

  async function chooseRouteFile({ id }: CuratorTrail) {
    const file = await pickFile(MAX_ROUTE_MEGABYTES);
    if (file) upload.mutate({ id, file });
  }

  return {
    /** Null unless an upload is running. */
    uploadFraction: upload.isPending ? fraction : null,
    uploadError: upload.error,
    /** Known only after an upload, since the stored route is simplified. */
    routeLengthMiles: upload.data?.routeLengthMiles,
    isRemoving: removal.isPending,
    chooseRouteFile,
    retryUpload: () => upload.variables && upload.mutate(upload.variables),
    removeRoute: removal.mutate,
  };
}
