import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createGroup, inboxKinds } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T09:00:00Z' });
afterAll(() => server.close());

const crowd = await Promise.all(Array.from({ length: 50 }, () => server.signUp()));
const [creator, ...others] = crowd;

async function totalsMatchRows(group: Awaited<ReturnType<typeof createGroup>>, since = '') {
  const rows = await server.ctx.db
    .selectFrom('checkIns')
    .selectAll()
    .where('groupId', '=', group.id)
    .where('date', '>=', since)
    .execute();
  for (const [userId, points, days] of await group.scores()) {
    const own = rows.filter((row) => row.userId === userId);
    expect([points, days]).toEqual([own.reduce((sum, row) => sum + row.points, 0), own.length]);
  }
  return rows;
}

test('50 racing check-ins of one man leave one check-in, counted once', async () => {
  const group = await createGroup(creator);
  const choices = [[group.run], [group.read], [group.run, group.read]];
  await Promise.all(crowd.map((_, at) => ok(group.checkIn(creator, { id: randomUUID(), habitIds: choices[at % 3] }))));
  expect(await totalsMatchRows(group)).toHaveLength(1);
});

test('totals stay exact while 50 men check in, edit and delete, and the dates move', async () => {
  const group = await createGroup(creator, others);
  const first = await Promise.all(crowd.map((man) => ok(group.checkIn(man))));
  server.clock.set('2026-06-11T09:00:00Z');
  const answers = await Promise.all(
    crowd.flatMap((man, at) => [
      group.checkIn(man),
      group.checkIn(man, { date: '2026-06-10', habitIds: [group.read] }),
      ...(at % 3 ? [] : [man.delete(`/checkins/${first[at].id}`)]),
      ...(at === 25 ? [creator.patch(group.path, { startDate: '2026-06-11' })] : []),
    ]),
  );
  expect(answers.filter(({ status }) => status >= 300 && status !== 409)).toEqual([]);
  expect(await totalsMatchRows(group, '2026-06-11')).toHaveLength(50);
});

test('racing sharpens and comments, each sent twice, are counted exactly', async () => {
  const [owner] = others.slice(-1);
  const friends = crowd.slice(0, -1);
  const group = await createGroup(owner, friends);
  const path = `/checkins/${(await ok(group.checkIn(owner))).id}`;
  const twice = (send: () => ReturnType<typeof owner.get>) => [ok(send()), ok(send())];

  await Promise.all(
    friends.flatMap((man) => {
      const comment = { id: randomUUID(), text: 'Amen' };
      return [
        ...twice(() => man.put(`${path}/sharpen`, { sharpened: true })),
        ...twice(() => man.post(`${path}/comments`, comment)),
      ];
    }),
  );
  await Promise.all(
    friends.slice(0, 20).flatMap((man) => twice(() => man.put(`${path}/sharpen`, { sharpened: false }))),
  );

  const detail = await ok(owner.get(path));
  expect([detail.sharpenCount, detail.sharpeners.length, detail.commentCount]).toEqual([29, 29, 49]);
  expect((await ok(owner.get(`${path}/comments`))).items).toHaveLength(49);
  expect((await inboxKinds(owner)).filter((kind: string) => kind === 'sharpen')).toHaveLength(1);
});

test('when 49 admins leave at once, exactly one is kept', async () => {
  const group = await createGroup(creator, others);
  const [plain, ...promoted] = others;
  await Promise.all(promoted.map((man) => ok(group.editMember(man, { role: 'admin' }))));
  const answers = await Promise.all([creator, ...promoted].map((man) => group.leave(man)));
  expect(answers.filter(({ status }) => status !== 204).map(({ body }) => body.code)).toEqual(['last_admin']);
  expect((await ok(plain.get(`${group.path}/members`))).items.map(({ role }) => role).sort()).toEqual([
    'admin',
    'member',
  ]);
});

type Man = (typeof crowd)[number];

test.each<[string, (owner: Man, friend: Man, group) => Promise<unknown>]>([
  [
    'his friend erases his account',
    (_, friend) => ok(friend.delete('/me', { password: friend.password, eraseComments: true })),
  ],
  ['he blocks his friend', (owner, friend) => ok(owner.put(`/blocks/${friend.id}`))],
  ['he leaves', (owner, _, group) => ok(group.leave(owner))],
])('no comment or sharpen outlives the moment when %s', async (name, end) => {
  const [owner, friend] = await Promise.all([server.signUp(), server.signUp()]);
  const group = await createGroup(creator, [owner, friend]);
  const { id } = await ok(group.checkIn(owner));
  let ended = false;
  const responding = Array.from({ length: 6 }, async (_, lane) => {
    for (let turn = 0; !ended; turn++) {
      const { status } = await (lane
        ? friend.post(`/checkins/${id}/comments`, { text: 'Amen' })
        : friend.put(`/checkins/${id}/sharpen`, { sharpened: turn % 2 === 0 }));
      expect(status).toBeLessThan(500);
    }
  });
  await ok(friend.post(`/checkins/${id}/comments`, { text: 'First' }));
  await end(owner, friend, group).finally(() => (ended = true));
  await Promise.all(responding);
  await server.ctx.jobs.settled();

  const { db } = server.ctx;
  for (const table of ['activity', 'announcements'] as const)
    expect(await db.selectFrom(table).select('key').where('userId', '=', owner.id).execute()).toEqual([]);
  if (!name.includes('erases')) return;
  expect(
    await db.selectFrom('comments').select('id').where('checkInId', '=', id).where('text', '!=', '').execute(),
  ).toEqual([]);
  expect(await group.feed(creator)).toMatchObject([{ commentCount: 0, sharpenCount: 0 }]);
});
