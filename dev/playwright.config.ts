import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './chromium';

export default defineConfig({
  globalSetup: './preview/buildPreview.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'browser', testDir: 'browser' },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.shots.ts' },
  ],
});
