import { screen } from 'expo-router/testing-library';
import { buildCampground } from '../factories/catalog';
import { storedValues } from '../mocks/asyncStorage';
import { setConnected } from '../mocks/netInfo';
import { advanceTime, createTestApp, launchApp, returnToForeground, setOnline } from '../support/createTestApp';
import { getPinNames } from '../support/map';
import { press } from '../support/press';

const content = { campgrounds: [buildCampground({ name: 'Tunnel Hollow' })] };

async function launchWithFault(fault, initialUrl = '/') {
  const app = createTestApp(content);
  app.api.setFault('get', '/catalog', fault);
  await app.launch(initialUrl);
  return app;
}

it.each(['/', '/list'])('shows that the first download is running on %s', async (url) => {
  await launchWithFault({ delayMs: 5000 }, url);

  expect(screen.getByRole('progressbar', { name: /^Loading/ })).toBeOnTheScreen();
});

it.each(['/', '/list'])('explains an empty catalog on %s', async (url) => {
  await launchApp({}, url);

  expect(screen.getByText('No campgrounds yet')).toBeOnTheScreen();
});

it('offers a retry after a 10 s timeout', async () => {
  const app = await launchWithFault({ delayMs: 60_000 });
  await advanceTime(10_000);
  app.api.setFault('get', '/catalog', {});

  await press('button', 'Try again');

  expect(getPinNames()).toEqual(['Tunnel Hollow']);
});

it('recovers by itself when the server returns', async () => {
  const app = await launchWithFault({ isUnreachable: true });
  app.api.setFault('get', '/catalog', {});

  await advanceTime(15_000);

  expect(getPinNames()).toEqual(['Tunnel Hollow']);
});

it('explains a first launch without a connection', async () => {
  setConnected(false);

  await launchApp(content);

  expect(screen.getByText('Connect once to get started')).toBeOnTheScreen();
});

it('downloads the catalog when the connection returns', async () => {
  setConnected(false);
  await launchApp(content);

  await setOnline(true);

  expect(getPinNames()).toEqual(['Tunnel Hollow']);
});

it('shows pins from the cache after a restart without a connection', async () => {
  const app = await launchApp(content);
  await setOnline(false);

  await app.restart();

  expect(getPinNames()).toEqual(['Tunnel Hollow']);
});

it('downloads a corrupt catalog cache again', async () => {
  const app = await launchApp(content);
  storedValues.set('catalog', 'corrupt');

  await app.restart();

  expect(getPinNames()).toEqual(['Tunnel Hollow']);
});

it('syncs on foreground once the catalog is a day old', async () => {
  const app = await launchApp(content);
  app.catalog.campgrounds.put(buildCampground({ name: 'New Camp' }));
  jest.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);

  await returnToForeground();

  expect(getPinNames()).toEqual(['Tunnel Hollow', 'New Camp']);
});

it('shows the error boundary when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = createTestApp(content);
  app.services.MapView = () => {
    throw new Error('The map failed to render');
  };

  await app.launch();

  expect(screen.getByText('We hit a bump')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('leads from an unknown link back to the map', async () => {
  await launchApp(content, '/no/such/screen');

  await press('button', 'Explore the map');

  expect(screen).toHavePathname('/');
});
