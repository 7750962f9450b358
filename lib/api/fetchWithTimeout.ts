import { runWithProgressTimeout } from '@/lib/network/runWithProgressTimeout';
import { throwConnectionError } from './ApiError';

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

/** Sends `request` and buffers its text response, so that the timeout covers the body too. */
export function fetchWithTimeout(send: typeof fetch, request: Request): Promise<Response> {
  return runWithProgressTimeout(async ({ signal, reportProgress }) => {
    const response = await send(request, { signal });
    reportProgress();
    const text = await readBodyText(response, reportProgress);
    return new Response(text || null, { status: response.status });
  }).catch(throwConnectionError);
}
