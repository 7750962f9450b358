import { useCalendars } from 'expo-localization';
import type { ClockFormat } from './types';

/** Returns the device's 12- or 24-hour setting. */
export function useClockFormat(): ClockFormat {
  return useCalendars()[0].uses24hourClock ? '24h' : '12h';
}
