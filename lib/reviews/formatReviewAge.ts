import { differenceInCalendarDays, format } from 'date-fns';
import { formatCount } from '@/lib/format/count';

/** Formats a recent date relative to `now` ("2 weeks ago"), and an older one as its month, since seasons matter. */
export function formatReviewAge(createdAt: string, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (dayCount < 1) return 'Today';
  if (dayCount < 7) return `${formatCount(dayCount, 'day')} ago`;
  if (dayCount < 35) return `${formatCount(Math.floor(dayCount / 7), 'week')} ago`;
  return format(createdAt, 'MMMM yyyy');
}
