import fc from 'fast-check';
import { splitByMatch } from '@/lib/search/splitByMatch';

it.each([
  ['Lakeview Camp', 'lake', '[Lake]view Camp'],
  ['Blake Lake', 'lake', 'Blake [Lake]'],
  ['Lakeview', 'lake view', '[Lakeview]'],
  ['Tunnel Hollow', 'hollow tun', '[Tun]nel [Hollow]'],
  ['Devil’s Lake', 'devils', '[Devil’s] Lake'],
  ['Cœur d’Alene', 'coeur dal', '[Cœur] [d’Al]ene'],
  ['Elroy-Sparta Trail', 'sparta', 'Elroy-[Sparta] Trail'],
  ['Lanesboro', 'lanesbro', '[Lanesb]oro'],
  ['Landing', 'lake', 'Landing'],
  ['Camp (North)', '(.*', 'Camp (North)'],
])('marks "%s" for the query "%s" as "%s"', (text, query, expected) => {
  const markedParts = splitByMatch(text, query).map((segment) =>
    segment.isMatch ? `[${segment.text}]` : segment.text,
  );

  expect(markedParts.join('')).toBe(expected);
});

it('keeps every character of the text', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(anyText, anyText, (text, query) => {
      const parts = splitByMatch(text, query).map((segment) => segment.text);
      expect(parts.join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
