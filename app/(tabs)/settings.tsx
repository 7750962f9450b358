import { PlanCard } from '@/components/paywall/PlanCard';
import { MoreSection } from '@/components/settings/MoreSection';
import { OfflineSection } from '@/components/settings/OfflineSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export default function SettingsScreen() {
  return (
    <Screen>
      <ScreenTitle>Settings</ScreenTitle>
      <ScreenScrollView>
        <PlanCard />
        <PreferencesSection />
        <OfflineSection />
        <MoreSection />
      </ScreenScrollView>
    </Screen>
  );
}
