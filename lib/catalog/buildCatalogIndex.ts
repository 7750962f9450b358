import { findConnectedTrails, sumTrailMiles } from '@/lib/trails/connectedTrails';
import { isPavedOrHard } from '@/lib/trails/surfaces';
import { indexById } from './indexById';
import type { Campground, CatalogEntry, CatalogIndex, Trail } from './types';

type TrailNetwork = Omit<CatalogEntry, 'campground'>;

function buildTrailNetwork(trailIds: string[], trailsById: Map<string, Trail>): TrailNetwork {
  const directTrails = trailIds.flatMap((id) => trailsById.get(id) ?? []);
  const connectedTrails = findConnectedTrails(trailIds, trailsById);
  return {
    directTrails,
    connectedTrails,
    connectedMiles: sumTrailMiles(connectedTrails),
    hasPavedOrHardTrail: directTrails.some(isPavedOrHard),
  };
}

export function buildCatalogIndex(campgrounds: Campground[], trails: Trail[]): CatalogIndex {
  const trailsById = indexById(trails);
  // Campgrounds along one trail share a traversal.
  const networksByTrailIds = new Map<string, TrailNetwork>();

  const entries = campgrounds.map((campground) => {
    const key = campground.trailIds.join();
    const network = networksByTrailIds.get(key) ?? buildTrailNetwork(campground.trailIds, trailsById);
    networksByTrailIds.set(key, network);
    return { campground, ...network };
  });

  return {
    entries,
    entriesById: new Map(entries.map((entry) => [entry.campground.id, entry])),
    trailsById,
    reachableTrails: [...new Set([...networksByTrailIds.values()].flatMap((network) => network.connectedTrails))],
  };
}
