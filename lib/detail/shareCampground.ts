import { createURL } from 'expo-linking';
import { Share } from 'react-native';
import { formatTown } from '@/lib/catalog/formatTown';
import { HOOKUPS } from '@/lib/catalog/hookups';
import type { CatalogEntry } from '@/lib/catalog/types';
import { copyText } from '@/lib/contact/copyText';
import { formatCoordinates } from '@/lib/format/coordinates';
import { formatDistance } from '@/lib/format/distance';
import { joinDetails } from '@/lib/format/joinDetails';
import type { Units } from '@/lib/preferences/preferencesStore';

/** Opens the share sheet with a summary that is useful without the app. Copies it when the sheet is unavailable. */
export async function shareCampground({ campground, connectedMiles }: CatalogEntry, units: Units): Promise<void> {
  const message = [
    joinDetails([campground.name, formatTown(campground)], ', '),
    `${HOOKUPS[campground.hookup].label}, with ride-out access to about ${formatDistance(connectedMiles, units)} of trail.`,
    formatCoordinates(campground),
    `Open in Rackless: ${createURL(`campground/${campground.id}`)}`,
  ].join('\n');
  await Share.share({ title: campground.name, message }).catch(() => copyText(message, 'Copied, ready to paste'));
}
