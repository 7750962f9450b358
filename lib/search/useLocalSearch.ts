import { useEffect, useState } from 'react';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import type { CatalogIndex } from '@/lib/catalog/types';
import { buildLocalSearch, type LocalSearch } from './buildLocalSearch';

// Outlives the Search screen, so that each version of the catalog is indexed once.
const buildsByCatalogIndex = new WeakMap<CatalogIndex, Promise<LocalSearch>>();

/** Returns the search over the cached catalog, or null until its index is built. */
export function useLocalSearch(): LocalSearch | null {
  const catalogIndex = useCatalogIndex();
  const [localSearch, setLocalSearch] = useState<LocalSearch | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const build = buildsByCatalogIndex.get(catalogIndex) ?? buildLocalSearch(catalogIndex);
    buildsByCatalogIndex.set(catalogIndex, build);
    void build.then((search) => isCurrent && setLocalSearch(() => search));
    return () => {
      isCurrent = false;
    };
  }, [catalogIndex]);

  return localSearch;
}
