import polyline from '@mapbox/polyline';
import type { Queryable } from '../../src/db/pool.js';
import type { SampleCampground } from './campgrounds.js';
import type { renderPhotoVariants } from './photos.js';
import type { SampleTrail } from './trails.js';

export async function insertTrails(db: Queryable, trails: SampleTrail[], version: number): Promise<void> {
  const rows = trails.map(({ id, name, description, lengthMiles, surface, website, phone, route }) => {
    const routePolyline = polyline.encode(route.map(({ lat, lon }) => [lat, lon]));
    return { id, name, description, lengthMiles, surface, website, phone, routePolyline };
  });
  await db.query(
    `INSERT INTO trails (id, name, description, length_miles, surface, website, phone, route_polylines, catalog_version)
     SELECT id, name, description, "lengthMiles", surface, website, phone, ARRAY["routePolyline"], $2
     FROM json_to_recordset($1) AS trail(
       id uuid, name text, description text, "lengthMiles" float8, surface text, website text, phone text,
       "routePolyline" text)`,
    [JSON.stringify(rows), version],
  );
  const links = trails.flatMap(({ id, connectedTrailIds }) => connectedTrailIds.map((otherId) => ({ id, otherId })));
  await db.query(
    `INSERT INTO trail_links (lower_trail_id, higher_trail_id)
     SELECT least(id, "otherId"), greatest(id, "otherId") FROM json_to_recordset($1) AS link(id uuid, "otherId" uuid)`,
    [JSON.stringify(links)],
  );
}

/** Inserts `campgrounds` with their trail ids and reviews. */
export async function insertCampgrounds(db: Queryable, campgrounds: SampleCampground[], version: number) {
  await db.query(
    `WITH sample AS (
       SELECT * FROM json_to_recordset($1) AS campground(
         id uuid, name text, lat float8, lon float8, town text, region text, country text, hookup text,
         "accessibleRestroom" boolean, hours jsonb, "timeZone" text, phone text, website text, "rideAccessNote" text,
         "hookupNote" text, state text, "verifiedAgeDays" float8, "trailIds" uuid[], reviews json)
     ), inserted_campgrounds AS (
       INSERT INTO campgrounds (
         id, name, lat, lon, town, region, country, hookup, accessible_restroom, hours, time_zone, phone, website,
         ride_access_note, hookup_note, state, verified_at, catalog_version)
       SELECT id, name, lat, lon, town, region, country, hookup, "accessibleRestroom", hours, "timeZone", phone, website,
         "rideAccessNote", "hookupNote", state, now() - "verifiedAgeDays" * interval '1 day', $2
       FROM sample
     ), inserted_trail_ids AS (
       INSERT INTO campground_trails (campground_id, trail_id) SELECT id, unnest("trailIds") FROM sample
     )
     INSERT INTO reviews (id, campground_id, purchaser_id, rating, text, author, created_at)
     SELECT review.id, sample.id, 'sample-' || review.id, rating, text, author, now() - "ageDays" * interval '1 day'
     FROM sample, json_to_recordset(reviews) AS review(id uuid, rating integer, text text, author text, "ageDays" float8)`,
    [JSON.stringify(campgrounds), version],
  );
}

export async function insertPhotos(
  db: Queryable,
  campgrounds: SampleCampground[],
  variants: Awaited<ReturnType<typeof renderPhotoVariants>>,
): Promise<void> {
  const photos = campgrounds.flatMap(({ id, photos }) => photos.map((photo) => ({ ...photo, campgroundId: id })));
  await db.query(
    `INSERT INTO photos (id, campground_id, position, caption, thumbnail_jpeg, full_jpeg)
     SELECT id, "campgroundId", position, caption, thumbnail_jpeg, full_jpeg
     FROM json_to_recordset($1) AS photo(id uuid, "campgroundId" uuid, position integer, caption text, "variantKey" text)
     JOIN unnest($2::text[], $3::bytea[], $4::bytea[]) AS variant(key, thumbnail_jpeg, full_jpeg) ON key = "variantKey"`,
    [
      JSON.stringify(photos),
      variants.map((variant) => variant.key),
      variants.map((variant) => variant.thumbnail),
      variants.map((variant) => variant.full),
    ],
  );
}

/** Opens one report about a campground and one about a review. */
export async function insertReports(db: Queryable): Promise<void> {
  await db.query(
    `INSERT INTO reports (campground_id, review_id, reason, message, created_at)
     (SELECT id, NULL::uuid, 'no_ride_access', 'Sample report: the gate to the trail was locked on Sunday morning.',
        now() - interval '2 days'
      FROM campgrounds WHERE state = 'published' AND ride_access_note LIKE 'Gate%' ORDER BY name LIMIT 1)
     UNION ALL
     (SELECT campground_id, id, 'other', 'Sample report: this seems to be about a different campground.',
        now() - interval '5 hours'
      FROM reviews WHERE rating = 1 AND text <> '' ORDER BY id LIMIT 1)`,
  );
}
