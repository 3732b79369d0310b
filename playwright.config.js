import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromiumPath.js';

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
  },
});
