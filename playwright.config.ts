import { defineConfig } from '@playwright/test';
import { contextOptions, launchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: 'test/tsconfig.json',
  // The dev clock is shared, so tests take turns.
  workers: 1,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...contextOptions,
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
