import { joinDetails } from '@/lib/format/joinDetails';
import { formatDayName, formatInterval, formatSeason } from '@/lib/hours/formatHours';
import type { ClockFormat, OpeningHours } from '@/lib/hours/types';

/** One interval and season on several weekdays. The API stores it as one `OpeningHours` row per day. */
export type HoursRule = Omit<OpeningHours, 'dayOfWeek'> & { days: number[] };

/** The `dayOfWeek` values in display order, from Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const DEFAULT_HOURS_RULE: HoursRule = {
  days: WEEKDAYS,
  opens: '08:00',
  closes: '20:00',
  seasonStart: null,
  seasonEnd: null,
};

const sortDays = (days: number[]) => WEEKDAYS.filter((day) => days.includes(day));

export function toggleDay(days: number[], day: number): number[] {
  return days.includes(day) ? days.filter((otherDay) => otherDay !== day) : sortDays([...days, day]);
}

export function groupHoursIntoRules(hours: OpeningHours[]): HoursRule[] {
  const rulesByKey = new Map<string, HoursRule>();
  for (const { dayOfWeek, opens, closes, seasonStart, seasonEnd } of hours) {
    const key = [opens, closes, seasonStart, seasonEnd].join();
    const days = sortDays([...(rulesByKey.get(key)?.days ?? []), dayOfWeek]);
    rulesByKey.set(key, { days, opens, closes, seasonStart, seasonEnd });
  }
  return [...rulesByKey.values()];
}

export function expandRulesIntoHours(rules: HoursRule[]): OpeningHours[] {
  return rules.flatMap(({ days, ...interval }) => days.map((dayOfWeek) => ({ dayOfWeek, ...interval })));
}

/** Formats days in display order, as in "Every day", "Mon – Fri" or "Mon, Wed". */
export function formatRuleDays(days: number[]): string {
  if (days.length === WEEKDAYS.length) return 'Every day';
  const names = days.map((day) => formatDayName(day, 'short'));
  const isRange = days.length > 2 && WEEKDAYS.join().includes(days.join());
  return isRange ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}

/** Formats the interval and the season, as in "8 AM – 8 PM · May 1 – Oct 31". */
export function formatRuleTimes(rule: HoursRule, clockFormat: ClockFormat): string {
  const { seasonStart, seasonEnd } = rule;
  const season = seasonStart && seasonEnd ? formatSeason(seasonStart, seasonEnd) : 'All year';
  return joinDetails([formatInterval(rule, clockFormat), season]);
}
