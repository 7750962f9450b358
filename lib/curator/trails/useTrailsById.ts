import { useEffect } from 'react';
import { useApi } from '@/lib/api/client';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import { indexById } from '@/lib/catalog/indexById';
import { syncCatalog } from '@/lib/catalog/syncCatalog';
import type { Trail } from '@/lib/catalog/types';

/**
 * Returns every trail, which a connected length needs. The catalog holds them all, and `newerTrails` replace its
 * copies. It syncs on mount, because the catalog can be a day behind other curators.
 */
export function useTrailsById(newerTrails: Trail[]): Map<string, Trail> {
  const api = useApi();
  useEffect(() => void syncCatalog(api), [api]);
  return indexById([...useCatalogIndex().trailsById.values(), ...newerTrails]);
}
