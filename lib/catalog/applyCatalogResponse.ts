import { indexById } from './indexById';
import type { Catalog, CatalogResponse } from './types';

/** Returns `items` itself when nothing changed, which spares rebuilding the index and rewriting the cache. */
function applyChanges<Item extends { id: string }>(items: Item[], changedItems: Item[], removedIds: string[]): Item[] {
  if (changedItems.length === 0 && removedIds.length === 0) return items;
  const itemsById = indexById([...items, ...changedItems]);
  removedIds.forEach((id) => itemsById.delete(id));
  return [...itemsById.values()];
}

export function applyCatalogResponse(catalog: Catalog | null, response: CatalogResponse, now: Date): Catalog {
  const base = catalog && !response.isSnapshot ? catalog : { campgrounds: [], trails: [] };
  return {
    version: response.version,
    tier: response.tier,
    lastSync: now.toISOString(),
    campgrounds: applyChanges(base.campgrounds, response.campgrounds, response.removedCampgroundIds),
    trails: applyChanges(base.trails, response.trails, response.removedTrailIds),
  };
}
