import type { NearbyPlace } from '@/lib/nearby/useNearbyPlaces';
import type { FakeApi } from './createFakeApi';

export function buildNearbyPlace(overrides: Partial<NearbyPlace> = {}): NearbyPlace {
  return {
    name: 'Depot Museum',
    category: 'attraction',
    lat: 43.84,
    lon: -90.61,
    rating: 4.6,
    distanceKm: 1.3,
    ...overrides,
  };
}

export function handleNearbyRoutes(api: FakeApi, places: NearbyPlace[]) {
  api.handle('get', '/nearby', ({ query }) => ({
    nearbyPlaces: places.filter((place) => place.category === query.category),
  }));
}
