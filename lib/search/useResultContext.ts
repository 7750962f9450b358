import { useMemo } from 'react';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import { useUnits } from '@/lib/preferences/preferencesStore';
import type { ResultContext } from './searchResults';

export function useResultContext(): ResultContext {
  const index = useCatalogIndex();
  const units = useUnits();
  return useMemo(() => {
    const campgroundCountsByTrailId = new Map<string, number>();
    for (const { campground } of index.entries) {
      campground.trailIds.forEach((id) =>
        campgroundCountsByTrailId.set(id, (campgroundCountsByTrailId.get(id) ?? 0) + 1),
      );
    }
    return { index, campgroundCountsByTrailId, units };
  }, [index, units]);
}
