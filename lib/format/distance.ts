import type { Units } from '@/lib/preferences/preferencesStore';

export const KILOMETERS_PER_MILE = 1.609344;

export function convertMiles(miles: number, units: Units): number {
  return units === 'km' ? miles * KILOMETERS_PER_MILE : miles;
}

/** Formats `miles` in `units` without the unit: one decimal below 10 ("3.4"), and none from there ("1,204"). */
export function formatDistanceValue(miles: number, units: Units): string {
  const value = convertMiles(miles, units);
  return value < 10 ? String(Math.round(value * 10) / 10) : Math.round(value).toLocaleString('en-US');
}

/** Formats `miles` in `units`, as in "3.4 mi" or "35 km". */
export function formatDistance(miles: number, units: Units): string {
  return `${formatDistanceValue(miles, units)} ${units}`;
}
