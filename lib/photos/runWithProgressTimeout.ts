import { DEFAULT_TIMEOUT_MS } from '@/lib/api/fetchWithTimeout';

/** Runs `download`, and aborts its `signal` when DEFAULT_TIMEOUT_MS pass without a call to `onProgress`. */
export async function runWithProgressTimeout<Result>(
  download: (options: { signal: AbortSignal; onProgress: () => void }) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), DEFAULT_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await download({ signal: controller.signal, onProgress: restartTimer });
  } finally {
    clearTimeout(timer);
  }
}
