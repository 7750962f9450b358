import { createHash, randomBytes } from 'node:crypto';
import type { Queryable } from '../db/pool.js';
import { HttpError } from '../http/errors.js';
import { deleteExpiredSessions, hasUnexpiredSession, insertSession } from './queries.js';

const SESSION_LIFETIME_DAYS = 30;

export interface CuratorSession {
  role: 'curator';
  tokenHash: Buffer;
}

export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

/** Returns a new bearer token. Only its hash is stored. */
export async function createSession(db: Queryable, curatorId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await deleteExpiredSessions(db);
  await insertSession(db, curatorId, hashSecret(token), SESSION_LIFETIME_DAYS);
  return token;
}

export async function requireCuratorSession(db: Queryable, token: string | undefined): Promise<CuratorSession> {
  const tokenHash = token && hashSecret(token);
  if (tokenHash && (await hasUnexpiredSession(db, tokenHash))) return { role: 'curator', tokenHash };
  throw new HttpError(401, 'sign_in_required', 'Sign in again to continue.');
}
