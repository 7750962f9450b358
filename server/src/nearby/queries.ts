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
  const { south, north, west, east } = calculateBoundingBox(lat, lon, radiusKm);
  const { rows } = await db.query<NearbyPlace>({
    // A named statement is prepared once per connection; planning costs as much as a typical execution.
    name: 'findNearbyPlaces',
    text: `SELECT name, category, lat, lon, rating, round(distance_km * 1000) / 1000 AS "distanceKm"
           FROM nearby_places, calculate_distance_km($2, $3, lat, lon) AS distance_km
           WHERE category = $1 AND lat BETWEEN $4 AND $5 AND lon BETWEEN $6 AND $7 AND distance_km <= $8
           ORDER BY distance_km, name
           LIMIT $9`,
    values: [category, lat, lon, south, north, west, east, radiusKm, limit],
  });
  return rows;
}

/** A circle that crosses the antimeridian or contains a pole gets every longitude. */
function calculateBoundingBox(lat: number, lon: number, radiusKm: number) {
  const latDelta = radiusKm / KM_PER_DEGREE;
  const maxAbsoluteLat = Math.min(Math.abs(lat) + latDelta, 90);
  const lonDelta = latDelta / Math.cos((maxAbsoluteLat * Math.PI) / 180);
  const [west, east] = Math.abs(lon) + lonDelta > 180 ? [-180, 180] : [lon - lonDelta, lon + lonDelta];
  return { south: lat - latDelta, north: lat + latDelta, west, east };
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
