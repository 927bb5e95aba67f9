import type { Phone } from './support/fixtures';
import {
  addPhoto,
  card,
  chooseFile,
  expect,
  expectPhoto,
  ok,
  openFeed,
  openSheet,
  submit,
  test,
} from './support/group-feed';
import { inspect } from './support/inspect';
import { photoFile } from './support/photo';

async function checkInWithPhoto(phone: Phone) {
  await openSheet(phone, 'Run', 'Read');
  await addPhoto(phone);
  await phone.field('Note (optional)').fill('Hill repeats');
  await submit(phone);
}

/** Counts the photo files that wait on the phone, or deletes them. */
const photoFiles = (phone: Phone, action: 'count' | 'clear') =>
  phone.page.evaluate(async (name) => {
    const done = (request): Promise<IDBDatabase> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('mens-social-photos'));
    return done(database.transaction('waiting', 'readwrite').objectStore('waiting')[name]());
  }, action);

test('an upload gets three retries, then waits as "Offline" for Retry or Post without photo', async ({
  runners,
  atFeed,
}) => {
  const sam = await atFeed(runners.sam);
  let uploads = 0;
  await sam.context.route('**/media', (route) => {
    uploads += 1;
    return route.abort();
  });
  await checkInWithPhoto(sam);
  await expect(card(sam)).toContainText('Hill repeats');
  await expectPhoto(card(sam));
  await expect(sam.button('1st, You, 15 points, in today')).toBeVisible();
  await expect(card(sam)).toContainText('Offline');
  expect(uploads).toBe(4);

  await sam.button('Retry').tap();
  await expect.poll(() => uploads).toBe(8);
  expect(await runners.stored()).toEqual([]);
  await sam.button('Post without photo').tap();
  await expect.poll(() => runners.stored()).toMatchObject([{ points: 15, note: 'Hill repeats', photoKey: null }]);
  await expect.poll(() => photoFiles(sam, 'count')).toBe(0);
});

test('while an upload hangs he has a way out, and saving without the photo posts at once', async ({
  runners,
  atFeed,
}) => {
  const sam = await atFeed(runners.sam);
  await sam.context.route('**/media', () => {});
  await checkInWithPhoto(sam);
  await expect(sam.button('Post without photo')).toBeVisible();
  await expect(sam.button('Discard')).toBeVisible();
  await openSheet(sam);
  await sam.button('Remove photo').tap();
  await submit(sam);
  await expect.poll(() => runners.stored()).toMatchObject([{ points: 15, note: 'Hill repeats', photoKey: null }]);
});

test('a failing photo store is named as the cause, for sending and for showing, with Retry', async ({
  runners,
  atFeed,
}) => {
  const [sam, dan] = await Promise.all([atFeed(runners.sam), atFeed(runners.dan)]);
  const json = { code: 'photos_unavailable', message: 'Photos cannot be stored or fetched right now.' };
  for (const { context } of [sam, dan])
    await context.route(/\/media\b/, (route) =>
      route.fulfill({ status: 503, json, headers: { 'x-server-time': '1' } }),
    );
  await checkInWithPhoto(sam);

  for (const [phone, shown] of [
    [sam, card(sam)],
    [dan, card(dan, 'Sam Carter’s')],
  ] as const) {
    await inspect(phone, `photo-store-down-${phone === sam ? 'sending' : 'showing'}`, json.message);
    await expect(shown).not.toContainText('Offline');
    await phone.context.unrouteAll();
    await shown.getByRole('button', { name: 'Retry' }).tap();
    await expect(shown).not.toContainText(json.message);
    await expectPhoto(shown);
  }
});

test('his own photo is shown from his phone, and downloaded only once its file is gone', async ({
  runners,
  atFeed,
}) => {
  const sam = await atFeed(runners.sam);
  const downloads: string[] = [];
  sam.context.on('request', (request) => request.url().includes('/media/') && downloads.push(request.url()));
  const openThread = async () => {
    await sam.launch(`/app/groups/check-ins/${(await runners.stored())[0].id}`);
    await expectPhoto(sam.page.getByRole('article').last());
  };
  await checkInWithPhoto(sam);
  await expect(sam.button('Check-in options')).toBeVisible();
  await expectPhoto(card(sam));
  await openThread();
  await sam.button('View full screen').tap();
  await expectPhoto(sam.page.getByRole('dialog'));
  expect(downloads).toEqual([]);

  await photoFiles(sam, 'clear');
  await openThread();
  expect(downloads).toHaveLength(1);
});

test('a queued check-in survives a killed app, keeps its day, and brings its photo', async ({
  runners,
  atFeed,
  travelTo,
}) => {
  const sam = await atFeed(runners.sam);
  await sam.goOffline();
  await checkInWithPhoto(sam);
  await travelTo('2027-01-07T09:00:00Z');
  await sam.launch();
  await openFeed(sam);
  await expect(sam.text('Yesterday')).toBeVisible();
  await expectPhoto(card(sam));

  await sam.goOnline();
  await expect(card(sam)).toContainText('sent late');
  expect(await runners.stored()).toMatchObject([{ date: '2027-01-06', points: 15, photo: { width: 1200 } }]);
  await expect(sam.button('Check in')).toBeVisible();
  await travelTo('2027-01-14T09:00:00Z');
  await expect.poll(() => photoFiles(sam, 'count')).toBe(0);
});

test('a check-in whose answers are lost is stored, shown and counted once', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam);
  const sent = { photos: 0, checkIns: 0 };
  sam.page.on('request', (request) => (sent.photos += Number(request.url().endsWith('/media'))));
  await sam.context.route('**/checkins', async (route) => {
    if (route.request().method() !== 'POST' || ++sent.checkIns > 3) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await checkInWithPhoto(sam);
  await expect.poll(() => sent.checkIns).toBe(3);
  await expect(card(sam)).toHaveCount(1);
  await expect(sam.button('1st, You, 15 points, in today')).toBeVisible();

  await expect(sam.text('Sending…')).toBeHidden();
  expect(sent).toEqual({ photos: 1, checkIns: 4 });
  expect(await runners.stored()).toMatchObject([{ points: 15 }]);
  await expect(sam.button('1st, You, 15 points, in today')).toBeVisible();
});

test('an upload that the server has swept meanwhile goes up again', async ({ runners, atFeed, server, travelTo }) => {
  const sam = await atFeed(runners.sam);
  await sam.context.route('**/checkins', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  const upload = sam.page.waitForResponse('**/media');
  await checkInWithPhoto(sam);
  const { photoKey } = await (await upload).json();
  await travelTo('2027-01-07T12:00:00Z');
  await server.runJobs();
  await expect(sam.button('Retry')).toBeVisible();

  await sam.context.unroute('**/checkins');
  await sam.launch();
  await expect.poll(() => runners.stored()).toMatchObject([{ photo: { width: 1200 } }]);
  expect((await runners.stored())[0].photoKey).not.toBe(photoKey);
});

test('when the queued photo is gone, the points post and he is told', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam);
  await sam.goOffline();
  await checkInWithPhoto(sam);
  await photoFiles(sam, 'clear');
  await sam.launch();
  await sam.goOnline();
  await openFeed(sam);

  await expect(card(sam)).toContainText('Posted without its photo');
  expect(await runners.stored()).toMatchObject([{ points: 15, note: 'Hill repeats', photoKey: null }]);
  await sam.button('OK').tap();
  await expect(card(sam)).not.toContainText('Posted without its photo');
});

test('a 413 is not retried, and asks for a smaller photo', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam);
  let uploads = 0;
  await sam.context.route('**/media', (route) =>
    ++uploads === 1 ? route.fulfill({ status: 413, body: '<h1>Request Entity Too Large</h1>' }) : route.fallback(),
  );
  await checkInWithPhoto(sam);
  await expect(card(sam)).toContainText('That photo is too large. Choose a smaller one');
  expect(uploads).toBe(1);

  await chooseFile(sam, await photoFile(), 'Choose a smaller photo');
  await expect.poll(() => runners.stored()).toMatchObject([{ note: 'Hill repeats', photo: { width: 1024 } }]);
});

test('a check-in queued for a group that he has since lost stays in sight until he discards it', async ({
  runners,
  atFeed,
}) => {
  const sam = await atFeed(runners.sam);
  await sam.goOffline();
  await checkInWithPhoto(sam);
  await ok(runners.dan.delete(`/groups/${runners.group.id}/members/${runners.sam.id}`));
  await sam.goOnline();

  await expect(sam.text('Not posted to Dawn Runners')).toBeVisible();
  await expect(card(sam)).toContainText('Hill repeats');
  await sam.button('Discard').tap();
  await sam.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).tap();
  await expect(card(sam)).toBeHidden();
  await expect.poll(() => photoFiles(sam, 'count')).toBe(0);
});
