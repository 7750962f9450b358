import type { DailyInterval, OpeningHours } from './types';

const MONDAY = 1;

/** Consecutive days with equal hours. `intervals` is empty when they are closed. */
export interface DayGroup {
  days: number[];
  intervals: DailyInterval[];
}

const toKey = (intervals: DailyInterval[]) => intervals.map(({ opens, closes }) => opens + closes).join();

function listIntervals(hours: OpeningHours[], dayOfWeek: number): DailyInterval[] {
  return hours
    .filter((row) => row.dayOfWeek === dayOfWeek)
    .map(({ opens, closes }) => ({ opens, closes }))
    .sort((first, second) => first.opens.localeCompare(second.opens));
}

/**
 * Groups the week of one season by equal days, from Monday. With `today`, the week starts on that day, which gets a
 * group of its own unless all seven days are equal.
 */
export function groupWeek(hours: OpeningHours[], today?: number): DayGroup[] {
  const week = Array.from({ length: 7 }, (_, offset) => {
    const day = ((today ?? MONDAY) + offset) % 7;
    return { day, intervals: listIntervals(hours, day) };
  });
  const isUniform = new Set(week.map(({ intervals }) => toKey(intervals))).size === 1;

  const groups: DayGroup[] = [];
  for (const { day, intervals } of week) {
    const previous = groups.at(-1);
    const canJoin = previous && (isUniform || previous.days[0] !== today);
    if (canJoin && toKey(previous.intervals) === toKey(intervals)) previous.days.push(day);
    else groups.push({ days: [day], intervals });
  }
  return groups;
}
