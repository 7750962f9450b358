import fc from 'fast-check';
import { findDescribedLengths, formatLengthInput, parseLengthMiles } from '@/lib/curator/trails/trailLength';

it.each([
  ['A 42-mile paved trail', ['42']],
  ['Runs 68 km along the river', ['42.25']],
  ['About 12.5 miles. The spur adds 3 mi.', ['12.5', '3']],
  ['Part of a 1,200 mile route', ['1,200']],
  ['42 miles, and all 42 miles are paved', ['42']],
  ['Starts 2 miles north of town and runs 20 miles', ['20']],
  ['The limit is 15 km/h, or 10 miles per hour', []],
  ['A 1/2 mile spur', []],
  ['Takes 45 minutes from mile 12', []],
])('finds the lengths in "%s"', (description, expectedLengths) => {
  expect(findDescribedLengths(description, 'mi')).toEqual(expectedLengths);
});

it('keeps a described length in km exact when the units are km', () => {
  expect(findDescribedLengths('Runs 68 km', 'km')).toEqual(['68']);
});

it.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['1,200', 1200],
  ['0,125', 0.13],
  ['12 miles', NaN],
  ['', NaN],
])('parses the length "%s"', (text, expectedMiles) => {
  expect(parseLengthMiles(text, 'mi')).toBe(expectedMiles);
});

it('leaves any stored length unchanged by a round trip through km', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500_000 }), (hundredths) => {
      const miles = hundredths / 100;
      expect(parseLengthMiles(formatLengthInput(miles, 'km'), 'km')).toBe(miles);
    }),
    { seed: 1 },
  );
});
