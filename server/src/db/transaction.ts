import type { Pool, PoolClient } from 'pg';

const BEGIN_STATEMENTS = {
  readWrite: 'BEGIN',
  snapshot: 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
};

/** Commits when `work` resolves and rolls back when it rejects. In `snapshot` mode, all reads see one state. */
export async function runInTransaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS = 'readWrite',
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
