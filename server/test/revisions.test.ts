import { feedPageSchema } from '@mens-social/core/checkins/schemas';
import { snapshotSchema } from '@mens-social/core/groups/events';
import { rankingSchema } from '@mens-social/core/groups/ranking';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { snapshotJson } from '../src/groups/snapshot';
import { sessionTokens } from '../src/users/sessions';
import { createGroup, uploadPhoto, watchGroup } from './support/groups';
import { ok, startServer } from './support/server';

const NOW = '2026-06-10T09:00:00Z';
const server = await startServer({ now: NOW });
afterAll(() => server.close());

const signUp = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));

/** Caches belong to a database handle, so a copy of the handle has none. */
async function builtAfresh(token: string, groupId: string, site: string) {
  const ctx = { ...server.ctx, database: { ...server.ctx.database } };
  const user = await sessionTokens.authenticate(ctx, token);
  const parts = await snapshotJson(ctx, { user, site }, groupId);
  return JSON.parse(Buffer.concat(parts.map((part) => Buffer.from(part))).toString());
}

test('no kind of write leaves a cached page stale, in this process or another', async () => {
  const other = server.env.DATABASE_URL ? [await startServer({ now: NOW, env: server.env })] : [];
  for (const { close } of other) onTestFinished(close);
  const [admin, dan, joel, mike] = await signUp(4);
  const group = await createGroup(admin, [dan, joel]);
  const path = `/checkins/${(await ok(group.checkIn(dan, { note: 'Café ☕ "sharpened":false' }))).id}`;
  const latest = async () => (await ok(admin.get(path))).latestComment.id;

  const writes = [
    () => group.checkIn(admin),
    () => group.checkIn(joel, { askPrayer: true }),
    () => group.checkIn(joel, { habitIds: [group.run, group.read] }),
    () => admin.put(`${path}/sharpen`, { sharpened: true }),
    () => joel.put(`${path}/sharpen`, { sharpened: true }),
    () => joel.post(`${path}/comments`, { text: 'Well run' }),
    () => admin.post(`${path}/comments`, { text: 'Amen' }),
    async () => admin.delete(`/comments/${await latest()}`),
    () => joel.patch('/me', { displayName: 'Joel T' }),
    async () => joel.patch('/me', { photoKey: await uploadPhoto(joel) }),
    () => dan.patch(path, { note: null }),
    () => joel.post(`${group.path}/suggestions`, { name: 'Fast', points: 5 }),
    () => admin.patch(group.path, { policy: 'approval' }),
    () => group.join(mike),
    () => group.editMember(mike, { state: 'active' }),
    () => group.leave(joel),
    () => joel.patch('/me', { displayName: 'Joel' }),
    () => joel.delete('/me', { password: joel.password }),
    () => group.remove(mike),
    () => admin.delete(path),
  ];
  for (const write of writes) {
    await ok(write());
    for (const { as, url } of [server, ...other])
      for (const { token } of [admin, dan]) {
        const answer = await ok(as(token).get(`${group.path}/snapshot`));
        expect(answer, String(write)).toEqual(snapshotSchema.parse(await builtAfresh(token, group.id, url)));
        expect(await ok(as(token).get(`${group.path}/checkins`))).toEqual(feedPageSchema.parse(answer.feed));
        expect(await ok(as(token).get(`${group.path}/ranking`))).toEqual(rankingSchema.parse(answer.ranking));
      }
  }
});

test('the shared page shows each man his own sharpens, and is refused the moment he is removed', async () => {
  const [admin, dan, joel] = await signUp(3);
  const group = await createGroup(admin, [dan, joel]);
  const { id } = await ok(group.checkIn(admin));
  await ok(group.checkIn(joel, { note: '🏃'.repeat(50) }));
  await ok(dan.put(`/checkins/${id}/sharpen`, { sharpened: true }));
  expect(await group.feed(dan)).toMatchObject([{ sharpened: false }, { sharpened: true }]);
  expect(await group.feed(joel)).toMatchObject([{ sharpened: false }, { sharpened: false }]);

  const { revision } = await ok(dan.get(`${group.path}/snapshot`));
  const since = `${group.path}/snapshot?revision=${revision}`;
  expect(await ok(dan.get(since))).toMatchObject({ revision, feed: null, ranking: null });
  await ok(group.remove(dan));
  expect((await dan.get(since)).status).toBe(404);
  expect((await ok(joel.get(since))).ranking.items).toHaveLength(2);
});

test('a man with a block hears every step, with scores but with no word or count of what is hidden', async () => {
  const [admin, sam, dan] = await signUp(3);
  const group = await createGroup(admin, [sam, dan]);
  await ok(sam.put(`/blocks/${dan.id}`));
  const path = `/checkins/${(await ok(group.checkIn(admin))).id}`;
  const { revision } = await ok(sam.get(group.path));
  const room = await watchGroup(sam, group.id, /:/);

  await ok(group.checkIn(dan, { note: 'Secret', askPrayer: true }));
  await ok(dan.post(`${path}/comments`, { text: 'Secret' }));
  await ok(sam.put(`${path}/sharpen`, { sharpened: true }));
  const heard = await room.heard(3);
  expect(heard).toMatchObject([
    ['group:advanced', { previous: revision, move: { after: { points: 10 } } }],
    ['group:advanced', { previous: heard[0][1].revision }],
    ['sharpen:changed', { previous: heard[1][1].revision, sharpenCount: 1, commentCount: 0 }],
  ]);
  expect(JSON.stringify(heard)).not.toContain('Secret');
});
