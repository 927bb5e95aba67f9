import { defineConfig } from '@playwright/test';

// Playwright only runs these tests. WebDriver drives the browser, so that it can be Debian's own WebKit.
export default defineConfig({
  testMatch: '*.webkit.ts',
  outputDir: '../../test-results/webkit',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // The windows share one screen and one keyboard focus.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
});
