import { DAY_MS } from '@mens-social/core/days';
import { streakOf } from '@mens-social/core/reading/streak';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { publishVerses } from '../../../server/src/reading/publish';
import { ok, startServer, type Member, type TestServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

let server: TestServer;
let man: Member;

beforeEach(async () => {
  server = await startServer({ now: '2026-06-06T12:00:00Z' });
  man = await server.signUp();
});
afterEach(() => server.close());

const load = async () => ({
  ...(await import('@/store/reading/reads')),
  ...(await import('@/store/reading/plan')),
  ...(await import('@/store/reading/scripture')),
  ...(await import('@/store/reading/scripture-ahead')),
  ...(await import('@/store/reading/translations')),
  ...(await import('@/store/settings')),
  ...(await import('@/store/reading/kept-verses')),
});

async function signedInPhone() {
  const phone = await new Phone({ url: server.url, now: server.clock.now }, load).launch();
  await phone.signIn(man.email, man.password);
  return phone;
}

const pour = ({ stores, spine }) => stores.recordRead(stores.plannedVerse(spine.today()));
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

test('a read shows at once, and is taken back with a reason if storage is full', async () => {
  const phone = await signedInPhone();
  phone.storageFull = true;
  const saving = pour(phone);
  expect(phone.stores.isDayRead('2026-06-06')).toBe(true);
  await expect(saving).rejects.toThrow('storage is full');
  expect(phone.stores.isDayRead('2026-06-06')).toBe(false);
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
  const verse = first.stores.plannedVerse('2026-06-06');
  await pour(first);
  await first.settle();
  await publishVerses(server.ctx, [{ ...verse, reference: 'John 11:35', text: 'Jesus wept.' }]);
  server.clock.set('2026-08-01T12:00:00Z');
  const second = await signedInPhone();
  await catchUp(second);

  await relaunchOffline(second);
  expect(second.stores.useReading.getState().reads).toEqual({ [verse.date]: verse.reference });
  expect(await second.stores.loadVerse(verse.date, verse.reference)).toMatchObject(verse);
  const { reference } = second.stores.plannedVerse('2026-08-15');
  expect(await second.stores.chapterCopies.load(reference)).toMatchObject(
    await ok(man.get(`/verse/chapter?reference=${reference}`)),
  );
  await expect(second.stores.chapterCopies.load('Obadiah 1:1')).rejects.toThrow('out of reach');
});

test('a correction reaches a day that he read weeks ago, and costs one month’s verses', async () => {
  const phone = await signedInPhone();
  const verse = phone.stores.plannedVerse('2026-06-06');
  await pour(phone);
  await phone.settle();
  server.clock.set('2026-08-01T12:00:00Z');
  await catchUp(phone);
  await publishVerses(server.ctx, [{ ...verse, reflection: 'Corrected.' }]);
  phone.requests.length = 0;
  await phone.launch();
  await catchUp(phone);
  expect(phone.requests.map(({ line }) => line).filter((line) => line.includes('/verse'))).toEqual([
    'GET /verse/months/2026-06',
  ]);

  await relaunchOffline(phone);
  await phone.stores.changeSettings({ translation: 'KJV' });
  expect(await phone.stores.loadVerse(verse.date, verse.reference)).toMatchObject({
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
  expect(phone.requests.filter(({ line }) => line.includes('/verse'))).toEqual([]);

  await relaunchOffline(phone);
  const { date, reference, text } = phone.stores.plannedVerse('2026-07-02');
  expect(await phone.stores.loadVerse(date, reference)).toMatchObject({ text });
  expect((await phone.stores.chapterCopies.load(reference)).highlighted).not.toEqual([]);
});
