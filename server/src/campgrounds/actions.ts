import type { Pool } from 'pg';
import { deleteTombstone, runCatalogWrite, upsertTombstone } from '../catalog/version-queries.js';
import { HttpError } from '../http/errors.js';
import { assertActionAllowed, getStateForRideAccess } from './lifecycle.js';
import { deleteCampgroundRow, findCampground, updateCampgroundStatus } from './queries.js';
import { getCuratorCampground } from './reading.js';
import type { CuratorCampground } from './schemas.js';

export function verifyCampground(pool: Pool, id: string): Promise<CuratorCampground> {
  return runCatalogWrite(pool, async (client, version) => {
    const { state } = await getCuratorCampground(client, id);
    const status = { state: getStateForRideAccess(state, true), verifiedAt: new Date().toISOString() };
    await updateCampgroundStatus(client, id, status, version);
    return getCuratorCampground(client, id);
  });
}

export function publishCampground(pool: Pool, id: string): Promise<CuratorCampground> {
  return runCatalogWrite(pool, async (client, version) => {
    const campground = await getCuratorCampground(client, id);
    if (campground.state === 'published') return campground;
    const [publishError] = campground.publishErrors;
    if (publishError) throw new HttpError(409, publishError.code, publishError.message);

    await updateCampgroundStatus(client, id, { state: 'published', verifiedAt: campground.verifiedAt }, version);
    await deleteTombstone(client, 'campground', id);
    return getCuratorCampground(client, id);
  });
}

export function unpublishCampground(pool: Pool, id: string): Promise<CuratorCampground> {
  return runCatalogWrite(pool, async (client, version) => {
    const campground = await getCuratorCampground(client, id);
    if (campground.state === 'unpublished') return campground;
    assertActionAllowed(campground, 'unpublish');

    await updateCampgroundStatus(client, id, { state: 'unpublished', verifiedAt: campground.verifiedAt }, version);
    await upsertTombstone(client, 'campground', id, version);
    return getCuratorCampground(client, id);
  });
}

/** Writes no tombstone: a campground that was ever published got one when it was unpublished. */
export function deleteCampground(pool: Pool, id: string): Promise<void> {
  return runCatalogWrite(pool, async (client) => {
    const campground = await findCampground(client, id);
    if (!campground) return;
    assertActionAllowed(campground, 'delete');
    await deleteCampgroundRow(client, id);
  });
}
