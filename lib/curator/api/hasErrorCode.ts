import { ApiError } from '@/lib/api/ApiError';

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
