import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/createDeviceServices';
import { createFakeEntitlements, FAKE_STORE_OUTCOMES } from './createFakeEntitlements';
import { getDevApiUrl } from './getDevApiUrl';

const metroHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const entitlements = createFakeEntitlements(AsyncStorage);
const services = createDeviceServices({
  apiBaseUrl: getDevApiUrl(metroHost),
  entitlements,
});

// The app sees a change at its next entitlement check: on foreground, or on Restore purchases.
void registerDevMenuItems([
  ...FAKE_STORE_OUTCOMES.map((outcome) => ({
    name: `Fake store: ${outcome}`,
    callback: () => entitlements.setOutcome(outcome),
    shouldCollapse: true,
  })),
  { name: 'Fake store: clear purchases', callback: entitlements.clearAccount, shouldCollapse: true },
]);

export function DeviceApp() {
  return <AppRoot services={services} />;
}
