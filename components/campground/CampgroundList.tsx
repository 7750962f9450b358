import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { sortByDistance, sortByName } from '@/lib/catalog/sortEntries';
import type { CatalogEntry } from '@/lib/catalog/types';
import { useBrowseMessage } from '@/lib/catalog/useBrowseMessage';
import { useCatalogRefresh } from '@/lib/catalog/useCatalogRefresh';
import { useFilterStore } from '@/lib/filters/filterStore';
import { useFilteredEntries } from '@/lib/filters/useFilteredEntries';
import { formatCount } from '@/lib/format/count';
import { useLocationPermissionStore } from '@/lib/location/locationStore';
import { calculateDistanceMiles, toLngLat } from '@/lib/map/geometry';
import { useSettledCamera } from '@/lib/map/mapStore';
import { GUTTER, SPACING } from '@/lib/theme/tokens';
import { CampgroundCard } from './CampgroundCard';

/** The filtered campgrounds, nearest to the map center first, or alphabetical when location is denied. */
export function CampgroundList() {
  const currentEntries = useFilteredEntries();
  // Deferred, so that this list never delays the map, which changes the same state.
  const entries = useDeferredValue(currentEntries);
  const filters = useFilterStore();
  const center = useDeferredValue(useSettledCamera().center);
  const origin = useLocationPermissionStore((state) => state.isDenied) ? null : center;
  const sortedEntries = useMemo(
    () => (origin ? sortByDistance(entries, origin) : sortByName(entries)),
    [entries, origin],
  );
  const message = useBrowseMessage(currentEntries.length);
  const refresh = useCatalogRefresh();

  const listRef = useRef<FlashListRef<CatalogEntry>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [origin, filters]);

  const renderCard = useCallback(
    ({ item }: { item: CatalogEntry }) => (
      <View style={styles.item}>
        <CampgroundCard
          entry={item}
          milesFromCenter={origin ? calculateDistanceMiles(origin, toLngLat(item.campground)) : undefined}
        />
      </View>
    ),
    [origin],
  );

  if (message) {
    return (
      <ScreenScrollView>
        {message.icon ? <EmptyState {...message} /> : <Skeleton label={message.title} height={112} count={5} />}
      </ScreenScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={sortedEntries}
      keyExtractor={(entry) => entry.campground.id}
      // A new order starts at the top instead of following the rows that were on screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Row wrap style={styles.header}>
          <Text role="heading" variant="title">
            {formatCount(entries.length, 'campground')}
          </Text>
          <Text variant="caption" color="textMuted">
            {origin ? 'Nearest to map center' : 'A to Z'}
          </Text>
        </Row>
      }
      renderItem={renderCard}
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm, paddingHorizontal: GUTTER },
  header: { justifyContent: 'space-between', paddingBottom: SPACING.sm, paddingTop: SPACING.xs },
  item: { paddingBottom: 10 },
});
