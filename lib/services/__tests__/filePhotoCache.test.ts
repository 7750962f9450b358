import { File } from 'expo-file-system';
import { filePhotoCache } from '@/lib/services/filePhotoCache';

const mockFiles = new Map<string, string>();

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    delete() {
      this.listUris().forEach((uri) => mockFiles.delete(uri));
    }
    moveSync(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      this.delete();
      this.uri = destination.uri;
    }
    static downloadFileAsync = jest.fn();
  }
  return { File: Entry, Directory: Entry, Paths: { cache: { uri: 'cache' }, document: { uri: 'documents' } } };
});

const REQUEST = { key: 'a.jpg', url: 'https://api.example.com/photos/a/full', headers: { 'X-Receipt': 'receipt' } };

/** Starts a load whose download behaves like Android's, which writes into the destination as bytes arrive. */
function startLoad() {
  const download = {};
  jest.mocked(File.downloadFileAsync).mockImplementationOnce(
    (_url, destination, { signal, onProgress }) =>
      new Promise((resolve, reject) => {
        mockFiles.set(destination.uri, 'partial');
        signal.addEventListener('abort', () => reject(new Error('The operation was aborted')));
        download.reportProgress = onProgress;
        download.fail = () => reject(new Error('The connection was reset'));
        download.complete = () => {
          mockFiles.set(destination.uri, 'complete');
          resolve(destination);
        };
      }),
  );
  const result = filePhotoCache.load(REQUEST);
  return { ...download, result };
}

async function cachePhoto() {
  const load = startLoad();
  load.complete();
  return load.result;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
});

it('keeps a downloaded photo in the documents directory', async () => {
  const uri = await cachePhoto();

  expect([uri, [...mockFiles]]).toEqual(['documents/photos/a.jpg', [['documents/photos/a.jpg', 'complete']]]);
});

it('sends the headers of the request', async () => {
  await cachePhoto();

  expect(jest.mocked(File.downloadFileAsync).mock.lastCall[2].headers).toEqual(REQUEST.headers);
});

it('downloads a photo only once', async () => {
  await cachePhoto();

  await filePhotoCache.load(REQUEST);

  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
});

it('has no file under the key while the download runs', () => {
  startLoad();

  expect(mockFiles.has('documents/photos/a.jpg')).toBe(false);
});

it('leaves no file after an interrupted download', async () => {
  const load = startLoad();

  load.fail();

  await expect(load.result).rejects.toThrow('reset');
  expect(mockFiles.size).toBe(0);
});

it('times out after 10 seconds without progress', async () => {
  const load = startLoad();

  jest.advanceTimersByTime(10_000);

  await expect(load.result).rejects.toThrow('no progress for 10000 ms');
});

it('completes a slow download that makes progress', async () => {
  const load = startLoad();

  jest.advanceTimersByTime(9_000);
  load.reportProgress();
  jest.advanceTimersByTime(9_000);
  load.complete();

  await expect(load.result).resolves.toBe('documents/photos/a.jpg');
});

it('deletes every photo on clear', async () => {
  await cachePhoto();

  await filePhotoCache.clear();

  expect(mockFiles.size).toBe(0);
});

it('discards a download that was running during clear', async () => {
  const load = startLoad();

  await filePhotoCache.clear();
  load.complete();

  await expect(load.result).rejects.toThrow('cleared');
  expect(mockFiles.size).toBe(0);
});
