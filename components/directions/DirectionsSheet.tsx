import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { MAPS_APP_IDS, MAPS_APP_OPTIONS } from '@/lib/directions/mapsApps';
import type { DirectionsChooser } from '@/lib/directions/useDirections';

export function DirectionsSheet({ isOpen, destinationName, onChoose, onClose }: DirectionsChooser) {
  const [shouldRemember, setShouldRemember] = useState(false);
  return (
    <Sheet title="Directions" isOpen={isOpen} onClose={onClose}>
      <Text color="textSecondary">To {destinationName}</Text>
      <Card layout="rows">
        {MAPS_APP_IDS.map((mapsApp) => (
          <ListRow
            key={mapsApp}
            title={MAPS_APP_OPTIONS[mapsApp].label}
            titleVariant="headline"
            leading={<IconTile icon={MAPS_APP_OPTIONS[mapsApp].icon} />}
            trailing={<Icon name="open-outline" size={18} color="textMuted" />}
            onPress={() => onChoose(mapsApp, shouldRemember)}
          />
        ))}
      </Card>
      <SwitchRow
        label="Remember my choice"
        hint="You can change it in Settings."
        value={shouldRemember}
        onChange={setShouldRemember}
      />
      <Text variant="caption" color="textMuted">
        These apps plan routes for cars. Check height and weight limits for your rig.
      </Text>
    </Sheet>
  );
}
