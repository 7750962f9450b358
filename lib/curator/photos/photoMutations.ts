import { getErrorMessage } from '@/lib/api/ApiError';
import { getData } from '@/lib/api/client';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { showToast } from '@/lib/feedback/toast';
import type { Photo } from '@/lib/photos/types';
import { useCachePhotos } from './useCachePhotos';

const PHOTO_PATH = '/curator/campgrounds/{id}/photos/{photoId}';

const getPhotoParams = (photo: Photo) => ({ path: { id: photo.campgroundId, photoId: photo.id } });

/** The mutation's variable is the index that `photo` moves to among `photos`. */
export function useMovePhoto(photo: Photo, photos: Photo[]) {
  const api = useCuratorApi();
  const cachePhotos = useCachePhotos(photo.campgroundId);
  return useCuratorMutation({
    mutationFn(targetIndex: number) {
      const photoIds = photos.map(({ id }) => id).filter((id) => id !== photo.id);
      photoIds.splice(targetIndex, 0, photo.id);
      const params = { path: { id: photo.campgroundId } };
      return getData(api.PUT('/curator/campgrounds/{id}/photos', { params, body: { photoIds } }));
    },
    onSuccess: (response) => cachePhotos(() => response.photos),
  });
}

export function useCaptionPhoto(photo: Photo) {
  const api = useCuratorApi();
  const cachePhotos = useCachePhotos(photo.campgroundId);
  const mutation = useCuratorMutation({
    mutationFn: (caption: string) => getData(api.PUT(PHOTO_PATH, { params: getPhotoParams(photo), body: { caption } })),
    onSuccess: (saved) => cachePhotos((photos) => photos.map((cached) => (cached.id === saved.id ? saved : cached))),
    // The field may have been closed by now, so the toast holds the text for a retry.
    onError(error, caption): void {
      const action = { label: 'Try again', onPress: () => mutation.mutate(caption) };
      showToast(`Caption not saved. ${getErrorMessage(error)}`, { tone: 'error', action });
    },
  });
  return mutation;
}

export function useDeletePhoto(photo: Photo) {
  const api = useCuratorApi();
  const cachePhotos = useCachePhotos(photo.campgroundId);
  return useCuratorMutation({
    mutationFn: () => getData(api.DELETE(PHOTO_PATH, { params: getPhotoParams(photo) })),
    onSuccess: () => cachePhotos((photos) => photos.filter(({ id }) => id !== photo.id)),
  });
}
