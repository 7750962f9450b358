import { addDays } from 'date-fns';
import { LEAP_YEAR_START } from './formatHours';
import type { OpeningHours } from './types';

/** Inclusive "MM-DD" values. The range spans New Year when `end` is before `start`. */
interface DateRange {
  start: string;
  end: string;
}

/** The dates on which one set of rows applies. `ranges` is empty when that is the whole year. */
export interface Season {
  ranges: DateRange[];
  hours: OpeningHours[];
}

const padNumber = (value: number) => String(value).padStart(2, '0');
const toMonthDay = (date: Date) => `${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;

const MONTH_DAYS = Array.from({ length: 366 }, (_, offset) => toMonthDay(addDays(LEAP_YEAR_START, offset)));

function isInRange(monthDay: string, { start, end }: DateRange): boolean {
  return start <= end ? monthDay >= start && monthDay <= end : monthDay >= start || monthDay <= end;
}

function listRowsInSeason(hours: OpeningHours[], monthDay: string): OpeningHours[] {
  return hours.filter(
    ({ seasonStart: start, seasonEnd: end }) => !start || !end || isInRange(monthDay, { start, end }),
  );
}

/** Returns the rows, of any weekday, whose season includes `date`. */
export function listHoursInSeason(hours: OpeningHours[], date: Date): OpeningHours[] {
  return listRowsInSeason(hours, toMonthDay(date));
}

export function isSeasonCurrent({ ranges }: Season, date: Date): boolean {
  return ranges.length === 0 || ranges.some((range) => isInRange(toMonthDay(date), range));
}

/** Orders `seasons` by their next start after `date`. */
export function sortByNextStart(seasons: Season[], date: Date): Season[] {
  const todayIndex = MONTH_DAYS.indexOf(toMonthDay(date));
  const countDaysUntil = ({ start }: DateRange) =>
    (MONTH_DAYS.indexOf(start) - todayIndex + MONTH_DAYS.length) % MONTH_DAYS.length;
  const countDaysUntilStart = ({ ranges }: Season) => Math.min(...ranges.map(countDaysUntil));
  return [...seasons].sort((first, second) => countDaysUntilStart(first) - countDaysUntilStart(second));
}

function joinAcrossNewYear(ranges: DateRange[]): DateRange[] {
  const [first, last] = [ranges[0], ranges.at(-1)];
  if (first?.start !== '01-01' || last?.end !== '12-31') return ranges;
  return first === last ? [] : [...ranges.slice(1, -1), { start: last.start, end: first.end }];
}

/**
 * Splits the year wherever the applicable rows change. The rows' own seasons can overlap, such as year-round weekdays
 * with summer weekends, and each result holds the complete week of its dates.
 */
export function splitIntoSeasons(hours: OpeningHours[]): Season[] {
  const seasonsByKey = new Map<string, Season>();
  let previousKey: string | undefined;
  for (const monthDay of MONTH_DAYS) {
    const rows = listRowsInSeason(hours, monthDay);
    const key = rows.map((row) => hours.indexOf(row)).join();
    const season = seasonsByKey.get(key) ?? { ranges: [], hours: rows };
    const lastRange = season.ranges.at(-1);
    if (lastRange && key === previousKey) lastRange.end = monthDay;
    else season.ranges.push({ start: monthDay, end: monthDay });
    seasonsByKey.set(key, season);
    previousKey = key;
  }
  return [...seasonsByKey.values()]
    .filter((season) => season.hours.length > 0)
    .map((season) => ({ ...season, ranges: joinAcrossNewYear(season.ranges) }));
}
