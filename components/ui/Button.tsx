import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles, useTheme } from '@/lib/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  destructive: 'error',
  text: 'accent',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = 'primary', icon, isLoading, disabled, style, ...props }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={variant === 'text' ? 'bodyStrong' : 'headline'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  tinted: { backgroundColor: colors.accentTint },
  destructive: { backgroundColor: colors.errorTint },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: 0 },
}));
