import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@mens-social/core/days';
import { streakOf } from '@mens-social/core/reading/streak';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { storeBible } from '../../../server/src/bibles/store';
import { WEB } from '../../../server/src/bibles/web';
import { publishVerses } from '../../../server/src/reading/publish';
import { ok, startServer, type Member, type TestServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';
import { loadReading, readWholeBible, scriptureBytes } from '../support/scripture';

let server: TestServer;
let man: Member;

beforeEach(async () => {
  server = await startServer({ now: '2026-06-06T12:00:00Z' });
  man = await server.signUp();
});
afterEach(() => server.close());

async function signedInPhone() {
  const phone = await new Phone({ url: server.url, now: server.clock.now }, loadReading).launch();
  await phone.signIn(man.email, man.password);
  return phone;
}

const pour = ({ stores, spine }) => stores.recordRead(stores.plannedVerse(spine.today()));
const heldVerse = async ({ stores }, { date, reference }) =>
  (await stores.heldPassages([[reference, date]])).get(reference);
const heldChapters = ({ stores }, reference) => stores.held(stores.chapters, stores.chapterTitles(reference));
const verseRequests = ({ requests }) => requests.map(({ line }) => line).filter((line) => line.includes('/verse'));
const streakOn = ({ stores, spine }) => streakOf(stores.useReading.getState().runs, spine.today());

test('two weeks with no signal cost nothing, and earn one congratulation when they arrive', async () => {
  const phone = await signedInPhone();
  phone.network = 'down';
  for (let day = 6; day <= 20; day++) {
    server.clock.set(Date.UTC(2026, 5, day, 12));
    await pour(phone);
  }
  await phone.launch();
  expect(streakOn(phone).current).toBe(15);
  expect(phone.stores.plannedVerse('2026-06-21')).toBeUndefined();

  phone.network = 'up';
  await phone.settle();
  expect((await ok(man.get('/verse/today'))).streak).toEqual(streakOn(phone));
  expect((await ok(man.get('/notifications'))).items).toMatchObject([{ title: '14 days in a row' }]);
});

test('two phones that each read a day come to the same streak', async () => {
  const [first, second] = [await signedInPhone(), await signedInPhone()];
  first.network = 'down';
  await pour(first);
  server.clock.set('2026-06-07T12:00:00Z');
  await pour(second);
  await second.settle();
  expect(streakOn(second).current).toBe(1);

  first.network = 'up';
  await first.settle();
  await second.settle();
  expect([streakOn(first).current, streakOn(second).current]).toEqual([2, 2]);
});

test('a read made offline, after he put a wrong date right, counts', async () => {
  const phone = await signedInPhone();
  phone.clockErrorMs = 3 * 86_400_000;
  await phone.spine.syncNow();
  phone.clockErrorMs = 0;
  const { verse } = await ok(man.get('/verse/today'));
  phone.network = 'down';
  await phone.stores.recordRead({ ...verse, texts: {} });
  phone.network = 'up';
  await phone.settle();
  expect((await ok(man.get('/verse/today'))).read).toBe(true);
});

test('with slow storage, a read is not shown as counted until it is stored', async () => {
  const phone = await signedInPhone();
  let release;
  Object.assign(phone, { network: 'down', storageDelay: new Promise((resolve) => (release = resolve)) });
  const saving = pour(phone);
  await setImmediate();
  expect(phone.stores.isDayRead('2026-06-06')).toBe(false);

  release();
  await saving;
  await phone.launch();
  expect(phone.stores.isDayRead('2026-06-06')).toBe(true);
});

test('with storage full, a read fails offline, counts online, and is stored once there is room', async () => {
  const phone = await signedInPhone();
  Object.assign(phone, { storageFull: true, network: 'down' });
  await expect(pour(phone)).rejects.toThrow('storage is full');
  expect(phone.stores.isDayRead('2026-06-06')).toBe(false);

  phone.network = 'up';
  await pour(phone);
  expect([phone.stores.isDayRead('2026-06-06'), (await ok(man.get('/verse/today'))).read]).toEqual([true, true]);

  phone.storageFull = false;
  await phone.settle();
  await relaunchOffline(phone);
  expect(phone.stores.isDayRead('2026-06-06')).toBe(true);
});

test('his place follows him to another phone, is in his download, and is no unsent work', async () => {
  const [first, second] = [await signedInPhone(), await signedInPhone()];
  first.network = 'down';
  await first.stores.stopAt('Mark 5', 21);
  expect(first.spine.unsentCount()).toBe(0);
  first.network = 'up';
  await vi.waitFor(async () => {
    await first.spine.flushOutbox();
    expect((await ok(man.get('/me/export'))).readingPlaces).toMatchObject([{ reference: 'Mark 5:21' }]);
  });
  await second.settle();
  expect(second.stores.useReadingPlace.getState()).toEqual({ title: 'Mark 5', verse: 21 });
});

test('the chapters of his groups’ coming days take one request', async () => {
  const phone = await signedInPhone();
  phone.stores.useComingReadings.setState(['Obadiah 1:1-21', 'Nahum 1', 'Nahum 2:1-5', 'Nahum 2:6-13'], true);
  await catchUp(phone);
  expect(verseRequests(phone)).toEqual(['GET /verse/chapters']);
  await relaunchOffline(phone);
  expect(await heldChapters(phone, 'Obadiah 1:1-21')).toMatchObject([{ title: 'Obadiah 1', verses: { length: 21 } }]);
});

test('a day that the server refuses stops counting, and keeps the reason', async () => {
  const phone = await signedInPhone();
  await phone.stores.recordRead(phone.stores.plannedVerse('2026-06-10'));
  await vi.waitUntil(() => !phone.stores.isDayRead('2026-06-10'), { timeout: 20_000 });
  expect(phone.stores.readWrites.waiting().get('2026-06-10').refusal).toContain('has not begun');
});

async function catchUp(phone) {
  await phone.settle();
  await phone.stores.fetchScriptureAhead();
}

async function relaunchOffline(phone) {
  phone.network = 'down';
  await phone.launch();
}

test('a second phone holds the passage that he read, whatever was imported since, and the chapters to come', async () => {
  const first = await signedInPhone();
  const { verse } = await ok(man.get('/verse/today'));
  await pour(first);
  await first.settle();
  await publishVerses(server.ctx, [{ ...verse, reference: 'John 11:35', text: 'Jesus wept.' }]);
  server.clock.set('2026-08-01T12:00:00Z');
  const second = await signedInPhone();
  await catchUp(second);

  await relaunchOffline(second);
  expect(second.stores.useReading.getState().reads).toEqual({ [verse.date]: verse.reference });
  expect(await heldVerse(second, verse)).toMatchObject(verse);
  const { reference } = second.stores.plannedVerse('2026-08-15');
  const { title, translation, verses } = await ok(man.get(`/verse/chapter?reference=${reference}`));
  expect(await heldChapters(second, reference)).toMatchObject([{ title, translation, verses }]);
  await expect(second.stores.refresh(second.stores.chapters, ['Obadiah 1'])).rejects.toThrow('out of reach');
});

test('a correction reaches a day that he read weeks ago, and costs one month’s verses', async () => {
  const phone = await signedInPhone();
  const { verse } = await ok(man.get('/verse/today'));
  await pour(phone);
  await phone.settle();
  server.clock.set('2026-08-01T12:00:00Z');
  await catchUp(phone);
  await publishVerses(server.ctx, [{ ...verse, reflection: 'Corrected.' }]);
  phone.requests.length = 0;
  await phone.launch();
  await catchUp(phone);
  expect(verseRequests(phone)).toEqual(['GET /verse/months/2026-06']);

  await relaunchOffline(phone);
  await phone.stores.changeSettings({ translation: 'KJV' });
  expect(await heldVerse(phone, verse)).toMatchObject({
    reflection: 'Corrected.',
    translation: 'KJV',
  });
});

test.each(['up', 'down'])('with the network %s, setting the date back to yesterday mends nothing', async (network) => {
  server.clock.set('2026-06-08T07:00:00Z');
  const phone = await signedInPhone();
  Object.assign(phone, { network, clockErrorMs: -DAY_MS });
  await phone.launch();
  await expect(pour(phone)).rejects.toThrow('That day has passed');
  expect(phone.stores.isDayRead('2026-06-07')).toBe(false);
});

test('a new day’s chapter and month come with the pull, and cost no request of their own', async () => {
  const phone = await signedInPhone();
  server.clock.set('2026-06-18T12:00:00Z');
  await phone.launch();
  await catchUp(phone);
  expect(verseRequests(phone)).toEqual([]);

  await relaunchOffline(phone);
  const { date, reference, text } = phone.stores.plannedVerse('2026-07-02');
  expect(await heldVerse(phone, { date, reference })).toMatchObject({ text });
  expect(await heldChapters(phone, reference)).toMatchObject([{ title: reference.split(':')[0] }]);
});

test('the verse that he is reading stays, with no request, when the editor gives its day another', async () => {
  const phone = await signedInPhone();
  const { verse } = await ok(man.get('/verse/today'));
  await pour(phone);
  await publishVerses(server.ctx, [{ ...verse, reference: 'John 11:35', text: 'Jesus wept.' }]);
  phone.network = (line) => (line.includes('/verse') ? 'down' : 'up');
  await phone.settle();
  await relaunchOffline(phone);
  expect(await heldVerse(phone, verse)).toMatchObject(verse);
});

test('an imported Bible costs no past month until he chooses it, and then his past days follow offline', async () => {
  const { verse } = await ok(man.get('/verse/today'));
  server.clock.set('2026-10-05T12:00:00Z');
  const phone = await signedInPhone();
  await catchUp(phone);
  const book = verse.reference.replace(/ [\d:,-]+$/, '');
  await storeBible(server.ctx, { code: 'TEST', name: 'Test Bible', notice: '' }, new Map([[book, WEB.book(book)]]));
  phone.requests.length = 0;
  await catchUp(phone);
  expect(verseRequests(phone)).toEqual([]);

  await phone.stores.changeSettings({ translation: 'TEST' });
  await catchUp(phone);
  await relaunchOffline(phone);
  expect(await heldVerse(phone, verse)).toMatchObject({ translation: 'TEST' });
});

test('a correction that a full disk could not store is fetched again', async () => {
  const { verse } = await ok(man.get('/verse/today'));
  server.clock.set('2026-08-05T12:00:00Z');
  const phone = await signedInPhone();
  await catchUp(phone);
  await publishVerses(server.ctx, [{ ...verse, reflection: 'Corrected.' }]);
  phone.network = (line) => ((phone.storageFull = line.includes('/verse/months')), 'up');
  await catchUp(phone);
  Object.assign(phone, { network: 'up', storageFull: false });
  await catchUp(phone);
  await relaunchOffline(phone);
  expect(await heldVerse(phone, verse)).toMatchObject({ reflection: 'Corrected.' });
});

test.each([
  { years: 5, firstDayHeld: true },
  { years: 12, firstDayHeld: false },
])(
  'after $years years and the whole Bible it holds under 3 MB, with the coming days',
  async ({ years, firstDayHeld }) => {
    const { verse: first } = await ok(man.get('/verse/today'));
    server.clock.set(`${2026 + years}-06-06T12:00:00Z`);
    const phone = await signedInPhone();
    phone.stores.useComingReadings.setState(['Genesis 1:1-2:3'], true);
    await catchUp(phone);
    await readWholeBible(phone);
    expect(scriptureBytes(phone)).toBeGreaterThan(2_800_000);
    expect(scriptureBytes(phone)).toBeLessThan(3_000_000);

    phone.requests.length = 0;
    await phone.launch();
    await catchUp(phone);
    expect(verseRequests(phone)).toEqual([]);
    expect(phone.stores.inMemory(phone.stores.months, `${2026 + years}-01`)).toBeUndefined();

    await relaunchOffline(phone);
    const holds = async (reference) => (await heldChapters(phone, reference)).every(Boolean);
    const coming = phone.stores.plannedVerse(`${2026 + years}-06-20`).reference;
    const wanted = [coming, 'Genesis 1:1-2:3', 'Revelation 22', 'Genesis 5'];
    expect(await Promise.all(wanted.map(holds))).toEqual([true, true, true, false]);
    expect(Boolean(await heldVerse(phone, first))).toBe(firstDayHeld);
  },
);
