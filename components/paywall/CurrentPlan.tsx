import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useEntitlementStore } from '@/lib/entitlements/entitlementStore';
import { describePlan, PLANS } from '@/lib/entitlements/plans';
import { usePremiumStatus } from '@/lib/entitlements/usePremiumStatus';
import { goBack } from '@/lib/navigation/goBack';
import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { UnconfirmedPremiumNotice } from './UnconfirmedPremiumNotice';

/** The paywall of an owner, who must not be offered a second purchase. */
export function CurrentPlan() {
  const entitlement = useEntitlementStore();
  const isConfirmed = usePremiumStatus() === 'premium';
  const { kind } = entitlement;

  const footer = (
    <>
      <Button label="Done" onPress={goBack} />
      <PaywallLinks />
    </>
  );

  return (
    <PaywallLayout title={isConfirmed ? 'Everything is unlocked' : 'Premium is paused'} footer={footer}>
      {!isConfirmed && <UnconfirmedPremiumNotice />}
      {isConfirmed && kind !== 'none' && (
        <Card layout="rows">
          <ListRow
            leading={<IconTile icon="checkmark-circle" tone="success" />}
            title={describePlan(entitlement) ?? PLANS[kind].name}
            titleVariant="headline"
            subtitle={PLANS[kind].ownerNote}
          />
        </Card>
      )}
      <BenefitList />
    </PaywallLayout>
  );
}
