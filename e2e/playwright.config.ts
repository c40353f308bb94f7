import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './support/chromium.ts';

export default defineConfig({
  testDir: '.',
  // scripts/testPackage.sh sets this to try an installed package in place of the checkout.
  testMatch: process.env.INSTALLED_IN ? 'installed.check.ts' : '*.spec.ts',
  outputDir: process.env.E2E_OUTPUT_DIR ?? '../test-results',
  globalSetup: './support/buildApp.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  // A test that passes only on its second run is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, screenshot: 'only-on-failure', actionTimeout: 30_000 },
});
