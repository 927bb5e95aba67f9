import { DAY_MS, MINUTE_MS } from '@mens-social/core/days';
import { afterAll, expect, test } from 'vitest';
import { notify } from '../src/notifications/notify';
import { nextEvent, ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const send = (man, notice = {}) =>
  server.ctx.write((trx) =>
    notify(server.ctx, trx, { userId: man.id, kind: 'comment', title: 'Title', body: 'Body', ...notice }),
  );
const inbox = async (man) => (await ok(man.get('/notifications'))).items;

test('a notice is hinted at, waits for him alone, and is taken once', async () => {
  const [man, other] = [await server.signUp(), await server.signUp()];
  const hint = nextEvent(await man.connect(), 'sync');
  await send(man, { groupId: 'a-group' });
  await hint;
  const [item] = await inbox(man);
  expect(item).toMatchObject({ kind: 'comment', title: 'Title', groupId: 'a-group', checkInId: null });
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

test('the log allows one notice per key, in each window or ever', async () => {
  const man = await server.signUp();
  const sendBoth = () =>
    Promise.all([
      send(man, { kind: 'sharpen', once: { key: 'a', everyMs: 10 * MINUTE_MS } }),
      send(man, { kind: 'milestone', once: { key: 'a' } }),
    ]);
  await Promise.all([sendBoth(), sendBoth()]);
  expect(await inbox(man)).toHaveLength(2);
  server.clock.advance(10 * MINUTE_MS);
  await sendBoth();
  expect((await inbox(man)).map(({ kind }) => kind).sort()).toEqual(['milestone', 'sharpen', 'sharpen']);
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
