import type { UploadRequest } from '@/lib/curator/uploads/types';
import type { FakeApi } from './createFakeApi';

/** Reports half of the file as sent, then posts the fields and the file's name to the in-memory API as JSON. */
export function createFakeUploader(api: FakeApi) {
  return {
    upload: jest.fn(({ url, headers, fields, file, signal, onUploadProgress }: UploadRequest) => {
      onUploadProgress(500, 1000);
      const request = new Request(url, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...fields, file: file.name }),
      });
      return api.fetch(request, { signal });
    }),
  };
}
