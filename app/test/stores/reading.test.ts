import { streakOf } from '@mens-social/core/streak';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { publishVerses } from '../../../server/src/verses/publish';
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
  ...(await import('../../src/store/reading')),
  ...(await import('../../src/store/scripture')),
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

test('a poured verse and an opened chapter stay on the phone, whatever is imported later', async () => {
  const phone = await signedInPhone();
  const verse = phone.stores.plannedVerse('2026-06-06');
  await pour(phone);
  const chapter = await phone.stores.loadChapter(verse.reference);
  await publishVerses(server.ctx, [{ ...verse, reference: 'John 11:35', text: 'Jesus wept.' }]);
  await phone.settle();

  phone.network = 'down';
  await phone.launch();
  expect(phone.stores.plannedVerse(verse.date).reference).toBe('John 11:35');
  expect(phone.stores.useReading.getState().reads).toEqual({ [verse.date]: verse.reference });
  expect(await phone.stores.loadVerse(verse.date, verse.reference)).toEqual(verse);
  expect(await phone.stores.loadChapter(verse.reference)).toEqual(chapter);
  await expect(phone.stores.loadChapter('John 11:35')).rejects.toThrow('out of reach');
});
