import { defineConfig } from '@playwright/test';

import { findChromium } from '../scripts/lib/chromium.js';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'dot',
  // Waits end as soon as they are met; these only keep a slow machine from failing them.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
