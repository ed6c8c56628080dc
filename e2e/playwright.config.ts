import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/chromium';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only end a test that hangs, so they leave room for a slow machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    // Set by the global setup, before the workers read this file.
    baseURL: process.env.E2E_APP_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    // Filling the offline cache is slow, so only the tests that go offline allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
