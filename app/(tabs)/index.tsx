import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrowseHeader } from '@/components/filters/BrowseHeader';
import { CampgroundMap } from '@/components/map/CampgroundMap';
import { MapFooter } from '@/components/map/MapFooter';
import { useFilteredEntries } from '@/lib/filters/useFilteredEntries';
import { selectCampground, useMapStore } from '@/lib/map/mapStore';
import { useLayoutSize } from '@/lib/map/useLayoutSize';
import { useHardwareBack } from '@/lib/navigation/useHardwareBack';
import { GUTTER } from '@/lib/theme/tokens';

// Keeps a pin's whole circle clear of the header and the footer.
const PIN_MARGIN = 32;

export default function MapScreen() {
  const insets = useSafeAreaInsets();
  const entries = useFilteredEntries();
  const [size, handleLayout] = useLayoutSize();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const hasSelection = useMapStore((state) => state.selectedCampgroundId !== null);
  useHardwareBack(useIsFocused() && hasSelection, () => selectCampground(null));

  const top = (headerSize?.height ?? 0) + PIN_MARGIN;
  const bottom = (footerSize?.height ?? 0) + PIN_MARGIN;
  const padding = useMemo(() => ({ top, bottom, left: GUTTER, right: GUTTER }), [top, bottom]);

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      {size && <CampgroundMap entries={entries} size={size} padding={padding} />}
      <View style={[styles.overlay, { top: 0, paddingTop: insets.top }]} onLayout={handleHeaderLayout}>
        <BrowseHeader isFloating />
      </View>
      <View style={[styles.overlay, { bottom: 0 }]} onLayout={handleFooterLayout}>
        {size && <MapFooter entries={entries} mapSize={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
});
