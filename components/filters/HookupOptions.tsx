import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HOOKUP_TYPES, HOOKUPS, type Hookup } from '@/lib/catalog/hookups';
import { toggleHookup } from '@/lib/filters/filterStore';
import { TONES } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles, useTheme } from '@/lib/theme/useTheme';

// The three cards share one row, and a larger scale would break "Partial" in two.
const MAX_FONT_SCALE = 1.5;

export function HookupOptions({ value, onChange }: { value: Hookup[]; onChange: (value: Hookup[]) => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.options}>
      {HOOKUP_TYPES.map((type) => {
        const { label, shortLabel, summary, icon, tone } = HOOKUPS[type];
        const isSelected = value.includes(type);
        const selectedStyle = { backgroundColor: colors[TONES[tone].background], borderColor: colors[tone] };
        return (
          <Touchable
            key={type}
            role="checkbox"
            aria-label={`${label}, ${summary}`}
            aria-checked={isSelected}
            onPress={() => onChange(toggleHookup(value, type))}
            style={[styles.option, isSelected && selectedStyle]}
          >
            <Row style={styles.icons}>
              <Icon name={icon} color={tone} />
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={18}
                color={isSelected ? tone : 'borderStrong'}
              />
            </Row>
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {shortLabel}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {summary}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: { borderColor: colors.border, borderRadius: RADIUS.button, borderWidth: 1.5, flex: 1, padding: 10 },
  icons: { height: 22, justifyContent: 'space-between', marginBottom: SPACING.xs },
}));
