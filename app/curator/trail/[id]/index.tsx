import { useLocalSearchParams } from 'expo-router';
import { TrailEditor } from '@/components/curator/trails/TrailEditor';
import { TrailLoader } from '@/components/curator/trails/TrailLoader';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function EditTrailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <ScreenHeader title="Edit trail" />
      <TrailLoader key={id} id={id}>
        {(trail) => <TrailEditor initialTrail={trail} />}
      </TrailLoader>
    </Screen>
  );
}
