import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '@mens-social/core/days';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { recordActivity } from '../src/activity/record';
import { createGroup } from './support/groups';
import { nextEvent, ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const send = (man, event = {}) =>
  server.ctx.write((trx) =>
    recordActivity(server.ctx, trx, { to: [man.id], kind: 'join_declined', detail: 'Dawn Runners', ...event }),
  );
const inbox = async (man) => (await ok(man.get('/notifications'))).items;

test('a notification is hinted at, waits for him alone, and is taken once', async () => {
  const [man, other] = [await server.signUp(), await server.signUp()];
  const hint = nextEvent(await man.connect(), 'sync');
  await send(man);
  await hint;
  const [item] = await inbox(man);
  expect(item).toMatchObject({
    kind: 'join_declined',
    title: expect.stringContaining('Dawn Runners'),
    checkInId: null,
  });
  expect(await inbox(other)).toEqual([]);

  const take = (who) => ok(who.post('/notifications/ack', { ids: [item.id] }));
  expect(await take(other)).toEqual({ ids: [] });
  expect((await Promise.all([take(man), take(man)])).flatMap(({ ids }) => ids)).toEqual([item.id]);
  expect(await inbox(man)).toEqual([]);
});

test('his toggles decide what is kept', async () => {
  const man = await server.signUp();
  await ok(man.patch('/me/settings', { socialOn: false }));
  for (const kind of ['sharpen', 'comment', 'join_request', 'milestone']) await send(man, { kind });
  await ok(man.patch('/me/settings', { milestoneOn: false }));
  await send(man, { kind: 'milestone' });
  expect((await inbox(man)).map(({ kind }) => kind)).toEqual(['milestone']);
});

test('the log allows one notification per key in each window', async () => {
  const [man, friend] = [await server.signUp(), await server.signUp()];
  const checkInId = (await ok((await createGroup(friend, [man])).checkIn(man))).id;
  const sendBoth = () =>
    Promise.all([
      send(man, { kind: 'sharpen', checkInId, actorId: friend.id }),
      send(man, { kind: 'encouragement', actorId: friend.id, detail: '2026-06-10' }),
    ]);
  await Promise.all([sendBoth(), sendBoth()]);
  expect(await inbox(man)).toHaveLength(2);
  server.clock.advance(10 * MINUTE_MS);
  await sendBoth();
  expect((await inbox(man)).map(({ kind }) => kind).sort()).toEqual(['encouragement', 'sharpen', 'sharpen']);
});

test('a long inbox pages without gaps, and empties after 30 days', async () => {
  const man = await server.signUp();
  await Promise.all(Array.from({ length: 60 }, () => send(man)));
  const first = await ok(man.get('/notifications'));
  const second = await ok(man.get(`/notifications?cursor=${first.nextCursor}`));
  expect([first.items.length, second.nextCursor]).toEqual([50, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
  server.clock.advance(31 * DAY_MS);
  await server.runJobs();
  expect(await inbox(man)).toEqual([]);
});

test('what waited in the inbox of the first release still waits, and is in Activity', async () => {
  const dataDir = join(server.dataDir, 'first-release');
  await cp(new URL('fixtures/backup-migration-011', import.meta.url), dataDir, { recursive: true });
  const upgraded = await startServer({ now: '2026-06-11T09:00:00Z', env: { DATA_DIR: dataDir, DATABASE_URL: '' } });
  onTestFinished(() => upgraded.close());
  const signIn = { email: 'first@example.com', password: 'iron sharpens iron' };
  const man = upgraded.as((await ok(upgraded.stranger.post('/auth/login', signIn))).token);
  const byKind = (items) => items.sort((a, b) => a.kind.localeCompare(b.kind));
  const expected = [{ kind: 'comment', body: 'Well done' }, { kind: 'sharpen' }];

  expect(byKind(await inbox(man))).toMatchObject(expected);
  const { items, unread } = await ok(man.get('/activity'));
  expect([byKind(items), unread]).toMatchObject([expected, 2]);
});
