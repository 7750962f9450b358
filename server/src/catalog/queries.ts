import { getRegionName } from '../campgrounds/regions.js';
import type { Queryable } from '../db/pool.js';
import { PHOTO_COLUMNS } from '../photos/queries.js';
import { REVIEW_COLUMNS } from '../reviews/queries.js';
import type { Campground, Tier, Trail } from './schemas.js';

/** Ratings are computed from reviews on every read, so they cannot drift. */
export const RATINGS_JOIN = `
  CROSS JOIN LATERAL (
    SELECT coalesce(round(avg(rating), 2), 0) AS average, count(*),
      json_build_array(
        count(*) FILTER (WHERE rating = 1), count(*) FILTER (WHERE rating = 2), count(*) FILTER (WHERE rating = 3),
        count(*) FILTER (WHERE rating = 4), count(*) FILTER (WHERE rating = 5)
      ) AS histogram
    FROM reviews WHERE campground_id = campground.id
  ) AS ratings`;

/** For `campgrounds AS campground` followed by RATINGS_JOIN. */
export const CAMPGROUND_SUMMARY_COLUMNS = `
  campground.id, name, lat, lon, town, region, country, hookup, accessible_restroom AS "accessibleRestroom",
  ride_access_note AS "rideAccessNote", hookup_note AS "hookupNote", verified_at AS "verifiedAt",
  ratings.average AS rating, ratings.count AS "ratingCount",
  (SELECT count(*) FROM photos WHERE campground_id = campground.id) AS "photoCount",
  to_json(ARRAY(SELECT trail_id FROM campground_trails WHERE campground_id = campground.id ORDER BY 1)) AS "trailIds"`;

export const CAMPGROUND_DETAIL_COLUMNS = `
  hours, time_zone AS "timeZone", phone, website,
  to_json(ARRAY(SELECT id FROM photos WHERE campground_id = campground.id ORDER BY position)) AS "photoIds",
  to_json(ARRAY(
    SELECT photo FROM (SELECT ${PHOTO_COLUMNS} FROM photos WHERE campground_id = campground.id ORDER BY position) AS photo
  )) AS photos,
  ratings.histogram AS "ratingHistogram",
  to_json(ARRAY(
    SELECT review FROM (
      SELECT ${REVIEW_COLUMNS} FROM reviews WHERE campground_id = campground.id
      ORDER BY created_at DESC, id DESC LIMIT 3
    ) AS review
  )) AS "latestReviews"`;

/** For `trails AS trail`. */
export const TRAIL_SUMMARY_COLUMNS = `
  trail.id, name, length_miles AS "lengthMiles", surface, to_json(route_polylines) AS "routePolylines",
  to_json(ARRAY(SELECT connected_trail_id FROM trail_connections WHERE trail_id = trail.id ORDER BY 1))
    AS "connectedTrailIds"`;

export const TRAIL_DETAIL_COLUMNS = 'description, phone, website';

/** The subquery hides the ids from the planner, so that a named statement reuses one plan. */
const HAS_LISTED_ID = 'id = ANY((SELECT $1::uuid[])::uuid[])';

export function addRegionName<Row extends { region: string; country: string }>(row: Row): Row & { regionName: string } {
  return { ...row, regionName: getRegionName(row.region, row.country) };
}

/** Returns the published campgrounds among `ids`, in the order of `ids`, with summary fields only. */
export async function findCampgroundSummaries(db: Queryable, ids: string[]): Promise<Campground[]> {
  const { rows } = await db.query<Omit<Campground, 'regionName'>>({
    name: 'findCampgroundSummaries',
    text: `SELECT ${CAMPGROUND_SUMMARY_COLUMNS} FROM campgrounds AS campground ${RATINGS_JOIN}
     WHERE ${HAS_LISTED_ID} AND state = 'published' ORDER BY array_position($1, id)`,
    values: [ids],
  });
  return rows.map(addRegionName);
}

/** Returns the trails among `ids`, in the order of `ids`, with summary fields only. */
export async function findTrailSummaries(db: Queryable, ids: string[]): Promise<Trail[]> {
  const { rows } = await db.query<Trail>({
    name: 'findTrailSummaries',
    text: `SELECT ${TRAIL_SUMMARY_COLUMNS} FROM trails AS trail WHERE ${HAS_LISTED_ID} ORDER BY array_position($1, id)`,
    values: [ids],
  });
  return rows;
}

export async function findChangedCampgrounds(db: Queryable, tier: Tier, sinceVersion: number): Promise<Campground[]> {
  const { rows } = await db.query<Omit<Campground, 'regionName'>>(
    `SELECT ${CAMPGROUND_SUMMARY_COLUMNS} ${tier === 'full' ? `, ${CAMPGROUND_DETAIL_COLUMNS}` : ''}
     FROM campgrounds AS campground ${RATINGS_JOIN}
     WHERE state = 'published' AND catalog_version > $1 ORDER BY lat, id`,
    [sinceVersion],
  );
  return rows.map(addRegionName);
}

export async function findChangedTrails(db: Queryable, tier: Tier, sinceVersion: number): Promise<Trail[]> {
  const { rows } = await db.query<Trail>(
    `SELECT ${TRAIL_SUMMARY_COLUMNS} ${tier === 'full' ? `, ${TRAIL_DETAIL_COLUMNS}` : ''}
     FROM trails AS trail WHERE catalog_version > $1 ORDER BY id`,
    [sinceVersion],
  );
  return rows;
}
