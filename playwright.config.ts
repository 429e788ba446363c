import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium, quietChromium } from './e2e/testing/chromium';

const installed = 'installed.spec.ts';
const webKit = 'webkit/*.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  projects: [
    { name: 'checkout', testIgnore: [installed, webKit], fullyParallel: true },
    // Apart from `npm test`, since it installs the package anew.
    { name: 'installed', testMatch: installed },
    // Apart too, since it needs WebKitGTK's driver and a display.
    { name: 'webkit', testMatch: webKit },
  ],
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism() > 2 ? 3 : 2,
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
