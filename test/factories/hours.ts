import type { OpeningHours } from '@/lib/hours/types';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Builds one row per day from an `interval` such as "08:00-20:00" and a `season` such as ['05-01', '10-31']. */
export function buildHours(days: number[], interval: string, season: string[] = []): OpeningHours[] {
  const [opens, closes] = interval.split('-');
  const [seasonStart = null, seasonEnd = null] = season;
  return days.map((dayOfWeek) => ({ dayOfWeek, opens, closes, seasonStart, seasonEnd }));
}
