import { existsSync } from 'node:fs';
import { chromium, type LaunchOptions } from '@playwright/test';
import { findProgram, run } from './commands';

const installedBrowser = (): string | undefined =>
  process.env.CHROME_PATH ??
  findProgram(
    ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
    ['/Applications/Google Chrome.app/Contents/MacOS'],
  );

export async function ensureBrowser(): Promise<void> {
  if (!installedBrowser() && !existsSync(chromium.executablePath())) await run('playwright install chromium');
}

/** The machine's own Chromium if it has one, else Playwright's, with a fake camera and no background traffic. */
export const launchOptions = (): LaunchOptions => ({
  executablePath: installedBrowser(),
  args: ['--use-fake-device-for-media-stream', '--disable-quic'],
});
