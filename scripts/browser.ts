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

const args = ['--use-fake-device-for-media-stream', '--disable-quic'];

/** The machine's own Chromium if it has one, else Playwright's, with a fake camera and no background traffic. */
export const launchOptions = (): LaunchOptions => ({ channel: 'chromium', executablePath: installedBrowser(), args });

/** Chromium's headless shell where there is one. It builds no window for each page, so a test takes a third less CPU. */
export const shellLaunchOptions = (): LaunchOptions => ({
  executablePath: process.env.CHROME_PATH ?? findProgram(['chromium-headless-shell']) ?? installedBrowser(),
  args,
});
