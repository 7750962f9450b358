import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '@/components/ui/TextField';

type FormTextFieldProps = Omit<ComponentProps<typeof TextField>, 'value' | 'error' | 'onBlur' | 'ref'> & {
  name: string;
};

/** A text field of the enclosing `FormProvider`. `onChangeText`, when given, replaces the default update. */
export function FormTextField({ name, ...props }: FormTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  return (
    <TextField ref={ref} value={value} error={error?.message} onChangeText={onChange} onBlur={onBlur} {...props} />
  );
}
