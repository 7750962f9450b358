import { act, screen } from 'expo-router/testing-library';
import { createApi } from '@/lib/api/client';
import { syncCatalog } from '@/lib/catalog/syncCatalog';
import { updateFilters } from '@/lib/filters/filterStore';
import { getVisibleBounds } from '@/lib/map/camera';
import { isInBounds } from '@/lib/map/geometry';
import { TYPOGRAPHY } from '@/lib/theme/typography';
import { buildCampground } from '../factories/catalog';
import { advanceTime, launchApp, setOnline } from '../support/createTestApp';
import { getMapCamera, getSourceFeatures } from '../support/map';
import { press } from '../support/press';
import { LAKE_CITY, lakeview, launchSearch, queryResult, searchFor, tunnelHollow, typeQuery } from '../support/search';

const isMapCenterIn = (bounds) => {
  const [lon, lat] = getMapCamera().center;
  return isInBounds({ lat, lon }, bounds);
};

const isOnMap = (point) => isInBounds(point, getVisibleBounds(getMapCamera(), { width: 390, height: 760 }));

it('acceptance check 8: lists both "Lake…" campgrounds, and a town result moves the map to its area', async () => {
  await launchSearch();

  await searchFor('lake');
  expect(queryResult('Lake Pepin Shores')).toBeOnTheScreen();
  expect(queryResult('Lakeview Camp')).toBeOnTheScreen();
  await press('button', 'Lake City, Minnesota');

  expect(screen).toHavePathname('/');
  expect(isMapCenterIn(LAKE_CITY.boundingBox)).toBe(true);
  expect(isOnMap(lakeview)).toBe(false);
});

describe('results', () => {
  it('groups them as Campgrounds, Trails and Places', async () => {
    await launchSearch();

    await searchFor('lake');

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Campgrounds',
      'Trails',
      'Places',
    ]);
  });

  it('shows the matched text in bold', async () => {
    await launchSearch();

    await searchFor('tunn');

    expect(screen.getByText('Tunn')).toHaveStyle({ fontFamily: TYPOGRAPHY.headline.fontFamily });
  });

  it('shows the town in bold when only the town matches', async () => {
    await launchSearch();

    await typeQuery('norw');

    expect(screen.getAllByText('Norw')[0]).toHaveStyle({ fontFamily: TYPOGRAPHY.headline.fontFamily });
  });

  it('shows the length, surface and campground count of a trail', async () => {
    await launchSearch();

    await searchFor('wobegon');

    expect(queryResult('Lake Wobegon Trail')).toHaveAccessibleName(/65 mi · Paved · 2\scampgrounds$/);
  });

  it('shows the rest of a long group on request', async () => {
    const { catalog } = await launchSearch();
    [1, 2, 3, 4, 5].forEach((number) => catalog.campgrounds.put(buildCampground({ name: `Pine ${number}` })));
    await searchFor('pine');
    expect(queryResult('Pine 5')).not.toBeOnTheScreen();

    await press('button', 'Show 2 more campgrounds');

    expect(queryResult('Pine 5')).toBeOnTheScreen();
  });
});

describe('opening a result', () => {
  it('selects a campground on the map, even if a filter hides it', async () => {
    await launchSearch();
    act(() => updateFilters({ hookups: ['none'] }));
    await searchFor('lakeview');

    await press('button', /^Lakeview Camp, /);

    expect(getSourceFeatures('selected-campground')).toMatchObject([{ properties: { name: 'Lakeview Camp' } }]);
    expect(screen.getByRole('button', { name: /^Lakeview Camp\. / })).toBeOnTheScreen();
    expect([lakeview, tunnelHollow].map(isOnMap)).toEqual([true, false]);
  });

  it('goes to the Map tab when search was opened from the List tab', async () => {
    await launchSearch('/list');
    await searchFor('lakeview');

    await press('button', /^Lakeview Camp, /);

    expect(screen).toHavePathname('/');
    expect([lakeview, tunnelHollow].map(isOnMap)).toEqual([true, false]);
  });

  it('opens the screen of a trail', async () => {
    await launchSearch();
    await searchFor('wobegon');

    await press('button', /^Lake Wobegon Trail, /);

    expect(screen).toHavePathname(`/trail/${lakeview.trailIds[0]}`);
  });

  it('offers the nearest campgrounds of a place that has none', async () => {
    await launchSearch();
    await searchFor('amarillo');
    await press('button', 'Amarillo, Texas');
    expect(screen.getByText('No campgrounds in Amarillo')).toBeOnTheScreen();

    await press('button', 'Show nearest');

    expect(isOnMap(tunnelHollow)).toBe(true);
  });
});

describe('before typing', () => {
  async function launchAfterOpening(query: string, resultName: RegExp) {
    const app = await launchSearch();
    await searchFor(query);
    await press('button', resultName);
    await app.restart('/search');
    return app;
  }

  it('lists a recent search after a restart', async () => {
    await launchAfterOpening('tunnel', /^Tunnel Hollow, /);

    expect(queryResult('Tunnel Hollow')).toBeOnTheScreen();
  });

  it('opens a recent place offline', async () => {
    await launchAfterOpening('amarillo', /^Amarillo, /);
    await setOnline(false);

    await press('button', 'Amarillo, Texas');

    expect(screen.getByText('No campgrounds in Amarillo')).toBeOnTheScreen();
  });

  it('hides a recent campground that is no longer listed', async () => {
    const { catalog, services } = await launchAfterOpening('tunnel', /^Tunnel Hollow, /);
    catalog.campgrounds.remove(tunnelHollow.id);

    act(() => void syncCatalog(createApi(services)));
    await advanceTime();

    expect(queryResult('Tunnel Hollow')).not.toBeOnTheScreen();
  });

  it('clears the recent searches', async () => {
    await launchAfterOpening('tunnel', /^Tunnel Hollow, /);

    await press('button', 'Clear recent searches');

    expect(queryResult('Tunnel Hollow')).not.toBeOnTheScreen();
  });

  it('suggests the longest trails again after the field is cleared', async () => {
    await launchSearch();
    await typeQuery('tunnel');

    await press('button', 'Clear search');

    expect(queryResult('Lake Wobegon Trail')).toBeOnTheScreen();
  });
});

it('returns to the map on Cancel after a deep link', async () => {
  await launchApp({}, '/search');

  await press('button', 'Cancel');

  expect(screen).toHavePathname('/');
});
