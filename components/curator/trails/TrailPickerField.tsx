import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { describeTrail } from '@/lib/curator/trails/describeTrail';
import type { CuratorTrail } from '@/lib/curator/trails/types';
import { useTrailsById } from '@/lib/curator/trails/useTrailsById';
import type { Coordinates } from '@/lib/map/types';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { SPACING } from '@/lib/theme/tokens';
import { ConnectedLength } from './ConnectedLength';
import { TrailChooser } from './TrailChooser';

interface TrailPickerFieldProps {
  trailIds: string[];
  onChange: (trailIds: string[]) => void;
  /** The campground's position, which orders the offered trails. */
  near: Coordinates | null;
}

/** The trails that a campground reaches directly. */
export function TrailPickerField({ trailIds, onChange, near }: TrailPickerFieldProps) {
  const units = useUnits();
  const [isAddingAnother, setIsAddingAnother] = useState(false);
  // A trail that was just created reaches the catalog only with the next sync.
  const [chosenTrails, setChosenTrails] = useState<CuratorTrail[]>([]);
  const trailsById = useTrailsById(chosenTrails);

  function addTrail(trail: CuratorTrail) {
    setChosenTrails([...chosenTrails, trail]);
    setIsAddingAnother(false);
    onChange([...trailIds, trail.id]);
  }

  function renderRow(id: string) {
    const trail = trailsById.get(id);
    const name = trail?.name ?? 'Unknown trail';
    const removeTrail = () => onChange(trailIds.filter((trailId) => trailId !== id));
    return (
      <ListRow
        key={id}
        title={name}
        titleVariant="headline"
        subtitle={trail ? describeTrail(trail, units) : 'Not synced yet, or deleted'}
        leading={<IconTile icon="bicycle" tone="accent" />}
        trailing={<IconButton icon="close" label={`Remove ${name}`} color="textMuted" onPress={removeTrail} />}
      />
    );
  }

  return (
    <View style={styles.field}>
      {trailIds.length > 0 && (
        <Card layout="rows">
          <View style={styles.total}>
            <ConnectedLength trailIds={trailIds} trailsById={trailsById} />
          </View>
          {trailIds.map(renderRow)}
          <ListRow
            title={isAddingAnother ? 'Cancel adding a trail' : 'Add another trail'}
            titleVariant="headline"
            titleColor="accent"
            leading={<Icon name={isAddingAnother ? 'close' : 'add'} color="accent" />}
            onPress={() => setIsAddingAnother(!isAddingAnother)}
          />
        </Card>
      )}
      {(trailIds.length === 0 || isAddingAnother) && (
        <TrailChooser excludedIds={trailIds} near={near} onChoose={addTrail} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  total: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
