import { randomUUID } from 'node:crypto';
import { addDays, localDay } from '@mens-social/core/days';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { publishVerses } from '../../../server/src/reading/publish';
import { createGroup } from '../../../server/test/support/groups';
import { ok, startServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

let server;
beforeEach(async () => {
  // Nine in the morning on this machine's clock, which is the phone's.
  server = await startServer({ now: new Date('2026-06-15T09:00').getTime() });
});
afterEach(() => server.close());

const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

async function openPhone(man) {
  const pending = new Map();
  const shown = [];
  const push = {
    permission: async () => 'granted',
    pending: async () => [...pending.values()],
    schedule: async (kind, time, message) =>
      time ? pending.set(message.id, { ...message, kind, at: time.getTime() }) : shown.push(kind),
    cancel: async (id) => pending.delete(id),
    clear: async () => pending.clear(),
    onReceive: () => () => {},
  };
  const phone = new Phone({ url: server.url, now: server.clock.now }, async () => {
    vi.doMock('@/platform/push', () => ({ push }));
    vi.doMock('@/platform/background', () => ({ allowBackgroundWork() {} }));
    vi.doMock('@/platform/photo-files', () => ({ keptPhotoNames: async () => [] }));
    const notifications = await import('@/notifications/notifications');
    notifications.followSignIn();
    return {
      ...notifications,
      ...(await import('@/queries/client')),
      ...(await import('@/queries/groups')),
      ...(await import('@/store/accounts/pull')),
      ...(await import('@/store/reading/reads')),
      ...(await import('@/store/checkins/writes')),
      ...(await import('@/store/settings')),
      ...(await import('@/sync/pull')),
    };
  });
  phone.timezone = timezone;
  await phone.launch();
  await phone.signIn(man.email, man.password);
  return { phone, pending, shown };
}

async function reachMilestone(man) {
  const start = localDay(server.clock.now());
  server.clock.set(new Date(`${addDays(start, 2)}T09:00`).getTime());
  for (const ahead of [0, 1, 2]) await ok(man.post('/verse/read', { date: addDays(start, ahead) }));
}

const notificationsEmptied = (man) =>
  vi.waitUntil(async () => (await ok(man.get('/notifications'))).items.length === 0, 10_000);

test('a milestone is shown once, even when its acknowledgement fails and the app restarts', async () => {
  const sam = await server.signUp({ timezone });
  const { phone, shown } = await openPhone(sam);
  phone.network = (line) => (line === 'POST /notifications/ack' ? 'down' : 'up');
  await reachMilestone(sam);
  await vi.waitUntil(() => [...phone.storage.keys()].some((key) => key.endsWith('replayed-events')), 10_000);
  await phone.kill();
  expect((await ok(sam.get('/notifications'))).items).toHaveLength(1);

  phone.network = 'up';
  await phone.launch();
  await notificationsEmptied(sam);
  expect(shown).toEqual(['milestone']);
});

test('a sharpen that is taken back and given again is shown once, even before its acknowledgement arrives', async () => {
  const [sam, dan] = [await server.signUp({ timezone }), await server.signUp()];
  const checkIn = await ok((await createGroup(dan, [sam])).checkIn(sam));
  const sharpen = (sharpened: boolean) => ok(dan.put(`/checkins/${checkIn.id}/sharpen`, { sharpened }));
  const { phone, shown } = await openPhone(sam);
  phone.network = (line) => (line === 'POST /notifications/ack' ? 'down' : 'up');
  await sharpen(true);
  await vi.waitUntil(() => shown.length > 0, 10_000);

  await sharpen(false);
  phone.network = 'up';
  await sharpen(true);
  await notificationsEmptied(sam);
  expect(shown).toEqual(['sharpen']);
});

test('a toggle silences its events before the server has heard of it', async () => {
  const sam = await server.signUp({ timezone });
  const { phone, shown } = await openPhone(sam);
  phone.network = (line) => (line === 'POST /sync/settings' ? 'down' : 'up');
  await phone.stores.changeSettings({ milestoneOn: false });
  await reachMilestone(sam);
  await notificationsEmptied(sam);
  expect(phone.requests.map(({ line }) => line)).toContain('POST /notifications/ack');
  expect(shown).toEqual([]);
});

test('a queued check-in cancels that day’s 19:00 reminder, and his groups are fetched once', async () => {
  const sam = await server.signUp({ timezone });
  const form = { name: 'Dawn Runners', description: '', startDate: '2026-06-01', policy: 'open' };
  const group = await ok(sam.post('/groups', { ...form, habits: [{ name: 'Run', points: 10 }] }));
  const { phone, pending } = await openPhone(sam);
  const stop = phone.stores.watchNotifications();
  await vi.waitUntil(() => pending.has('check_in:2026-06-15'), 10_000);

  phone.network = (line) => (line.endsWith('/checkins') ? 'down' : 'up');
  const at = new Date(server.clock.now()).toISOString();
  await phone.stores.checkInWrites.add([
    {
      ...{ id: randomUUID(), userId: sam.id, groupId: group.id, groupName: group.name, date: '2026-06-15' },
      ...{ habits: group.habits, note: null, photo: null, isEdit: false, createdAt: at, updatedAt: at },
    },
  ]);
  await vi.waitUntil(() => !pending.has('check_in:2026-06-15'), 10_000);
  stop();
  expect(pending.get('check_in:2026-06-16')).toMatchObject({ groupId: group.id });
  expect(phone.requests.filter(({ line }) => line === 'GET /groups')).toHaveLength(1);
});

test('a day has reminders about its verse only once the editor has given it one', async () => {
  Object.assign(server.env, { STARTER_VERSES: 'off' });
  await server.restart();
  const publish = (date) =>
    publishVerses(server.ctx, [{ date, reference: 'Mark 1:35', text: 'Typed', reflection: '', translation: 'WEB' }]);
  await publish('2026-06-16');
  const { phone, pending } = await openPhone(await server.signUp({ timezone }));
  const stop = phone.stores.watchNotifications();
  const days = () => [...new Set([...pending.keys()].map((id) => id.slice(-5)))].sort();
  await vi.waitFor(() => expect(days()).toEqual(['06-16']), 10_000);

  await publish('2026-06-18');
  await phone.stores.syncNow();
  await vi.waitFor(() => expect(days()).toEqual(['06-16', '06-18']), 10_000);
  stop();
});
