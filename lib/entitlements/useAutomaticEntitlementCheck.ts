import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useForegroundEffect } from '@/lib/lifecycle/useForegroundEffect';
import { checkEntitlement } from './updateEntitlement';
import { useEntitlementDependencies } from './useEntitlementDependencies';

/** Checks the entitlement at launch, on foreground and on reconnect. */
export function useAutomaticEntitlementCheck(): void {
  const dependencies = useEntitlementDependencies();

  useForegroundEffect(useCallback(() => checkEntitlement(dependencies), [dependencies]));

  useEffect(
    () =>
      onlineManager.subscribe((isConnected) => {
        if (isConnected) void checkEntitlement(dependencies);
      }),
    [dependencies],
  );
}
