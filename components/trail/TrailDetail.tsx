import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CampgroundCard } from '@/components/campground/CampgroundCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import type { Trail } from '@/lib/catalog/types';
import { GUTTER, SPACING } from '@/lib/theme/tokens';
import { buildTrailOverview } from '@/lib/trails/buildTrailOverview';
import { TrailSections } from './TrailSections';

/** A trail, followed by the campgrounds along it. A long trail can have hundreds, so they are virtualized. */
export function TrailDetail({ trail }: { trail: Trail }) {
  const { bottom } = useSafeAreaInsets();
  const catalogIndex = useCatalogIndex();
  const overview = useMemo(() => buildTrailOverview(trail, catalogIndex), [trail, catalogIndex]);

  return (
    <Screen>
      <ScreenHeader title="Trail" />
      <FlashList
        data={overview.entries}
        keyExtractor={(entry) => entry.campground.id}
        // The header's height changes when its premium content arrives.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom + SPACING.lg, paddingHorizontal: GUTTER }}
        ListHeaderComponent={<TrailSections trail={trail} overview={overview} />}
        ListEmptyComponent={<Notice message="No listed campground opens directly onto this trail yet." />}
        renderItem={({ item }) => <CampgroundCard entry={item} style={styles.card} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
});
