import { useEffect, useEffectEvent, useState } from 'react';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import type { CatalogEntry } from '@/lib/catalog/types';
import { fitCamera, NORTH_AMERICA_CAMERA } from './camera';
import { calculateBounds, toLngLat } from './geometry';
import { useMapStore, useViewportStore, type CameraTarget } from './mapStore';
import type { MapCamera, Padding, Size } from './types';

function getLaunchTarget(entries: CatalogEntry[]): CameraTarget | null {
  const { camera } = useViewportStore.getState();
  if (camera || entries.length === 0) return camera;
  return { bounds: calculateBounds(entries.map((entry) => toLngLat(entry.campground))) };
}

/**
 * Returns the camera to request for the Map tab, and the handler that records where the map settles. The first launch
 * frames the catalog once it has arrived; later ones restore the last viewport.
 */
export function useMapTabCamera(size: Size, padding: Padding) {
  const { entries } = useCatalogIndex();
  const toCamera = (target: CameraTarget) => ('bounds' in target ? fitCamera(target.bounds, size, padding) : target);
  const [camera, setCamera] = useState(() =>
    toCamera(useMapStore.getState().target ?? getLaunchTarget(entries) ?? NORTH_AMERICA_CAMERA),
  );

  const moveTo = useEffectEvent((target: CameraTarget) => setCamera(toCamera(target)));
  useEffect(
    () =>
      useMapStore.subscribe(({ target }, previous) => {
        if (target && target !== previous.target) moveTo(target);
      }),
    [],
  );

  useEffect(() => {
    const target =
      useViewportStore.getState().camera || useMapStore.getState().target ? null : getLaunchTarget(entries);
    if (target) useMapStore.setState({ target });
  }, [entries]);

  // Recording the destination at once lets other screens use it during the move, or while this tab is hidden.
  useEffect(() => {
    if (camera !== NORTH_AMERICA_CAMERA) useViewportStore.setState({ camera });
  }, [camera]);

  function handleCameraChange(settledCamera: MapCamera, isUserGesture: boolean) {
    if (isUserGesture) useMapStore.setState({ searchedArea: null });
    // Saving the default camera would stop the catalog from being framed.
    if (isUserGesture || camera !== NORTH_AMERICA_CAMERA) useViewportStore.setState({ camera: settledCamera });
  }

  return { camera, handleCameraChange };
}
