import { Notice } from '@/components/ui/Notice';
import { UNCONFIRMED_PREMIUM_MESSAGE } from '@/lib/entitlements/storeMessages';
import { useConfirmPremium } from '@/lib/entitlements/useConfirmPremium';

/** Takes the place of the upgrade prompt while the premium status is `unconfirmed`. */
export function UnconfirmedPremiumNotice() {
  const action = useConfirmPremium();
  return <Notice tone="warning" icon="cloud-offline-outline" message={UNCONFIRMED_PREMIUM_MESSAGE} action={action} />;
}
