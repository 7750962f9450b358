import { defineConfig } from '@playwright/test';
import { PREVIEW_CONFIG } from '../e2e/support/previewConfig';

export default defineConfig({ ...PREVIEW_CONFIG, testMatch: '*.shots.ts', timeout: 300_000 });
