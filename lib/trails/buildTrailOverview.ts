import { sortByDistance, sortByName } from '@/lib/catalog/sortEntries';
import type { CatalogEntry, CatalogIndex, Trail } from '@/lib/catalog/types';
import { findConnectedTrails, sumTrailMiles } from './connectedTrails';
import { decodeRoute } from './decodeRoute';

export interface TrailOverview {
  /** The trails that link directly to this one. */
  linkedTrails: Trail[];
  /** The length of the whole network, this trail included. */
  connectedMiles: number;
  /** The campgrounds with direct access, from the start of the route, or by name without a route. */
  entries: CatalogEntry[];
}

export function buildTrailOverview(trail: Trail, { entries, trailsById }: CatalogIndex): TrailOverview {
  const trailEntries = entries.filter((entry) => entry.campground.trailIds.includes(trail.id));
  const routeStart = decodeRoute(trail)[0]?.[0];
  return {
    linkedTrails: trail.connectedTrailIds.flatMap((id) => trailsById.get(id) ?? []),
    connectedMiles: sumTrailMiles(findConnectedTrails([trail.id], trailsById)),
    entries: routeStart ? sortByDistance(trailEntries, routeStart) : sortByName(trailEntries),
  };
}
