import type { FieldErrors } from 'react-hook-form';
import { ApiError, getErrorMessage } from './ApiError';

/** Returns the message to show beside a submit button, where the keyboard may hide the invalid field. */
export function getSubmitErrorMessage(requestError: unknown, formErrors: FieldErrors): string | undefined {
  if (Object.keys(formErrors).length > 0) return 'Check the marked fields.';
  if (!requestError) return undefined;
  const [fieldError] = requestError instanceof ApiError ? Object.values(requestError.fieldErrors) : [];
  return fieldError ?? getErrorMessage(requestError);
}
