import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { LockedItem } from '@/lib/detail/lockedItems';
import { SPACING } from '@/lib/theme/tokens';

export function LockedSection({ items }: { items: LockedItem[] }) {
  const openPaywall = () => router.push('/paywall');
  return (
    <Section title="More with Premium">
      <Card layout="rows">
        {items.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            titleVariant="headline"
            subtitle={subtitle}
            aria-label={`${title}, locked. ${subtitle}`}
            leading={<IconTile icon={icon} />}
            trailing={<Icon name="lock-closed" size={16} color="textMuted" />}
            onPress={openPaywall}
          />
        ))}
        <Button label="Unlock with Premium" variant="tinted" onPress={openPaywall} style={styles.button} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
