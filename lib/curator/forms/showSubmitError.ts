import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/lib/api/ApiError';
import { showWriteError } from '@/lib/curator/api/useCuratorMutation';

/** Shows the server's `fieldErrors` on the fields of `form` and focuses the first. Any other error becomes a toast. */
export function showSubmitError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(
    ([name]) => name in form.getValues(),
  );
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length === 0) showWriteError(error);
}
