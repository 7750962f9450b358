import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import type { FakeApi } from './createFakeApi';
import type { FakeCatalog } from './createFakeCatalog';
import { buildCuratorCampground } from '../factories/curatorCampground';

export const ISSUED_TOKEN = 'issued-token';
const PAGE_SIZE = 5;

export function addAuthRoutes(api: FakeApi) {
  api.handle('post', '/auth/code', () => undefined);
  api.handle('post', '/auth/verify', () => ({ token: ISSUED_TOKEN }));
  api.handle('delete', '/auth/session', () => undefined);
}

/** Serves the curator's campground routes from the returned map. Every action succeeds unless a test sets a fault. */
export function addCampgroundRoutes(api: FakeApi, catalog: FakeCatalog, initialCampgrounds: CuratorCampground[]) {
  const campgrounds = new Map(initialCampgrounds.map((campground) => [campground.id, campground]));

  function saveCampground(id: string, changes) {
    const stored = campgrounds.get(id) ?? buildCuratorCampground({ id, revision: 0 });
    const campground = { ...stored, ...changes, revision: stored.revision + 1 };
    campgrounds.set(id, campground);
    if (campground.state === 'published') catalog.campgrounds.put(campground);
    else catalog.campgrounds.remove(id);
    return campground;
  }

  api.handle('get', '/curator/campgrounds', ({ query }) => {
    const matches = [...campgrounds.values()].filter(({ name }) => name.includes(query.q ?? ''));
    const listByState = (state?: string) => matches.filter((campground) => !state || campground.state === state);
    const rows = listByState(query.state);
    const endOffset = Number(query.offset ?? 0) + PAGE_SIZE;
    return {
      campgrounds: rows.slice(endOffset - PAGE_SIZE, endOffset),
      stateCounts: {
        draft: listByState('draft').length,
        verified: listByState('verified').length,
        published: listByState('published').length,
        unpublished: listByState('unpublished').length,
      },
      totalCount: rows.length,
      nextOffset: endOffset < rows.length ? endOffset : null,
    };
  });
  api.handle('get', '/curator/campgrounds/{id}', ({ params }) => {
    if (!campgrounds.has(params.id)) throw new Error(`No campground has the id ${params.id}`);
    return campgrounds.get(params.id);
  });
  api.handle('post', '/curator/campgrounds', ({ body }) => saveCampground(body.id, body));
  api.handle('put', '/curator/campgrounds/{id}', ({ params, body }) => saveCampground(params.id, body));
  api.handle('delete', '/curator/campgrounds/{id}', ({ params }) => void campgrounds.delete(params.id));
  api.handle('post', '/curator/campgrounds/{id}/verify', ({ params }) =>
    saveCampground(params.id, { state: 'verified', rideAccessVerified: true, verifiedAt: new Date().toISOString() }),
  );
  api.handle('post', '/curator/campgrounds/{id}/publish', ({ params }) =>
    saveCampground(params.id, { state: 'published', allowedActions: ['verify', 'unpublish'] }),
  );
  api.handle('post', '/curator/campgrounds/{id}/unpublish', ({ params }) =>
    saveCampground(params.id, { state: 'unpublished', allowedActions: ['verify', 'publish', 'delete'] }),
  );
  api.handle('get', '/curator/location-lookup', () => ({ town: null, nearbyCampgrounds: [] }));
  api.handle('get', '/campgrounds/{id}/reviews', () => ({ reviews: [], nextCursor: null }));

  return campgrounds;
}
