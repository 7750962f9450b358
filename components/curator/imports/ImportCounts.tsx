import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ImportResult } from '@/lib/curator/imports/types';

export function ImportCounts({ result }: { result: ImportResult }) {
  const counts = [
    { label: 'New', count: result.newCount, color: 'success' },
    { label: 'Duplicate', count: result.duplicateCount, color: 'text' },
    { label: 'Invalid', count: result.invalidCount, color: 'error' },
  ] as const;
  return (
    <Card>
      <Row wrap>
        {counts.map(({ label, count, color }) => (
          <View key={label} accessible style={styles.count}>
            <Text variant="figure" color={count > 0 ? color : 'textMuted'}>
              {count.toLocaleString('en-US')}
            </Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'center', flexGrow: 1 },
});
