import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/theme/tokens';
import { Text } from './Text';
import { TextField } from './TextField';

type CountedTextFieldProps = ComponentProps<typeof TextField> & { value: string; characterLimit: number };

/** A multiline field with a character count. It accepts text past the limit, so that a paste is never cut off. */
export function CountedTextField({ characterLimit, ...props }: CountedTextFieldProps) {
  // The schemas count code points, after trimming.
  const characterCount = [...props.value.trim()].length;
  return (
    <View style={styles.field}>
      <TextField multiline style={styles.input} {...props} />
      <Text variant="caption" color={characterCount > characterLimit ? 'error' : 'textMuted'} align="right">
        {characterCount.toLocaleString('en-US')} / {characterLimit.toLocaleString('en-US')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: { maxHeight: 220, minHeight: 132 },
});
