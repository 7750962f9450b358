import type { Preferences } from '@/lib/preferences/preferencesStore';
import type { IconName } from '@/lib/theme/icons';

export type MapsApp = Exclude<Preferences['mapsApp'], 'ask'>;

export const MAPS_APP_IDS = ['google', 'apple', 'waze'] as const satisfies MapsApp[];

export const MAPS_APP_OPTIONS = {
  ask: { label: 'Ask each time', icon: 'help-circle-outline' },
  google: { label: 'Google Maps', icon: 'logo-google' },
  apple: { label: 'Apple Maps', icon: 'logo-apple' },
  waze: { label: 'Waze', icon: 'car-outline' },
} as const satisfies Record<Preferences['mapsApp'], { label: string; icon: IconName }>;
