import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { getData } from '@/lib/api/client';
import { CURATOR_QUERY_KEY, useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import type { CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';
import type { Coordinates } from '@/lib/map/types';
import { useDebouncedValue } from '@/lib/search/useDebouncedValue';
import { useFormCoordinates } from './formCoordinates';

function useLocationLookup(coordinates: Coordinates | null) {
  const api = useCuratorApi();
  return useQuery({
    queryKey: [CURATOR_QUERY_KEY, 'locationLookup', coordinates],
    queryFn: coordinates
      ? () => getData(api.GET('/curator/location-lookup', { params: { query: coordinates } }))
      : skipToken,
  });
}

/**
 * Looks up the form's coordinates. After the pin moves, the nearest town fills the form, unless the curator entered a
 * town or another region: then it is only returned as `suggestedTown`.
 */
export function useLocationHints(campgroundId: string) {
  const { getValues, setValue } = useFormContext<CampgroundFormValues>();
  const townText = useWatch<CampgroundFormValues, 'town'>({ name: 'town' });
  const coordinates = useDebouncedValue(useFormCoordinates());
  const { data: lookup } = useLocationLookup(coordinates);

  const [initialCoordinates] = useState(coordinates);
  const nearestTown = coordinates === initialCoordinates ? null : lookup?.town;
  const filledTownRef = useRef({ name: '', region: '' });

  function applyNearestTown() {
    if (!nearestTown) return;
    filledTownRef.current = nearestTown;
    setValue('town', nearestTown.name, { shouldDirty: true });
    setValue('region', nearestTown.region, { shouldDirty: true });
    setValue('country', nearestTown.country, { shouldDirty: true });
  }

  const handleLookup = useEffectEvent(() => {
    const filledTown = filledTownRef.current;
    const canFillTown = ['', filledTown.name].includes(townText);
    const canFillRegion = ['', filledTown.region, nearestTown?.region].includes(getValues('region'));
    if (canFillTown && canFillRegion) applyNearestTown();
  });
  useEffect(() => handleLookup(), [nearestTown]);

  return {
    suggestedTown: nearestTown?.name === townText ? null : nearestTown,
    applyNearestTown,
    nearbyCampgrounds: lookup?.nearbyCampgrounds.filter(({ id }) => id !== campgroundId) ?? [],
  };
}
