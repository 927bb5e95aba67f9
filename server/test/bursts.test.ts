import { afterAll, expect, test } from 'vitest';
import { createGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T09:00:00Z' });
afterAll(() => server.close());

const signUp = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const [leader, outsider, ...crowd] = await signUp(42);
const elsewhere = await createGroup(outsider);

test.each([
  ['comment', (man, { path }) => man.post(`${path}/comments`, { text: 'Amen' })],
  ['sharpen', (man, { path }) => man.put(`${path}/sharpen`, { sharpened: true })],
  ['join', (man, { group }) => group.join(man)],
])('while 40 men %s at once, their group has one write under way, and another group goes first', async (verb, act) => {
  const group = await createGroup(leader, verb === 'join' ? [] : crowd);
  const path = `/checkins/${(await ok(group.checkIn(leader))).id}`;
  await server.ctx.jobs.settled();

  const { ctx } = server;
  const { write } = ctx;
  let [underWay, most, answered] = [0, 0, 0];
  ctx.write = (work, sharing) => {
    if (sharing) return write(work, sharing);
    most = Math.max(most, ++underWay);
    return write(work).finally(() => underWay--);
  };
  const burst = crowd.map((man) => ok(act(man, { group, path })).then(() => answered++));
  await Promise.race(burst);
  await ok(elsewhere.checkIn(outsider, { note: verb }));
  const answeredBeforeHim = answered;
  await Promise.all(burst).finally(() => (ctx.write = write));

  // A join first pays for its guess at the code, and those writes take turns too.
  expect(most).toBeLessThanOrEqual(verb === 'join' ? 2 : 1);
  expect(answeredBeforeHim).toBeLessThan(crowd.length);
});

test('40 comments leave each commenter one item and one notification', async () => {
  const group = await createGroup(leader, crowd);
  const { id } = await ok(group.checkIn(leader));
  await Promise.all(crowd.map((man) => ok(man.post(`/checkins/${id}/comments`, { text: 'Amen' }))));
  const { db } = server.ctx;
  const items = await db.selectFrom('activity').select('key').where('checkInId', '=', id).execute();
  const waiting = await db.selectFrom('announcements').select('id').where('key', '=', `reply:${id}`).execute();
  // The author has an item for each comment, and the last man to comment has had no reply.
  expect([items.length, waiting.length]).toEqual([40 + 39, 39]);
});

test.runIf(server.env.DATABASE_URL)('blocks and erasures among a group’s other writes meet no deadlock', async () => {
  const men = await signUp(6);
  const groups = [await createGroup(leader, men), await createGroup(leader, men.toReversed())];
  const posts = await Promise.all(men.flatMap((man) => groups.map((group) => ok(group.checkIn(man)))));
  const acts = [
    (man, turn) => man.post(`/checkins/${posts[turn % posts.length].id}/comments`, { text: 'Amen' }),
    (man, turn) => man.put(`/checkins/${posts[turn % posts.length].id}/sharpen`, { sharpened: turn % 5 > 0 }),
    (man, turn) => groups[turn % 2].checkIn(man, { note: String(turn), askPrayer: turn % 3 > 0 }),
    (man) => man.post('/activity/read'),
    (man, turn) => man.patch('/me', { displayName: `Man ${turn}` }),
  ];
  let ended = false;
  const writing = men.flatMap((man) =>
    acts.map(async (act) => {
      for (let turn = 0; !ended; turn++) expect((await act(man, turn)).status).toBeLessThan(500);
    }),
  );
  try {
    for (const [at, man] of men.slice(0, 3).entries()) {
      const path = `/blocks/${men[at + 1].id}`;
      await ok(man.put(path));
      await Promise.all([man.put(path), man.delete(path), man.put(path), man.delete(path)].map((call) => ok(call)));
    }
    for (const man of men.slice(0, 2)) await ok(man.delete('/me', { password: man.password }));
    await server.ctx.jobs.settled();
  } finally {
    ended = true;
    await Promise.all(writing);
  }
  expect(server.logs.filter((line) => line.includes('deadlock'))).toEqual([]);
});
