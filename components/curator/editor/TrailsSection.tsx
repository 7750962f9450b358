import { format } from 'date-fns';
import { useController } from 'react-hook-form';
import { FormSwitchRow } from '@/components/curator/forms/FormSwitchRow';
import { TrailPickerField } from '@/components/curator/trails/TrailPickerField';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';
import { useFormCoordinates } from '@/lib/curator/location/formCoordinates';
import { joinDetails } from '@/lib/format/joinDetails';
import { NoteField } from './NoteField';

export function TrailsSection({ verifiedAt }: { verifiedAt?: string | null }) {
  const { field, fieldState } = useController<CampgroundFormValues, 'trailIds'>({ name: 'trailIds' });
  const coordinates = useFormCoordinates();
  const verificationHint = joinDetails(
    ['Riders can cycle straight onto the trail, no rack needed.', verifiedAt && `Checked ${format(verifiedAt, 'PP')}.`],
    ' ',
  );
  return (
    <Section title="Trails and ride access">
      <TrailPickerField trailIds={field.value} onChange={field.onChange} near={coordinates} />
      {fieldState.error?.message && <Notice tone="error" message={fieldState.error.message} />}
      <Card>
        <FormSwitchRow name="rideAccessVerified" label="Ride access verified" hint={verificationHint} />
      </Card>
      <NoteField
        name="rideAccessNote"
        label="How to reach the trail"
        placeholder="Example: gate behind site 14 opens onto the path"
      />
    </Section>
  );
}
