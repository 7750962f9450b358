import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

/**
 * Sends a request that creates a campground, and returns once that write has inserted its campgrounds row and waits
 * for a lock on campground_trails. `unblock` releases the lock.
 */
export async function startBlockedWrite(curator, databaseUrl) {
  const blocker = new pg.Client(databaseUrl);
  await blocker.connect();
  onTestFinished(() => blocker.end());
  await blocker.query('BEGIN; LOCK campground_trails IN SHARE MODE');

  const outcome = curator
    .post('/curator/campgrounds')
    .send({ name: 'Interrupted' })
    .catch((error) => error);
  const waitingLocksSql = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  await vi.waitUntil(async () => (await blocker.query(waitingLocksSql)).rowCount, { timeout: 20_000 });

  return { outcome, unblock: () => blocker.query('ROLLBACK') };
}
