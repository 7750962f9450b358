import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import validator from 'validator';
import { z } from 'zod';
import { createTextSchema } from './validation.js';

const NORTH_AMERICAN_CALLING_CODE = '1';

/** Returns the display form, such as "(800) 555-0199 ext. 12", or undefined unless `text` is one valid number. */
function normalizePhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'US', extract: false });
  if (!phone?.isValid()) return undefined;
  return phone.countryCallingCode === NORTH_AMERICAN_CALLING_CODE
    ? phone.formatNational()
    : phone.formatInternational();
}

/** Adds https:// when `text` has no scheme. Returns undefined unless the result is an HTTP URL without credentials. */
function normalizeWebsite(text: string): string | undefined {
  const url = /^\w+:\/\//.test(text) ? text.replace(/^https?/i, (scheme) => scheme.toLowerCase()) : `https://${text}`;
  const isValid = validator.isURL(url, { protocols: ['http', 'https'], require_protocol: true, disallow_auth: true });
  return isValid ? url : undefined;
}

/** Text that may be omitted, null or blank, all of which parse to null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** Optional text that parses to the result of `normalize`, or fails with `message` when there is none. */
export function createNormalizedSchema(
  maxLength: number,
  normalize: (text: string) => string | undefined,
  message: string,
) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text, context) => {
      if (!text) return null;
      const normalized = normalize(text);
      if (normalized === undefined) context.addIssue({ code: 'custom', message, continue: true });
      return normalized ?? null;
    });
}

export const nameSchema = createTextSchema(120).min(1, 'Enter a name.');

export const phoneSchema = createNormalizedSchema(60, normalizePhone, 'Enter one phone number with its area code.');

export const websiteSchema = createNormalizedSchema(500, normalizeWebsite, 'Enter a web address like example.com.');

export const latitudeSchema = z.number('Latitude must be between -90 and 90.').min(-90).max(90);

export const longitudeSchema = z.number('Longitude must be between -180 and 180.').min(-180).max(180);

/** Coordinates in a query string, where every value is text. */
export const coordinatesQuerySchema = z.object({
  lat: z.preprocess(parseQueryNumber, latitudeSchema),
  lon: z.preprocess(parseQueryNumber, longitudeSchema),
});

/**
 * Unlike `z.coerce.number()`, does not read a blank value as 0. Rounds to about a centimeter, because PostgreSQL raises
 * an underflow error when it computes a distance from a value such as 1e-200.
 */
function parseQueryNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(Number(value).toFixed(7)) : value;
}

/** Text that may be omitted or null, both of which parse to an empty string. */
export function createBlankableTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text ?? '');
}
