import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ImportRow } from '@/lib/curator/imports/types';
import { joinDetails } from '@/lib/format/joinDetails';
import { SPACING } from '@/lib/theme/tokens';

const STATUS_BADGES = {
  new: { label: 'New', tone: 'success' },
  duplicate: { label: 'Duplicate', tone: 'neutral' },
  invalid: { label: 'Invalid', tone: 'error' },
} as const;

export function ImportRowItem({ row }: { row: ImportRow }) {
  return (
    <View accessible style={styles.row}>
      <Row>
        <Text variant="headline" color={row.name ? 'text' : 'textMuted'} numberOfLines={2} style={styles.text}>
          {row.name || 'No name'}
        </Text>
        <Badge {...STATUS_BADGES[row.status]} />
      </Row>
      <Text variant="caption" color={row.status === 'invalid' ? 'error' : 'textMuted'}>
        {joinDetails([`Line ${row.line.toLocaleString('en-US')}`, row.cause])}
      </Text>
      {row.warnings.map((warning, index) => (
        <Row key={index} gap="xs">
          <Icon name="warning" size={13} color="warning" />
          <Text variant="caption" color="warning" style={styles.text}>
            {warning}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
