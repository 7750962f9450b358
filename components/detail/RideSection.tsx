import { format } from 'date-fns';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LengthDisclaimer } from '@/components/trail/LengthDisclaimer';
import { RouteMap } from '@/components/trail/RouteMap';
import { SurfaceBreakdown } from '@/components/trail/SurfaceBreakdown';
import { TrailRow } from '@/components/trail/TrailRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Campground, CatalogEntry } from '@/lib/catalog/types';
import { formatCount } from '@/lib/format/count';
import { SPACING } from '@/lib/theme/tokens';
import { TextActionRow } from './TextActionRow';

const COLLAPSED_TRAIL_COUNT = 2;

/** How to reach the path, and the trails that it leads to. */
export function RideSection({ entry }: { entry: CatalogEntry }) {
  const { campground, directTrails, connectedTrails } = entry;
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedTrails = connectedTrails.slice(0, Math.max(COLLAPSED_TRAIL_COUNT, directTrails.length));
  const hiddenCount = connectedTrails.length - collapsedTrails.length;
  const pins = useMemo(() => [campground], [campground]);

  return (
    <Section title="The ride">
      <Card layout="rows">
        <View>
          <RouteMap label={`${campground.name} and its trails`} trails={connectedTrails} campgrounds={pins} />
          <RideAccess campground={campground} />
        </View>
        {connectedTrails.length > 1 && <SurfaceBreakdown trails={connectedTrails} />}
        {(isExpanded ? connectedTrails : collapsedTrails).map((trail) => (
          <TrailRow
            key={trail.id}
            trail={trail}
            relation={campground.trailIds.includes(trail.id) ? 'From the campground' : 'Connects'}
          />
        ))}
        {hiddenCount > 0 && (
          <TextActionRow
            label={isExpanded ? 'Show fewer trails' : `Show ${formatCount(hiddenCount, 'more trail')}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
      <LengthDisclaimer />
    </Section>
  );
}

function RideAccess({ campground: { rideAccessNote, verifiedAt } }: { campground: Campground }) {
  return (
    <Row gap="md" accessible style={styles.access}>
      <Icon name="shield-checkmark" color="success" />
      <View style={styles.accessLabels}>
        <Text variant="headline">Ride out, no rack</Text>
        <Text variant="support" color="textSecondary">
          {rideAccessNote ?? 'Cycle straight from the campground onto the path.'}
        </Text>
        <Text variant="caption" color="textMuted">
          Checked {format(verifiedAt, 'MMMM yyyy')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  access: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  accessLabels: { flex: 1, gap: 2 },
});
