import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { runWithProgressTimeout } from '@/lib/network/runWithProgressTimeout';
import type { PhotoCache, PhotoRequest } from '@/lib/photos/types';

// The OS may purge Paths.cache, and viewed photos must stay available offline.
const getDirectory = () => new Directory(Paths.document, 'photos');

/** Incremented by `clear`, so that a download which started earlier is discarded. */
let generation = 0;

/** Android streams into the destination, so a photo moves into the directory only after its last byte arrives. */
async function downloadPhoto({ key, url, headers }: PhotoRequest, destination: File): Promise<void> {
  const startGeneration = generation;
  const temporaryName = `${randomUUID()}.partial`;
  try {
    const file = await runWithProgressTimeout(({ signal, reportProgress }) =>
      File.downloadFileAsync(url, new File(Paths.cache, temporaryName), {
        headers,
        signal,
        onProgress: () => reportProgress(),
      }),
    );
    if (generation !== startGeneration) throw new Error(`The photo cache was cleared during the download of "${key}"`);
    getDirectory().create({ idempotent: true });
    file.moveSync(destination, { overwrite: true });
  } finally {
    const temporaryFile = new File(Paths.cache, temporaryName);
    if (temporaryFile.exists) temporaryFile.delete();
  }
}

export const filePhotoCache: PhotoCache = {
  async load(request) {
    const file = new File(getDirectory(), request.key);
    if (!file.exists) await downloadPhoto(request, file);
    return file.uri;
  },
  async clear() {
    generation += 1;
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
