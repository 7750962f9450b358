import lookUpTimeZone from '@photostructure/tz-lookup';
import { findRegion } from './regions.js';

/** Two campgrounds this close may be one. */
export const DUPLICATE_RADIUS_KM = 0.5;

const DEFAULT_COUNTRY = 'US';
const COUNTRIES_WITH_REGION_CODES = ['US', 'CA'];

interface Coordinates {
  lat: number | null;
  lon: number | null;
}

interface LocationInput extends Coordinates {
  region: string;
  country: string | null;
  timeZoneOverride?: string | null;
}

export function findTimeZone({ lat, lon }: Coordinates): string | null {
  return lat === null || lon === null ? null : lookUpTimeZone(lat, lon);
}

/** Returns the canonical spelling of an IANA zone, or undefined when `name` is not one. */
export function normalizeTimeZone(name: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/** Normalizes a state or province to its code, which also decides between the US and Canada, and sets the time zone. */
export function resolveLocation(input: LocationInput): { region: string; country: string; timeZone: string | null } {
  const country = input.country ?? DEFAULT_COUNTRY;
  const region = COUNTRIES_WITH_REGION_CODES.includes(country) ? findRegion(input.region) : undefined;
  return {
    region: region?.code ?? input.region,
    country: region?.country ?? country,
    timeZone: input.timeZoneOverride ?? findTimeZone(input),
  };
}
