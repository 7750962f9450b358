import { findCampgroundSummaries, findTrailSummaries } from '../catalog/queries.js';
import type { Queryable } from '../db/pool.js';
import { parseQuery, type ParsedQuery } from './parse-query.js';
import { findCatalogCandidates, type CatalogCandidate } from './queries.js';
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

export async function searchCatalog(db: Queryable, text: string): Promise<SearchResults> {
  const query = await parseQuery(db, text);
  if (!query) return { campgrounds: [], trails: [] };
  const candidates = await findCatalogCandidates(db, query);
  const campgroundIds = rankIds(query, candidates.campgrounds, MAX_CAMPGROUND_COUNT);
  const trailIds = rankIds(query, candidates.trails, MAX_TRAIL_COUNT);
  return {
    campgrounds: campgroundIds.length > 0 ? await findCampgroundSummaries(db, campgroundIds) : [],
    trails: trailIds.length > 0 ? await findTrailSummaries(db, trailIds) : [],
  };
}
