import { addHours } from 'date-fns';
import { createApi } from '@/lib/api/client';
import { useEntitlementStore } from '@/lib/entitlements/entitlementStore';
import { buildCampground, buildCatalog, buildTrail } from '@/test/factories/catalog';
import { createFakeApi } from '@/test/fakes/createFakeApi';
import { createFakeCatalog } from '@/test/fakes/createFakeCatalog';
import { failWritesAfter } from '@/test/mocks/asyncStorage';
import { readCatalogCache } from '../catalogCache';
import { replaceCatalog, useCatalogStore } from '../catalogStore';
import { syncCatalog, syncCatalogIfNeeded } from '../syncCatalog';

const trail = buildTrail();
const campground = buildCampground({ name: 'First', phone: '(608) 555-0142' });

const getCatalog = () => useCatalogStore.getState().catalog;
const getNames = () => getCatalog().campgrounds.map(({ name }) => name);
const setReceipt = (receipt) => useEntitlementStore.setState({ receipt, checkedAt: new Date().toISOString() });

let server;
let serverCatalog;
let api;

beforeEach(() => {
  server = createFakeApi();
  serverCatalog = createFakeCatalog(server, { campgrounds: [campground], trails: [trail] });
  api = createApi({ apiBaseUrl: 'https://api.example.com', fetch: server.fetch });
});

it('asks only for the changes since its version', async () => {
  await syncCatalog(api);

  await syncCatalog(api);

  expect(server.getRequests('get', '/catalog').map(({ query }) => query.since)).toEqual(['0', '3']);
});

it('applies additions and edits', async () => {
  await syncCatalog(api);
  serverCatalog.campgrounds.put({ ...campground, name: 'Renamed' });
  serverCatalog.campgrounds.put(buildCampground({ name: 'Second' }));

  await syncCatalog(api);

  expect(getNames()).toEqual(['Renamed', 'Second']);
});

it('applies removals', async () => {
  await syncCatalog(api);
  serverCatalog.campgrounds.remove(campground.id);
  serverCatalog.trails.remove(trail.id);

  await syncCatalog(api);

  expect(getCatalog()).toMatchObject({ campgrounds: [], trails: [] });
});

it('keeps the index when nothing changed', async () => {
  await syncCatalog(api);
  const { index } = useCatalogStore.getState();

  await syncCatalog(api);

  expect(useCatalogStore.getState().index).toBe(index);
});

it('keeps the previous catalog when a sync fails', async () => {
  await syncCatalog(api);
  server.setFault('get', '/catalog', { isUnreachable: true });

  expect(await syncCatalog(api)).toBe(false);
  expect(getNames()).toEqual(['First']);
});

it('shows a catalog that full storage could not save, and records the failure', async () => {
  failWritesAfter(0);

  await syncCatalog(api);

  expect(useCatalogStore.getState()).toMatchObject({ hasSaveFailed: true, catalog: { version: 3 } });
});

it('fetches a full snapshot on gaining premium', async () => {
  await syncCatalog(api);
  setReceipt('receipt');

  await syncCatalogIfNeeded(api);

  expect(getCatalog().campgrounds[0].phone).toBe('(608) 555-0142');
});

it('deletes stored premium fields without a connection once the receipt is gone', async () => {
  setReceipt('receipt');
  await syncCatalog(api);
  server.setFault('get', '/catalog', { isUnreachable: true });
  setReceipt(null);

  await syncCatalogIfNeeded(api);

  expect((await readCatalogCache()).campgrounds[0]).not.toHaveProperty('phone');
});

it('keeps premium fields while the entitlement record is lost and unchecked', async () => {
  await replaceCatalog(buildCatalog({ tier: 'full', campgrounds: [campground] }));

  await syncCatalogIfNeeded(api);

  expect(getCatalog().tier).toBe('full');
});

it('does not repeat a download that is already running', async () => {
  await Promise.all([syncCatalogIfNeeded(api), syncCatalogIfNeeded(api)]);

  expect(server.getRequests('get', '/catalog')).toHaveLength(1);
});

it('discards a response that was requested under an earlier tier', async () => {
  const tiers = new Set();
  const unsubscribe = useCatalogStore.subscribe(({ catalog }) => catalog && tiers.add(catalog.tier));
  server.setFault('get', '/catalog', { delayMs: 20 });
  setReceipt('receipt');

  const sync = syncCatalog(api);
  await new Promise((resolve) => setTimeout(resolve));
  setReceipt(null);
  await sync;

  unsubscribe();
  expect([...tiers]).toEqual(['summary']);
});

it('asks again when the receipt is renewed during a sync', async () => {
  server.setFault('get', '/catalog', { delayMs: 20 });
  setReceipt('expired');

  const sync = syncCatalog(api);
  await new Promise((resolve) => setTimeout(resolve));
  setReceipt('renewed');
  await sync;

  expect(server.getRequests('get', '/catalog').at(-1).headers.get('X-Receipt')).toBe('renewed');
});

it.each([
  [-23, 0],
  [-25, 1],
  [2, 1],
])('with a last sync %d hours from now, sends %d requests', async (offsetHours, expectedCount) => {
  await replaceCatalog(buildCatalog({ tier: 'summary', lastSync: addHours(new Date(), offsetHours).toISOString() }));

  await syncCatalogIfNeeded(api);

  expect(server.getRequests('get', '/catalog')).toHaveLength(expectedCount);
});
