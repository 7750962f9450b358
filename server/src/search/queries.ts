import type { Queryable } from '../db/pool.js';
import { buildCandidateClauses, listCandidateParameters } from './candidate-sql.js';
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
export async function findQueryWords(db: Queryable, text: string, limit: number): Promise<QueryWord[]> {
  const { rows } = await db.query<QueryWord>(
    `SELECT word, to_json(ARRAY(SELECT DISTINCT * FROM list_typo_keys(word))) AS "typoKeys"
     FROM unnest(string_to_array(fold_search_text($1), ' ')) AS word LIMIT $2`,
    [text, limit],
  );
  return rows;
}

function buildCandidateFilter(isInRegion: string): string {
  const { isCandidate, isExact, hasEveryWord, firstWord, limit } = buildCandidateClauses(isInRegion);
  return `${isCandidate}
    ORDER BY ${isExact} DESC, ${hasEveryWord} DESC, starts_with(search_name, ${firstWord}) DESC,
      strpos(search_name, ' ' || ${firstWord}) > 0 DESC, starts_with(search_name, left(${firstWord}, 1)) DESC,
      length(search_name), id
    LIMIT ${limit}`;
}

export async function findCampgroundCandidates(db: Queryable, query: ParsedQuery): Promise<CatalogCandidate[]> {
  const { rows } = await db.query<CatalogCandidate>(
    `SELECT id, search_name AS "searchName", search_town AS "searchTown", ARRAY[region] AS regions
     FROM campgrounds WHERE state = 'published' AND ${buildCandidateFilter('region = ANY($7)')}`,
    listCandidateParameters(query),
  );
  return rows;
}

/** A trail has no region of its own: it is in the regions of its published campgrounds. */
export async function findTrailCandidates(db: Queryable, query: ParsedQuery): Promise<CatalogCandidate[]> {
  const { rows } = await db.query<CatalogCandidate>(
    `SELECT id, search_name AS "searchName", ARRAY(
       SELECT region FROM campground_trails JOIN campgrounds ON campgrounds.id = campground_id
       WHERE trail_id = trails.id AND state = 'published' AND region = ANY($7)
     ) AS regions
     FROM trails WHERE ${buildCandidateFilter('true')}`,
    listCandidateParameters(query),
  );
  return rows;
}
