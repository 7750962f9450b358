import { Platform } from 'react-native';
import { formatDegrees } from '@/lib/format/coordinates';
import type { LinkOpener } from '@/lib/services/types';
import type { MapsApp } from './mapsApps';

export interface Destination {
  name: string;
  lat: number;
  lon: number;
}

/** `appUrl` is null where the platform has no such app. */
function buildDirectionsUrls(mapsApp: MapsApp, { lat, lon }: Destination): { appUrl: string | null; webUrl: string } {
  const point = `${formatDegrees(lat)},${formatDegrees(lon)}`;
  const isIos = Platform.OS === 'ios';
  switch (mapsApp) {
    case 'google':
      return {
        appUrl: isIos ? `comgooglemaps://?daddr=${point}&directionsmode=driving` : `google.navigation:q=${point}`,
        webUrl: `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=driving`,
      };
    case 'apple':
      return {
        appUrl: isIos ? `maps://?daddr=${point}` : null,
        webUrl: `https://maps.apple.com/?daddr=${point}&dirflg=d`,
      };
    case 'waze':
      return { appUrl: `waze://?ll=${point}&navigate=yes`, webUrl: `https://waze.com/ul?ll=${point}&navigate=yes` };
  }
}

/**
 * Opens `mapsApp`, or its web version when it is not installed. Rejects when neither opens. It tries the app's scheme
 * instead of asking `canOpenURL`, which needs an entry in each platform's manifest.
 */
export function openDirections(linkOpener: LinkOpener, mapsApp: MapsApp, destination: Destination): Promise<void> {
  const { appUrl, webUrl } = buildDirectionsUrls(mapsApp, destination);
  return appUrl ? linkOpener.open(appUrl).catch(() => linkOpener.open(webUrl)) : linkOpener.open(webUrl);
}
