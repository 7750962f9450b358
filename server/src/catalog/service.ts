import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../db/transaction.js';
import { findChangedCampgrounds, findChangedTrails } from './queries.js';
import type { Catalog, Tier } from './schemas.js';
import { findCatalogVersion, findRemovedIds, isRecordedVersion } from './version-queries.js';

const NO_CHANGES = { isSnapshot: false, campgrounds: [], trails: [], removedCampgroundIds: [], removedTrailIds: [] };

type SnapshotCache = Partial<Record<Tier, { version: number; catalog: Promise<Catalog> }>>;

const snapshotCachesByPool = new WeakMap<Pool, SnapshotCache>();

/** Reads the changes after version `since`, or a snapshot when `since` is null. */
function readCatalog(pool: Pool, tier: Tier, since: number | null): Promise<Catalog> {
  const readChanges = async (client: PoolClient) => ({
    version: await findCatalogVersion(client),
    tier,
    isSnapshot: since === null,
    campgrounds: await findChangedCampgrounds(client, tier, since ?? -1),
    trails: await findChangedTrails(client, tier, since ?? -1),
    removedCampgroundIds: since === null ? [] : await findRemovedIds(client, 'campground', since),
    removedTrailIds: since === null ? [] : await findRemovedIds(client, 'trail', since),
  });
  return runInTransaction(pool, readChanges, 'snapshot');
}

/** Reads each tier's snapshot once per version. The promise is cached, so that concurrent requests share one read. */
async function getSnapshot(pool: Pool, tier: Tier, version: number): Promise<Catalog> {
  const cache = snapshotCachesByPool.get(pool) ?? {};
  snapshotCachesByPool.set(pool, cache);
  const entry = cache[tier]?.version === version ? cache[tier] : { version, catalog: readCatalog(pool, tier, null) };
  cache[tier] = entry;
  try {
    return await entry.catalog;
  } catch (error) {
    cache[tier] = undefined;
    throw error;
  }
}

/** Returns the changes after version `since`, or a snapshot when this database never had that version. */
export async function getCatalog(pool: Pool, tier: Tier, since: number): Promise<Catalog> {
  const version = await findCatalogVersion(pool);
  if (since === version) return { version, tier, ...NO_CHANGES };
  return (await isRecordedVersion(pool, since)) ? readCatalog(pool, tier, since) : getSnapshot(pool, tier, version);
}
