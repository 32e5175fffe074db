import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../../dev/chromium.js';

export default defineConfig({
  globalSetup: './buildApp.js',
  outputDir: '../../.cache/browser-tests',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
  },
});
