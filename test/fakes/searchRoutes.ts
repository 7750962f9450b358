import type { ApiSchemas } from '@/lib/api/types';
import { toSummaryCampground, toSummaryTrail } from '@/lib/catalog/summaryTier';
import type { FakeApi } from './createFakeApi';
import type { FakeCatalog } from './createFakeCatalog';

/** Serves `GET /search` and `GET /geocode` with a substring match. The server's tests cover the real matching. */
export function addSearchRoutes(api: FakeApi, catalog: FakeCatalog, places: ApiSchemas['GeocodeResult'][]) {
  const filterByName = (items, text: string) =>
    items.filter(({ name }) => name.toLowerCase().includes(text.toLowerCase()));

  api.handle('get', '/search', ({ query }) => ({
    campgrounds: filterByName(catalog.campgrounds.list(), query.q).map(toSummaryCampground),
    trails: filterByName(catalog.trails.list(), query.q).map(toSummaryTrail),
  }));
  api.handle('get', '/geocode', ({ query }) => ({ results: filterByName(places, query.q) }));
}
