import { parseDecimal } from '@/lib/curator/forms/fieldSchemas';
import { convertMiles, KILOMETERS_PER_MILE } from '@/lib/format/distance';
import type { Units } from '@/lib/preferences/preferencesStore';

export const MIN_LENGTH_MILES = 0.01;
export const MAX_LENGTH_MILES = 5000;

const THOUSANDS_SEPARATOR = /(?<=^[1-9]\d{0,2}),(?=\d{3}(\.\d*)?$)/;
const DISTANCE_PHRASE = /(?<![\w.,/])([\d.,]*\d)[\s\-‑–]*(miles?|mi|kilomet(?:er|re)s?|km)\b/gi;
/** What follows a speed or a distance to somewhere else, as in "15 km/h" or "2 miles north of town". */
const OTHER_MEASURE_SUFFIX = /^(\/h|\.?\s+(per hour|an hour|away|outside|(north|south|east|west){1,2} of)\b)/i;

const roundToHundredths = (value: number) => Math.round(value * 100) / 100;

/** Parses "12.5", "12,5" or "1,200" in `units` to miles. Returns NaN for other text. */
export function parseLengthMiles(text: string, units: Units): number {
  const value = parseDecimal(text.trim().replace(THOUSANDS_SEPARATOR, ''));
  return roundToHundredths(units === 'km' ? value / KILOMETERS_PER_MILE : value);
}

/** Formats `miles` for the length field, precisely enough that `parseLengthMiles` returns the same value. */
export function formatLengthInput(miles: number, units: Units): string {
  return String(roundToHundredths(convertMiles(miles, units)));
}

/** Returns the distinct lengths that `description` mentions ("a 42-mile trail", "68 km"), as text in `units`. */
export function findDescribedLengths(description: string, units: Units): string[] {
  const lengthsByMiles = new Map<number, string>();
  for (const match of description.matchAll(DISTANCE_PHRASE)) {
    const [phrase, amount = '', unitName = ''] = match;
    const phraseUnits = /^k/i.test(unitName) ? 'km' : 'mi';
    const miles = parseLengthMiles(amount, phraseUnits);
    const isLength = !OTHER_MEASURE_SUFFIX.test(description.slice(match.index + phrase.length));
    if (isLength && miles >= MIN_LENGTH_MILES && miles <= MAX_LENGTH_MILES) {
      // Converting "68 km" to miles and back would give 67.99.
      lengthsByMiles.set(miles, phraseUnits === units ? amount : formatLengthInput(miles, units));
    }
  }
  return [...lengthsByMiles.values()];
}
