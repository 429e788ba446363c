import { defineConfig } from '@playwright/test';

import { findChromium, quietChromium } from './e2e/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Sarajevo',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: quietChromium },
  },
});
