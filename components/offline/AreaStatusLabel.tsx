import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { AREA_STATUS_LABELS, type AreaStatus } from '@/lib/offline/useAreaStatus';
import type { IconName } from '@/lib/theme/icons';
import { SPACING } from '@/lib/theme/tokens';

const ICONS: Record<AreaStatus, IconName> = {
  ready: 'checkmark-circle',
  saving: 'arrow-down-circle-outline',
  missing: 'time-outline',
};

/** Says whether the map around a bookmarked campground is on the phone. */
export function AreaStatusLabel({ status }: { status: AreaStatus }) {
  const color = status === 'ready' ? 'success' : 'textMuted';
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name={ICONS[status]} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {AREA_STATUS_LABELS[status]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs },
  label: { flexShrink: 1 },
});
