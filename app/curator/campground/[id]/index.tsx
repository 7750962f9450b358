import { useLocalSearchParams } from 'expo-router';
import { CampgroundEditor } from '@/components/curator/editor/CampgroundEditor';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCuratorCampground } from '@/lib/curator/campgrounds/queries';

export default function EditCampgroundScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: campground, error, refetch } = useCuratorCampground(id);
  if (campground) return <CampgroundEditor key={id} campground={campground} />;
  return (
    <Screen>
      <ScreenHeader title="Edit campground" />
      <ScreenScrollView>
        {error ? (
          <LoadError title="Couldn’t load this campground" error={error} onRetry={refetch} />
        ) : (
          <Skeleton label="Loading campground" height={180} count={3} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
