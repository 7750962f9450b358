import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="supportStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
  touchArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    borderColor: 'transparent',
    borderRadius: RADIUS.field - 3,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  selected: {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.border,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)',
  },
}));
