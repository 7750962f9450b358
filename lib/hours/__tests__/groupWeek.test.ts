import { groupWeek } from '@/lib/hours/groupWeek';
import { buildHours, EVERY_DAY } from '@/test/factories/hours';

const hours = [...buildHours([1, 2, 3, 4], '09:00-18:00'), ...buildHours([5, 6], '08:00-21:00')];
const listDays = (groups) => groups.map((group) => group.days);

it('groups consecutive equal days from Monday', () => {
  expect(listDays(groupWeek(hours))).toEqual([[1, 2, 3, 4], [5, 6], [0]]);
});

it('starts with today in a group of its own', () => {
  expect(listDays(groupWeek(hours, 2))).toEqual([[2], [3, 4], [5, 6], [0], [1]]);
});

it('keeps seven equal days in one group', () => {
  expect(groupWeek(buildHours(EVERY_DAY, '08:00-20:00'), 3)).toHaveLength(1);
});

it('gives a closed day no intervals', () => {
  expect(groupWeek(hours).at(-1).intervals).toEqual([]);
});

it('orders the intervals of a day by their opening', () => {
  const [monday] = groupWeek([...buildHours([1], '14:00-19:00'), ...buildHours([1], '08:00-12:00')]);

  expect(monday.intervals.map((interval) => interval.opens)).toEqual(['08:00', '14:00']);
});
