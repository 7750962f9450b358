import { FormSegmentedControl } from '@/components/curator/forms/FormSegmentedControl';
import { FormTextField } from '@/components/curator/forms/FormTextField';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { SURFACE_LABELS } from '@/lib/trails/surfaces';

// Two labels are shortened, so that the four options fit on one line.
const SURFACE_OPTIONS = Object.entries({ ...SURFACE_LABELS, hard: 'Hard', mixed: 'Mixed' }).map(([value, label]) => ({
  value,
  label,
}));

export function LengthField({ hint }: { hint?: string }) {
  const label = useUnits() === 'km' ? 'Length in kilometers' : 'Length in miles';
  return <FormTextField name="lengthMiles" label={label} hint={hint} inputMode="decimal" />;
}

export function SurfaceField() {
  return <FormSegmentedControl name="surface" label="Surface" options={SURFACE_OPTIONS} />;
}
