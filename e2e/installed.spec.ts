import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium, devices } from '@playwright/test';
import { launchOptions } from '../scripts/browser';
import { addServiceWorker, filesUnder } from '../scripts/builds';
import type { Phone } from './support/fixtures';
import {
  addPhoto,
  card,
  expect,
  expectPhoto,
  ok,
  openFeed,
  openSheet,
  submit,
  test as base,
} from './support/group-feed';
import { inspect } from './support/inspect';
import { ENTRY_FIELD } from './support/notebook';

const test = base.extend<{ phone: Phone }>({
  // A copy, so that a test can put out a new release.
  webRoot: async ({ webRoot }, provide, info) => {
    cpSync(webRoot, info.outputPath('web'), { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    await provide(info.outputPath('web'));
  },
  phone: async ({ openPhone, runners }, provide) => {
    const phone = await openPhone(runners.sam, { serviceWorkers: 'allow' });
    await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect(phone.text('serve the coffee')).toBeVisible();
    await provide(phone);
  },
});

/** Replaces the build with one whose script has another name, and says so when it runs. */
async function release(webRoot: string) {
  const page = readFileSync(join(webRoot, 'index.html'), 'utf8');
  const [, script] = /<script src="(\/_expo[^"]+)"/.exec(page);
  const next = script.replace(/[0-9a-f]{32}/, 'a'.repeat(32));
  writeFileSync(join(webRoot, next), `window.nextRelease = true;${readFileSync(join(webRoot, script))}`);
  writeFileSync(join(webRoot, 'index.html'), page.replace(script, next));
  rmSync(join(webRoot, script));
  await addServiceWorker(webRoot);
}

const runsNextRelease = ({ page }: Phone) => page.evaluate(() => 'nextRelease' in window).catch(() => false);

const cachedPaths = ({ page }: Phone) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => decodeURI(new URL(url).pathname));
  });

const returnToApp = ({ page }: Phone) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function beginEntry(phone: Phone, text: string) {
  await phone.page.goto(new URL('/app/notebook/entry', phone.page.url()).href);
  await phone.field(ENTRY_FIELD).fill(text);
}

test('Chromium finds the build installable', async ({ server }, info) => {
  // It installs nothing from a private window, which is what the other tests use.
  const context = await chromium.launchPersistentContext(info.outputPath('profile'), launchOptions());
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const errorsAt = async (path: string) => {
    await page.goto(server.url + path);
    return (await devTools.send('Page.getInstallabilityErrors')).installabilityErrors.map(({ errorId }) => errorId);
  };
  expect(await errorsAt('/privacy')).toContain('no-manifest');
  expect(await errorsAt('/app/welcome')).toEqual([]);
  await context.close();
});

test('with the server stopped he opens the app, reads, writes and checks in', async ({ server, runners, phone }) => {
  // The cache of his groups is written a moment after it is fetched.
  await expect.poll(() => phone.stored()).toContain(runners.group.inviteCode);
  await phone.page.close();
  await server.stop();
  await phone.launch();
  await phone.serveCoffee();
  await phone.button('Write in notebook').tap();
  await phone.field(ENTRY_FIELD).fill('Call Dad');
  await phone.button('Save').tap();
  await openFeed(phone);
  await openSheet(phone, 'Run');
  await submit(phone);

  await server.start();
  await phone.launch();
  await expect.poll(() => runners.stored()).toMatchObject([{ points: 10 }]);
  await expect.poll(async () => (await ok(runners.sam.get('/notes'))).items).toMatchObject([{ text: 'Call Dad' }]);
});

test('a repeat visit waits for nothing from the network', async ({ phone }) => {
  await phone.context.route('**', () => {});
  await phone.launch('/app/today');
  await phone.serveCoffee();
});

test('a new release arrives by itself, and keeps a queued check-in and a draft', async ({
  runners,
  phone,
  webRoot,
}) => {
  await openFeed(phone);
  await phone.context.route('**/media', (route) => route.abort());
  await openSheet(phone, 'Run');
  await addPhoto(phone);
  await submit(phone);
  await beginEntry(phone, 'Half a thought');
  await expect.poll(() => phone.stored()).toContain('Half a thought');

  await release(webRoot);
  await phone.page.reload();
  await expect.poll(() => runsNextRelease(phone)).toBe(true);
  await expect(phone.field(ENTRY_FIELD)).toHaveValue('Half a thought');
  expect(await runners.stored()).toEqual([]);

  await phone.context.unroute('**/media');
  await phone.launch();
  await expect.poll(() => runners.stored()).toMatchObject([{ points: 10, photoKey: expect.any(String) }]);
  await openFeed(phone);
  await expectPhoto(card(phone));
  const cached = (await cachedPaths(phone)).map((path) => join(webRoot, path));
  expect(cached).toContain(join(webRoot, 'index.html'));
  expect(filesUnder(webRoot)).toEqual(expect.arrayContaining(cached));
});

test('a new release waits while a form is open', async ({ phone, webRoot, travelTo }) => {
  await phone.openTab('Profile');
  await phone.button('Support').tap();
  await phone.field('Message').fill('Add a tea option');
  await release(webRoot);
  const arrived = phone.page.evaluate(
    () => new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve)),
  );
  await returnToApp(phone);
  await arrived;
  await travelTo('2027-01-06T07:30:00Z');
  await returnToApp(phone);
  await phone.button('Send').tap();
  await expect(phone.field('Message')).toHaveValue('');
  await phone.button('Back').tap();
  expect(await runsNextRelease(phone)).toBe(false);

  await travelTo('2027-01-06T07:45:00Z');
  await returnToApp(phone);
  await expect.poll(() => runsNextRelease(phone)).toBe(true);
});

test('an iPhone is shown how to install once, after the first pour', async ({ runners, openPhone }) => {
  const phone = await openPhone(runners.sam, { userAgent: devices['iPhone 15'].userAgent, reducedMotion: 'reduce' });
  const step = phone.text('Choose Add to Home Screen.');
  await expect(step).toBeHidden();
  await phone.serveCoffee();
  await step.scrollIntoViewIfNeeded();
  await inspect(phone, 'install-offer', step);
  await phone.button('Got it').tap();
  await expect(step).toBeHidden();

  await phone.page.reload();
  await expect(phone.text('Reflection')).toBeVisible();
  await expect(step).toBeHidden();
  await phone.openTab('Profile');
  await phone.button('Add to home screen').tap();
  await expect(phone.page.getByRole('dialog')).toContainText('In Safari, tap Share');
});

test('where the browser can install the app, Install asks it to', async ({ runners, openPhone }) => {
  const phone = await openPhone(runners.sam);
  const asked = phone.page.evaluate(
    () =>
      new Promise((resolve) => {
        dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt: async () => resolve(true) }));
      }),
  );
  await phone.serveCoffee();
  await phone.button('Install').tap();
  expect(await asked).toBe(true);
  await expect(phone.button('Install')).toBeHidden();
});

test('the app keeps clear of the notch and the home bar, and asks to keep its storage', async ({
  runners,
  openPhone,
}) => {
  const phone = await openPhone(runners.sam);
  await phone.context.addInitScript(() => (navigator.storage.persist = async () => (window.askedToKeep = true)));
  const devTools = await phone.context.newCDPSession(phone.page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await phone.page.reload();
  await phone.openTab('Habits');
  expect((await phone.page.getByRole('heading', { name: 'Habits' }).boundingBox()).y).toBeGreaterThan(59 + 16);
  const tabs = await phone.page.getByRole('tablist').boundingBox();
  expect(tabs.y + tabs.height).toBeLessThan(844 - 34);
  expect(await phone.page.evaluate(() => window.askedToKeep)).toBe(true);
});

test('his reminder times download as a calendar that repeats in his timezone', async ({ runners, openPhone }) => {
  const phone = await openPhone(runners.sam, { timezone: 'Asia/Tokyo' });
  await phone.openTab('Profile');
  await phone.page.getByLabel('Verse reminder time').fill('06:15');
  await expect(phone.text(/^A closed browser cannot remind you/)).toBeVisible();
  await expect(phone.text(/each day at 06:15 and 19:00/)).toBeVisible();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.button(/^Add reminders/).tap()]);
  const lines = readFileSync(await download.path(), 'utf8').split('\r\n');
  expect(lines.filter((line) => /^(DTSTART|RRULE|TRIGGER)/.test(line))).toEqual([
    ...['DTSTART;TZID=Asia/Tokyo:20270106T061500', 'RRULE:FREQ=DAILY', 'TRIGGER:PT0S'],
    ...['DTSTART;TZID=Asia/Tokyo:20270106T190000', 'RRULE:FREQ=DAILY', 'TRIGGER:PT0S'],
  ]);
});

test('with no email on the server his first pour offers the calendar, without a check-in if he has no group', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.signUp());
  // As on plain HTTP.
  await phone.page.evaluate(() => delete Crypto.prototype.randomUUID);
  await phone.serveCoffee();
  await expect(phone.text(/Your calendar can, each day at 07:00\.$/)).toBeVisible();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.button('Add to my calendar').tap()]);
  expect(readFileSync(await download.path(), 'utf8').match(/^DTSTART.*/gm)).toEqual(['DTSTART:20270106T070000Z']);
  await expect(phone.text('Tomorrow too?')).toBeHidden();
});
