import { z } from 'zod';
import { create } from 'zustand';
import type { Campground } from '@/lib/catalog/types';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';
import { fitCamera, getVisibleBounds, NORTH_AMERICA_CAMERA } from './camera';
import { calculateBounds, isInBounds, toLngLat } from './geometry';
import type { Bounds, MapCamera, Padding, Size } from './types';

const cameraSchema = z.object({ center: z.tuple([z.number(), z.number().min(-90).max(90)]), zoom: z.number() });

/** The Map tab's last viewport. `camera` is null until the catalog is first framed. */
export const useViewportStore = createPersistedStore(
  'viewport',
  z.object({ camera: cameraSchema.nullable().catch(null) }),
);

export type CameraTarget = MapCamera | { bounds: Bounds };

interface MapArea {
  name: string;
  bounds: Bounds;
}

interface MapState {
  /** Where the Map tab was last asked to move. */
  target: CameraTarget | null;
  selectedCampgroundId: string | null;
  /** The place picked in search, until the user moves on. */
  searchedArea: MapArea | null;
}

export const useMapStore = create<MapState>(() => ({ target: null, selectedCampgroundId: null, searchedArea: null }));

export function moveMap(target: CameraTarget): void {
  useMapStore.setState({ target, searchedArea: null });
}

export function selectCampground(selectedCampgroundId: string | null): void {
  useMapStore.setState({ selectedCampgroundId, searchedArea: null });
}

/** Moves the Map tab to `campground` and selects it, even if a filter hides it. */
export function showCampgroundOnMap(campground: Pick<Campground, 'id' | 'lat' | 'lon'>): void {
  selectCampground(campground.id);
  moveMap({ bounds: calculateBounds([toLngLat(campground)]) });
}

/** Fits the Map tab to `area`. If it has no campground, the map says so and offers the nearest ones. */
export function showAreaOnMap(area: MapArea): void {
  useMapStore.setState({ target: { bounds: area.bounds }, selectedCampgroundId: null, searchedArea: area });
}

/** Returns the camera at which the Map tab last settled. */
export function useSettledCamera(): MapCamera {
  return useViewportStore((state) => state.camera ?? NORTH_AMERICA_CAMERA);
}

/** Pans, without zooming, when `point` lies outside `padding`, where the header or its own card would hide it. */
export function revealCampground(point: Pick<Campground, 'lat' | 'lon'>, size: Size, padding: Padding): void {
  const { camera } = useViewportStore.getState();
  if (!camera || isInBounds(point, getVisibleBounds(camera, size, padding))) return;
  moveMap(fitCamera(calculateBounds([toLngLat(point)]), size, padding, camera.zoom));
}
