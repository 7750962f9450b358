const MAX_QUOTED_LENGTH = 40;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const AXES = {
  latitude: { limit: 90, hemispherePattern: /^([\d.,]+) ?°? ?([NS])$/i },
  longitude: { limit: 180, hemispherePattern: /^([\d.,]+) ?°? ?([EW])$/i },
};

/** The outcome of reading one value or row; `error` is shown to whoever supplied the file. */
export type ParseResult<Value> = { value: Value } | { error: string };

/** Collapses whitespace and control characters; PostgreSQL rejects NUL in text. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Quotes a value from a file for use in a message. */
export function quoteValue(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/**
 * Returns NaN unless all of `text` is one number. A comma is a decimal separator: no imported
 * quantity reaches 1,000, so it cannot be a thousands separator.
 */
export function parseDecimal(text: string): number {
  const decimal = text.replace(',', '.').replace(/^[−–]/, '-');
  return DECIMAL.test(decimal) ? Number(decimal) : NaN;
}

export function parseCoordinates(latText: string, lonText: string): ParseResult<{ lat: number; lon: number }> {
  const lat = parseDegrees(latText, 'latitude');
  if ('error' in lat) return lat;
  const lon = parseDegrees(lonText, 'longitude');
  if ('error' in lon) return lon;
  if (lat.value === 0 && lon.value === 0) return { error: 'The coordinates are 0, 0.' };
  return { value: { lat: lat.value, lon: lon.value } };
}

function parseDegrees(text: string, axis: keyof typeof AXES): ParseResult<number> {
  if (text === '') return { error: `The ${axis} is missing.` };
  const { limit, hemispherePattern } = AXES[axis];
  const signedText = text.replace(hemispherePattern, (_match, digits: string, letter: string) =>
    /[SW]/i.test(letter) ? `-${digits}` : digits,
  );
  const degrees = parseDecimal(signedText.replace(/ ?°$/, ''));
  if (Number.isNaN(degrees)) {
    return { error: `The ${axis} ${quoteValue(text)} isn’t a number in decimal degrees.` };
  }
  if (Math.abs(degrees) > limit) {
    return { error: `The ${axis} ${quoteValue(text)} isn’t between -${limit} and ${limit}.` };
  }
  return { value: degrees };
}
