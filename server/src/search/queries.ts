import type { Queryable } from '../db/pool.js';
import {
  buildCandidateConditions,
  CANDIDATE_LIMIT,
  FIRST_WORD,
  listCandidateParameters,
  REGION_CODES,
} from './candidate-sql.js';
import type { ParsedQuery } from './parse-query.js';
import type { Searchable } from './score-match.js';

export interface QueryWord {
  word: string;
  typoKeys: string[];
}

export interface CatalogCandidate extends Searchable {
  id: string;
}

/** Splits `text` with the SQL functions that index names, so that both sides always agree. */
export async function findQueryWords(db: Queryable, text: string): Promise<QueryWord[]> {
  const { rows } = await db.query<QueryWord>({
    name: 'findQueryWords',
    text: `SELECT word, to_json(ARRAY(SELECT DISTINCT * FROM list_typo_keys(word))) AS "typoKeys"
     FROM unnest(string_to_array(fold_search_text($1), ' ')) AS word`,
    values: [text],
  });
  return rows;
}

const HAS_REGION_SUFFIX = `cardinality(${REGION_CODES}) > 0`;

function buildCandidateFilter(isInRegion: string): string {
  const { isCandidate, isExact, hasEveryWord } = buildCandidateConditions(isInRegion);
  return `${isCandidate}
    ORDER BY ${isExact} DESC, ${hasEveryWord} DESC, starts_with(search_name, ${FIRST_WORD}) DESC,
      strpos(search_name, ' ' || ${FIRST_WORD}) > 0 DESC, starts_with(search_name, left(${FIRST_WORD}, 1)) DESC,
      length(search_name), id
    LIMIT ${CANDIDATE_LIMIT}`;
}

/** A trail has no region of its own: it is in the regions of its published campgrounds. */
const CATALOG_CANDIDATES_SQL = `
  SELECT
    to_json(ARRAY(
      SELECT candidate FROM (
        SELECT id, search_name AS "searchName", search_town AS "searchTown", ARRAY[region] AS regions
        FROM campgrounds WHERE state = 'published' AND ${buildCandidateFilter(`region = ANY(${REGION_CODES})`)}
      ) AS candidate
    )) AS campgrounds,
    to_json(ARRAY(
      SELECT candidate FROM (
        SELECT id, search_name AS "searchName", ARRAY(
          SELECT region FROM campground_trails JOIN campgrounds ON campgrounds.id = campground_id
          WHERE ${HAS_REGION_SUFFIX} AND trail_id = trails.id AND state = 'published'
        ) AS regions
        FROM trails WHERE ${buildCandidateFilter(HAS_REGION_SUFFIX)}
      ) AS candidate
    )) AS trails`;

export async function findCatalogCandidates(db: Queryable, query: ParsedQuery) {
  const { rows } = await db.query<Record<'campgrounds' | 'trails', CatalogCandidate[]>>({
    name: 'findCatalogCandidates',
    text: CATALOG_CANDIDATES_SQL,
    values: listCandidateParameters(query),
  });
  return rows[0] ?? { campgrounds: [], trails: [] };
}
