import { FieldRow } from '@/components/curator/forms/FieldRow';
import { FormTextField } from '@/components/curator/forms/FormTextField';
import { Section } from '@/components/ui/Section';
import { CoordinateField } from './CoordinateField';
import { CoordinateSourceButtons } from './CoordinateSourceButtons';
import { LocationHints } from './LocationHints';
import { LocationMap } from './LocationMap';

export function LocationSection({ campgroundId }: { campgroundId: string }) {
  return (
    <Section title="Location">
      <LocationMap />
      <CoordinateSourceButtons />
      <FieldRow>
        <CoordinateField name="lat" label="Latitude" />
        <CoordinateField name="lon" label="Longitude" />
      </FieldRow>
      <LocationHints campgroundId={campgroundId} />
      <FormTextField name="town" label="Town" autoCapitalize="words" />
      <FieldRow>
        <FormTextField
          name="region"
          label="State"
          placeholder="or province"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField name="country" label="Country" autoCapitalize="characters" autoCorrect={false} />
      </FieldRow>
    </Section>
  );
}
