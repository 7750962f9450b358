import isURL from 'validator/lib/isURL';
import isWhitelisted from 'validator/lib/isWhitelisted';
import { z } from 'zod';

// These rules catch mistakes before a request. The server normalizes the values, and its field errors are final.

const PHONE_CHARACTERS = '0123456789 +-‐‑–.()/#\u00a0';
const PHONE_EXTENSION = /[\s,]*(extension|ext|x)\.?\s*\d+$/i;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`);
}

function isWebsite(text: string): boolean {
  const url = text.includes('://') ? text : `https://${text}`;
  return isURL(url, { protocols: ['http', 'https'], require_protocol: true, disallow_auth: true });
}

export const nameSchema = createTextSchema(120).min(1, 'Enter a name.');

export const websiteSchema = createTextSchema(500).refine(
  (text) => text === '' || isWebsite(text),
  'Enter a web address like example.com.',
);

export const phoneSchema = createTextSchema(60).refine(
  (text) => isWhitelisted(text.replace(PHONE_EXTENSION, ''), PHONE_CHARACTERS),
  'Enter one phone number with its area code.',
);

/** Parses a number with a decimal point or a decimal comma, as keypads differ by locale. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** A text field that parses to a number from `min` to `max`, or to null when it is blank. */
export function createDecimalSchema({ min, max, message }: { min: number; max: number; message: string }) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : parseDecimal(text)))
    .refine((value) => value === null || (value >= min && value <= max), message);
}
