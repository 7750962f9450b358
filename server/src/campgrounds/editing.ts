import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Pool, PoolClient } from 'pg';
import { assertCurrentRevision, hasSameFields, INITIAL_REVISION } from '../catalog/revisions.js';
import { runCatalogWrite } from '../catalog/version-queries.js';
import { HttpError } from '../http/errors.js';
import { assertTrailsExist } from '../trails/service.js';
import { assertStaysPublishable, getStateForRideAccess } from './lifecycle.js';
import { resolveLocation } from './location.js';
import { findCampground, upsertCampground, type CampgroundFields, type StoredCampground } from './queries.js';
import { getCuratorCampground } from './reading.js';
import type { CampgroundInput, CampgroundUpdate, CuratorCampground } from './schemas.js';

function resolveFields(input: CampgroundInput, wasVerified: boolean): CampgroundFields {
  const coordinates = { lat: input.lat ?? null, lon: input.lon ?? null };
  return {
    name: input.name,
    town: input.town,
    ...coordinates,
    ...resolveLocation({ ...input, ...coordinates }),
    hookup: input.hookup ?? null,
    accessibleRestroom: input.accessibleRestroom ?? false,
    hours: input.hours ?? [],
    phone: input.phone,
    website: input.website,
    rideAccessNote: input.rideAccessNote,
    hookupNote: input.hookupNote,
    trailIds: input.trailIds ?? [],
    rideAccessVerified: input.rideAccessVerified ?? wasVerified,
  };
}

/** A verification vouches for the ride from one position to one set of trails. */
function invalidatesVerification(stored: StoredCampground, fields: CampgroundFields): boolean {
  if (!stored.rideAccessVerified || !fields.rideAccessVerified) return false;
  const hasPinMoved = stored.lat !== null && (stored.lat !== fields.lat || stored.lon !== fields.lon);
  return hasPinMoved || !isDeepStrictEqual(stored.trailIds, fields.trailIds);
}

/** `previous.verifiedAt` is null when the verification is new or renewed. */
async function saveFields(
  client: PoolClient,
  previous: Pick<StoredCampground, 'id' | 'state' | 'verifiedAt'>,
  fields: CampgroundFields,
  version: number,
): Promise<void> {
  await assertTrailsExist(client, fields.trailIds, 'trailIds');
  const state = getStateForRideAccess(previous.state, fields.rideAccessVerified);
  const verifiedAt = fields.rideAccessVerified ? (previous.verifiedAt ?? new Date().toISOString()) : null;
  await upsertCampground(client, { ...fields, id: previous.id, state, verifiedAt }, version);
}

async function applyUpdate(client: PoolClient, stored: StoredCampground, update: CampgroundUpdate, version: number) {
  const fields = resolveFields(update, stored.rideAccessVerified);
  if (hasSameFields(stored, fields)) return;
  assertCurrentRevision(stored, update.revision);
  assertStaysPublishable(stored, fields);

  const needsReconfirmation = invalidatesVerification(stored, fields);
  if (needsReconfirmation && !update.rideAccessReconfirmed) {
    const message = 'The location or the trails changed. Can riders still cycle straight onto the trail?';
    throw new HttpError(409, 'reconfirmation_required', message);
  }
  await saveFields(client, needsReconfirmation ? { ...stored, verifiedAt: null } : stored, fields, version);
}

export function createCampground(pool: Pool, input: CampgroundInput & { id?: string }): Promise<CuratorCampground> {
  const id = input.id ?? randomUUID();
  return runCatalogWrite(pool, async (client, version) => {
    const stored = await findCampground(client, id);
    if (stored) {
      // A retry after a lost response. The curator may have edited the form in between, so it is saved as an update.
      await applyUpdate(client, stored, { ...input, revision: INITIAL_REVISION, rideAccessReconfirmed: true }, version);
    } else {
      await saveFields(client, { id, state: 'draft', verifiedAt: null }, resolveFields(input, false), version);
    }
    return getCuratorCampground(client, id);
  });
}

export function updateCampground(pool: Pool, id: string, update: CampgroundUpdate): Promise<CuratorCampground> {
  return runCatalogWrite(pool, async (client, version) => {
    await applyUpdate(client, await getCuratorCampground(client, id), update, version);
    return getCuratorCampground(client, id);
  });
}
