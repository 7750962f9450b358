import { format, parse } from 'date-fns';
import type { ClockFormat, DailyInterval } from './types';

/** The reference for "MM-DD" values, in which February 29 is valid. */
export const LEAP_YEAR_START = new Date(2024, 0, 1, 12);

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Formats `dayOfWeek`, where 0 is Sunday, as in "Monday" or "Mon". */
export function formatDayName(dayOfWeek: number, length: 'long' | 'short' = 'long'): string {
  const name = DAY_NAMES[dayOfWeek] ?? '';
  return length === 'long' ? name : name.slice(0, 3);
}

/** Formats consecutive days, as in "Friday", "Monday – Thursday" or "Every day". */
export function formatDayRange(days: number[]): string {
  if (days.length === DAY_NAMES.length) return 'Every day';
  const [firstName, ...laterNames] = days.map((day) => formatDayName(day));
  return [firstName, ...laterNames.slice(-1)].join(' – ');
}

/** Formats an "HH:mm" value, as in "8 AM", "8:30 PM" or "20:30". */
export function formatTime(time: string, clockFormat: ClockFormat): string {
  if (clockFormat === '24h') return time;
  return format(parse(time, 'HH:mm', LEAP_YEAR_START), time.endsWith(':00') ? 'h a' : 'h:mm a');
}

/** Formats an interval, as in "8 AM – 8 PM" or "Open 24 hours". */
export function formatInterval({ opens, closes }: DailyInterval, clockFormat: ClockFormat): string {
  if (opens === '00:00' && closes === '00:00') return 'Open 24 hours';
  return `${formatTime(opens, clockFormat)} – ${formatTime(closes, clockFormat)}`;
}

/** Formats an "MM-DD" value, as in "Oct 1". */
export function formatMonthDay(monthDay: string): string {
  return format(parse(monthDay, 'MM-dd', LEAP_YEAR_START), 'MMM d');
}

/** Formats two "MM-DD" values, as in "May 1 – Oct 31". */
export function formatSeason(seasonStart: string, seasonEnd: string): string {
  return `${formatMonthDay(seasonStart)} – ${formatMonthDay(seasonEnd)}`;
}
