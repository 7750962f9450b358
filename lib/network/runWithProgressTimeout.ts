export const PROGRESS_TIMEOUT_MS = 10_000;

export class ProgressTimeoutError extends Error {
  constructor(cause: unknown) {
    super(`The transfer made no progress for ${PROGRESS_TIMEOUT_MS} ms`, { cause });
    this.name = 'ProgressTimeoutError';
  }
}

interface TransferControls {
  signal: AbortSignal;
  /** Restarts the timeout, lengthened by `extraMs`. */
  reportProgress: (extraMs?: number) => void;
}

/**
 * Runs `transfer`, and aborts its `signal` when PROGRESS_TIMEOUT_MS pass without progress. A large transfer on a slow
 * connection completes, while a stalled one rejects with a `ProgressTimeoutError`.
 */
export async function runWithProgressTimeout<Result>(
  transfer: (controls: TransferControls) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function reportProgress(extraMs = 0) {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), PROGRESS_TIMEOUT_MS + extraMs);
  }

  reportProgress();
  try {
    return await transfer({ signal: controller.signal, reportProgress });
  } catch (error) {
    // expo/fetch throws the same error type for an abort and for a network failure.
    throw controller.signal.aborted ? new ProgressTimeoutError(error) : error;
  } finally {
    clearTimeout(timer);
  }
}
