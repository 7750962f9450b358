import { useWatch } from 'react-hook-form';
import { FormSegmentedControl } from '@/components/curator/forms/FormSegmentedControl';
import { FormTextField } from '@/components/curator/forms/FormTextField';
import { Section } from '@/components/ui/Section';
import { HOOKUP_TYPES, HOOKUPS } from '@/lib/catalog/hookups';
import type { CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';

const HOOKUP_OPTIONS = HOOKUP_TYPES.map((value) => ({ value, label: HOOKUPS[value].shortLabel }));

export function BasicsSection() {
  const hookup = useWatch<CampgroundFormValues, 'hookup'>({ name: 'hookup' });
  return (
    <Section title="Basics">
      <FormTextField name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <FormSegmentedControl
        name="hookup"
        label="Hookups"
        hint={hookup ? `${HOOKUPS[hookup].summary}.` : 'Choose the best type that any site offers.'}
        options={HOOKUP_OPTIONS}
      />
    </Section>
  );
}
