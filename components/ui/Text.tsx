import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
