import { randomUUID } from 'node:crypto';
import type { Campground, Catalog, Trail } from '@/lib/catalog/types';

/** Builds a full-tier trail. The in-memory API strips the premium fields for a free user. */
export function buildTrail(overrides: Partial<Trail> = {}): Trail {
  return {
    id: randomUUID(),
    name: 'Elroy-Sparta State Trail',
    lengthMiles: 33,
    surface: 'hard',
    connectedTrailIds: [],
    routePolylines: [],
    description: 'A crushed limestone trail with three tunnels.',
    phone: null,
    website: null,
    ...overrides,
  };
}

/** Builds a full-tier campground. The in-memory API strips the premium fields for a free user. */
export function buildCampground(overrides: Partial<Campground> = {}): Campground {
  return {
    id: randomUUID(),
    name: 'Tunnel Hollow RV Park',
    lat: 43.83,
    lon: -90.62,
    town: 'Norwalk',
    region: 'WI',
    regionName: 'Wisconsin',
    country: 'US',
    hookup: 'full',
    accessibleRestroom: false,
    rating: 0,
    ratingCount: 0,
    photoCount: 0,
    trailIds: [],
    rideAccessNote: null,
    hookupNote: null,
    verifiedAt: '2026-06-15T12:00:00.000Z',
    hours: [],
    timeZone: 'America/Chicago',
    phone: null,
    website: null,
    photoIds: [],
    photos: [],
    ratingHistogram: [0, 0, 0, 0, 0],
    latestReviews: [],
    ...overrides,
  };
}

export function buildCatalog(overrides: Partial<Catalog> = {}): Catalog {
  return { version: 1, tier: 'full', lastSync: new Date().toISOString(), campgrounds: [], trails: [], ...overrides };
}
