import { useState } from 'react';
import type { CatalogEntry } from '@/lib/catalog/types';
import type { NearbyCategory } from '@/lib/nearby/categories';
import { CategoryChips } from './CategoryChips';
import { NearbyResults } from './NearbyResults';

export function NearbyPlaces({ entry }: { entry: CatalogEntry }) {
  const [category, setCategory] = useState<NearbyCategory>('attraction');
  return (
    <>
      <CategoryChips value={category} onChange={setCategory} />
      <NearbyResults entry={entry} category={category} />
    </>
  );
}
