import { router } from 'expo-router';
import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSavedEntry } from '@/lib/bookmarks/useSavedEntry';
import type { NearbyCategory } from '@/lib/nearby/categories';
import { CategoryChips } from './CategoryChips';
import { NearbyResults } from './NearbyResults';

export function NearbyPlaces({ campgroundId }: { campgroundId: string }) {
  const savedEntry = useSavedEntry(campgroundId);
  const [category, setCategory] = useState<NearbyCategory>('attraction');
  if (!savedEntry) {
    return (
      <EmptyState
        icon="map-outline"
        title="Campground not found"
        message="It may no longer be listed."
        action={{ label: 'Explore the map', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <>
      <CategoryChips value={category} onChange={setCategory} />
      <NearbyResults entry={savedEntry.entry} category={category} />
    </>
  );
}
