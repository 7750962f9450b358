import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '@/components/detail/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalogEntry } from '@/lib/catalog/catalogStore';
import type { Campground } from '@/lib/catalog/types';

interface CampgroundSubscreenProps {
  title: string;
  children: (campground: Campground) => ReactNode;
}

/** A screen about the campground of the route's `id`. */
export function CampgroundSubscreen({ title, children }: CampgroundSubscreenProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useCatalogEntry(id);
  if (!entry) return <MissingRecordScreen key={id} kind="campground" />;
  return (
    <Screen>
      <ScreenHeader title={title} />
      {children(entry.campground)}
    </Screen>
  );
}
