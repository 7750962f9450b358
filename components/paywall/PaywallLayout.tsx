import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '@/components/ui/ActionBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/navigation/goBack';
import { ILLUSTRATIONS } from '@/lib/theme/illustrations';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles, useTheme } from '@/lib/theme/useTheme';

// The scene takes the height that the title, benefits, offers and action bar leave at the default text size.
const CONTENT_HEIGHT = 600;
const MIN_SCENE_HEIGHT = MIN_TOUCH_SIZE + SPACING.lg;

interface PaywallLayoutProps {
  title: string;
  children: ReactNode;
  footer: ReactNode;
}

export function PaywallLayout({ title, children, footer }: PaywallLayoutProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const spareHeight = height - insets.top - CONTENT_HEIGHT * fontScale;
  const sceneHeight = Math.max(MIN_SCENE_HEIGHT, Math.min(spareHeight, width / 2));

  return (
    <View style={styles.screen}>
      <Image
        source={scheme === 'dark' ? ILLUSTRATIONS.night : ILLUSTRATIONS.lake}
        alt=""
        style={[styles.scene, { height: insets.top + sceneHeight + RADIUS.sheet }]}
      />
      <ScrollView
        bounces={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.scrollContent, { paddingTop: sceneHeight }]}
      >
        <View style={styles.panel}>
          <View style={styles.heading}>
            <Text variant="overline" color="accent">
              Rackless Premium
            </Text>
            <Text role="heading" variant="display">
              {title}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
      <IconButton
        icon="close"
        label="Close"
        variant="floating"
        onPress={goBack}
        style={[styles.close, { top: insets.top + SPACING.xs }]}
      />
      <ActionBar>{footer}</ActionBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  scene: { left: 0, position: 'absolute', right: 0, top: 0 },
  scrollContent: { flexGrow: 1 },
  panel: {
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    flexGrow: 1,
    gap: SPACING.lg,
    paddingBottom: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xl,
  },
  heading: { gap: 2 },
  close: { position: 'absolute', right: GUTTER },
}));
