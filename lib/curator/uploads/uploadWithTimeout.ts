import { throwConnectionError } from '@/lib/api/ApiError';
import { runWithProgressTimeout } from '@/lib/network/runWithProgressTimeout';
import type { LocalFile, Uploader } from './types';

/** 1 Mbit/s. */
const SLOW_BYTES_PER_MS = 125;

export interface UploadOptions {
  fields?: Record<string, string>;
  /** Receives the fraction of the request that has been sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
  /** Extra time for the server to process the file. */
  processingMs?: number;
}

/** Sends `file` to the URL of `request`, with its headers. It times out when progress stalls. */
export function uploadWithTimeout(
  uploader: Uploader,
  request: Request,
  file: LocalFile,
  { fields = {}, onProgress, processingMs = 0 }: UploadOptions,
): Promise<Response> {
  return runWithProgressTimeout(({ signal, reportProgress }) =>
    uploader.upload({
      url: request.url,
      headers: Object.fromEntries(request.headers),
      fields,
      file,
      signal,
      onUploadProgress(sentBytes, totalBytes) {
        onProgress(sentBytes / totalBytes);
        // Bytes count as sent once the OS has buffered them, and it reports no progress while that buffer drains.
        reportProgress(sentBytes < totalBytes ? 0 : totalBytes / SLOW_BYTES_PER_MS + processingMs);
      },
      onDownloadProgress: () => reportProgress(),
    }),
  ).catch(throwConnectionError);
}
