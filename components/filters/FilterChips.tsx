import { useEffect, useRef, type ComponentProps } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { HOOKUP_TYPES, HOOKUPS } from '@/lib/catalog/hookups';
import { RESTROOM_LABEL } from '@/lib/filters/describeFilters';
import { toggleHookup, updateFilters, useFilterStore, type Filters } from '@/lib/filters/filterStore';
import { formatDistance, formatDistanceValue } from '@/lib/format/distance';
import { useUnits, type Units } from '@/lib/preferences/preferencesStore';

interface FilterChipsProps {
  onTrailLengthPress: () => void;
  onGuidePress: () => void;
}

type FilterChip = ComponentProps<typeof Chip> & { id: string };

function buildChips(filters: Filters, units: Units, onTrailLengthPress: () => void): FilterChip[] {
  const { hookups, minConnectedMiles, requiresPavedOrHard, requiresAccessibleRestroom } = filters;
  const hasMinLength = minConnectedMiles > 0;
  return [
    ...HOOKUP_TYPES.map((type) => ({
      id: type,
      label: type === 'none' ? HOOKUPS[type].label : HOOKUPS[type].shortLabel,
      'aria-label': HOOKUPS[type].label,
      icon: HOOKUPS[type].icon,
      iconColor: HOOKUPS[type].tone,
      isSelected: hookups.includes(type),
      onPress: () => updateFilters({ hookups: toggleHookup(hookups, type) }),
    })),
    {
      id: 'length',
      role: 'button',
      label: hasMinLength ? `${formatDistanceValue(minConnectedMiles, units)}+ ${units}` : 'Trail length',
      'aria-label': hasMinLength
        ? `Trail length, at least ${formatDistance(minConnectedMiles, units)}`
        : 'Trail length',
      icon: 'bicycle',
      isSelected: hasMinLength,
      onPress: onTrailLengthPress,
    },
    {
      id: 'surface',
      label: 'Paved or hard',
      icon: 'trail-sign-outline',
      isSelected: requiresPavedOrHard,
      onPress: () => updateFilters({ requiresPavedOrHard: !requiresPavedOrHard }),
    },
    {
      id: 'restroom',
      label: RESTROOM_LABEL,
      icon: 'wheelchair',
      isSelected: requiresAccessibleRestroom,
      onPress: () => updateFilters({ requiresAccessibleRestroom: !requiresAccessibleRestroom }),
    },
  ];
}

/** One chip per filter, active ones first. They apply at once, and the hookup chips double as the map's legend. */
export function FilterChips({ onTrailLengthPress, onGuidePress }: FilterChipsProps) {
  const filters = useFilterStore();
  const chips = buildChips(filters, useUnits(), onTrailLengthPress);
  const sortedChips = [...chips.filter((chip) => chip.isSelected), ...chips.filter((chip) => !chip.isSelected)];

  const rowRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  // A chip that became active has moved to the start of the row.
  useEffect(() => {
    rowRef.current?.scrollTo({ x: 0, animated: !isMotionReduced });
  }, [filters, isMotionReduced]);

  return (
    <ChipRow ref={rowRef}>
      {sortedChips.map(({ id, ...chip }) => (
        <Chip key={id} {...chip} />
      ))}
      <Chip role="button" label="Hookup guide" icon="help-circle-outline" onPress={onGuidePress} />
    </ChipRow>
  );
}
