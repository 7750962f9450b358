import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { buildCampground } from './catalog';

/** Builds a draft without a trail. */
export function buildCuratorCampground(overrides: Partial<CuratorCampground> = {}): CuratorCampground {
  return {
    ...(buildCampground() as CuratorCampground),
    timeZoneOverride: null,
    rideAccessVerified: false,
    verifiedAt: null,
    state: 'draft',
    revision: 1,
    updatedAt: '2026-06-15T12:00:00.000Z',
    publishErrors: [],
    allowedActions: ['verify', 'publish', 'delete'],
    ...overrides,
  };
}
