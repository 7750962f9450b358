import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/lib/network/connectivity';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

/** Replaces a photo that did not load. It is legible on any background. */
export function PhotoFailure({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View aria-live="polite" style={styles.panel}>
      <Icon name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'} size={28} color="onAccent" />
      <Text variant="support" color="onAccent" align="center">
        {isOnline ? 'Couldn’t load this photo.' : 'This photo needs a connection. Photos you’ve viewed work offline.'}
      </Text>
      <Button label="Try again" onPress={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.card,
    gap: SPACING.md,
    marginHorizontal: GUTTER,
    maxWidth: 300,
    padding: SPACING.lg,
  },
}));
