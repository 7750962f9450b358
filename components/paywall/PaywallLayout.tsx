import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '@/components/ui/ActionBar';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/navigation/goBack';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles, useTheme } from '@/lib/theme/useTheme';
import { useSceneHeight } from './useSceneHeight';

const SCENE_ASPECT_RATIO = 3 / 2;

interface PaywallLayoutProps {
  title: string;
  children: ReactNode;
  footer: ReactNode;
}

export function PaywallLayout({ title, children, footer }: PaywallLayoutProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { sceneHeight } = useSceneHeight();

  return (
    <View style={styles.screen}>
      <Illustration
        name={scheme === 'dark' ? 'night' : 'lake'}
        style={[
          styles.scene,
          { height: Math.max(width / SCENE_ASPECT_RATIO, insets.top + sceneHeight + RADIUS.sheet) },
        ]}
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
  scene: { position: 'absolute', top: 0, width: '100%' },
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
