import { queryRow, type Queryable } from '../db/pool.js';

export async function deleteExpiredCounters(db: Queryable): Promise<void> {
  await db.query('DELETE FROM rate_limit_counters WHERE expires_at <= now()');
}

/** Returns the request count of `key`, this request included. The first request opens the window. */
export async function incrementCounter(db: Queryable, key: string, windowMinutes: number): Promise<number> {
  const { requestCount } = await queryRow<{ requestCount: number }>(
    db,
    `INSERT INTO rate_limit_counters AS counter (key, request_count, expires_at)
     VALUES ($1, 1, now() + make_interval(mins => $2))
     ON CONFLICT (key) DO UPDATE SET request_count = counter.request_count + 1
     RETURNING request_count AS "requestCount"`,
    [key, windowMinutes],
  );
  return requestCount;
}
