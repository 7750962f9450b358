import { Stack } from 'expo-router';
import { CurrentPlan } from '@/components/paywall/CurrentPlan';
import { PlanOffers } from '@/components/paywall/PlanOffers';
import { usePremiumStatus } from '@/lib/entitlements/usePremiumStatus';
import { usePurchase } from '@/lib/entitlements/usePurchase';
import { useRestorePurchases } from '@/lib/entitlements/useRestorePurchases';
import { goBack } from '@/lib/navigation/goBack';

export default function PaywallScreen() {
  const status = usePremiumStatus();
  // Both hooks live here because success replaces `PlanOffers`, and an unmounted hook would not navigate.
  const purchase = usePurchase(goBack);
  const restore = useRestorePurchases(goBack);
  return (
    <>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      {status === 'free' ? <PlanOffers purchase={purchase} restore={restore} /> : <CurrentPlan />}
    </>
  );
}
