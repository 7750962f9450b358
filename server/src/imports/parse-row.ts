import type { z } from 'zod';
import { findRegion } from '../campgrounds/regions.js';
import { campgroundInputSchema } from '../campgrounds/schemas.js';
import { parseCoordinates, quoteValue, type ParseResult } from '../input-files/parse-values.js';
import type { CampgroundValues } from './columns.js';
import { createNameKey } from './name-key.js';
import { deriveHookup, parseBoolean, parseHookup } from './parse-amenities.js';

const fieldSchemas = campgroundInputSchema.shape;
const COUNTRY_CODES_BY_NAME = new Map([
  ['usa', 'US'],
  ['united states', 'US'],
  ['canada', 'CA'],
  ['mexico', 'MX'],
]);

/** Trail ids by `createNameKey(name)`; names are not unique. */
export type TrailIdsByName = Map<string, string[]>;

export type ParsedCampground = ReturnType<typeof parseOptionalFields> & { name: string; lat: number; lon: number };

/** Only the name and the coordinates can make a row invalid. Any other bad value is left out, with a warning. */
export function parseRow(values: CampgroundValues, trailIdsByName: TrailIdsByName): ParseResult<ParsedCampground> {
  if (values.name === '') return { error: 'The name is missing.' };
  const name = fieldSchemas.name.safeParse(values.name);
  if (!name.success) return { error: `The name is too long. ${getFirstMessage(name.error)}` };
  const coordinates = parseCoordinates(values.lat, values.lon);
  if ('error' in coordinates) return coordinates;
  return { value: { name: name.data, ...coordinates.value, ...parseOptionalFields(values, trailIdsByName) } };
}

function parseOptionalFields(values: CampgroundValues, trailIdsByName: TrailIdsByName) {
  const warnings: string[] = [];

  function addWarning(label: string, text: string, advice: string): void {
    warnings.push(`The ${label} ${quoteValue(text)} was left out. ${advice}`);
  }

  /** Applies the campground editor's own rule for a field. */
  function parseField(label: string, text: string, schema: z.ZodType<string | null>): string | null {
    if (text === '') return null;
    const result = schema.safeParse(text);
    if (!result.success) addWarning(label, text, getFirstMessage(result.error));
    return result.data ?? null;
  }

  const countryText = COUNTRY_CODES_BY_NAME.get(values.country.toLowerCase()) ?? values.country;
  const country = parseField('country', countryText, fieldSchemas.country);
  let region = parseField('region', values.region, fieldSchemas.region);
  if (region && !country && !findRegion(region)) {
    addWarning('region', region, 'Use a US state or Canadian province, or add a country.');
    region = null;
  }

  const hookup = values.hookup ? parseHookup(values.hookup) : deriveHookup(values);
  if (values.hookup && !hookup) addWarning('hookup type', values.hookup, 'Use full, partial or none.');

  const accessibleRestroom = parseBoolean(values.accessibleRestroom || 'no');
  if (accessibleRestroom === undefined) addWarning('accessible restroom', values.accessibleRestroom, 'Use yes or no.');

  const trailNames = values.trail.split(/ ?[;|] ?/).filter(Boolean);
  const trailIds = trailNames.flatMap((trailName) => {
    const ids = trailIdsByName.get(createNameKey(trailName)) ?? [];
    if (ids.length === 1) return ids;
    addWarning('trail', trailName, ids.length === 0 ? 'No trail has that name.' : 'Several trails have that name.');
    return [];
  });

  return {
    town: parseField('town', values.town, fieldSchemas.town),
    region,
    country,
    hookup: hookup ?? null,
    accessibleRestroom: accessibleRestroom ?? false,
    phone: parseField('phone number', values.phone, fieldSchemas.phone),
    website: parseField('website', values.website, fieldSchemas.website),
    rideAccessNote: parseField('ride access note', values.rideAccessNote, fieldSchemas.rideAccessNote),
    hookupNote: parseField('hookup note', values.hookupNote, fieldSchemas.hookupNote),
    trailIds: [...new Set(trailIds)],
    warnings,
  };
}

function getFirstMessage(error: z.ZodError): string {
  return error.issues[0]?.message ?? '';
}
