import { screen } from 'expo-router/testing-library';
import { buildCampground } from '../factories/catalog';
import { failWritesAfter } from '../mocks/asyncStorage';
import { advanceTime, createTestApp, launchApp, setOnline } from '../support/createTestApp';
import { press } from '../support/press';

const content = { campgrounds: [buildCampground({ name: 'Tunnel Hollow' })] };
const INDICATOR_TEXT = 'Offline · Synced just now';

const pressDownload = () => press('button', /^Download for offline/);

describe('the offline indicator', () => {
  it('shows while there is no connection', async () => {
    await launchApp(content);

    await setOnline(false);

    expect(screen.getByText(INDICATOR_TEXT)).toBeOnTheScreen();
  });

  it('hides on reconnect', async () => {
    await launchApp(content);
    await setOnline(false);

    await setOnline(true);

    expect(screen.queryByText(INDICATOR_TEXT)).toBeNull();
  });
});

describe('Download for offline', () => {
  it('fetches a fresh catalog and reports the size of the maps', async () => {
    const app = await launchApp(content, '/settings');
    app.catalog.campgrounds.put(buildCampground());

    await pressDownload();

    expect(screen.getByText('2 campgrounds and 2.0 MB of maps saved')).toBeOnTheScreen();
  });

  it('saves the overview and the area of a bookmark that has no pack yet', async () => {
    const app = await launchApp(content, '/list');
    app.services.offlineMaps.fault = 'failure';
    await press('button', 'Bookmark Tunnel Hollow');
    app.services.offlineMaps.fault = null;
    await press('tab', 'Settings');

    await pressDownload();

    expect(screen.getByText('1 campground and 4.0 MB of maps saved')).toBeOnTheScreen();
  });

  it('is still ready after a restart', async () => {
    const app = await launchApp(content, '/settings');
    await pressDownload();

    await app.restart('/settings');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('shows the progress and the size so far', async () => {
    const app = await launchApp(content, '/settings');
    app.services.offlineMaps.fault = 'stall';

    await pressDownload();

    expect(screen.getByText('50% · 1.0 MB')).toBeOnTheScreen();
    await press('button', 'Cancel download');
  });

  it('stops the pack on cancel', async () => {
    const app = await launchApp(content, '/settings');
    app.services.offlineMaps.fault = 'stall';
    await pressDownload();

    await press('button', 'Cancel download');

    expect(app.services.offlineMaps.downloadPack.mock.lastCall[1].signal.aborted).toBe(true);
  });

  it('starts no pack when it is canceled during the catalog sync', async () => {
    const app = await launchApp(content, '/settings');
    app.api.setFault('get', '/catalog', { delayMs: 2000 });
    await pressDownload();

    await press('button', 'Cancel download');
    await advanceTime(2000);

    expect(app.services.offlineMaps.downloadPack).not.toHaveBeenCalled();
  });

  it('completes on retry after a failed pack', async () => {
    const app = await launchApp(content, '/settings');
    app.services.offlineMaps.fault = 'failure';
    await pressDownload();
    app.services.offlineMaps.fault = null;

    await press('button', 'Try again');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('resumes by itself on reconnect', async () => {
    await launchApp(content, '/settings');
    await setOnline(false);
    await pressDownload();

    await setOnline(true);

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('reports a catalog request that times out', async () => {
    const app = await launchApp(content, '/settings');
    app.api.setFault('get', '/catalog', { delayMs: 60_000 });

    await pressDownload();
    await advanceTime(10_000);

    expect(screen.getByText(/^That took too long/)).toBeOnTheScreen();
  });

  it('is no longer ready when the catalog could not be stored', async () => {
    await launchApp(content, '/settings');
    await pressDownload();
    failWritesAfter(0);

    await pressDownload();

    expect(screen.queryByText('Ready')).toBeNull();
  });
});

it('reports in Settings that an automatic sync could not be stored', async () => {
  const app = createTestApp(content);
  failWritesAfter(0);

  await app.launch('/settings');

  expect(screen.getByText(/couldn’t be saved on this phone/)).toBeOnTheScreen();
});
