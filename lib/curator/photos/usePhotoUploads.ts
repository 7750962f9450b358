import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { getData } from '@/lib/api/client';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { useFileRequest } from '@/lib/curator/uploads/useFileRequest';
import { showToast } from '@/lib/feedback/toast';
import { downscalePhoto } from './downscalePhoto';
import { addUpload, removeUpload, updateUpload, usePhotoUploadStore } from './photoUploadStore';
import { pickPhotos } from './pickPhotos';
import type { PhotoUpload } from './types';
import { useCachePhotos } from './useCachePhotos';

export const MAX_PHOTOS = 30;

export function usePhotoUploads({ id: campgroundId, name, photos }: CuratorCampground) {
  const api = useCuratorApi();
  const buildFileRequest = useFileRequest();
  const cachePhotos = useCachePhotos(campgroundId);
  const uploads = usePhotoUploadStore((state) => state.uploads).filter(
    (upload) => upload.campgroundId === campgroundId && !photos.some((photo) => photo.id === upload.id),
  );
  const remainingCount = MAX_PHOTOS - photos.length - uploads.length;

  // An upload whose response was lost turns up among the campground's photos.
  useEffect(() => photos.forEach((photo) => removeUpload(photo.id)), [photos]);

  const { mutate } = useCuratorMutation({
    // Mutations of one scope run in turn, which keeps the chosen order and decodes one image at a time.
    scope: { id: 'photoUploads' },
    async mutationFn({ id, uri }: PhotoUpload) {
      const onProgress = (fraction: number) => updateUpload(id, { fraction });
      const request = buildFileRequest(await downscalePhoto(uri), { fields: { id }, onProgress });
      return getData(
        api.POST('/curator/campgrounds/{id}/photos', { params: { path: { id: campgroundId } }, ...request }),
      );
    },
    onSuccess(photo) {
      cachePhotos((cachedPhotos) => [...cachedPhotos.filter(({ id }) => id !== photo.id), photo]);
      removeUpload(photo.id);
    },
    onError(error, { id }) {
      updateUpload(id, { error });
      // The editor may have been closed by now.
      showToast(`A photo of ${name} wasn’t uploaded.`, { tone: 'error' });
    },
  });

  async function addPhotos() {
    for (const uri of await pickPhotos(remainingCount)) {
      const upload = { id: randomUUID(), campgroundId, uri, fraction: 0, error: null };
      addUpload(upload);
      mutate(upload);
    }
  }

  function retryUpload(upload: PhotoUpload) {
    updateUpload(upload.id, { fraction: 0, error: null });
    mutate(upload);
  }

  return { uploads, canAddPhotos: remainingCount > 0, addPhotos, retryUpload };
}
