import { View } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `checkbox` toggles, `radio` is one of an exclusive set, and `button` opens something. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  iconColor?: ColorName;
  'aria-label'?: string;
}

export function Chip({ label, isSelected = false, role = 'checkbox', icon, iconColor, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchArea}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? 'background' : iconColor} />}
        <Text variant="supportStrong" color={isSelected ? 'background' : 'text'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));
