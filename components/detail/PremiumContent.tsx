import type { ReactNode } from 'react';
import { UnconfirmedPremiumNotice } from '@/components/paywall/UnconfirmedPremiumNotice';
import { Card } from '@/components/ui/Card';
import { LoadError } from '@/components/ui/LoadError';
import { Skeleton } from '@/components/ui/Skeleton';
import { useApi } from '@/lib/api/client';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { syncCatalog } from '@/lib/catalog/syncCatalog';
import type { LockedItem } from '@/lib/detail/lockedItems';
import { useDetailsAccess } from '@/lib/detail/useDetailsAccess';
import { LockedSection } from './LockedSection';

/** Renders `children` once the premium fields are available, and otherwise the reason and the way forward. */
export function PremiumContent({ lockedItems, children }: { lockedItems: LockedItem[]; children: ReactNode }) {
  const api = useApi();
  const access = useDetailsAccess();
  const syncError = useCatalogStore((state) => state.syncError);

  switch (access) {
    case 'ready':
      return children;
    case 'locked':
      return <LockedSection items={lockedItems} />;
    case 'unconfirmed':
      return <UnconfirmedPremiumNotice />;
    case 'loading':
      return <Skeleton label="Loading Premium details" height={120} count={lockedItems.length} />;
    case 'failed':
      return (
        <Card>
          <LoadError title="Couldn’t load Premium details" error={syncError} onRetry={() => void syncCatalog(api)} />
        </Card>
      );
  }
}
