import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Makes `latestValues` the form's saved state, and keeps each field that the curator changed from `baselineValues`.
 * The baseline defaults to the previous saved state.
 */
export function rebaseForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'formState' | 'getValues' | 'reset'>,
  latestValues: Values,
  baselineValues: FieldValues = form.formState.defaultValues ?? {},
): void {
  const editedFields = Object.entries(form.getValues()).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baselineValues[name]),
  );
  form.reset(latestValues, { keepFieldsRef: true });
  form.reset(
    { ...latestValues, ...Object.fromEntries(editedFields) },
    { keepDefaultValues: true, keepFieldsRef: true },
  );
}
