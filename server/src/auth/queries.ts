import type { Queryable } from '../db/pool.js';

/** Returns the new curator's id, or undefined when `email` is already a curator. */
export async function insertCurator(db: Queryable, email: string): Promise<string | undefined> {
  const { rows } = await db.query<{ id: string }>(
    'INSERT INTO curators (email) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id',
    [email],
  );
  return rows[0]?.id;
}

/** Deletes the curator with their code and sessions. Returns whether the curator existed. */
export async function deleteCurator(db: Queryable, email: string): Promise<boolean> {
  const { rowCount } = await db.query('DELETE FROM curators WHERE email = $1', [email]);
  return rowCount === 1;
}

/** Replaces the curator's code. Returns false when `email` is not a curator. */
export async function upsertSignInCode(
  db: Queryable,
  email: string,
  codeHash: Buffer,
  lifetimeMinutes: number,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO sign_in_codes (curator_id, code_hash, expires_at)
     SELECT id, $2, now() + make_interval(mins => $3) FROM curators WHERE email = $1
     ON CONFLICT (curator_id) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, codeHash, lifetimeMinutes],
  );
  return rowCount === 1;
}

/** Counts an attempt against the unexpired code of `email`, and locks that code until the transaction ends. */
export async function recordSignInAttempt(db: Queryable, email: string) {
  const { rows } = await db.query<{ curatorId: string; codeHash: Buffer; attemptCount: number }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE curator_id = (SELECT id FROM curators WHERE email = $1) AND expires_at > now()
     RETURNING curator_id AS "curatorId", code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [email],
  );
  return rows[0];
}

export async function deleteSignInCode(db: Queryable, curatorId: string): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE curator_id = $1', [curatorId]);
}

export async function insertSession(db: Queryable, curatorId: string, tokenHash: Buffer, lifetimeDays: number) {
  await db.query(
    `INSERT INTO curator_sessions (curator_id, token_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [curatorId, tokenHash, lifetimeDays],
  );
}

export async function hasUnexpiredSession(db: Queryable, tokenHash: Buffer): Promise<boolean> {
  const { rowCount } = await db.query('SELECT FROM curator_sessions WHERE token_hash = $1 AND expires_at > now()', [
    tokenHash,
  ]);
  return rowCount === 1;
}

export async function deleteSession(db: Queryable, tokenHash: Buffer): Promise<void> {
  await db.query('DELETE FROM curator_sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredSessions(db: Queryable): Promise<void> {
  await db.query('DELETE FROM curator_sessions WHERE expires_at <= now()');
}
