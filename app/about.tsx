import { AppSummary } from '@/components/settings/AppSummary';
import { DataCredits } from '@/components/settings/DataCredits';
import { LinkRow } from '@/components/settings/LinkRow';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

export default function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <AppSummary />
        <Card layout="rows">
          <LinkRow title="Terms" icon="document-text-outline" href="/terms" />
          <LinkRow title="Privacy" icon="shield-checkmark-outline" href="/privacy" />
        </Card>
        <DataCredits />
      </ScreenScrollView>
    </Screen>
  );
}
