import type { CuratorTrail } from '@/lib/curator/trails/types';
import type { FakeApi } from './createFakeApi';
import type { FakeCatalog } from './createFakeCatalog';
import { buildCuratorTrail } from '../factories/curatorTrail';

const UPLOADED_ROUTE = { routePolylines: ['_p~iF~ps|U_ulLnnqC'], routeLengthMiles: 32.4 };

/** Serves the curator's trail routes from the returned map, and keeps the catalog in step with it. */
export function addTrailRoutes(api: FakeApi, catalog: FakeCatalog, initialTrails: CuratorTrail[] = []) {
  const trails = new Map(initialTrails.map((trail) => [trail.id, trail]));
  initialTrails.forEach(catalog.trails.put);

  function saveTrail(id: string, changes) {
    const stored = trails.get(id) ?? buildCuratorTrail({ id, revision: 0 });
    const trail = { ...stored, ...changes, revision: stored.revision + 1 };
    trails.set(id, trail);
    catalog.trails.put(trail);
    return trail;
  }

  api.handle('get', '/curator/trails', ({ query }) => {
    const matches = [...trails.values()].filter(({ name }) => name.includes(query.q ?? ''));
    return {
      trails: matches.map((trail) => ({ ...trail, distanceMiles: null })),
      totalCount: matches.length,
      nextOffset: null,
    };
  });
  api.handle('get', '/curator/trails/{id}', ({ params }) => trails.get(params.id) ?? buildCuratorTrail(params));
  api.handle('post', '/curator/trails', ({ body }) => saveTrail(body.id, body));
  api.handle('put', '/curator/trails/{id}', ({ params, body }) => saveTrail(params.id, body));
  api.handle('delete', '/curator/trails/{id}', ({ params }) => {
    trails.delete(params.id);
    catalog.trails.remove(params.id);
  });
  api.handle('post', '/curator/trails/{id}/route', ({ params }) => ({
    trail: saveTrail(params.id, { routePolylines: UPLOADED_ROUTE.routePolylines }),
    routeLengthMiles: UPLOADED_ROUTE.routeLengthMiles,
  }));
  api.handle('delete', '/curator/trails/{id}/route', ({ params }) => saveTrail(params.id, { routePolylines: [] }));

  return trails;
}
