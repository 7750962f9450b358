import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampgroundsPanel } from '@/components/curator/campgrounds/CampgroundsPanel';
import { ReportsPanel } from '@/components/curator/reports/ReportsPanel';
import { SignOutButton } from '@/components/curator/session/SignOutButton';
import { TrailsPanel } from '@/components/curator/trails/TrailsPanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOpenReportCount } from '@/lib/curator/reports/useReports';
import { GUTTER, SPACING } from '@/lib/theme/tokens';

const PANELS = { campgrounds: CampgroundsPanel, trails: TrailsPanel, reports: ReportsPanel };

export default function ConsoleScreen() {
  const [panelName, setPanelName] = useState<keyof typeof PANELS>('campgrounds');
  const reportCount = useOpenReportCount();
  const Panel = PANELS[panelName];
  return (
    <Screen>
      <ScreenHeader title="Curator console" action={<SignOutButton />} />
      <View style={styles.segments}>
        <SegmentedControl
          label="Console section"
          options={[
            { value: 'campgrounds', label: 'Campgrounds' },
            { value: 'trails', label: 'Trails' },
            { value: 'reports', label: reportCount > 0 ? `Reports · ${reportCount}` : 'Reports' },
          ]}
          value={panelName}
          onChange={setPanelName}
        />
      </View>
      <Panel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingBottom: SPACING.xs, paddingHorizontal: GUTTER },
});
