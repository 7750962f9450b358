import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { CampgroundCard } from '@/components/campground/CampgroundCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useBookmarkedEntries } from '@/lib/bookmarks/useSavedEntry';
import { useCatalogRefresh } from '@/lib/catalog/useCatalogRefresh';
import { useIsOnline } from '@/lib/network/connectivity';
import { GUTTER, SPACING } from '@/lib/theme/tokens';

export function BookmarkList() {
  const savedEntries = useBookmarkedEntries();
  const isOnline = useIsOnline();
  const refresh = useCatalogRefresh();

  if (savedEntries.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration="alpine"
          title="Nothing saved yet"
          message="Tap the bookmark on any campground to save it."
          action={{ label: 'Explore the map', onPress: () => router.navigate('/') }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <FlashList
      data={savedEntries}
      keyExtractor={({ entry }) => entry.campground.id}
      // A new bookmark appears at the top, where following the visible rows would hide it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        isOnline ? null : (
          <View style={styles.item}>
            <Notice icon="cloud-offline-outline" message="You’re offline. Your bookmarks still open." />
          </View>
        )
      }
      renderItem={({ item }) => (
        <View style={styles.item}>
          <CampgroundCard {...item} />
        </View>
      )}
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  item: { paddingBottom: 10 },
});
