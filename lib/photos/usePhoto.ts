import { useQuery } from '@tanstack/react-query';
import type { paths } from '@/lib/api/schema';
import { getReceiptHeaders } from '@/lib/entitlements/entitlementStore';
import { PREMIUM_QUERY_KEY } from '@/lib/entitlements/premiumQueryKey';
import { useServices } from '@/lib/services/ServicesContext';

export interface PhotoSource {
  photoId: string;
  size: paths['/photos/{id}/{size}']['get']['parameters']['path']['size'];
  /** Sent in addition to the purchase receipt, such as a curator's bearer token. */
  headers?: Record<string, string>;
}

/**
 * Resolves a photo to a local URI through the photo cache. While `isEnabled` is false, it downloads nothing and only
 * returns a URI that is already known.
 */
export function usePhoto({ photoId, size, headers }: PhotoSource, isEnabled = true) {
  const { apiBaseUrl, photoCache } = useServices();
  return useQuery({
    queryKey: [PREMIUM_QUERY_KEY, 'photo', photoId, size],
    queryFn: () =>
      photoCache.load({
        key: `${photoId}-${size}.jpg`,
        url: `${apiBaseUrl}/photos/${photoId}/${size}`,
        headers: { ...getReceiptHeaders(), ...headers },
      }),
    enabled: isEnabled,
  });
}
