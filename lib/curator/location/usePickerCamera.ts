import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import type { CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';
import { TOWN_ZOOM } from '@/lib/map/camera';
import { toLngLat } from '@/lib/map/geometry';
import { useSettledCamera } from '@/lib/map/mapStore';
import type { MapCamera } from '@/lib/map/types';
import { useFormCoordinates } from './formCoordinates';

/** Frames the form's pin, or else a campground on one of the form's trails, or else the Map tab's last viewport. */
export function usePickerCamera(): MapCamera {
  const trailIds = useWatch<CampgroundFormValues, 'trailIds'>({ name: 'trailIds' });
  const { entries } = useCatalogIndex();
  const neighbor = entries.find(({ campground }) => campground.trailIds.some((id) => trailIds.includes(id)));
  const point = useFormCoordinates() ?? neighbor?.campground;
  const settledCamera = useSettledCamera();
  return useMemo(() => (point ? { center: toLngLat(point), zoom: TOWN_ZOOM } : settledCamera), [point, settledCamera]);
}
