import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoCache } from '@/lib/photos/types';

// The OS may purge Paths.cache, and viewed photos must stay available offline.
const getDirectory = () => new Directory(Paths.document, 'photos');

export const filePhotoCache: PhotoCache = {
  async load({ key, url, headers }) {
    const directory = getDirectory();
    const file = new File(directory, key);
    if (!file.exists) {
      directory.create({ idempotent: true });
      await File.downloadFileAsync(url, file, { headers, idempotent: true });
    }
    return file.uri;
  },
  async clear() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
