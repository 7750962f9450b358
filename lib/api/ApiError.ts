import { ProgressTimeoutError } from '@/lib/network/runWithProgressTimeout';

export interface ApiErrorBody {
  code: string;
  /** Written for the user. */
  message: string;
  fieldErrors?: Record<string, string>;
}

/** A failed API call. `status` is 0 when no response arrived, and `code` is then `network` or `timeout`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, { code, message, fieldErrors = {} }: ApiErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** Throws the `ApiError` of a request that ended in `cause` instead of a response. */
export function throwConnectionError(cause: unknown): never {
  throw cause instanceof ProgressTimeoutError
    ? new ApiError(0, { code: 'timeout', message: 'That took too long. Check your signal and try again.' })
    : new ApiError(0, { code: 'network', message: 'Can’t reach Rackless. Check your signal and try again.' });
}

export const GENERIC_ERROR_MESSAGE = 'Something went wrong. Try again in a moment.';

/** Returns the text to show the user for `error`. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : GENERIC_ERROR_MESSAGE;
}
