import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './content/renderer/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildApp.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // Both run the same journeys. See checkScreen.
  projects: [{ name: 'journeys' }, { name: 'screenshots' }],
});
