import type { Queryable } from '../db/pool.js';
import type { NearbyPlace, NearbyPlaceInput, NearbyQuery } from './schemas.js';

/** Rounded down, so that the bounding box contains the whole circle. */
const KM_PER_DEGREE = 111;

export async function findNearbyPlaces(
  db: Queryable,
  { lat, lon, category }: NearbyQuery,
  radiusKm: number,
  limit: number,
): Promise<NearbyPlace[]> {
  const latDelta = radiusKm / KM_PER_DEGREE;
  const maxAbsoluteLat = Math.min(Math.abs(lat) + latDelta, 90);
  const lonDelta = Math.min(latDelta / Math.cos((maxAbsoluteLat * Math.PI) / 180), 180);
  const { rows } = await db.query<NearbyPlace>(
    // The second longitude condition matches across the antimeridian.
    `SELECT name, category, lat, lon, rating, round(distance_km * 1000) / 1000 AS "distanceKm"
     FROM nearby_places, calculate_distance_km($2, $3, lat, lon) AS distance_km
     WHERE category = $1
       AND lat BETWEEN $2::float8 - $4 AND $2::float8 + $4
       AND (abs(lon - $3) <= $5 OR abs(lon - $3) >= 360 - $5)
       AND distance_km <= $6
     ORDER BY distance_km, name
     LIMIT $7`,
    [category, lat, lon, latDelta, lonDelta, radiusKm, limit],
  );
  return rows;
}

/**
 * Inserts `places`, and updates the rating of those that exist. Coordinates are rounded to 5 decimals (about 1 m), so
 * that exports of different precision identify the same place. Returns the number of inserted or updated rows.
 */
export async function upsertNearbyPlaces(db: Queryable, places: NearbyPlaceInput[]): Promise<number> {
  const { rowCount } = await db.query(
    `INSERT INTO nearby_places (category, lat, lon, name, rating)
     SELECT category, round(lat, 5), round(lon, 5), name, max(rating)
     FROM json_to_recordset($1) AS place (category text, lat numeric, lon numeric, name text, rating float8)
     GROUP BY 1, 2, 3, 4
     ON CONFLICT (category, lat, lon, name) DO UPDATE SET rating = excluded.rating
       WHERE excluded.rating IS NOT NULL AND excluded.rating IS DISTINCT FROM nearby_places.rating`,
    [JSON.stringify(places)],
  );
  return rowCount ?? 0;
}

export async function deleteNearbyPlaces(db: Queryable): Promise<void> {
  await db.query('DELETE FROM nearby_places');
}

/** Refreshes the planner's statistics, and the visibility map that index-only scans need. */
export async function vacuumNearbyPlaces(db: Queryable): Promise<void> {
  await db.query('VACUUM (ANALYZE) nearby_places');
}
