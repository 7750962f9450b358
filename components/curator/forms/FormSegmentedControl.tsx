import { useController } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

interface FormSegmentedControlProps {
  name: string;
  label: string;
  hint?: string;
  options: readonly { value: string; label: string }[];
}

/** A single choice in the enclosing `FormProvider`. A null value selects no option. */
export function FormSegmentedControl({ name, label, hint, options }: FormSegmentedControlProps) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
