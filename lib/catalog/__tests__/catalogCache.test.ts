import { buildCampground, buildCatalog, buildTrail } from '@/test/factories/catalog';
import { failWritesAfter, resetStorage, storedValues } from '@/test/mocks/asyncStorage';
import { readCatalogCache, writeCatalogCache } from '../catalogCache';

const buildCampgrounds = (count, overrides = {}) => Array.from({ length: count }, () => buildCampground(overrides));
const getChunkKeys = () => [...storedValues.keys()].filter((key) => key.startsWith('catalog:'));

const previous = buildCatalog({ version: 1, campgrounds: buildCampgrounds(100), trails: [buildTrail()] });
const next = buildCatalog({ version: 2, campgrounds: buildCampgrounds(200), trails: [buildTrail()] });

it('reads back what it wrote', async () => {
  await writeCatalogCache(previous);

  expect(await readCatalogCache()).toEqual(previous);
});

it('reads format version 1', async () => {
  const campground = buildCampground();
  const chunk = JSON.stringify([campground]);
  const metadata = { version: 7, tier: 'full', lastSync: '2027-01-10T12:00:00.000Z' };
  const campgroundChunks = [{ key: 'catalog:a', length: chunk.length }];
  storedValues.set('catalog:a', chunk);
  storedValues.set('catalog', JSON.stringify({ formatVersion: 1, ...metadata, campgroundChunks, trailChunks: [] }));

  expect(await readCatalogCache()).toEqual({ ...metadata, campgrounds: [campground], trails: [] });
});

it('holds one whole catalog after an interruption at any write', async () => {
  const versions = [];
  for (let writeCount = 0; writeCount <= 6; writeCount++) {
    resetStorage();
    await writeCatalogCache(previous);
    failWritesAfter(writeCount);
    await writeCatalogCache(next).catch(() => undefined);

    const cached = await readCatalogCache();
    expect([previous, next]).toContainEqual(cached);
    versions.push(cached.version);
  }
  expect(versions).toEqual([1, 1, 1, 1, 1, 2, 2]);
});

it('deletes the chunks of earlier and interrupted writes', async () => {
  failWritesAfter(2);
  await writeCatalogCache(next).catch(() => undefined);
  failWritesAfter(Infinity);
  await writeCatalogCache(next);

  await writeCatalogCache(previous);

  expect(getChunkKeys()).toHaveLength(3);
});

it('writes only the manifest when the records are unchanged', async () => {
  await writeCatalogCache(previous);
  failWritesAfter(1);

  await writeCatalogCache({ ...(await readCatalogCache()), version: 2 });

  expect(await readCatalogCache()).toEqual({ ...previous, version: 2 });
});

it.each([
  ['a corrupt manifest', () => storedValues.set('catalog', '{"formatVersion":')],
  ['a missing chunk', () => storedValues.delete(getChunkKeys()[0])],
  ['a chunk with other content', () => storedValues.set(getChunkKeys()[0], '[]')],
])('reads nothing from a cache with %s', async (_, corrupt) => {
  await writeCatalogCache(previous);

  corrupt();

  expect(await readCatalogCache()).toBeNull();
});

it('loads 5,000 premium campgrounds under the per-value limit of Android', async () => {
  const review = { id: 'r', campgroundId: 'c', rating: 5, text: '好'.repeat(1000), author: 'A', isCurator: false };
  await writeCatalogCache(
    buildCatalog({ campgrounds: buildCampgrounds(5000, { latestReviews: [review, review, review] }) }),
  );

  expect((await readCatalogCache()).campgrounds).toHaveLength(5000);
});
