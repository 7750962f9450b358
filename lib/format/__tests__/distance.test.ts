import { formatDistance } from '../distance';

it.each([
  [0.84, 'mi', '0.8 mi'],
  [2, 'mi', '2 mi'],
  [9.96, 'mi', '10 mi'],
  [32.5, 'mi', '33 mi'],
  [1204.2, 'mi', '1,204 mi'],
  [5, 'km', '8 km'],
  [22, 'km', '35 km'],
] as const)('formats %d miles in %s as "%s"', (miles, units, expected) => {
  expect(formatDistance(miles, units)).toBe(expected);
});
