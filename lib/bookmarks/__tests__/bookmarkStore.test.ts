import {
  buildBookmark,
  getBookmark,
  loadBookmarks,
  refreshBookmarks,
  removeBookmark,
  saveBookmark,
  useBookmarkStore,
} from '@/lib/bookmarks/bookmarkStore';
import { buildCatalogIndex } from '@/lib/catalog/buildCatalogIndex';
import { replaceCatalog } from '@/lib/catalog/catalogStore';
import { buildCampground, buildCatalog, buildTrail } from '@/test/factories/catalog';
import { failWritesAfter, storedValues } from '@/test/mocks/asyncStorage';
import { resetStores } from '@/test/mocks/zustand';

const branch = buildTrail({ lengthMiles: 20 });
const trail = buildTrail({ lengthMiles: 2, connectedTrailIds: [branch.id], website: 'https://trail.example.com' });
const trails = [trail, branch];
const hollow = buildCampground({ name: 'Tunnel Hollow', trailIds: [trail.id], phone: '+16085550142' });
const mesa = buildCampground({ name: 'Mesa Camp', trailIds: [trail.id] });
const renamedHollow = { ...hollow, name: 'Tunnel Hollow Resort' };

const addBookmark = (campground, allTrails = trails) =>
  saveBookmark(buildBookmark(buildCatalogIndex([campground], allTrails).entries[0]));
const getSummaryName = (campground) => getBookmark(campground.id)?.summary?.campground.name;

async function restart() {
  resetStores();
  await loadBookmarks();
}

it('restores a bookmark unchanged after a restart', async () => {
  await addBookmark(hollow);
  const expectedBookmark = getBookmark(hollow.id);

  await restart();

  expect(getBookmark(hollow.id)).toEqual(expectedBookmark);
});

it('keeps the connected miles without the catalog', async () => {
  await addBookmark(hollow);

  await restart();

  expect(getBookmark(hollow.id).summary.connectedMiles).toBe(22);
});

it('stores no premium field', async () => {
  await addBookmark(hollow);

  expect([...storedValues.values()].join()).not.toMatch(/phone|website|hours|description|latestReviews/);
});

it('loads 100 bookmarks of 50 routed trails each under the per-value limit of Android', async () => {
  const longTrails = Array.from({ length: 50 }, () => buildTrail({ routePolylines: ['_p~iF~ps|U'.repeat(300)] }));
  const trailIds = longTrails.map(({ id }) => id);
  await Promise.all(Array.from({ length: 100 }, () => addBookmark(buildCampground({ trailIds }), longTrails)));

  await restart();

  expect([...useBookmarkStore.getState().bookmarksById.values()].filter(({ summary }) => summary)).toHaveLength(100);
});

describe.each(['', '{"formatVersion":1,"crea', 'null', '{"formatVersion":1,"campground":{}}'])(
  'with the corrupt value %j',
  (corruptValue) => {
    beforeEach(async () => {
      await addBookmark(hollow);
      await addBookmark(mesa);
      storedValues.set(`bookmark:${hollow.id}`, corruptValue);
      await restart();
    });

    it('keeps the other bookmarks', () => {
      expect(getSummaryName(mesa)).toBe('Mesa Camp');
    });

    it('repairs the bookmark from the catalog', async () => {
      await replaceCatalog(buildCatalog({ campgrounds: [hollow], trails }));

      await refreshBookmarks();
      await restart();

      expect(getSummaryName(hollow)).toBe('Tunnel Hollow');
    });
  },
);

describe('when storage is full', () => {
  beforeEach(async () => {
    await addBookmark(hollow);
    await replaceCatalog(buildCatalog({ campgrounds: [renamedHollow], trails }));
    failWritesAfter(0);
  });

  it('rejects a new bookmark and does not show it', async () => {
    await expect(addBookmark(mesa)).rejects.toThrow();

    expect(getBookmark(mesa.id)).toBeUndefined();
  });

  it('keeps a bookmark whose removal failed', async () => {
    await expect(removeBookmark(hollow.id)).rejects.toThrow();

    expect(getSummaryName(hollow)).toBe('Tunnel Hollow');
  });

  it('keeps the previous summary', async () => {
    await refreshBookmarks();
    await restart();

    expect(getSummaryName(hollow)).toBe('Tunnel Hollow');
  });
});

describe('refreshBookmarks', () => {
  beforeEach(() => addBookmark(hollow));

  it('stores the changes of the catalog', async () => {
    await replaceCatalog(buildCatalog({ campgrounds: [renamedHollow], trails }));

    await refreshBookmarks();
    await restart();

    expect(getSummaryName(hollow)).toBe('Tunnel Hollow Resort');
  });

  it('leaves an unchanged bookmark alone', async () => {
    await restart();
    const expectedBookmark = getBookmark(hollow.id);
    await replaceCatalog(buildCatalog({ campgrounds: [hollow], trails }));

    await refreshBookmarks();

    expect(getBookmark(hollow.id)).toBe(expectedBookmark);
  });

  it('does not write back a bookmark that is being removed', async () => {
    await replaceCatalog(buildCatalog({ campgrounds: [renamedHollow], trails }));

    await Promise.all([removeBookmark(hollow.id), refreshBookmarks()]);
    await restart();

    expect(getBookmark(hollow.id)).toBeUndefined();
  });
});
