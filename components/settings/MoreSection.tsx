import { ActivityIndicator } from 'react-native';
import { CuratorSettingsRow } from '@/components/curator/CuratorSettingsRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRestorePurchases } from '@/lib/entitlements/useRestorePurchases';
import { useTheme } from '@/lib/theme/useTheme';
import { LinkRow } from './LinkRow';

export function MoreSection() {
  const { colors } = useTheme();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  return (
    <Section title="More" titleVariant="overline">
      <Card layout="rows">
        <ListRow
          title="Restore purchases"
          leading={<Icon name="refresh-outline" color="textSecondary" />}
          trailing={isRestoring && <ActivityIndicator aria-label="Restoring purchases" color={colors.accent} />}
          onPress={isRestoring ? undefined : restorePurchases}
        />
        <CuratorSettingsRow />
        <LinkRow title="About and credits" icon="information-circle-outline" href="/about" />
      </Card>
    </Section>
  );
}
