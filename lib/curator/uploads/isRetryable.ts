import { ApiError } from '@/lib/api/ApiError';

/** False when the server refused the file itself, so that sending it again cannot succeed. */
export function isRetryable(error: unknown): boolean {
  return !(error instanceof ApiError && 'file' in error.fieldErrors);
}
