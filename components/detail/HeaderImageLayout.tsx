import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { FadingTitleBar, TITLE_BAR_HEIGHT } from './FadingTitleBar';

/** The height of the image between the status bar and the sheet, as a fraction of the screen's width. */
const IMAGE_HEIGHT_RATIO = 0.59;

interface HeaderImageLayoutProps {
  title: string;
  image: ReactNode;
  /** Floating buttons at the trailing edge of the title bar. */
  actions: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls on a sheet below a full-width image, which gives way to a title bar. */
export function HeaderImageLayout({ title, image, actions, footer, children }: HeaderImageLayoutProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const sheetTop = top + Math.round(useWindowDimensions().width * IMAGE_HEIGHT_RATIO);
  const imageHeight = sheetTop + RADIUS.sheet;

  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  // Overscroll stretches the image instead of revealing the background above it.
  const stretchStyle = useAnimatedStyle(() => {
    const overscroll = Math.max(0, -scrollY.get());
    return { transform: [{ translateY: -overscroll / 2 }, { scale: 1 + overscroll / imageHeight }] };
  });

  return (
    <View style={styles.screen}>
      <FadingTitleBar title={title} scrollY={scrollY} opaqueOffset={sheetTop - top - TITLE_BAR_HEIGHT}>
        {actions}
      </FadingTitleBar>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <Animated.View style={[styles.image, { height: imageHeight }, stretchStyle]}>{image}</Animated.View>
        <View style={styles.sheet}>{children}</View>
      </Animated.ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  image: { backgroundColor: colors.surfaceMuted },
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    gap: SPACING.xl,
    marginTop: -RADIUS.sheet,
    paddingBottom: SPACING.xl,
    paddingHorizontal: GUTTER,
    paddingTop: 20,
  },
}));
