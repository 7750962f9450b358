import type { Pool } from 'pg';
import { runCatalogWrite } from '../catalog/version-queries.js';
import type { CuratorTrail } from '../trails/schemas.js';
import { getCuratorTrail } from '../trails/service.js';
import { updateRoutePolylines } from './queries.js';

export function setTrailRoute(pool: Pool, trailId: string, routePolylines: string[]): Promise<CuratorTrail> {
  return runCatalogWrite(pool, async (client, version) => {
    await updateRoutePolylines(client, trailId, routePolylines, version);
    return getCuratorTrail(client, trailId);
  });
}
