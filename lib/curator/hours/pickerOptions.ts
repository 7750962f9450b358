import { eachDayOfInterval, eachMonthOfInterval, endOfMonth, endOfYear, format, parse, startOfMonth } from 'date-fns';
import { formatTime, LEAP_YEAR_START } from '@/lib/hours/formatHours';
import type { ClockFormat } from '@/lib/hours/types';

/** One part of a time or a date. An option's `value` is the whole "HH:mm" or "MM-DD" that choosing it results in. */
export interface PickerUnit {
  label: string;
  options: { label: string; value: string; isSelected: boolean }[];
  columnCount: number;
}

export const SEASON_PRESETS = [
  { label: 'All year', seasonStart: null, seasonEnd: null },
  { label: 'May – Oct', seasonStart: '05-01', seasonEnd: '10-31' },
  { label: 'Oct – Apr', seasonStart: '10-01', seasonEnd: '04-30' },
];

export function listTimeUnits(time: string, clockFormat: ClockFormat): PickerUnit[] {
  const hourOptions = Array.from({ length: 24 }, (_, index) => {
    const hour = String(index).padStart(2, '0');
    return { label: formatTime(`${hour}:00`, clockFormat), value: `${hour}:00`, isSelected: time.startsWith(hour) };
  });
  const minuteOptions = [':00', ':15', ':30', ':45'].map((label) => ({
    label,
    value: time.slice(0, 2) + label,
    isSelected: time.endsWith(label),
  }));
  return [
    { label: 'Hour', options: hourOptions, columnCount: 6 },
    { label: 'Minute', options: minuteOptions, columnCount: 4 },
  ];
}

/** Choosing a month selects its first day for `seasonStart`, and its last day for `seasonEnd`. */
export function listDateUnits(monthDay: string, boundary: 'seasonStart' | 'seasonEnd'): PickerUnit[] {
  const date = parse(monthDay, 'MM-dd', LEAP_YEAR_START);
  const monthOptions = eachMonthOfInterval({ start: LEAP_YEAR_START, end: endOfYear(date) }).map((month) => ({
    label: format(month, 'MMM'),
    value: format(boundary === 'seasonStart' ? month : endOfMonth(month), 'MM-dd'),
    isSelected: month.getMonth() === date.getMonth(),
  }));
  const dayOptions = eachDayOfInterval({ start: startOfMonth(date), end: endOfMonth(date) }).map((day) => ({
    label: format(day, 'd'),
    value: format(day, 'MM-dd'),
    isSelected: day.getDate() === date.getDate(),
  }));
  return [
    { label: 'Month', options: monthOptions, columnCount: 6 },
    { label: 'Day', options: dayOptions, columnCount: 7 },
  ];
}
