import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { NEARBY_CATEGORIES, type NearbyCategory } from '@/lib/nearby/categories';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

// The chips wrap in pairs, so they form one row of four or two rows of two.
const CATEGORY_PAIRS = [
  ['attraction', 'restaurant'],
  ['grocery', 'bike_shop'],
] as const;

interface CategoryChipsProps {
  value: NearbyCategory;
  onChange: (category: NearbyCategory) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const styles = useStyles();

  function renderChip(category: NearbyCategory) {
    const { label, icon } = NEARBY_CATEGORIES[category];
    const isSelected = category === value;
    const color = isSelected ? 'background' : 'text';
    return (
      <Touchable
        key={category}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(category)}
        style={[styles.chip, isSelected && styles.selected]}
      >
        <Icon name={icon} color={color} />
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Category" style={styles.group}>
      {CATEGORY_PAIRS.map((pair) => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map(renderChip)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pair: { flexDirection: 'row', flexGrow: 1, gap: SPACING.sm },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
