import { useFormContext, useWatch } from 'react-hook-form';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import type { TrailFormValues } from '@/lib/curator/trails/trailForm';
import { findDescribedLengths, parseLengthMiles } from '@/lib/curator/trails/trailLength';
import { useUnits } from '@/lib/preferences/preferencesStore';

const MAX_SUGGESTIONS = 3;

/** Offers the lengths that the description mentions, unless the length field already holds one of them. */
export function LengthSuggestions() {
  const units = useUnits();
  const { control, setValue } = useFormContext<TrailFormValues>();
  const [description, lengthText] = useWatch({ control, name: ['description', 'lengthMiles'] });
  const suggestions = findDescribedLengths(description, units);
  const isInUse = suggestions.some((text) => parseLengthMiles(text, units) === parseLengthMiles(lengthText, units));
  if (suggestions.length === 0 || isInUse) return null;

  return (
    <Row wrap>
      {suggestions.slice(0, MAX_SUGGESTIONS).map((text) => (
        <Chip
          key={text}
          role="button"
          icon="document-text-outline"
          iconColor="accent"
          label={`Use ${text} ${units} from the description`}
          onPress={() => setValue('lengthMiles', text, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </Row>
  );
}
