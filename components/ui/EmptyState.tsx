import { View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import type { IllustrationName } from '@/lib/theme/illustrations';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** For a whole screen that is empty. Offline and error states use `icon`. */
  illustration?: IllustrationName;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** The empty, offline, locked and error states of a screen or a section. */
export function EmptyState({ title, message, illustration, icon, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.container}>
      {illustration && <Illustration name={illustration} style={styles.illustration} />}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={28} color="accent" />
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', flexGrow: 1, gap: SPACING.sm, justifyContent: 'center', padding: SPACING.xl },
  illustration: { borderRadius: RADIUS.pill, height: 188, marginBottom: SPACING.lg, width: 188 },
  iconCircle: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: RADIUS.pill,
    height: 64,
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    width: 64,
  },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
}));
