import { useController } from 'react-hook-form';
import { SwitchRow } from '@/components/ui/SwitchRow';

/** A boolean field of the enclosing `FormProvider`. */
export function FormSwitchRow({ name, ...props }: { name: string; label: string; hint?: string }) {
  const { field } = useController({ name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}
