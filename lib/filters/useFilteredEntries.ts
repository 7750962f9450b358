import { useMemo } from 'react';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import type { CatalogEntry } from '@/lib/catalog/types';
import { filterEntries } from './filterEntries';
import { useFilterStore } from './filterStore';

export function useFilteredEntries(): CatalogEntry[] {
  const { entries } = useCatalogIndex();
  const filters = useFilterStore();
  return useMemo(() => filterEntries(entries, filters), [entries, filters]);
}
