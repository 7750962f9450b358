import { usePhoto } from './usePhoto';

/**
 * Loads the full size of a photo once `isVisible` is true, so that only viewed photos are cached. Until the full size
 * arrives, `uri` is the thumbnail's if another view has loaded that.
 */
export function useFullPhoto(photoId: string, isVisible: boolean) {
  const full = usePhoto({ photoId, size: 'full' }, isVisible);
  const thumbnail = usePhoto({ photoId, size: 'thumbnail' }, false);
  return {
    uri: full.data ?? thumbnail.data,
    isLoading: !full.data && full.isFetching,
    hasFailed: !full.data && full.isError && !full.isFetching,
    retry: () => void full.refetch(),
  };
}
