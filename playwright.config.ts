import { defineConfig } from '@playwright/test';
import { launchOptions, shellLaunchOptions } from './scripts/browser';

// The headless shell has no camera, so a test that needs one says so in its title.
const CAMERA = /camera/;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only at its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'shell', grepInvert: CAMERA, use: { launchOptions: shellLaunchOptions() } },
    { name: 'chromium', grep: CAMERA, use: { launchOptions: launchOptions() } },
  ],
});
