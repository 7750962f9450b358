import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { BrowseMessage } from '@/lib/catalog/useBrowseMessage';
import { FLOATING_SHADOW, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

/** A card above the map that explains why it shows no pins. */
export function MapMessage({ title, message, icon, action }: BrowseMessage) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Row aria-live="polite">
        {icon ? (
          <Icon name={icon} color="accent" />
        ) : (
          <ActivityIndicator accessible role="progressbar" aria-label="Loading" color={colors.accent} />
        )}
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text variant="support" color="textSecondary">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: FLOATING_SHADOW, gap: SPACING.xs },
  title: { flex: 1 },
  action: { marginTop: SPACING.sm },
});
