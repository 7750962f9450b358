import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { UNCONFIRMED_PREMIUM_MESSAGE } from '@/lib/entitlements/storeMessages';
import { useConfirmPremium } from '@/lib/entitlements/useConfirmPremium';
import { usePremiumStatus } from '@/lib/entitlements/usePremiumStatus';

interface PremiumGateProps {
  /** `title` and `message` tell a free user what is locked. */
  title: string;
  message: string;
  children: ReactNode;
}

/** Renders the body of a premium screen, or its locked state. */
export function PremiumGate({ title, message, children }: PremiumGateProps) {
  const status = usePremiumStatus();
  const confirmAction = useConfirmPremium();
  if (status === 'premium') return children;
  if (status === 'unconfirmed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={UNCONFIRMED_PREMIUM_MESSAGE}
        message="Nothing was deleted. It all unlocks as soon as you have a signal."
        action={confirmAction}
      />
    );
  }
  const action = { label: 'Unlock with Premium', onPress: () => router.push('/paywall') };
  return <EmptyState icon="lock-closed-outline" title={title} message={message} action={action} />;
}
