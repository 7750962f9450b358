import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError } from '@/components/ui/LoadError';
import { Notice } from '@/components/ui/Notice';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { getErrorMessage } from '@/lib/api/ApiError';
import { GUTTER, SPACING } from '@/lib/theme/tokens';
import { CardListRow } from './CardListRow';

interface PagedListProps<Item> {
  /** A plural noun, as in "Couldn’t load campgrounds". */
  itemsName: string;
  query: UseInfiniteQueryResult<unknown>;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  emptyState: ComponentProps<typeof EmptyState>;
}

const ROW_HEIGHT = 64;

/** The rows of an infinite query in one card, with its loading, empty and error states and pull-to-refresh. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { itemsName, query, items, renderRow, emptyState } = props;
  const [isRefreshing, setIsRefreshing] = useState(false);
  // A write between two page requests shifts the offsets, so a row can arrive twice.
  const rows = [...new Map(items.map((item) => [item.id, item])).values()];

  function refreshRows() {
    setIsRefreshing(true);
    void query.refetch().then(() => setIsRefreshing(false));
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  if (rows.length === 0) {
    return (
      <ScreenScrollView>
        {query.isPending || query.isPlaceholderData ? (
          <Skeleton label={`Loading ${itemsName}`} height={ROW_HEIGHT} count={6} />
        ) : query.isError ? (
          <LoadError title={`Couldn’t load ${itemsName}`} error={query.error} onRetry={query.refetch} />
        ) : (
          <EmptyState {...emptyState} />
        )}
      </ScreenScrollView>
    );
  }

  const retry = () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return (
    <>
      {query.isError && (
        <View style={styles.notice}>
          <Notice tone="error" message={getErrorMessage(query.error)} action={{ label: 'Try again', onPress: retry }} />
        </View>
      )}
      <FlashList
        data={rows}
        keyExtractor={(item) => item.id}
        // An edited row moves to the top, where it must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshing={isRefreshing}
        onRefresh={refreshRows}
        onEndReached={loadNextPage}
        renderItem={({ item, index }) => (
          <CardListRow isFirst={index === 0} isLast={index === rows.length - 1}>
            {renderRow(item)}
          </CardListRow>
        )}
        ListFooterComponent={
          query.isFetchingNextPage ? <Skeleton label={`Loading more ${itemsName}`} height={ROW_HEIGHT} /> : null
        }
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  notice: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
