import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Trail } from '@/lib/catalog/types';
import { formatCount } from '@/lib/format/count';
import { formatDistance } from '@/lib/format/distance';
import { useUnits } from '@/lib/preferences/preferencesStore';
import type { ColorName } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { sumTrailMiles } from '@/lib/trails/connectedTrails';
import { splitBySurface } from '@/lib/trails/splitBySurface';
import { SURFACE_LABELS, type Surface } from '@/lib/trails/surfaces';

// Green, blue and brown are reserved for hookup types.
const SURFACE_COLORS: Record<Surface, ColorName> = {
  paved: 'text',
  hard: 'accentFill',
  mixed: 'star',
  unpaved: 'borderStrong',
};

/** The connected length split by surface, so that a short paved trail does not stand for a long unpaved network. */
export function SurfaceBreakdown({ trails }: { trails: Trail[] }) {
  const units = useUnits();
  const { colors } = useTheme();
  const shares = splitBySurface(trails);
  const [firstShare] = shares;
  const total = `About ${formatDistance(sumTrailMiles(trails), units)} on ${formatCount(trails.length, 'trail')}`;
  const getFill = (surface: Surface) => ({ backgroundColor: colors[SURFACE_COLORS[surface]] });

  if (firstShare && shares.length === 1) {
    return (
      <Text variant="support" color="textSecondary" style={styles.breakdown}>
        {total}, all {SURFACE_LABELS[firstShare.surface].toLowerCase()}.
      </Text>
    );
  }
  return (
    <View accessible style={styles.breakdown}>
      <Text variant="support" color="textSecondary">
        {total}
      </Text>
      <View style={styles.bar}>
        {shares.map(({ surface, miles }) => (
          // Flex factors that sum to less than 1 would leave the bar partly empty.
          <View key={surface} style={[styles.segment, getFill(surface), { flexGrow: miles * 100 }]} />
        ))}
      </View>
      <Row wrap gap="lg">
        {shares.map(({ surface, miles }) => (
          <Row key={surface} style={styles.legendItem}>
            <View style={[styles.dot, getFill(surface)]} />
            <Text variant="captionStrong" style={styles.legendLabel}>
              {formatDistance(miles, units)} {SURFACE_LABELS[surface].toLowerCase()}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { borderRadius: RADIUS.pill, height: 8, minWidth: 8 },
  legendItem: { columnGap: 6, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
  dot: { borderRadius: RADIUS.pill, height: 8, width: 8 },
});
