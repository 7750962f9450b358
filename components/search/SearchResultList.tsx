import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/format/count';
import type { SearchResult } from '@/lib/search/searchResults';
import type { SearchTargetOpener } from '@/lib/search/useOpenSearchTarget';
import { SPACING } from '@/lib/theme/tokens';
import { SearchResultRow } from './SearchResultRow';

const COLLAPSED_ROW_COUNT = 3;

interface SearchResultListProps {
  results: SearchResult[];
  opener: SearchTargetOpener;
  query?: string;
  /** Collapses a long list behind "Show 9 more <noun>s", which keeps the next group above the keyboard. */
  collapsedNoun?: string;
}

export function SearchResultList({ results, opener, query = '', collapsedNoun }: SearchResultListProps) {
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  const hiddenCount = results.length - COLLAPSED_ROW_COUNT;
  // The button takes the space of one row, so it never hides just one.
  const isCollapsed = collapsedNoun !== undefined && hiddenCount > 1 && expandedQuery !== query;
  return (
    <View style={styles.list}>
      {(isCollapsed ? results.slice(0, COLLAPSED_ROW_COUNT) : results).map((result) => (
        <SearchResultRow
          key={result.target.id}
          result={result}
          query={query}
          isLoading={opener.syncingId === result.target.id}
          onPress={() => opener.openTarget(result.target)}
        />
      ))}
      {isCollapsed && (
        <Button
          variant="text"
          label={`Show ${formatCount(hiddenCount, `more ${collapsedNoun}`)}`}
          onPress={() => setExpandedQuery(query)}
          style={styles.showMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -SPACING.sm, marginTop: -SPACING.xs },
  // Aligns the label with the titles of the rows.
  showMore: { alignSelf: 'flex-start', marginLeft: 52 },
});
