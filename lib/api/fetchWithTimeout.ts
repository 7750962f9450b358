import { createConnectionError } from './ApiError';

export const DEFAULT_TIMEOUT_MS = 10_000;

async function readBodyText(response: Response, onProgress: () => void): Promise<string> {
  const reader = response.body?.getReader();
  if (!reader) return '';
  const decoder = new TextDecoder();
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onProgress();
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

/**
 * Sends `request` and buffers its text response. It times out after `timeoutMs` without progress, so a large response
 * on a slow connection completes while a stalled one fails.
 */
export async function fetchWithTimeout(send: typeof fetch, request: Request, timeoutMs: number): Promise<Response> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  request.signal.addEventListener('abort', abort);

  let timer = setTimeout(abort, timeoutMs);
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  }

  try {
    const response = await send(request, { signal: controller.signal });
    restartTimer();
    const text = await readBodyText(response, restartTimer);
    return new Response(text || null, { status: response.status });
  } catch {
    // expo/fetch throws the same error type for an abort and for a network failure.
    throw createConnectionError(controller.signal.aborted);
  } finally {
    clearTimeout(timer);
  }
}
