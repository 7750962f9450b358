import { ImportFlow } from '@/components/curator/imports/ImportFlow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function ImportScreen() {
  return (
    <Screen>
      <ScreenHeader title="Import" />
      <ImportFlow />
    </Screen>
  );
}
