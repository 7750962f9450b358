import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/lib/theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Lets children move to a new line, which large text needs. */
  wrap?: boolean;
}

/** Lays out children horizontally, centered on the cross axis. */
export function Row({ gap = 'sm', wrap, style, ...props }: RowProps) {
  return <View style={[styles.row, { columnGap: SPACING[gap] }, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', rowGap: SPACING.xs },
});
