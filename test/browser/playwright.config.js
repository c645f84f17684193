import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from '../support/chromium.js';

export default defineConfig({
  // The tests share one database and one clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  maxFailures: 15,
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
