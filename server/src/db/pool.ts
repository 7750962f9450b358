import pg, { type Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

/** The pool, or a client inside a transaction. */
export type Queryable = Pool | PoolClient;

// Rows carry the API's types: pg's defaults are a string for bigint and numeric, and a Date for timestamptz.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5_000,
    statement_timeout: 30_000,
    idle_in_transaction_session_timeout: 60_000,
    // Detects a host that vanished without closing its connections, as in a failover.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // JIT compilation takes longer than any of this server's queries.
    options: '-c jit=off',
    types,
  });
  // An `error` event without a listener ends the process. Checked-out clients emit it on themselves, not on the pool.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

/** Runs a statement that always returns a row, such as an aggregate or INSERT ... RETURNING. */
export async function queryRow<Row extends pg.QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const [row] = (await db.query<Row>(sql, values)).rows;
  if (!row) throw new Error(`Expected one row from: ${sql}`);
  return row;
}
