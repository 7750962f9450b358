import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

interface OptionGridProps<Value> {
  label: string;
  options: { label: string; accessibilityLabel?: string; value: Value; isSelected: boolean }[];
  columnCount: number;
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
}

// The columns have a fixed width, so their labels cannot grow as far as body text.
const MAX_FONT_SCALE = 1.25;
const CELL_PADDING = 2;

/** Short options in equal columns, each one tap away. */
export function OptionGrid<Value>({ label, options, columnCount, isMultiple, onSelect }: OptionGridProps<Value>) {
  const styles = useStyles();
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={option.isSelected}
          onPress={() => onSelect(option.value)}
          style={[styles.touchArea, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
        >
          <View style={[styles.cell, option.isSelected && styles.selected]}>
            <Text
              variant="captionStrong"
              color={option.isSelected ? 'background' : 'text'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  touchArea: { minHeight: MIN_TOUCH_SIZE, padding: CELL_PADDING },
  cell: { backgroundColor: colors.surfaceMuted, borderRadius: RADIUS.field, flexGrow: 1, justifyContent: 'center' },
  selected: { backgroundColor: colors.text },
}));
