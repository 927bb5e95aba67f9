import { listTicked, NO_DAYS } from '@mens-social/core/habits/ticked-days';
import { addDays, localDay, MINUTE_MS } from '@mens-social/core/days';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { ok, startServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

const RUN = { name: 'Run', weekdays: [0, 1, 2, 3, 4, 5, 6] };

let server;
let sam;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2026-06-15T09:00:00Z');
  sam = await server.signUp();
});

const daysAgo = (count) => addDays(localDay(server.clock.now()), -count);
const onServer = async () => (await ok(sam.get('/habits'))).items;

async function openPhone() {
  const phone = await new Phone({ url: server.url, now: server.clock.now }, async () => ({
    ...(await import('@/store/accounts/pull')),
    ...(await import('@/store/habits')),
    ...(await import('@/store/settings')),
  })).launch();
  await phone.signIn(sam.email, sam.password);
  return phone;
}

function shown({ stores }) {
  const { habits, doneDays } = stores.useHabits.getState();
  return habits.map(({ id, name }) => ({ name: name.value, days: listTicked(doneDays.get(id) ?? NO_DAYS) }));
}

test('offline work survives a kill and lost answers, and arrives once', async () => {
  const phone = await openPhone();
  phone.network = 'down';
  const id = await phone.stores.addHabit(RUN);
  await phone.stores.tickHabit(id, daysAgo(1), true);
  await phone.stores.editHabit(id, { name: 'Swim' });
  phone.network = 'loses-answers';
  await phone.launch();
  await vi.waitUntil(async () => (await onServer()).length > 0);
  await phone.stores.tickHabit(id, daysAgo(0), true);
  phone.network = 'up';
  await phone.settle();
  expect(await onServer()).toMatchObject([{ name: 'Swim', streak: { current: 2 } }]);
  expect(shown(phone)).toEqual([{ name: 'Swim', days: [daysAgo(1), daysAgo(0)] }]);
});

test('a backlog of years goes in one request, and is kept in small entries', async () => {
  const phone = await openPhone();
  phone.network = 'down';
  const id = await phone.stores.addHabit(RUN);
  const at = server.clock.now();
  const ticks = Array.from({ length: 1500 }, (_, ago) => ({ value: true, at, id: `${id}/${daysAgo(ago)}` }));
  await phone.stores.tickRecords.save(ticks);
  phone.network = 'up';
  await phone.settle();
  expect(phone.requests.filter(({ line }) => line === 'POST /sync/ticks')).toHaveLength(1);
  expect((await onServer())[0].streak.current).toBe(1500);

  phone.network = 'down';
  await phone.launch();
  await phone.stores.tickRecords.load();
  expect(shown(phone)[0].days).toHaveLength(1500);
  const sizes = [...phone.storage].filter(([key]) => key.includes('chunk')).map(([, json]) => json.length);
  expect(Math.max(...sizes)).toBeLessThan(6000);
});

test('two phones agree on the latest edits, and a habit deleted on one does not return from the other', async () => {
  const { id } = await ok(sam.post('/habits', RUN));
  const [stale, fresh] = [await openPhone(), await openPhone()];
  stale.network = 'down';
  await stale.stores.editHabit(id, { name: 'Stale' });
  await stale.stores.tickHabit(id, daysAgo(1), true);
  server.clock.advance(MINUTE_MS);
  await fresh.stores.editHabit(id, { name: 'Fresh' });
  await fresh.settle();
  stale.network = 'up';
  await stale.settle();
  await fresh.settle();
  for (const phone of [stale, fresh]) expect(shown(phone)).toEqual([{ name: 'Fresh', days: [daysAgo(1)] }]);

  stale.network = 'down';
  await stale.stores.editHabit(id, { name: 'Stale again' });
  server.clock.advance(MINUTE_MS);
  await fresh.stores.deleteHabit(id);
  await fresh.settle();
  stale.network = 'up';
  await stale.settle();
  expect([shown(stale), shown(fresh), await onServer()]).toEqual([[], [], []]);
  expect([...stale.storage.keys()].filter((key) => key.includes(id))).toEqual([]);
  expect([...stale.storage.values()].join()).not.toMatch(new RegExp(`${id}/|Fresh`));
});

test('a tick that can be neither stored nor sent does not count, and he is told why', async () => {
  const { id } = await ok(sam.post('/habits', RUN));
  const phone = await openPhone();
  Object.assign(phone, { storageFull: true, network: 'down' });
  await expect(phone.stores.tickHabit(id, daysAgo(0), true)).rejects.toThrow('storage is full');
  expect(shown(phone)).toEqual([{ name: 'Run', days: [] }]);
});

test('a setting changed offline holds through a pull, and leaves his other settings as another phone set them', async () => {
  const phone = await openPhone();
  phone.network = (line) => (line.startsWith('POST') ? 'down' : 'up');
  await phone.stores.changeSettings({ verseReminderTime: '06:45' });
  await ok(sam.patch('/me/settings', { nudgesOn: false }));
  await phone.launch();
  await phone.spine.syncNow();
  const both = { verseReminderTime: '06:45', nudgesOn: false };
  expect(phone.stores.useSettings.getState()).toMatchObject(both);
  phone.network = 'up';
  await phone.settle();
  expect(await ok(sam.patch('/me/settings', {}))).toMatchObject(both);
  expect(phone.stores.useSettings.getState()).toMatchObject(both);
});

test('weekdays corrected on the first day give the server the same streak, though the ticks arrive first', async () => {
  const [first, second] = [await openPhone(), await openPhone()];
  const id = await first.stores.addHabit(RUN);
  await first.settle();
  await second.settle();
  second.network = 'down';
  await second.stores.editHabit(id, { weekdays: [1, 3, 5] });
  for (const ago of [0, 3, 5, 7]) await first.stores.tickHabit(id, daysAgo(ago), true);
  await first.settle();
  second.network = 'up';
  await second.settle();
  expect(await onServer()).toMatchObject([{ weekdays: [1, 3, 5], streak: { current: 4 } }]);
});
