import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { HttpError } from '../http/errors.js';

export const INITIAL_REVISION = 1;

export const revisionSchema = z.int().min(INITIAL_REVISION).meta({ description: 'The revision that was edited' });

/** True when saving `fields` would change nothing, as when a client repeats a write whose response it lost. */
export function hasSameFields<Fields extends object>(stored: Fields, fields: Fields): boolean {
  return isDeepStrictEqual({ ...stored, ...fields }, stored);
}

export function assertCurrentRevision(stored: { name: string; revision: number }, revision: number): void {
  if (stored.revision !== revision) {
    throw new HttpError(409, 'stale_revision', `${stored.name} was changed after you opened it.`);
  }
}
