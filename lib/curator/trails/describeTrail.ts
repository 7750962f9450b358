import type { Trail } from '@/lib/catalog/types';
import { formatDistance } from '@/lib/format/distance';
import { joinDetails } from '@/lib/format/joinDetails';
import type { Units } from '@/lib/preferences/preferencesStore';
import { SURFACE_LABELS } from '@/lib/trails/surfaces';

/** Formats a trail's length and surface, as in "33 mi · Hard-packed". */
export function describeTrail(trail: Trail, units: Units): string {
  return joinDetails([formatDistance(trail.lengthMiles, units), SURFACE_LABELS[trail.surface]]);
}
