import { defineConfig } from '@playwright/test';
import { PREVIEW_CONFIG } from './support/previewConfig';

export default defineConfig({ ...PREVIEW_CONFIG, testMatch: '*.spec.ts', retries: process.env.CI ? 1 : 0 });
