import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@/lib/format/joinDetails';
import type { ColorName } from '@/lib/theme/colors';
import { CONTROL_HEIGHT, SPACING } from '@/lib/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleVariant?: 'bodyLarge' | 'headline';
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Wraps below the title when both do not fit on one line. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one option of a set. */
  selection?: { role: 'radio' | 'checkbox'; isChecked: boolean };
  'aria-label'?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, titleVariant = 'bodyLarge', titleColor, leading, trailing, onPress, selection } = props;
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant={titleVariant} color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      aria-label={props['aria-label'] ?? joinDetails([title, subtitle], ', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { alignItems: 'center', flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  labels: { flexBasis: '30%', flexGrow: 1, gap: 2 },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, maxWidth: '100%' },
});
