import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Feeds the device's connection state to `useIsOnline` and to React Query. Returns the unsubscribe function. */
export function watchConnectivity(): () => void {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false));
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
