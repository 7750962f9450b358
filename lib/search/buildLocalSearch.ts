import type { ApiSchemas } from '@/lib/api/types';
import type { CatalogIndex } from '@/lib/catalog/types';
import { buildNameSearch } from './nameIndex';

const MAX_CAMPGROUND_COUNT = 12;
const MAX_TRAIL_COUNT = 5;

export type LocalSearch = (query: string) => ApiSchemas['SearchResults'];

/** Builds the device's counterpart of `GET /search`. Unlike the server, it knows no abbreviations. */
export async function buildLocalSearch({ entries, reachableTrails }: CatalogIndex): Promise<LocalSearch> {
  const searchCampgrounds = await buildNameSearch(
    entries.map((entry) => entry.campground),
    ({ town, region, regionName }) => `${town} ${region} ${regionName}`,
  );
  const searchTrails = await buildNameSearch(reachableTrails);
  return (query) => ({
    campgrounds: searchCampgrounds(query, MAX_CAMPGROUND_COUNT),
    trails: searchTrails(query, MAX_TRAIL_COUNT),
  });
}
