import { useLocalSearchParams } from 'expo-router';
import { TrailLinksEditor } from '@/components/curator/trails/TrailLinksEditor';
import { TrailLoader } from '@/components/curator/trails/TrailLoader';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function LinkTrailsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <ScreenHeader title="Link trails" />
      <TrailLoader key={id} id={id}>
        {(trail) => <TrailLinksEditor trail={trail} />}
      </TrailLoader>
    </Screen>
  );
}
