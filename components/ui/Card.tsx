import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { Divider } from './Divider';

interface CardProps {
  children: ReactNode;
  /** `rows` draws a divider between children and has no padding. */
  layout?: 'padded' | 'rows';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, layout = 'padded', style }: CardProps) {
  const styles = useStyles();
  if (layout === 'padded') return <View style={[styles.card, styles.padded, style]}>{children}</View>;

  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}));
