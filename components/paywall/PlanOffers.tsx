import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { PLANS } from '@/lib/entitlements/plans';
import { STORE_UNREACHABLE_MESSAGE } from '@/lib/entitlements/storeMessages';
import type { PlanKind } from '@/lib/entitlements/types';
import { useOffers, type usePurchase } from '@/lib/entitlements/usePurchase';
import type { useRestorePurchases } from '@/lib/entitlements/useRestorePurchases';
import { BenefitList } from './BenefitList';
import { OFFER_HEIGHT, OfferPicker } from './OfferPicker';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { useSceneHeight } from './useSceneHeight';

interface PlanOffersProps {
  purchase: ReturnType<typeof usePurchase>;
  restore: ReturnType<typeof useRestorePurchases>;
}

/** The paywall of a free user. */
export function PlanOffers({ purchase, restore }: PlanOffersProps) {
  const { data: offers, isPending, refetch } = useOffers();
  const [preferredKind, setPreferredKind] = useState<PlanKind>('yearly');
  const offer = offers?.find(({ kind }) => kind === preferredKind) ?? offers?.[0];
  const { isCompact } = useSceneHeight();
  const isBusy = purchase.isPurchasing || restore.isRestoring;

  function renderOffers() {
    if (isPending) return <Skeleton label="Loading prices" height={OFFER_HEIGHT} count={2} />;
    if (!offers) {
      const action = { label: 'Try again', onPress: () => void refetch() };
      return <Notice tone="warning" icon="cloud-offline-outline" message={STORE_UNREACHABLE_MESSAGE} action={action} />;
    }
    if (!offer) return <Notice message="Purchases are not available yet. The map, search and bookmarks are free." />;
    return <OfferPicker offers={offers} selectedKind={offer.kind} onSelect={setPreferredKind} disabled={isBusy} />;
  }

  const footer = (
    <>
      {offer && (
        <>
          {purchase.hasFailed && (
            <Notice
              tone="error"
              message="The purchase didn’t go through."
              action={{ label: 'Try again', onPress: () => purchase.purchasePlan(offer.kind) }}
            />
          )}
          <Button
            label={PLANS[offer.kind].formatPurchaseLabel(offer.price)}
            isLoading={purchase.isPurchasing}
            disabled={isBusy}
            onPress={() => purchase.purchasePlan(offer.kind)}
          />
          <Text variant="caption" color="textMuted" align="center">
            {PLANS[offer.kind].terms}
          </Text>
        </>
      )}
      <PaywallLinks>
        <Button
          variant="text"
          label="Restore purchases"
          isLoading={restore.isRestoring}
          disabled={isBusy}
          onPress={restore.restorePurchases}
        />
      </PaywallLinks>
    </>
  );

  return (
    <PaywallLayout title={'See it before\nyou drive there'} footer={footer}>
      {!isCompact && <BenefitList />}
      {renderOffers()}
      {isCompact && <BenefitList />}
    </PaywallLayout>
  );
}
