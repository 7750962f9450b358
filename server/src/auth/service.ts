import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Pool } from 'pg';
import { runInTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/errors.js';
import { deleteSignInCode, recordSignInAttempt, upsertSignInCode } from './queries.js';
import { createSession, hashSecret } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

/** Mails a new code when `email` is a curator, and does nothing otherwise. */
export async function sendSignInCode({ pool, mailer, logger }: Dependencies, email: string): Promise<void> {
  const code = randomInt(1_000_000).toString().padStart(6, '0');
  if (!(await upsertSignInCode(pool, email, hashSecret(code), CODE_LIFETIME_MINUTES))) return;

  const text = `Your Rackless sign-in code is ${code}.\n\nIt works once and expires in ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this email.`;
  // Not awaited: the delay or the failure of a delivery would reveal that the address is a curator's.
  mailer
    .sendMail({ to: email, subject: 'Your Rackless sign-in code', text })
    .catch((error: unknown) => logger.error({ err: error }, 'Sign-in code delivery failed'));
}

/** Exchanges a code for a bearer token. */
export async function verifySignInCode(pool: Pool, email: string, code: string): Promise<string> {
  // A wrong code returns instead of throwing, so that its attempt is committed.
  const token = await runInTransaction(pool, async (client) => {
    const attempt = await recordSignInAttempt(client, email);
    if (!attempt || attempt.attemptCount > MAX_ATTEMPTS_PER_CODE) return undefined;
    if (!timingSafeEqual(attempt.codeHash, hashSecret(code))) return undefined;
    await deleteSignInCode(client, attempt.curatorId);
    return createSession(client, attempt.curatorId);
  });
  if (token) return token;
  const message = 'That code is wrong or has expired. Check it, or send a new one.';
  throw new HttpError(400, 'invalid_code', message, { code: message });
}
