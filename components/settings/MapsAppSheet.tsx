import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAPS_APP_IDS, MAPS_APP_OPTIONS } from '@/lib/directions/mapsApps';
import { updatePreferences, usePreferencesStore } from '@/lib/preferences/preferencesStore';

const OPTION_IDS = ['ask', ...MAPS_APP_IDS] as const;

export function MapsAppSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const selectedId = usePreferencesStore((state) => state.mapsApp);
  return (
    <Sheet title="Default maps app" isOpen={isOpen} onClose={onClose}>
      <Card layout="rows">
        {OPTION_IDS.map((mapsApp) => (
          <ListRow
            key={mapsApp}
            title={MAPS_APP_OPTIONS[mapsApp].label}
            leading={<IconTile icon={MAPS_APP_OPTIONS[mapsApp].icon} />}
            trailing={<SelectionMark type="radio" isChecked={mapsApp === selectedId} />}
            selection={{ role: 'radio', isChecked: mapsApp === selectedId }}
            onPress={() => {
              updatePreferences({ mapsApp });
              onClose();
            }}
          />
        ))}
      </Card>
      <Text variant="caption" color="textMuted">
        If the app isn’t installed, directions open on its website.
      </Text>
    </Sheet>
  );
}
