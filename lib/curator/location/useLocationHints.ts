import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { getData } from '@/lib/api/client';
import { CURATOR_QUERY_KEY, useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import type { CampgroundFormValues } from '@/lib/curator/editor/campgroundForm';
import { useDebouncedValue } from '@/lib/search/useDebouncedValue';
import { useFormCoordinates } from './formCoordinates';
import type { Coordinates } from './parseCoordinatePair';

function useLocationLookup(coordinates: Coordinates | null) {
  const api = useCuratorApi();
  return useQuery({
    queryKey: [CURATOR_QUERY_KEY, 'locationLookup', coordinates],
    queryFn: coordinates
      ? ({ signal }) => getData(api.GET('/curator/location-lookup', { params: { query: coordinates }, signal }))
      : skipToken,
  });
}

/**
 * Looks up the form's coordinates. After the pin moves, the nearest town fills the form, unless the curator entered a
 * town: then it is only returned as `suggestedTown`.
 */
export function useLocationHints(campgroundId: string) {
  const { setValue } = useFormContext<CampgroundFormValues>();
  const townText = useWatch<CampgroundFormValues, 'town'>({ name: 'town' });
  const coordinates = useDebouncedValue(useFormCoordinates());
  const { data: lookup } = useLocationLookup(coordinates);

  const [initialCoordinates] = useState(coordinates);
  const nearestTown = coordinates === initialCoordinates ? null : lookup?.town;
  const filledTownNameRef = useRef('');

  function applyNearestTown() {
    if (!nearestTown) return;
    filledTownNameRef.current = nearestTown.name;
    setValue('town', nearestTown.name, { shouldDirty: true });
    setValue('region', nearestTown.region, { shouldDirty: true });
    setValue('country', nearestTown.country, { shouldDirty: true });
  }

  const handleLookup = useEffectEvent(() => {
    if (townText === '' || townText === filledTownNameRef.current) applyNearestTown();
  });
  useEffect(() => handleLookup(), [nearestTown]);

  return {
    suggestedTown: nearestTown?.name === townText ? null : nearestTown,
    applyNearestTown,
    nearbyCampgrounds: lookup?.nearbyCampgrounds.filter(({ id }) => id !== campgroundId) ?? [],
  };
}
