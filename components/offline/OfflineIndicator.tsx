import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { useIsOnline } from '@/lib/network/connectivity';
import { useSyncAge } from '@/lib/offline/useSyncAge';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

/** A centered pill that shows while the device is offline. Without a catalog, the screen's own message explains more. */
export function OfflineIndicator() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const syncAge = useSyncAge();
  const hasCatalog = useCatalogStore((state) => state.catalog !== null);
  if (isOnline || !hasCatalog) return null;
  return (
    <Row role="status" style={styles.pill}>
      <Icon name="cloud-offline-outline" size={15} color="textSecondary" />
      <Text variant="captionStrong" color="textSecondary" accessibilityLiveRegion="polite" style={styles.label}>
        Offline · Synced {syncAge.toLowerCase()}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
}));
