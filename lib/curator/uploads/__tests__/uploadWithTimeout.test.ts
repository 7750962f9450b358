import { uploadWithTimeout } from '@/lib/curator/uploads/uploadWithTimeout';

const file = { uri: 'file:///cache/a.csv', name: 'a.csv', type: 'text/csv' };

/** Starts an upload that ends only when it is aborted. */
function startUpload(processingMs = 0) {
  jest.useFakeTimers();
  const upload = jest.fn(
    ({ signal }) => new Promise<Response>((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const result = uploadWithTimeout({ upload }, new Request('https://api.example.com/upload'), file, {
    onProgress: () => undefined,
    processingMs,
  }).catch((error) => error);
  return { result, request: upload.mock.calls[0][0] };
}

it('times out after 10 s without progress', async () => {
  const { result } = startUpload();

  jest.advanceTimersByTime(10_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it('continues for as long as bytes are being sent', () => {
  const { request } = startUpload();

  for (const sentBytes of [100, 200, 300]) {
    jest.advanceTimersByTime(9000);
    request.onUploadProgress(sentBytes, 1000);
  }

  expect(request.signal.aborted).toBe(false);
});

it('allows the processing time once the whole file is sent', () => {
  const { request } = startUpload(30_000);

  request.onUploadProgress(1000, 1000);
  jest.advanceTimersByTime(39_000);

  expect(request.signal.aborted).toBe(false);
});

it('times out when the server never answers a complete upload', async () => {
  const { request, result } = startUpload(30_000);

  request.onUploadProgress(1000, 1000);
  jest.advanceTimersByTime(41_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});
