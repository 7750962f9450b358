import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { CAMPGROUND_STATES, STATE_BADGES, type CampgroundState } from '@/lib/curator/campgrounds/states';
import { joinDetails } from '@/lib/format/joinDetails';

interface StateFilterProps {
  /** Undefined selects every state. */
  selectedState?: CampgroundState;
  counts?: Record<CampgroundState, number>;
  onChange: (state?: CampgroundState) => void;
}

export function StateFilter({ selectedState, counts, onChange }: StateFilterProps) {
  const options = [
    { state: undefined, label: 'All', count: counts && Object.values(counts).reduce((sum, count) => sum + count) },
    ...CAMPGROUND_STATES.map((state) => ({ state, label: STATE_BADGES[state].label, count: counts?.[state] })),
  ];
  return (
    <ChipRow>
      {options.map(({ state, label, count }) => (
        <Chip
          key={label}
          role="radio"
          label={joinDetails([label, count?.toLocaleString('en-US')], ' ')}
          isSelected={state === selectedState}
          onPress={() => onChange(state)}
        />
      ))}
    </ChipRow>
  );
}
