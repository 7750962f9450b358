import { COLORS, TONES } from '../colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  { foreground: 'onAccent', background: 'accentFill' },
  ...['text', 'textSecondary', 'textMuted', 'accent', 'error'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => ({ foreground, background })),
  ),
];

it.each(['light', 'dark'])('gives every %s text color a contrast of at least 4.5', (scheme) => {
  const colors = COLORS[scheme];

  const failingPairs = TEXT_PAIRS.filter(
    (pair) => getContrastRatio(colors[pair.foreground], colors[pair.background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
