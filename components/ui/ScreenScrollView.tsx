import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '@/lib/theme/tokens';

// Leaves room for an action bar and a field's error between the focused field and the keyboard.
const KEYBOARD_OFFSET = 112;

/** The scrolling body of a screen or form: gutters, space between sections, and the focused field kept in view. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ComponentProps<typeof KeyboardAwareScrollView>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
