import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/createDeviceServices';
import { createFakeEntitlements } from './createFakeEntitlements';
import { getDevApiUrl } from './getDevApiUrl';

const metroHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const services = createDeviceServices({
  apiBaseUrl: getDevApiUrl(metroHost),
  entitlements: createFakeEntitlements(AsyncStorage),
});

export function DeviceApp() {
  return <AppRoot services={services} />;
}
