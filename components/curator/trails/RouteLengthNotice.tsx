import { useFormContext, useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui/Notice';
import type { TrailFormValues } from '@/lib/curator/trails/trailForm';
import { formatLengthInput } from '@/lib/curator/trails/trailLength';
import { useUnits } from '@/lib/preferences/preferencesStore';

/** Offers the measured length of an uploaded route for the length field. */
export function RouteLengthNotice({ routeLengthMiles }: { routeLengthMiles: number }) {
  const units = useUnits();
  const { control, setValue } = useFormContext<TrailFormValues>();
  const text = formatLengthInput(routeLengthMiles, units);

  if (useWatch({ control, name: 'lengthMiles' }) === text) {
    return (
      <Notice tone="success" icon="checkmark-circle" message={`The length matches the route: ${text} ${units}.`} />
    );
  }
  const onPress = () => setValue('lengthMiles', text, { shouldDirty: true, shouldValidate: true });
  return <Notice message={`The route is ${text} ${units}.`} action={{ label: 'Use as length', onPress }} />;
}
