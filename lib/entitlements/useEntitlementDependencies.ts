import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '@/lib/services/ServicesContext';
import type { EntitlementDependencies } from './updateEntitlement';

export function useEntitlementDependencies(): EntitlementDependencies {
  const { entitlements, photoCache } = useServices();
  const queryClient = useQueryClient();
  return useMemo(() => ({ entitlements, photoCache, queryClient }), [entitlements, photoCache, queryClient]);
}
