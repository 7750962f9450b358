import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/lib/theme/tokens';
import { getMaxFontScale, TYPOGRAPHY } from '@/lib/theme/typography';
import { createThemedStyles, useTheme } from '@/lib/theme/useTheme';
import { Field, type FieldProps } from './Field';

type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, style, onFocus, onBlur, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={getMaxFontScale('bodyLarge')}
        placeholderTextColor={colors.textMuted}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...TYPOGRAPHY.bodyLarge,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    color: colors.text,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
