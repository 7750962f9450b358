import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import type { CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';
import { useSetFormCoordinates } from '@/lib/curator/location/formCoordinates';
import { parseCoordinatePair } from '@/lib/curator/location/parseCoordinatePair';

// The numeric keypads of iOS have no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A latitude or a longitude. A pair of coordinates in either field fills both. */
export function CoordinateField({ name, label }: { name: 'lat' | 'lon'; label: string }) {
  const setCoordinates = useSetFormCoordinates();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<CampgroundFormValues, 'lat' | 'lon'>({ name, rules: { deps: name === 'lon' ? 'lat' : undefined } });

  function handleChangeText(text: string) {
    // A pair that is being typed is split on blur, since it parses before its longitude is complete.
    const isPasted = Math.abs(text.length - value.length) > 1;
    const coordinates = isPasted && parseCoordinatePair(text);
    if (coordinates) setCoordinates(coordinates);
    else onChange(text);
  }

  function handleBlur() {
    const coordinates = parseCoordinatePair(value);
    if (coordinates) setCoordinates(coordinates);
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      error={error?.message}
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
}
