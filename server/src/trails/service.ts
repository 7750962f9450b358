import { randomUUID } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import { assertCurrentRevision, hasSameFields, INITIAL_REVISION } from '../catalog/revisions.js';
import { deleteTombstone, runCatalogWrite, upsertTombstone } from '../catalog/version-queries.js';
import type { Queryable } from '../db/pool.js';
import { createNotFoundError, createValidationError, HttpError } from '../http/errors.js';
import {
  countTrails,
  deleteTrailRow,
  findDependentCampgroundNames,
  findTrail,
  replaceTrailLinks,
  upsertTrail,
} from './queries.js';
import type { CuratorTrail, TrailInput, TrailUpdate } from './schemas.js';

const MAX_NAMED_CAMPGROUNDS = 3;

export async function getCuratorTrail(db: Queryable, id: string): Promise<CuratorTrail> {
  const trail = await findTrail(db, id);
  if (!trail) throw createNotFoundError('trail');
  return trail;
}

/** Throws a 400 on `field` unless every one of the distinct `ids` is a trail. */
export async function assertTrailsExist(db: Queryable, ids: string[], field: string): Promise<void> {
  if ((await countTrails(db, ids)) < ids.length) {
    throw createValidationError({ [field]: 'One of these trails was deleted. Choose the trails again.' });
  }
}

async function saveTrail(client: PoolClient, id: string, input: TrailInput, version: number): Promise<void> {
  await upsertTrail(client, id, input, version);
  if (!input.connectedTrailIds) return;
  if (input.connectedTrailIds.includes(id)) {
    throw createValidationError({ connectedTrailIds: 'A trail cannot connect to itself.' });
  }
  await assertTrailsExist(client, input.connectedTrailIds, 'connectedTrailIds');
  await replaceTrailLinks(client, id, input.connectedTrailIds, version);
}

async function applyUpdate(client: PoolClient, stored: CuratorTrail, update: TrailUpdate, version: number) {
  const { revision, ...input } = update;
  if (hasSameFields<TrailInput>(stored, input)) return;
  assertCurrentRevision(stored, revision);
  await saveTrail(client, stored.id, input, version);
}

export function createTrail(pool: Pool, input: TrailInput & { id?: string }): Promise<CuratorTrail> {
  const id = input.id ?? randomUUID();
  return runCatalogWrite(pool, async (client, version) => {
    const stored = await findTrail(client, id);
    if (stored) {
      // A retry after a lost response, handled as in createCampground.
      await applyUpdate(client, stored, { ...input, revision: INITIAL_REVISION }, version);
    } else {
      await saveTrail(client, id, input, version);
      await deleteTombstone(client, 'trail', id);
    }
    return getCuratorTrail(client, id);
  });
}

export function updateTrail(pool: Pool, id: string, update: TrailUpdate): Promise<CuratorTrail> {
  return runCatalogWrite(pool, async (client, version) => {
    await applyUpdate(client, await getCuratorTrail(client, id), update, version);
    return getCuratorTrail(client, id);
  });
}

function formatCampgroundNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_NAMED_CAMPGROUNDS);
  const unlistedCount = names.length - listedNames.length;
  return new Intl.ListFormat('en-US').format(
    unlistedCount > 0 ? [...listedNames, `${unlistedCount} more`] : listedNames,
  );
}

export function deleteTrail(pool: Pool, id: string): Promise<void> {
  return runCatalogWrite(pool, async (client, version) => {
    if (!(await findTrail(client, id))) return;
    const dependentNames = await findDependentCampgroundNames(client, id);
    if (dependentNames.length > 0) {
      const message = `This is the only trail of ${formatCampgroundNames(dependentNames)}. Add another trail or unpublish first.`;
      throw new HttpError(409, 'breaks_published_campground', message);
    }
    await replaceTrailLinks(client, id, [], version);
    await deleteTrailRow(client, id, version);
    await upsertTombstone(client, 'trail', id, version);
  });
}
