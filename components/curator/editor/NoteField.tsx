import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CountedTextField } from '@/components/ui/CountedTextField';
import { MAX_NOTE_LENGTH, type CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';

type NoteName = 'hookupNote' | 'rideAccessNote';

export function NoteField({ name, ...props }: { name: NoteName; label: string; placeholder: string }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<CampgroundFormValues, NoteName>({ name });
  return (
    <CountedTextField
      ref={ref}
      value={value}
      error={error?.message}
      characterLimit={MAX_NOTE_LENGTH}
      onChangeText={onChange}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 76 },
});
