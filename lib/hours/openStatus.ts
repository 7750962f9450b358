import { addDays } from 'date-fns';
import type { LocalTime } from './localTime';
import { listHoursInSeason } from './seasons';
import type { OpeningHours } from './types';

const MINUTES_PER_DAY = 1440;
// A year and a week reaches every weekday of the next season.
const LOOKAHEAD_DAYS = 373;

/** `change` is the next opening or closing. It is null when there is none within LOOKAHEAD_DAYS. */
export type OpenStatus =
  | { state: 'open24Hours' }
  | { state: 'open' | 'closed' | 'closedForSeason'; change: { dayOffset: number; time: string } | null };

/** Wall-clock minutes since the start of today. `end` is exclusive. */
interface Period {
  start: number;
  end: number;
  opens: string;
  closes: string;
}

const toMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function listPeriodsOfDay(hours: OpeningHours[], today: Date, dayOffset: number): Period[] {
  const date = addDays(today, dayOffset);
  const dayStart = dayOffset * MINUTES_PER_DAY;
  return listHoursInSeason(hours, date)
    .filter((row) => row.dayOfWeek === date.getDay())
    .map(({ opens, closes }) => ({
      start: dayStart + toMinutes(opens),
      end: dayStart + toMinutes(closes) + (closes <= opens ? MINUTES_PER_DAY : 0),
      opens,
      closes,
    }))
    .sort((first, second) => first.start - second.start);
}

/** Returns the first period that ends after `minute`, merged with the periods that touch or overlap it. */
function findNextPeriod(hours: OpeningHours[], today: Date, minute: number): Period | undefined {
  let merged: Period | undefined;
  // Yesterday's hours can run past midnight.
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAYS; dayOffset++) {
    for (const period of listPeriodsOfDay(hours, today, dayOffset)) {
      const hasGap = !merged || period.start > merged.end;
      if (hasGap && merged && merged.end > minute) return merged;
      if (!merged || hasGap) merged = period;
      else if (period.end > merged.end) merged = { ...merged, end: period.end, closes: period.closes };
    }
  }
  return merged && merged.end > minute ? merged : undefined;
}

/** Returns the status at the campground's wall clock. `hours` must not be empty. */
export function getOpenStatus(hours: OpeningHours[], { date, time }: LocalTime): OpenStatus {
  const minute = toMinutes(time);
  const period = findNextPeriod(hours, date, minute);
  if (period && period.start <= minute) {
    if (period.start <= 0 && period.end >= MINUTES_PER_DAY) return { state: 'open24Hours' };
    return { state: 'open', change: { dayOffset: Math.floor(period.end / MINUTES_PER_DAY), time: period.closes } };
  }
  return {
    state: listHoursInSeason(hours, date).length > 0 ? 'closed' : 'closedForSeason',
    change: period ? { dayOffset: Math.floor(period.start / MINUTES_PER_DAY), time: period.opens } : null,
  };
}
