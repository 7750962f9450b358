import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { z } from 'zod';
import { create } from 'zustand';
import type { LngLat } from '@/lib/map/types';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

const POSITION_TIMEOUT_MS = 10_000;

/** Stored, because Android reports one refusal and an expired "only this time" grant alike. */
export const useLocationPermissionStore = createPersistedStore(
  'locationPermission',
  z.object({ isDenied: z.boolean().catch(false) }),
);

/** The position from the latest `locateDevice` call. */
export const usePositionStore = create<{ position: LngLat | null }>(() => ({ position: null }));

export const LOCATION_FAILURE_MESSAGES = {
  denied: 'Location is off for Rackless. You can allow it in your phone’s settings.',
  servicesDisabled: 'Turn on your phone’s location services, then try again.',
  unavailable: 'Couldn’t find your location. Try again with a clear view of the sky.',
};

type LocateResult = { position: LngLat; failure?: undefined } | { failure: keyof typeof LOCATION_FAILURE_MESSAGES };

function setPermissionStatus(status: string): void {
  const isDenied = status === 'denied';
  if (isDenied !== useLocationPermissionStore.getState().isDenied) useLocationPermissionStore.setState({ isDenied });
  if (isDenied) usePositionStore.setState({ position: null });
}

/** Reads the permission without prompting, since the user can change it in the system settings. */
export async function refreshLocationPermission(): Promise<void> {
  const { status, canAskAgain } = await getForegroundPermissionsAsync();
  const mayBeExpiredGrant = status === 'denied' && canAskAgain;
  if (!mayBeExpiredGrant) setPermissionStatus(status);
}

/** `getCurrentPositionAsync` can hang, so this resolves to null after POSITION_TIMEOUT_MS. */
function getCurrentPosition(accuracy: Accuracy): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Asks for permission if needed, and finds the device. With `isPrecise`, it uses GPS accuracy and never falls back to
 * the last known position.
 */
export async function locateDevice({ isPrecise = false } = {}): Promise<LocateResult> {
  if (!(await hasServicesEnabledAsync())) return { failure: 'servicesDisabled' };
  const permission = await requestForegroundPermissionsAsync();
  setPermissionStatus(permission.status);
  if (!permission.granted) return { failure: 'denied' };

  const location = isPrecise
    ? await getCurrentPosition(Accuracy.High)
    : ((await getCurrentPosition(Accuracy.Balanced)) ?? (await getLastKnownPositionAsync()));
  if (!location) return { failure: 'unavailable' };

  const position: LngLat = [location.coords.longitude, location.coords.latitude];
  usePositionStore.setState({ position });
  return { position };
}
