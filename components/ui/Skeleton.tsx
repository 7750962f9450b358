import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface SkeletonProps {
  /** Names what is loading, for screen readers. */
  label: string;
  height: number;
  /** The number of stacked blocks. */
  count?: number;
}

export function Skeleton({ label, height, count = 1 }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const blockStyle = { backgroundColor: colors.border, borderRadius: RADIUS.card, height };

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[{ gap: SPACING.md }, pulseStyle]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={blockStyle} />
      ))}
    </Animated.View>
  );
}
