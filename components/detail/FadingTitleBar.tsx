import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/navigation/goBack';
import { GUTTER, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

export const TITLE_BAR_HEIGHT = 60;
const FADE_DISTANCE = 56;

interface FadingTitleBarProps {
  title: string;
  scrollY: SharedValue<number>;
  /** The scroll offset at which the background is opaque, and from which the title fades in. */
  opaqueOffset: number;
  children: ReactNode;
}

export function FadingTitleBar({ title, scrollY, opaqueOffset, children }: FadingTitleBarProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const backgroundStyle = useFadeInStyle(scrollY, opaqueOffset - FADE_DISTANCE);
  const titleStyle = useFadeInStyle(scrollY, opaqueOffset);

  return (
    <View style={[styles.bar, { height: top + TITLE_BAR_HEIGHT, paddingTop: top }]}>
      <Animated.View style={[styles.background, backgroundStyle]} />
      <IconButton icon="chevron-back" label="Back" variant="floating" onPress={goBack} />
      {/* The screen's own heading has the same text. */}
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </Animated.View>
      {children}
    </View>
  );
}

function useFadeInStyle(scrollY: SharedValue<number>, startOffset: number) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [startOffset, startOffset + FADE_DISTANCE], [0, 1], 'clamp'),
  }));
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    left: 0,
    paddingHorizontal: GUTTER,
    position: 'absolute',
    right: 0,
    top: 0,
    zIndex: 1,
  },
  background: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.background,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
}));
