import type { Queryable } from '../db/pool.js';

/** Leaves the row as it is when it already has `routePolylines`, so that a retry keeps the revision. */
export async function updateRoutePolylines(db: Queryable, trailId: string, routePolylines: string[], version: number) {
  await db.query(
    `UPDATE trails SET route_polylines = $2, revision = revision + 1, catalog_version = $3, updated_at = now()
     WHERE id = $1 AND route_polylines <> $2`,
    [trailId, routePolylines, version],
  );
}
