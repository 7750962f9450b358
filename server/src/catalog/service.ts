import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../db/transaction.js';
import { findChangedCampgrounds, findChangedTrails } from './queries.js';
import type { Catalog, Tier } from './schemas.js';
import { findCatalogVersion, findRemovedIds, isRecordedVersion } from './versions.js';

const NO_CHANGES = { isSnapshot: false, campgrounds: [], trails: [], removedCampgroundIds: [], removedTrailIds: [] };

async function readChanges(client: PoolClient, tier: Tier, since: number): Promise<Catalog> {
  const isSnapshot = !(await isRecordedVersion(client, since));
  const baseVersion = isSnapshot ? -1 : since;
  return {
    version: await findCatalogVersion(client),
    tier,
    isSnapshot,
    campgrounds: await findChangedCampgrounds(client, tier, baseVersion),
    trails: await findChangedTrails(client, tier, baseVersion),
    removedCampgroundIds: isSnapshot ? [] : await findRemovedIds(client, 'campground', since),
    removedTrailIds: isSnapshot ? [] : await findRemovedIds(client, 'trail', since),
  };
}

/** Returns the changes after version `since`, or a snapshot when this database never had that version. */
export async function getCatalog(pool: Pool, tier: Tier, since: number): Promise<Catalog> {
  // Most syncs find no change, and need one query and no transaction.
  if (since === (await findCatalogVersion(pool))) return { version: since, tier, ...NO_CHANGES };
  return runInTransaction(pool, (client) => readChanges(client, tier, since), 'snapshot');
}
