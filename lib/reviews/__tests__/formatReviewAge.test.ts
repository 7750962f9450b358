import { formatReviewAge } from '../formatReviewAge';

it.each([
  ['2027-07-21T12:00:00', 'Today'],
  ['2027-07-20T08:00:00', 'Today'],
  ['2027-07-19T20:00:00', '1 day ago'],
  ['2027-07-13T12:00:00', '1 week ago'],
  ['2027-06-16T12:00:00', '4 weeks ago'],
  ['2026-10-05T12:00:00', 'October 2026'],
])('formats %s as "%s"', (createdAt, expected) => {
  expect(formatReviewAge(createdAt, new Date('2027-07-20T12:00:00'))).toBe(expected);
});
