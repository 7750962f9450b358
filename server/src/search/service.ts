import { findCampgroundSummaries, findTrailSummaries } from '../catalog/queries.js';
import type { Queryable } from '../db/pool.js';
import { parseQuery, type ParsedQuery } from './parse-query.js';
import { findCampgroundCandidates, findTrailCandidates, type CatalogCandidate } from './queries.js';
import type { SearchResults } from './schemas.js';
import { scoreCandidates } from './score-match.js';

const MAX_CAMPGROUND_COUNT = 12;
const MAX_TRAIL_COUNT = 5;

function rankIds(query: ParsedQuery, candidates: CatalogCandidate[], limit: number): string[] {
  return scoreCandidates(query, candidates)
    .sort((first, second) => first.cost - first.coverage - (second.cost - second.coverage))
    .slice(0, limit)
    .map(({ candidate }) => candidate.id);
}

async function searchCampgrounds(db: Queryable, query: ParsedQuery) {
  const ids = rankIds(query, await findCampgroundCandidates(db, query), MAX_CAMPGROUND_COUNT);
  return ids.length > 0 ? findCampgroundSummaries(db, ids) : [];
}

async function searchTrails(db: Queryable, query: ParsedQuery) {
  const ids = rankIds(query, await findTrailCandidates(db, query), MAX_TRAIL_COUNT);
  return ids.length > 0 ? findTrailSummaries(db, ids) : [];
}

export async function searchCatalog(db: Queryable, text: string): Promise<SearchResults> {
  const query = await parseQuery(db, text);
  if (!query) return { campgrounds: [], trails: [] };
  const [campgrounds, trails] = await Promise.all([searchCampgrounds(db, query), searchTrails(db, query)]);
  return { campgrounds, trails };
}
