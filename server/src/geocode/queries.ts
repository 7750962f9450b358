import type { Queryable } from '../db/pool.js';
import {
  buildCandidateConditions,
  CANDIDATE_LIMIT,
  FIRST_WORD,
  listCandidateParameters,
  REGION_CODES,
} from '../search/candidate-sql.js';
import type { ParsedQuery } from '../search/parse-query.js';
import type { Searchable } from '../search/score-match.js';
import type { GeocodeResult, NearbyCampground } from './schemas.js';

/** One degree of latitude is nowhere shorter. */
const MIN_KM_PER_DEGREE = 110;
/** levenshtein_less_equal refuses more than 255 characters. */
const MAX_COMPARED_LENGTH = 60;

const PLACE_COLUMNS = 'kind, name, region, country, lat, lon, population, to_json(bounds) AS bounds';

export interface Place extends Omit<GeocodeResult, 'boundingBox'> {
  lat: number;
  lon: number;
  population: number;
  bounds: number[] | null;
}

export async function findPlaceCandidates(db: Queryable, query: ParsedQuery): Promise<(Place & Searchable)[]> {
  const { isCandidate, isExact, hasEveryWord } = buildCandidateConditions(`region = ANY(${REGION_CODES})`);
  const leadingWords = query.words.slice(0, query.words.length - (query.regionSuffix?.wordCount ?? 0));
  const { rows } = await db.query<Place & Searchable>({
    name: 'findPlaceCandidates',
    text: `SELECT ${PLACE_COLUMNS}, search_name AS "searchName", ARRAY[region] AS regions
     FROM gazetteer_places WHERE ${isCandidate}
     ORDER BY
       search_name IN ($9, $10) DESC,
       CASE
         WHEN ${isExact} THEN 0
         WHEN ${hasEveryWord} THEN 1 + levenshtein_less_equal(left(search_name, length($10)), $10, 3)
       END,
       starts_with(search_name, ${FIRST_WORD}) DESC, kind = 'region' DESC, population DESC
     LIMIT ${CANDIDATE_LIMIT}`,
    values: [
      ...listCandidateParameters(query),
      query.words.join(' '),
      leadingWords.join(' ').slice(0, MAX_COMPARED_LENGTH),
    ],
  });
  return rows;
}

export async function findRegionsByCode(db: Queryable, code: string): Promise<Place[]> {
  const { rows } = await db.query<Place>(
    `SELECT ${PLACE_COLUMNS} FROM gazetteer_places WHERE kind = 'region' AND region = upper($1)`,
    [code],
  );
  return rows;
}

/** Returns one row for each town that has a ZIP code starting with `digits`. */
export async function findPostalCodes(db: Queryable, digits: string, limit: number): Promise<Place[]> {
  const { rows } = await db.query<Place>(
    `SELECT 'postal_code' AS kind, town AS name, region, 'US' AS country, avg(lat) AS lat, avg(lon) AS lon,
       0 AS population, NULL AS bounds
     FROM gazetteer_postal_codes WHERE starts_with(code, $1)
     GROUP BY town, region ORDER BY min(code) LIMIT $2`,
    [digits, limit],
  );
  return rows;
}

/** Returns the campgrounds in any state within `radiusKm`, nearest first. */
export async function findNearbyCampgrounds(
  db: Queryable,
  { lat, lon }: { lat: number; lon: number },
  radiusKm: number,
): Promise<NearbyCampground[]> {
  const latDelta = radiusKm / MIN_KM_PER_DEGREE;
  const { rows } = await db.query<NearbyCampground>(
    `SELECT id, name, state, round(distance_km::numeric, 3) AS "distanceKm"
     FROM campgrounds, calculate_distance_km($1, $2, lat, lon) AS distance_km
     WHERE lat BETWEEN $3 AND $4 AND distance_km <= $5
     ORDER BY distance_km, name`,
    [lat, lon, lat - latDelta, lat + latDelta, radiusKm],
  );
  return rows;
}
