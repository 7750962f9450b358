import { CampgroundsPanel } from '@/components/curator/campgrounds/CampgroundsPanel';
import { SignOutButton } from '@/components/curator/session/SignOutButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function ConsoleScreen() {
  return (
    <Screen>
      <ScreenHeader title="Curator console" action={<SignOutButton />} />
      <CampgroundsPanel />
    </Screen>
  );
}
