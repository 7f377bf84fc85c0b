import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, SMALL_PHONE } from './support/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // These bounds only keep a failure from hanging the run.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...SMALL_PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
