import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Trail } from '@/lib/catalog/types';
import { formatCount } from '@/lib/format/count';
import { formatDistance } from '@/lib/format/distance';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { findConnectedTrails, sumTrailMiles } from '@/lib/trails/connectedTrails';

/** The connected length that travellers get from `trailIds`. */
export function ConnectedLength({ trailIds, trailsById }: { trailIds: string[]; trailsById: Map<string, Trail> }) {
  const trails = findConnectedTrails(trailIds, trailsById);
  const length = formatDistance(sumTrailMiles(trails), useUnits());
  const caption = `connected, across ${formatCount(trails.length, 'trail')}`;
  return (
    <Row wrap accessible role="status" aria-live="polite" aria-label={`About ${length} ${caption}`}>
      <Text variant="figure" color="accent">
        ~{length}
      </Text>
      <Text variant="support" color="textSecondary" style={styles.caption}>
        {caption}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});
