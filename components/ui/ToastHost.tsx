import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastOptions } from '@/lib/feedback/toast';
import { CONTROL_HEIGHT, FLOATING_SHADOW, GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 80;

function ToastNotice({ text1, isVisible, hide, props: { tone, action } }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  // The library keeps a hidden toast mounted off screen, where a screen reader would still reach it.
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      {tone === 'error' && <Icon name="alert-circle" color="background" />}
      <Text variant="support" color="background" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="accentTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = { notice: (params: ToastConfigParams<ToastOptions>) => <ToastNotice {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignItems: 'center',
    alignSelf: 'stretch',
    backgroundColor: colors.text,
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.sm },
}));
