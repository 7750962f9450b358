import { parseDecimal } from '@/lib/curator/forms/fieldSchemas';
import type { Coordinates } from '@/lib/map/types';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Captures degrees, minutes, seconds and hemisphere, as in `-91.9771`, `91.9771° W` or `91°58'37.6"W`. */
const ANGLE = String.raw`([+−-]?${NUMBER})(?:°(?: ?(${NUMBER})['′’])?(?: ?(${NUMBER})["″”])?)?(?: ?([NSEW]))?`;
const ANGLE_PAIR = new RegExp(String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`, 'i');

/** A Google Maps link has the marker after `!3d`, and the viewport's center after `@`. */
const MARKER_IN_URL = /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/;
const PAIR_IN_URL = /[@=:](-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i;

function parseAngle([degrees = '', minutes = '0', seconds = '0', hemisphere = '']: (string | undefined)[]): number {
  const magnitude = Math.abs(parseDecimal(degrees)) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return /^[−-]/.test(degrees) || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

/** Parses a latitude and a longitude as maps apps copy them, or from a map link. Ranges are not checked. */
export function parseCoordinatePair(text: string): Coordinates | null {
  // "43,7167" is one number with a decimal comma.
  if (!Number.isNaN(parseDecimal(text))) return null;

  const urlMatch = MARKER_IN_URL.exec(text) ?? PAIR_IN_URL.exec(text);
  if (urlMatch) return { lat: Number(urlMatch[1]), lon: Number(urlMatch[2]) };

  const match = ANGLE_PAIR.exec(text.trim());
  if (!match) return null;
  const [first, second] = [parseAngle(match.slice(1, 5)), parseAngle(match.slice(5))];
  const isLongitudeFirst = /[EW]/i.test(match[4] ?? '');
  return isLongitudeFirst ? { lat: second, lon: first } : { lat: first, lon: second };
}
