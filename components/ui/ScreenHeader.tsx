import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/lib/navigation/goBack';
import { CONTROL_HEIGHT, SPACING } from '@/lib/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
  onBack?: () => void;
}

/** The title bar of a pushed screen. */
export function ScreenHeader({ title, action, onBack = goBack }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      </View>
      <Text
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.xs },
  // Equal sides keep the title centered.
  side: { minWidth: 68 },
  action: { alignItems: 'flex-end', paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  title: { flex: 1 },
});
