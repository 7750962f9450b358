import { useQuery } from '@tanstack/react-query';
import { getData, useApi } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import type { Campground } from '@/lib/catalog/types';
import { PREMIUM_QUERY_KEY } from '@/lib/entitlements/premiumQueryKey';
import type { NearbyCategory } from './categories';

export type NearbyPlace = ApiSchemas['NearbyPlace'];

/** The radius that `GET /nearby` searches. */
export const NEARBY_RADIUS_KM = 8;

/** Loads the places around a campground, nearest first. They are transient: nothing is kept once off screen. */
export function useNearbyPlaces({ lat, lon }: Campground, category: NearbyCategory) {
  const api = useApi();
  const query = { lat, lon, category };
  return useQuery({
    queryKey: [PREMIUM_QUERY_KEY, 'nearby', query],
    queryFn: async () => (await getData(api.GET('/nearby', { params: { query } }))).nearbyPlaces,
    gcTime: 0,
  });
}
