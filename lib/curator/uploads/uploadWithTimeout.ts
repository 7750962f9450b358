import { createConnectionError } from '@/lib/api/ApiError';
import { DEFAULT_TIMEOUT_MS } from '@/lib/api/fetchWithTimeout';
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

/** Sends `file` to the URL of `request`, with its headers. It times out after DEFAULT_TIMEOUT_MS without progress. */
export async function uploadWithTimeout(
  uploader: Uploader,
  request: Request,
  file: LocalFile,
  { fields = {}, onProgress, processingMs = 0 }: UploadOptions,
): Promise<Response> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(extraMs = 0) {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), DEFAULT_TIMEOUT_MS + extraMs);
  }

  restartTimer();
  try {
    return await uploader.upload({
      url: request.url,
      headers: Object.fromEntries(request.headers),
      fields,
      file,
      signal: controller.signal,
      onUploadProgress(sentBytes, totalBytes) {
        onProgress(sentBytes / totalBytes);
        // Bytes count as sent once the OS has buffered them, and it reports no progress while that buffer drains.
        restartTimer(sentBytes < totalBytes ? 0 : totalBytes / SLOW_BYTES_PER_MS + processingMs);
      },
      onDownloadProgress: () => restartTimer(),
    });
  } catch {
    throw createConnectionError(controller.signal.aborted);
  } finally {
    clearTimeout(timer);
  }
}
