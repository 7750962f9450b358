import { TrailEditor } from '@/components/curator/trails/TrailEditor';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function NewTrailScreen() {
  return (
    <Screen>
      <ScreenHeader title="New trail" />
      <TrailEditor initialTrail={null} />
    </Screen>
  );
}
