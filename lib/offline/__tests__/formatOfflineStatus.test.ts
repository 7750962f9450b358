import { formatMegabytes, formatSyncAge } from '@/lib/offline/formatOfflineStatus';

it.each([
  [0, '0.0 MB'],
  [1, '0.1 MB'],
  [4_200_000, '4.2 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatMegabytes(byteCount)).toBe(expected);
});

it.each([
  [undefined, 'Never'],
  ['2027-06-10T11:59:30Z', 'Just now'],
  ['2027-06-11T12:00:00Z', 'Just now'],
  ['2027-06-10T09:15:00Z', '2 hours ago'],
  ['2027-06-07T11:00:00Z', '3 days ago'],
])('formats the sync time %s as "%s"', (lastSync, expected) => {
  expect(formatSyncAge(lastSync, new Date('2027-06-10T12:00:00Z'))).toBe(expected);
});
