import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from '@/scripts/findChromium';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);

/** Runs the dev entry in a phone-sized Chromium. A preview that already runs on PREVIEW_PORT is reused. */
export const PREVIEW_CONFIG: PlaywrightTestConfig = {
  outputDir: path.join(PROJECT_ROOT, 'test-results'),
  globalSetup: path.join(__dirname, 'buildPreviewBundle.ts'),
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx expo start dev --dev-client --offline --port ${PREVIEW_PORT}`,
    cwd: PROJECT_ROOT,
    port: PREVIEW_PORT,
    reuseExistingServer: true,
    timeout: 120_000,
  },
};
