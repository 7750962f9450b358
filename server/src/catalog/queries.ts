import { getRegionName } from '../campgrounds/regions.js';
import type { Queryable } from '../db/pool.js';
import type { Campground, Trail } from './schemas.js';

/** For `campgrounds AS campground`. Ratings are computed from reviews on every read, so they cannot drift. */
export const CAMPGROUND_SUMMARY_COLUMNS = `
  campground.id, name, lat, lon, town, region, country, hookup, accessible_restroom AS "accessibleRestroom",
  ride_access_note AS "rideAccessNote", hookup_note AS "hookupNote", verified_at AS "verifiedAt",
  (SELECT coalesce(round(avg(rating), 2), 0) FROM reviews WHERE campground_id = campground.id) AS rating,
  (SELECT count(*) FROM reviews WHERE campground_id = campground.id) AS "ratingCount",
  (SELECT count(*) FROM photos WHERE campground_id = campground.id) AS "photoCount",
  to_json(ARRAY(SELECT trail_id FROM campground_trails WHERE campground_id = campground.id ORDER BY 1)) AS "trailIds"`;

/** For `trails AS trail`. */
export const TRAIL_SUMMARY_COLUMNS = `
  trail.id, name, length_miles AS "lengthMiles", surface, to_json(route_polylines) AS "routePolylines",
  to_json(ARRAY(SELECT connected_trail_id FROM trail_connections WHERE trail_id = trail.id ORDER BY 1))
    AS "connectedTrailIds"`;

export function addRegionName<Row extends { region: string; country: string }>(row: Row): Row & { regionName: string } {
  return { ...row, regionName: getRegionName(row.region, row.country) };
}

/** Returns the published campgrounds among `ids`, in the order of `ids`, with summary fields only. */
export async function findCampgroundSummaries(db: Queryable, ids: string[]): Promise<Campground[]> {
  const { rows } = await db.query<Omit<Campground, 'regionName'>>(
    `SELECT ${CAMPGROUND_SUMMARY_COLUMNS} FROM campgrounds AS campground
     WHERE id = ANY($1) AND state = 'published' ORDER BY array_position($1, id)`,
    [ids],
  );
  return rows.map(addRegionName);
}

/** Returns the trails among `ids`, in the order of `ids`, with summary fields only. */
export async function findTrailSummaries(db: Queryable, ids: string[]): Promise<Trail[]> {
  const { rows } = await db.query<Trail>(
    `SELECT ${TRAIL_SUMMARY_COLUMNS} FROM trails AS trail WHERE id = ANY($1) ORDER BY array_position($1, id)`,
    [ids],
  );
  return rows;
}
