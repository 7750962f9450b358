import type { z } from 'zod';
import type { openingHoursSchema } from '../../src/campgrounds/opening-hours.js';
import type { Random } from './random.js';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [0, 6];
/** South of this latitude, a seasonal campground opens for the winter. */
const SUN_BELT_LATITUDE = 33.7;

const buildRows = (days: number[], opens: string, closes: string) =>
  days.map((dayOfWeek) => ({ dayOfWeek, opens, closes, seasonStart: null, seasonEnd: null }));

type Week = z.output<typeof openingHoursSchema>[];

export const LATE_WEEKEND_HOURS = [
  ...buildRows([1, 2, 3, 4], '09:00', '18:00'),
  ...buildRows([5], '08:00', '20:00'),
  ...buildRows(WEEKEND, '08:00', '21:00'),
];

const WEEKS: Week[] = [
  LATE_WEEKEND_HOURS,
  buildRows(EVERY_DAY, '08:00', '20:00'),
  buildRows(EVERY_DAY, '07:00', '22:00'),
  buildRows(EVERY_DAY, '09:00', '17:00'),
  buildRows(EVERY_DAY, '00:00', '00:00'),
  buildRows([...WEEKDAYS, 6], '08:00', '18:00'),
  [...buildRows(WEEKDAYS, '08:30', '17:30'), ...buildRows(WEEKEND, '08:00', '19:00')],
  [...buildRows(EVERY_DAY, '08:00', '12:00'), ...buildRows(EVERY_DAY, '14:00', '19:00')],
  [...buildRows([0, 1, 2, 3, 4], '07:00', '22:00'), ...buildRows([5, 6], '07:00', '01:00')],
];

const applySeason = (week: Week, seasonStart: string, seasonEnd: string) =>
  week.map((row) => ({ ...row, seasonStart, seasonEnd }));

/** About half of the results cover the whole year, so that some campgrounds are open in any month. */
export function buildHours(lat: number, random: Random): Week {
  if (random.nextBoolean(0.1)) return [];
  const week = random.pickItem(WEEKS);
  if (random.nextBoolean(0.5)) return week;
  if (lat < SUN_BELT_LATITUDE) return applySeason(week, '10-01', '04-30');
  if (random.nextBoolean(0.2)) {
    const winterWeek = buildRows([5, 6, 0], '10:00', '16:00');
    return [...applySeason(week, '05-01', '10-31'), ...applySeason(winterWeek, '11-01', '04-30')];
  }
  return applySeason(week, random.pickItem(['04-01', '04-15', '05-01', '05-15']), random.pickItem(['10-15', '10-31']));
}
