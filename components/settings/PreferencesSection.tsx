import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { MAPS_APP_OPTIONS } from '@/lib/directions/mapsApps';
import { updatePreferences, usePreferencesStore } from '@/lib/preferences/preferencesStore';
import { MapsAppSheet } from './MapsAppSheet';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNITS_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Km' },
] as const;

export function PreferencesSection() {
  const { theme, units, mapsApp } = usePreferencesStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mapsAppLabel = MAPS_APP_OPTIONS[mapsApp].label;
  return (
    <Section title="Preferences" titleVariant="overline">
      <Card layout="rows">
        <ListRow
          title="Theme"
          leading={<Icon name="contrast" color="textSecondary" />}
          trailing={
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={theme}
              onChange={(value) => updatePreferences({ theme: value })}
            />
          }
        />
        <ListRow
          title="Units"
          leading={<Icon name="speedometer-outline" color="textSecondary" />}
          trailing={
            <SegmentedControl
              label="Units"
              options={UNITS_OPTIONS}
              value={units}
              onChange={(value) => updatePreferences({ units: value })}
            />
          }
        />
        <ListRow
          title="Default maps app"
          aria-label={`Default maps app, ${mapsAppLabel}`}
          leading={<Icon name="navigate-outline" color="textSecondary" />}
          trailing={
            <>
              <Text variant="support" color="textSecondary">
                {mapsAppLabel}
              </Text>
              <Chevron />
            </>
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <MapsAppSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Section>
  );
}
