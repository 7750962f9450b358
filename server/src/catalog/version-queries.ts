import type { Pool, PoolClient } from 'pg';
import { queryRow, type Queryable } from '../db/pool.js';
import { runInTransaction } from '../db/transaction.js';

/** An arbitrary advisory lock key that no other code uses. */
const CATALOG_LOCK_KEY = 1_000_001;

type EntityType = 'campground' | 'trail';

/**
 * Runs `write` in a transaction that holds the catalog lock. `write` stores `version` in the `catalog_version` of each
 * row that it changes. The lock makes versions commit in order; with a plain sequence, a client could sync past a
 * version that commits later, and never receive it.
 */
export function runCatalogWrite<Result>(
  pool: Pool,
  write: (client: PoolClient, version: number) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    await client.query('SELECT pg_advisory_xact_lock($1)', [CATALOG_LOCK_KEY]);
    // Time-based, so that a version from another database, or from after a restored backup, is not mistaken for ours.
    const version = Math.max(Date.now(), (await findCatalogVersion(client)) + 1);
    const result = await write(client, version);
    await recordVersionIfVisible(client, version);
    return result;
  });
}

async function recordVersionIfVisible(db: Queryable, version: number): Promise<void> {
  await db.query(
    `INSERT INTO catalog_versions
     SELECT $1::bigint
     WHERE EXISTS (SELECT FROM campgrounds WHERE catalog_version = $1 AND state = 'published')
        OR EXISTS (SELECT FROM trails WHERE catalog_version = $1)
        OR EXISTS (SELECT FROM catalog_tombstones WHERE catalog_version = $1)`,
    [version],
  );
}

export async function findCatalogVersion(db: Queryable): Promise<number> {
  const { version } = await queryRow<{ version: number }>(db, 'SELECT max(version) AS version FROM catalog_versions');
  return version;
}

export async function isRecordedVersion(db: Queryable, version: number): Promise<boolean> {
  const { rowCount } = await db.query('SELECT FROM catalog_versions WHERE version = $1', [version]);
  return rowCount === 1;
}

export async function upsertTombstone(db: Queryable, entityType: EntityType, entityId: string, version: number) {
  await db.query(
    `INSERT INTO catalog_tombstones (entity_type, entity_id, catalog_version) VALUES ($1, $2, $3)
     ON CONFLICT (entity_type, entity_id) DO UPDATE SET catalog_version = excluded.catalog_version`,
    [entityType, entityId, version],
  );
}

export async function deleteTombstone(db: Queryable, entityType: EntityType, entityId: string): Promise<void> {
  await db.query('DELETE FROM catalog_tombstones WHERE entity_type = $1 AND entity_id = $2', [entityType, entityId]);
}

export async function findRemovedIds(db: Queryable, entityType: EntityType, sinceVersion: number): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    'SELECT entity_id AS id FROM catalog_tombstones WHERE entity_type = $1 AND catalog_version > $2 ORDER BY 1',
    [entityType, sinceVersion],
  );
  return rows.map((row) => row.id);
}
