import { z } from 'zod';
import { createValidationError } from './errors.js';

/** Lowercased, so that an id from a client compares equal to the same id from PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** Trimmed text that PostgreSQL can store: its text type has no NUL character. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
    .refine((text) => !text.includes('\0'), 'Remove the NUL character.');
}

/** Parses `input`, or throws a 400 whose `fieldErrors` holds the first problem of each field, keyed by dotted path. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  throw createValidationError(fieldErrors);
}

/** Parses to distinct ids in ascending order, the order in which queries return them. */
export const idSetSchema = z
  .array(idSchema)
  .max(200)
  .transform((ids) => [...new Set(ids)].sort());
