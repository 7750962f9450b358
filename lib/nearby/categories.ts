import type { ApiSchemas } from '@/lib/api/types';
import type { IconName } from '@/lib/theme/icons';

export type NearbyCategory = ApiSchemas['NearbyCategory'];

export const NEARBY_CATEGORIES = {
  attraction: { label: 'Attractions', icon: 'camera-outline' },
  restaurant: { label: 'Restaurants', icon: 'restaurant-outline' },
  grocery: { label: 'Groceries', icon: 'cart-outline' },
  bike_shop: { label: 'Bike shops', icon: 'bicycle-outline' },
} as const satisfies Record<NearbyCategory, { label: string; icon: IconName }>;
