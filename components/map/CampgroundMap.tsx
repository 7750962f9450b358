import { useCallback, useEffect, useMemo, useState } from 'react';
import { useCatalogEntry, useCatalogIndex } from '@/lib/catalog/catalogStore';
import type { CatalogEntry } from '@/lib/catalog/types';
import { usePositionStore } from '@/lib/location/locationStore';
import { revealCampground, moveMap, selectCampground, useMapStore } from '@/lib/map/mapStore';
import { resolveMarkerPress } from '@/lib/map/resolveMarkerPress';
import { buildCampgroundSources, buildSelectedPinSource } from '@/lib/map/sources/campgroundSources';
import { buildPositionSource } from '@/lib/map/sources/positionSource';
import { buildTrailSource } from '@/lib/map/sources/trailSource';
import type { Padding, Size, SourcePress } from '@/lib/map/types';
import { useMapTabCamera } from '@/lib/map/useMapTabCamera';
import { useTheme } from '@/lib/theme/useTheme';
import { StackedCampgroundsSheet } from './StackedCampgroundsSheet';
import { ThemedMap } from './ThemedMap';

interface CampgroundMapProps {
  entries: CatalogEntry[];
  size: Size;
  /** The parts of the map that the header and the card cover. */
  padding: Padding;
}

/** The Map tab's map: trails, clustered pins, the selected pin and the user's position. */
export function CampgroundMap({ entries, size, padding }: CampgroundMapProps) {
  const { scheme } = useTheme();
  const { reachableTrails } = useCatalogIndex();
  const selected = useCatalogEntry(useMapStore((state) => state.selectedCampgroundId))?.campground;
  const position = usePositionStore((state) => state.position);
  const { camera, handleCameraChange } = useMapTabCamera(size, padding);
  const [stack, setStack] = useState({ isOpen: false, campgroundIds: [] as string[] });

  useEffect(() => {
    if (selected) revealCampground(selected, size, padding);
  }, [selected, size, padding]);

  const handleMarkerPress = useCallback(async (sourcePress: SourcePress) => {
    const press = await resolveMarkerPress(sourcePress);
    selectCampground(press.type === 'pin' ? press.campgroundId : null);
    if (press.type === 'cluster') moveMap(press.camera);
    if (press.type === 'stack') setStack({ isOpen: true, campgroundIds: press.campgroundIds });
  }, []);

  const trailSource = useMemo(() => buildTrailSource(reachableTrails, scheme), [reachableTrails, scheme]);
  const campgroundSources = useMemo(() => {
    const campgrounds = entries.map((entry) => entry.campground);
    return buildCampgroundSources(campgrounds, scheme, handleMarkerPress);
  }, [entries, scheme, handleMarkerPress]);
  const selectedSource = useMemo(() => buildSelectedPinSource(selected, scheme), [selected, scheme]);
  const positionSource = useMemo(() => buildPositionSource(position), [position]);

  return (
    <>
      <ThemedMap
        label="Map of campgrounds. The List tab shows the same campgrounds."
        sources={[trailSource, ...campgroundSources, positionSource, selectedSource]}
        camera={camera}
        onCameraChange={handleCameraChange}
        onPress={() => selectCampground(null)}
      />
      <StackedCampgroundsSheet
        {...stack}
        onSelect={selectCampground}
        onClose={() => setStack({ ...stack, isOpen: false })}
      />
    </>
  );
}
