import { router } from 'expo-router';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Illustration } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEntitlementStore } from '@/lib/entitlements/entitlementStore';
import { describePlan } from '@/lib/entitlements/plans';
import { UNCONFIRMED_PREMIUM_MESSAGE } from '@/lib/entitlements/storeMessages';
import { usePremiumStatus } from '@/lib/entitlements/usePremiumStatus';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

const STATUS_LABELS = { free: 'Upgrade', premium: 'Active', unconfirmed: 'Paused' };

/** Shows the status of the user's plan, and opens the paywall. */
export function PlanCard() {
  const styles = useStyles();
  const status = usePremiumStatus();
  const plan = useEntitlementStore(describePlan) ?? 'Photos, reviews, hours and more';
  const subtitle = status === 'unconfirmed' ? UNCONFIRMED_PREMIUM_MESSAGE : plan;
  const label = STATUS_LABELS[status];

  return (
    <Touchable
      aria-label={`Rackless Premium. ${subtitle}. ${label}`}
      onPress={() => router.push('/paywall')}
      style={styles.card}
    >
      <Illustration name="lake" style={styles.image} />
      <Row wrap style={styles.body}>
        <View style={styles.labels}>
          <Text variant="headline">Rackless Premium</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {status === 'free' ? (
          <Text variant="bodyStrong" color="accent">
            {label}
          </Text>
        ) : (
          <Badge label={label} tone={status === 'premium' ? 'success' : 'warning'} />
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  image: { borderRadius: RADIUS.field, height: 52, width: 52 },
  body: { flex: 1, paddingRight: SPACING.xs },
  labels: { flexBasis: '60%', flexGrow: 1, gap: 2 },
}));
