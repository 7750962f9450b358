import type { Trail } from '@/lib/catalog/types';
import { sumTrailMiles } from './connectedTrails';
import type { Surface } from './surfaces';

/** Returns the miles of each surface in `trails`, longest first. */
export function splitBySurface(trails: Trail[]): { surface: Surface; miles: number }[] {
  return [...new Set(trails.map((trail) => trail.surface))]
    .map((surface) => ({ surface, miles: sumTrailMiles(trails.filter((trail) => trail.surface === surface)) }))
    .sort((first, second) => second.miles - first.miles);
}
