import { Stack, useLocalSearchParams } from 'expo-router';
import { MissingRecordScreen } from '@/components/detail/MissingRecordScreen';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { PhotosUnavailableScreen } from '@/components/photos/PhotosUnavailableScreen';
import { useCatalogEntry } from '@/lib/catalog/catalogStore';
import { useDetailsAccess } from '@/lib/detail/useDetailsAccess';

export default function PhotosScreen() {
  const { id, index = '0' } = useLocalSearchParams<{ id: string; index?: string }>();
  const campground = useCatalogEntry(id)?.campground;
  const access = useDetailsAccess();

  if (!campground) return <MissingRecordScreen kind="campground" />;
  if (access !== 'ready' || !campground.photos?.length) return <PhotosUnavailableScreen campground={campground} />;
  return (
    <>
      {/* The viewer's own swipes replace the back gesture. */}
      <Stack.Screen options={{ animation: 'fade', gestureEnabled: false }} />
      <PhotoViewer title={campground.name} photos={campground.photos} initialIndex={parseInt(index, 10) || 0} />
    </>
  );
}
