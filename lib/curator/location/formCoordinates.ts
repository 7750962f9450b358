import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { coordinatesSchema, type CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';
import { formatDegrees } from '@/lib/format/coordinates';
import type { Coordinates } from '@/lib/map/types';

/** Returns the coordinates in the campground form, or null while they are blank or invalid. */
export function useFormCoordinates(): Coordinates | null {
  const [latText, lonText] = useWatch<CampgroundFormValues, ['lat', 'lon']>({ name: ['lat', 'lon'] });
  return useMemo(() => {
    const { lat = null, lon = null } = coordinatesSchema.safeParse({ lat: latText, lon: lonText }).data ?? {};
    return lat === null || lon === null ? null : { lat, lon };
  }, [latText, lonText]);
}

export function useSetFormCoordinates(): (coordinates: Coordinates) => void {
  const { setValue, trigger } = useFormContext<CampgroundFormValues>();
  return ({ lat, lon }) => {
    setValue('lat', formatDegrees(lat), { shouldDirty: true });
    setValue('lon', formatDegrees(lon), { shouldDirty: true });
    void trigger(['lat', 'lon']);
  };
}
