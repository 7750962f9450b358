import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HookupGuideSheet } from '@/components/campground/HookupGuideSheet';
import { OfflineIndicator } from '@/components/offline/OfflineIndicator';
import { SearchButton } from '@/components/search/SearchButton';
import { Row } from '@/components/ui/Row';
import { setSectionOpen } from '@/lib/filters/sectionStore';
import { GUTTER, SPACING } from '@/lib/theme/tokens';
import { FilterChips } from './FilterChips';
import { FiltersButton } from './FiltersButton';
import { FiltersSheet } from './FiltersSheet';

/** The top of the Map and List tabs: search, the Filters button and the filter chips. */
export function BrowseHeader({ isFloating = false }: { isFloating?: boolean }) {
  const [isFiltersOpen, setIsFiltersOpen] = useState(false);
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  function openTrailFilters() {
    setSectionOpen('trails', true);
    setIsFiltersOpen(true);
  }

  return (
    <View style={styles.header}>
      <Row style={styles.searchRow}>
        <SearchButton isFloating={isFloating} />
        <FiltersButton isFloating={isFloating} onPress={() => setIsFiltersOpen(true)} />
      </Row>
      <FilterChips onTrailLengthPress={openTrailFilters} onGuidePress={() => setIsGuideOpen(true)} />
      <OfflineIndicator />
      <FiltersSheet isOpen={isFiltersOpen} onClose={() => setIsFiltersOpen(false)} />
      <HookupGuideSheet isOpen={isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingBottom: SPACING.xs, paddingTop: SPACING.sm, pointerEvents: 'box-none' },
  searchRow: { paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
});
