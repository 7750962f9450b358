import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/lib/api/ApiError';
import { showWriteError } from '@/lib/curator/api/useCuratorMutation';

type ErrorTarget<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/** Shows the server's `fieldErrors` on the fields of `form` and focuses the first. Returns whether there were any. */
export function applyFieldErrors<Values extends FieldValues>(error: unknown, form: ErrorTarget<Values>): boolean {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(
    ([name]) => name in form.getValues(),
  );
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return fieldErrors.length > 0;
}

/** Shows `error` on the fields of `form` that it names, or else as a toast. */
export function showSubmitError<Values extends FieldValues>(error: unknown, form: ErrorTarget<Values>): void {
  if (!applyFieldErrors(error, form)) showWriteError(error);
}
