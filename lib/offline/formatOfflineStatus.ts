import { differenceInMinutes, formatDistanceStrict } from 'date-fns';

/** Formats a size in decimal megabytes, as in "4.2 MB". A size above 0 never reads as 0. */
export function formatMegabytes(byteCount: number): string {
  return `${(Math.ceil(byteCount / 100_000) / 10).toFixed(1)} MB`;
}

/** Formats the age of `lastSync`, as in "2 hours ago". A time in the future reads "Just now". */
export function formatSyncAge(lastSync: string | undefined, now: Date): string {
  if (!lastSync) return 'Never';
  if (differenceInMinutes(now, lastSync) < 1) return 'Just now';
  return formatDistanceStrict(lastSync, now, { addSuffix: true, roundingMethod: 'floor' });
}
