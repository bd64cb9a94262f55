import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../support/browser/chromium';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
