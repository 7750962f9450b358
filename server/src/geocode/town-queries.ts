import { addRegionName } from '../catalog/queries.js';
import type { Queryable } from '../db/pool.js';
import type { NearestTown } from './schemas.js';

const MAX_DISTANCE_KM = 100;
/** The index orders by degrees, which overstates east-west distances, so several towns are compared in kilometers. */
const CANDIDATE_COUNT = 10;

/** Returns the nearest town to each of `points`, in order, or null where none is within MAX_DISTANCE_KM. */
export async function findNearestTowns(
  db: Queryable,
  points: { lat: number; lon: number }[],
): Promise<(NearestTown | null)[]> {
  const { rows } = await db.query<{ town: Omit<NearestTown, 'regionName'> | null }>(
    `SELECT (
       SELECT to_json(town) FROM (
         SELECT name, region, country,
           round(calculate_distance_km(origin.lat, origin.lon, lat, lon)::numeric, 3) AS "distanceKm"
         FROM gazetteer_places WHERE kind = 'town'
         ORDER BY point(lon, lat) <-> point(origin.lon, origin.lat) LIMIT $3
       ) AS town
       WHERE "distanceKm" <= $4 ORDER BY "distanceKm" LIMIT 1
     ) AS town
     FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS origin (lat, lon, point_index) ORDER BY point_index`,
    [points.map(({ lat }) => lat), points.map(({ lon }) => lon), CANDIDATE_COUNT, MAX_DISTANCE_KM],
  );
  return rows.map(({ town }) => town && addRegionName(town));
}
