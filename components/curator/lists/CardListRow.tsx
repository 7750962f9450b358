import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

interface CardListRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `Card`. */
export function CardListRow({ isFirst, isLast, children }: CardListRowProps) {
  const styles = useStyles();
  return <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface, borderColor: colors.border, borderTopWidth: 0, borderWidth: 1 },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
