import { screen } from 'expo-router/testing-library';
import { buildCampground } from '../factories/catalog';
import { setConnected } from '../mocks/netInfo';
import { advanceTime, launchApp, setOnline } from '../support/createTestApp';
import { press } from '../support/press';
import { lakeview, launchSearch, queryResult, searchFor, typeQuery } from '../support/search';

const SERVER_ERROR = { rejection: { status: 500, code: 'internal', message: 'Something went wrong.' } };
const NO_MATCH_MESSAGE = 'No campgrounds match.';

const getSentQueries = (api) =>
  [...api.getRequests('get', '/search'), ...api.getRequests('get', '/geocode')].map((request) => request.query.q);

describe('requests', () => {
  it.each(['l', ' l ', '   '])('sends none for %j', async (text) => {
    const { api } = await launchSearch();

    await searchFor(text);

    expect(getSentQueries(api)).toEqual([]);
  });

  it('sends only the last of several quick keystrokes', async () => {
    const { api } = await launchSearch();

    await typeQuery('la');
    await typeQuery('lak');
    await searchFor('lake');

    expect(getSentQueries(api)).toEqual(['lake', 'lake']);
  });

  it('sends reserved URL characters as text', async () => {
    const { api } = await launchSearch();

    await searchFor('C&O #1 100%');

    expect(getSentQueries(api)).toEqual(['C&O #1 100%', 'C&O #1 100%']);
  });

  it('shows the device’s matches before sending any', async () => {
    const { api } = await launchSearch();

    await typeQuery('lakev');

    expect(queryResult('Lakeview Camp')).toBeOnTheScreen();
    expect(getSentQueries(api)).toEqual([]);
  });

  it('replaces the device’s matches with the server’s', async () => {
    const { catalog } = await launchSearch();
    catalog.campgrounds.remove(lakeview.id);

    await searchFor('lakev');

    expect(queryResult('Lakeview Camp')).not.toBeOnTheScreen();
  });

  it('drops a late answer to an earlier query', async () => {
    const { api } = await launchSearch();
    api.setFault('get', '/search', { delayMs: 3000 });
    await searchFor('lake');
    api.setFault('get', '/search', {});
    await searchFor('tunnel');

    await advanceTime(3000);

    expect(queryResult('Tunnel Hollow')).toBeOnTheScreen();
    expect(queryResult('Lakeview Camp')).not.toBeOnTheScreen();
  });

  it('says that nothing matches only once the answer is final', async () => {
    const { api } = await launchSearch();
    api.setFault('get', '/search', { delayMs: 3000 });
    await searchFor('zzqq');
    expect(screen.queryByText(NO_MATCH_MESSAGE)).not.toBeOnTheScreen();

    await advanceTime(3000);

    expect(screen.getByText(NO_MATCH_MESSAGE)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('keeps name search when the geocoder fails', async () => {
    const { api } = await launchSearch();
    api.setFault('get', '/geocode', SERVER_ERROR);

    await searchFor('lake');

    expect(screen.getByText('Place search unavailable.')).toBeOnTheScreen();
    expect(queryResult('Lakeview Camp')).toBeOnTheScreen();
  });

  it('finds places when the geocoder is retried', async () => {
    const { api } = await launchSearch();
    api.setFault('get', '/geocode', { isUnreachable: true });
    await searchFor('lake');
    api.setFault('get', '/geocode', {});

    await press('button', 'Try again');

    expect(queryResult('Lake City')).toBeOnTheScreen();
  });

  it('keeps the device’s matches and offers a retry after a 10-second timeout', async () => {
    const { api } = await launchSearch();
    api.setFault('get', '/search', { delayMs: 60_000 });
    await searchFor('lake');

    await advanceTime(10_000);

    expect(queryResult('Lakeview Camp')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('shows the server’s matches when name search is retried', async () => {
    const { api, catalog } = await launchSearch();
    catalog.campgrounds.put(buildCampground({ name: 'Newest Camp' }));
    api.setFault('get', '/search', SERVER_ERROR);
    await searchFor('newest');
    api.setFault('get', '/search', {});

    await press('button', 'Try again');

    expect(queryResult('Newest Camp')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('searches the saved catalog without a request', async () => {
    const { api } = await launchSearch();
    await setOnline(false);

    await searchFor('hollow tunnel');

    expect(queryResult('Tunnel Hollow')).toBeOnTheScreen();
    expect(getSentQueries(api)).toEqual([]);
  });

  it('says that nothing matches without waiting for the server', async () => {
    await launchSearch();
    await setOnline(false);

    await typeQuery('zzqq');

    expect(screen.getByText(NO_MATCH_MESSAGE)).toBeOnTheScreen();
  });

  it('finds places by itself on reconnect', async () => {
    await launchSearch();
    await setOnline(false);
    await searchFor('lake');
    expect(screen.getByText('Place search unavailable.')).toBeOnTheScreen();

    await setOnline(true);

    expect(queryResult('Lake City')).toBeOnTheScreen();
  });

  it('says when no catalog is saved yet', async () => {
    setConnected(false);
    await launchApp({}, '/search');

    await searchFor('lake');

    expect(screen.getByText(/No campgrounds are saved on this phone yet/)).toBeOnTheScreen();
  });
});

describe('a result that is not cached', () => {
  const newest = buildCampground({ name: 'Newest Camp' });

  async function launchWithUncachedResult() {
    const app = await launchSearch();
    app.catalog.campgrounds.put(newest);
    await searchFor('newest');
    return app;
  }

  it('opens after a sync', async () => {
    await launchWithUncachedResult();

    await press('button', /^Newest Camp, /);

    expect(screen.getByRole('button', { name: /^Newest Camp\. / })).toBeOnTheScreen();
  });

  it('opens on retry after a failed sync', async () => {
    const { api } = await launchWithUncachedResult();
    api.setFault('get', '/catalog', { isUnreachable: true });
    await press('button', /^Newest Camp, /);
    expect(screen).toHavePathname('/search');
    api.setFault('get', '/catalog', {});

    await press('button', 'Try again');

    expect(screen.getByRole('button', { name: /^Newest Camp\. / })).toBeOnTheScreen();
  });

  it('is reported when it was unpublished meanwhile', async () => {
    const { catalog } = await launchWithUncachedResult();
    catalog.campgrounds.remove(newest.id);

    await press('button', /^Newest Camp, /);

    expect(screen.getByText('No longer listed.')).toBeOnTheScreen();
  });

  it('does not open when search is cancelled during the sync', async () => {
    const { api } = await launchWithUncachedResult();
    api.setFault('get', '/catalog', { delayMs: 3000 });
    await press('button', /^Newest Camp, /);

    await press('button', 'Cancel');
    await advanceTime(3000);

    expect(screen.queryByText('Newest Camp')).not.toBeOnTheScreen();
  });
});
