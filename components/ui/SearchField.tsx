import { useState } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/lib/theme/tokens';
import { getMaxFontScale, TYPOGRAPHY } from '@/lib/theme/typography';
import { createThemedStyles, useTheme } from '@/lib/theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the field's accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={getMaxFontScale('bodyLarge')}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="textMuted" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    flexDirection: 'row',
    minHeight: CONTROL_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  focused: { borderColor: colors.accent },
  input: { ...TYPOGRAPHY.bodyLarge, alignSelf: 'stretch', color: colors.text, flex: 1, minWidth: 0, padding: 10 },
}));
