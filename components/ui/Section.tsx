import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/theme/tokens';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** `overline` is the small label above a group of settings or results. */
  titleVariant?: 'title' | 'overline';
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, titleVariant = 'title', action, children }: SectionProps) {
  const isOverline = titleVariant === 'overline';
  return (
    <View style={{ gap: isOverline ? SPACING.sm : SPACING.md }}>
      <View style={styles.header}>
        <Text role="heading" variant={titleVariant} color={isOverline ? 'textMuted' : 'text'} style={styles.title}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
  // The action keeps its touch height without making the header taller than its title.
  action: { marginVertical: -SPACING.sm },
});
