import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { CampgroundCard } from '@/components/campground/CampgroundCard';
import { useCatalogEntry } from '@/lib/catalog/catalogStore';
import type { CatalogEntry } from '@/lib/catalog/types';
import { useBrowseMessage } from '@/lib/catalog/useBrowseMessage';
import { useMapStore } from '@/lib/map/mapStore';
import type { Size } from '@/lib/map/types';
import { useEmptyAreaMessage } from '@/lib/map/useEmptyAreaMessage';
import { DURATION_MS, FLOATING_SHADOW, SPACING } from '@/lib/theme/tokens';
import { InViewButton } from './InViewButton';
import { LocateButton } from './LocateButton';
import { MapAttribution } from './MapAttribution';
import { MapMessage } from './MapMessage';
import { ScaleBar } from './ScaleBar';

/** The controls at the bottom of the Map tab, above the selected campground's card or a message. */
export function MapFooter({ entries, mapSize }: { entries: CatalogEntry[]; mapSize: Size }) {
  const selectedEntry = useCatalogEntry(useMapStore((state) => state.selectedCampgroundId));
  const browseMessage = useBrowseMessage(entries.length);
  const emptyAreaMessage = useEmptyAreaMessage(entries);
  const message = browseMessage ?? emptyAreaMessage;

  return (
    <View style={styles.footer}>
      <View style={styles.controls}>
        <View style={styles.side}>
          <ScaleBar />
        </View>
        {!selectedEntry && !message && <InViewButton entries={entries} mapSize={mapSize} />}
        <View style={[styles.side, styles.trailingSide]}>
          <LocateButton />
        </View>
      </View>
      {selectedEntry ? (
        <Animated.View entering={FadeInDown.duration(DURATION_MS.transition)}>
          <CampgroundCard entry={selectedEntry} style={styles.card} />
        </Animated.View>
      ) : (
        message && <MapMessage {...message} />
      )}
      <MapAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  controls: { alignItems: 'flex-end', flexDirection: 'row', pointerEvents: 'box-none' },
  side: { alignItems: 'flex-start', flex: 1, pointerEvents: 'box-none' },
  trailingSide: { alignItems: 'flex-end' },
  card: { boxShadow: FLOATING_SHADOW },
});
