import Constants from 'expo-constants';

/** Returns the URL of the API that `npm run dev` starts on `host`, the machine that also runs Metro. */
export function getDevApiUrl(host: string): string {
  return `http://${host}:${Constants.expoConfig?.extra?.apiPort}`;
}
