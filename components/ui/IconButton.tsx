import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` sits above a map or a photo. */
  variant?: 'plain' | 'muted' | 'floating';
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, variant = 'plain', color, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  floating: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, boxShadow: FLOATING_SHADOW },
}));
