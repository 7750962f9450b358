import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCatalogEntry, useCatalogStore } from '@/lib/catalog/catalogStore';
import type { Campground } from '@/lib/catalog/types';
import { useCatalogRefresh } from '@/lib/catalog/useCatalogRefresh';

interface CampgroundSubscreenProps {
  title: string;
  children: (campground: Campground) => ReactNode;
}

/** A screen about the campground of the route's `id`, which a deep link may open before the first sync. */
export function CampgroundSubscreen({ title, children }: CampgroundSubscreenProps) {
  const entry = useCatalogEntry(useLocalSearchParams<{ id: string }>().id);
  const hasCatalog = useCatalogStore((state) => state.catalog !== null);
  const syncError = useCatalogStore((state) => state.syncError);
  const { onRefresh } = useCatalogRefresh();

  function renderBody() {
    if (entry) return children(entry.campground);
    if (hasCatalog) {
      const action = { label: 'Explore the map', onPress: () => router.dismissTo('/') };
      return <EmptyState illustration="desert" title="This campground isn’t listed" action={action} />;
    }
    if (syncError) return <LoadError title="Couldn’t load this campground" error={syncError} onRetry={onRefresh} />;
    return (
      <ScreenScrollView>
        <Skeleton label="Loading campground" height={96} count={3} />
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      {renderBody()}
    </Screen>
  );
}
