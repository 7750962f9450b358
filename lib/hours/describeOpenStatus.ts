import { addDays, format } from 'date-fns';
import type { Tone } from '@/lib/theme/colors';
import { formatDayName, formatTime } from './formatHours';
import type { LocalTime } from './localTime';
import { getOpenStatus } from './openStatus';
import type { ClockFormat, OpeningHours } from './types';

const PRESENTATIONS = {
  open24Hours: { label: 'Open 24 hours', tone: 'success' },
  open: { label: 'Open now', tone: 'success' },
  closed: { label: 'Closed', tone: 'error' },
  closedForSeason: { label: 'Closed for season', tone: 'warning' },
} as const;

export interface OpenStatusDescription {
  label: string;
  tone: Tone;
  /** As in "Closes 8 PM", "Opens Sat 8 AM" or "Reopens Oct 1". */
  nextChange?: string;
}

/** Returns the content of the open-now badge, or null when `hours` is empty. */
export function describeOpenStatus(
  hours: OpeningHours[],
  localTime: LocalTime,
  clockFormat: ClockFormat,
): OpenStatusDescription | null {
  if (hours.length === 0) return null;
  const status = getOpenStatus(hours, localTime);
  const presentation = PRESENTATIONS[status.state];
  if (status.state === 'open24Hours' || !status.change) return presentation;

  const { dayOffset, time } = status.change;
  const date = addDays(localTime.date, dayOffset);
  if (status.state === 'closedForSeason') return { ...presentation, nextChange: `Reopens ${format(date, 'MMM d')}` };

  const verb = status.state === 'open' ? 'Closes' : 'Opens';
  // A weekday name is ambiguous from one week ahead.
  if (dayOffset >= 7) return { ...presentation, nextChange: `${verb} ${format(date, 'MMM d')}` };

  const closesOvernight = status.state === 'open' && dayOffset === 1 && time < localTime.time;
  const day = dayOffset === 0 || closesOvernight ? '' : `${formatDayName(date.getDay(), 'short')} `;
  return { ...presentation, nextChange: `${verb} ${day}${formatTime(time, clockFormat)}` };
}
