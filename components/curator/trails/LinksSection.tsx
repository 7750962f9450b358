import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { describeTrail } from '@/lib/curator/trails/describeTrail';
import type { CuratorTrail } from '@/lib/curator/trails/types';
import { useTrailsById } from '@/lib/curator/trails/useTrailsById';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { SPACING } from '@/lib/theme/tokens';
import { ConnectedLength } from './ConnectedLength';

export function LinksSection({ trail, onEditLinks }: { trail: CuratorTrail | null; onEditLinks: () => void }) {
  const units = useUnits();
  const trailsById = useTrailsById(trail ? [trail] : []);
  const linkedTrails = trail?.connectedTrailIds.flatMap((id) => trailsById.get(id) ?? []) ?? [];

  return (
    <Section title="Connected trails">
      <Card layout="rows">
        {trail && linkedTrails.length > 0 && (
          <View style={styles.total}>
            <ConnectedLength trailIds={[trail.id]} trailsById={trailsById} />
          </View>
        )}
        {linkedTrails.map((linkedTrail) => (
          <ListRow key={linkedTrail.id} title={linkedTrail.name} subtitle={describeTrail(linkedTrail, units)} />
        ))}
        <ListRow
          title="Link trails"
          titleVariant="headline"
          subtitle="Where riders can continue from here"
          leading={<IconTile icon="git-merge-outline" tone="accent" />}
          onPress={onEditLinks}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
