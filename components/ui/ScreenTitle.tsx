import { StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '@/lib/theme/tokens';
import { Text } from './Text';

/** The large title of a tab. */
export function ScreenTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="display" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: SPACING.xs, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
});
