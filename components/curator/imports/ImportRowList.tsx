import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardListRow } from '@/components/curator/lists/CardListRow';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { groupImportRows } from '@/lib/curator/imports/rowFilters';
import type { ImportResult } from '@/lib/curator/imports/types';
import { GUTTER, SPACING } from '@/lib/theme/tokens';
import { IgnoredColumnsNotice } from './IgnoredColumnsNotice';
import { ImportCounts } from './ImportCounts';
import { ImportRowItem } from './ImportRowItem';

/** Every row of a previewed file, of which there can be 20,000, under its counts and filters. */
export function ImportRowList({ fileName, result }: { fileName: string; result: ImportResult }) {
  const groups = useMemo(() => groupImportRows(result.rows), [result]);
  const [groupIndex, setGroupIndex] = useState(0);
  const rows = groups[groupIndex]?.rows ?? [];

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row.line)}
      // A new filter leaves the header where it is instead of following the rows that were on screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={2}>
            {fileName}
          </Text>
          <ImportCounts result={result} />
          {result.ignoredColumns.length > 0 && <IgnoredColumnsNotice columnNames={result.ignoredColumns} />}
          <Row wrap role="radiogroup" aria-label="Rows to show">
            {groups.map((group, index) => (
              <Chip
                key={group.label}
                role="radio"
                label={`${group.label} ${group.rows.length.toLocaleString('en-US')}`}
                isSelected={index === groupIndex}
                onPress={() => setGroupIndex(index)}
              />
            ))}
          </Row>
        </View>
      }
      renderItem={({ item, index }) => (
        <CardListRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <ImportRowItem row={item} />
        </CardListRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg, paddingHorizontal: GUTTER },
  header: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
