import { test as base, expect } from '@playwright/test';
import { startApiServer } from './startApiServer';

/** Messages from the browser and from libraries' web builds, which no phone shows. */
const IGNORED_CONSOLE_MESSAGES = [
  /GPU stall|GL Driver Message|software WebGL/,
  /Failed to load resource|Unable to load glyph range/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /Reduced motion setting is enabled/,
];

interface TestFixtures {
  /** Set with `test.use({ database: 'empty' })` for a server of the test's own, without the sample catalog. */
  database: 'sample' | 'empty';
  apiUrl: string;
  /** Opens `path` in the preview. `options` become URL parameters, such as the fake store's switches. */
  openApp: (path?: string, options?: Record<string, string>) => Promise<void>;
  /** Cuts or restores the app's connection. The preview's own bundle stays reachable, as it is on a phone. */
  setOffline: (isOffline: boolean) => Promise<void>;
  consoleCheck: void;
}

export const test = base.extend<TestFixtures, { getSampleApiUrl: () => Promise<string> }>({
  database: ['sample', { option: true }],

  getSampleApiUrl: [
    // Playwright requires a destructured first parameter.
    async ({ browserName: _browserName }, provide) => {
      let server;
      await provide(async () => (server ??= await startApiServer({ hasSampleData: true })).url);
      await server?.stop();
    },
    { scope: 'worker' },
  ],

  apiUrl: async ({ database, getSampleApiUrl }, provide) => {
    if (database === 'sample') return provide(await getSampleApiUrl());
    const server = await startApiServer({ hasSampleData: false });
    await provide(server.url);
    await server.stop();
  },

  openApp: async ({ page, apiUrl }, provide) => {
    await provide(async (path = '/', options = {}) => {
      await page.goto(`${path}?${new URLSearchParams({ api: apiUrl, insets: 'true', ...options })}`);
    });
  },

  setOffline: async ({ page, apiUrl }, provide) => {
    function applyConnectionState() {
      Object.defineProperty(navigator, 'onLine', { configurable: true, get: () => !sessionStorage.isOffline });
    }
    await page.addInitScript(applyConnectionState);
    await provide(async (isOffline) => {
      if (isOffline) await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
      else await page.unroute(`${apiUrl}/**`);
      const notify = (value) => {
        sessionStorage.isOffline = value;
        navigator.connection.dispatchEvent(new Event('change'));
      };
      // Before the first navigation there is no session storage to write to.
      if (page.url() === 'about:blank') {
        await page.addInitScript((value) => (sessionStorage.isOffline ??= value), isOffline ? 'true' : '');
      } else {
        await page.evaluate(notify, isOffline ? 'true' : '');
      }
    });
  },

  consoleCheck: [
    async ({ page }, provide) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await provide();
      expect(messages.filter((text) => !IGNORED_CONSOLE_MESSAGES.some((pattern) => pattern.test(text)))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Returns a published campground of the sample catalog. */
export async function findCampground(apiUrl: string, name = 'Tunnel Hollow RV Park') {
  const { campgrounds } = await (await fetch(`${apiUrl}/catalog`)).json();
  return campgrounds.find((campground) => campground.name === name);
}
