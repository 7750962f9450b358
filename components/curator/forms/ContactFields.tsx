import { FormTextField } from './FormTextField';

/** The `phone` and `website` fields of the enclosing `FormProvider`. */
export function ContactFields() {
  return (
    <>
      <FormTextField name="phone" label="Phone" inputMode="tel" autoComplete="off" />
      <FormTextField name="website" label="Website" inputMode="url" autoCapitalize="none" autoCorrect={false} />
    </>
  );
}
