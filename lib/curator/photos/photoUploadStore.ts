import { create } from 'zustand';
import type { PhotoUpload } from './types';

/** Outlives the editor, so uploads continue after it closes and a failed one is still there when it reopens. */
export const usePhotoUploadStore = create<{ uploads: PhotoUpload[] }>(() => ({ uploads: [] }));

export function addUpload(upload: PhotoUpload): void {
  usePhotoUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(id: string, changes: Partial<PhotoUpload>): void {
  usePhotoUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

export function removeUpload(id: string): void {
  usePhotoUploadStore.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) }));
}
