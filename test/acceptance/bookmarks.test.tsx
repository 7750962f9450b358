import { screen } from 'expo-router/testing-library';
import { buildCampground, buildTrail } from '../factories/catalog';
import { failWritesAfter, storedValues } from '../mocks/asyncStorage';
import { advanceTime, launchApp, returnToForeground, setOnline } from '../support/createTestApp';
import { getPinNames } from '../support/map';
import { skipDays } from '../support/premium';
import { press } from '../support/press';

const trail = buildTrail({ name: 'Elroy-Sparta State Trail' });
const hollow = buildCampground({ name: 'Tunnel Hollow', trailIds: [trail.id] });
const mesa = buildCampground({ name: 'Mesa Camp', lat: 39.1, lon: -108.5, trailIds: [trail.id] });
const content = { campgrounds: [hollow, mesa], trails: [trail] };
const HOLLOW_CARD = /^Tunnel Hollow\. /;

const getHollowCard = () => screen.getByRole('button', { name: HOLLOW_CARD });
const getCardNames = () =>
  screen.getAllByRole('button', { name: /\. Norwalk/ }).map((card) => card.props.accessibilityLabel.split('.')[0]);

async function launchWithBookmarks(names = ['Tunnel Hollow']) {
  const app = await launchApp(content, '/list');
  for (const name of names) await press('button', `Bookmark ${name}`);
  await press('tab', 'Bookmarks');
  return app;
}

async function syncNextDay() {
  skipDays(1);
  await returnToForeground();
}

it('acceptance check 6: a bookmark opens in airplane mode with its name, trails and hookup type', async () => {
  const app = await launchWithBookmarks();
  await setOnline(false);
  await app.restart('/bookmarks');

  await press('button', HOLLOW_CARD);

  expect(screen.getByRole('heading', { name: 'Tunnel Hollow' })).toBeOnTheScreen();
  expect(screen.getByText('Elroy-Sparta State Trail')).toBeOnTheScreen();
  expect(screen.getByText('Full')).toBeOnTheScreen();
});

it('acceptance check 11: an unpublished campground leaves the map, and its bookmark says so', async () => {
  const app = await launchWithBookmarks();
  app.catalog.campgrounds.remove(hollow.id);

  await syncNextDay();

  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  await press('tab', 'Map');
  expect(getPinNames()).toEqual(['Mesa Camp']);
});

it('explains how to add the first bookmark', async () => {
  await launchApp(content, '/bookmarks');

  expect(screen.getByText('Tap the bookmark on any campground to save it.')).toBeOnTheScreen();
});

it('adds a bookmark from Detail', async () => {
  const app = await launchApp(content, `/campground/${hollow.id}`);

  await press('button', 'Bookmark Tunnel Hollow');
  await app.restart('/bookmarks');

  expect(getCardNames()).toEqual(['Tunnel Hollow']);
});

it('lists the newest bookmark first', async () => {
  await launchWithBookmarks(['Tunnel Hollow', 'Mesa Camp']);

  expect(getCardNames()).toEqual(['Mesa Camp', 'Tunnel Hollow']);
});

it('removes a bookmark for good', async () => {
  const app = await launchWithBookmarks();

  await press('button', 'Remove bookmark for Tunnel Hollow');
  await app.restart('/bookmarks');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('puts a removed bookmark back at its index on undo', async () => {
  const app = await launchWithBookmarks(['Tunnel Hollow', 'Mesa Camp']);
  await press('button', 'Remove bookmark for Tunnel Hollow');

  await press('button', 'Undo');
  await app.restart('/bookmarks');

  expect(getCardNames()).toEqual(['Mesa Camp', 'Tunnel Hollow']);
});

it('reports a bookmark that could not be saved', async () => {
  await launchApp(content, '/list');
  failWritesAfter(0);

  await press('button', 'Bookmark Tunnel Hollow');

  expect(screen.getByText(/^Couldn’t save that bookmark/)).toBeOnTheScreen();
});

it('shows a bookmark as listed when the catalog cache is corrupt and there is no signal', async () => {
  const app = await launchWithBookmarks();
  storedValues.set('catalog', '{');
  await setOnline(false);

  await app.restart('/bookmarks');

  expect(getHollowCard()).toHaveAccessibleName(/Full hookups\. About 33 mi/);
});

it('keeps the last synced summary of an unlisted campground', async () => {
  const app = await launchWithBookmarks();
  app.catalog.campgrounds.put({ ...hollow, name: 'Hollow Resort' });
  await syncNextDay();
  app.catalog.campgrounds.remove(hollow.id);
  await syncNextDay();

  await app.restart('/bookmarks');

  expect(getCardNames()).toEqual(['Hollow Resort']);
});

it('restores a bookmark when its campground is republished', async () => {
  const app = await launchWithBookmarks();
  app.catalog.campgrounds.remove(hollow.id);
  await syncNextDay();

  app.catalog.campgrounds.put(hollow);
  await syncNextDay();

  expect(getHollowCard()).toHaveAccessibleName(/Full hookups/);
});

describe('the map around a bookmark', () => {
  it('is ready offline, also after a restart with no signal', async () => {
    const app = await launchWithBookmarks();
    await setOnline(false);

    await app.restart('/bookmarks');

    expect(getHollowCard()).toHaveAccessibleName(/Ready offline$/);
  });

  it('is not called ready while it downloads', async () => {
    const app = await launchApp(content, '/list');
    app.services.offlineMaps.fault = 'stall';

    await press('button', 'Bookmark Tunnel Hollow');

    expect(getHollowCard()).toHaveAccessibleName(/Saving map…$/);
  });

  it('is saved on reconnect', async () => {
    await launchApp(content, '/list');
    await setOnline(false);
    await press('button', 'Bookmark Tunnel Hollow');
    expect(getHollowCard()).toHaveAccessibleName(/Map needs signal$/);

    await setOnline(true);

    expect(getHollowCard()).toHaveAccessibleName(/Ready offline$/);
  });

  it('is downloaded again a minute after a failure', async () => {
    const app = await launchApp(content, '/list');
    app.services.offlineMaps.fault = 'failure';
    await press('button', 'Bookmark Tunnel Hollow');
    app.services.offlineMaps.fault = null;

    await advanceTime(60_000);

    expect(getHollowCard()).toHaveAccessibleName(/Ready offline$/);
  });

  it('is deleted with the bookmark', async () => {
    const app = await launchWithBookmarks(['Tunnel Hollow', 'Mesa Camp']);

    await press('button', 'Remove bookmark for Tunnel Hollow');

    expect(app.services.offlineMaps.packsByKey.size).toBe(1);
  });

  it('survives a removal that is undone offline', async () => {
    await launchWithBookmarks();
    await setOnline(false);

    await press('button', 'Remove bookmark for Tunnel Hollow');
    await press('button', 'Undo');

    expect(getHollowCard()).toHaveAccessibleName(/Ready offline$/);
  });
});
