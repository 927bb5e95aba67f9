import { DAY_MS } from '@mens-social/core/days';
import { afterAll, expect, test } from 'vitest';
import { runCommand } from './support/command';
import { createGroup, inboxKinds, watchGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T09:00:00Z' });
afterAll(() => server.close());

async function stage(settings = {}) {
  const [dan, sam, joel] = await Promise.all(
    ['Dan', 'Sam', 'Joel'].map((displayName) => server.signUp({ displayName })),
  );
  const group = await createGroup(dan, [sam, joel], settings);
  const pin = (text, admin = dan) => admin.put(`${group.path}/notice`, { text });
  const seenBy = async (man) => (await ok(man.get(group.path))).notice;
  return { dan, sam, joel, group, pin, seenBy };
}

const items = async (man) => (await ok(man.get('/activity'))).items.filter(({ kind }) => kind.startsWith('notice'));

test('a notice reaches the group once, before the start too, and is erased when it is replaced or taken down', async () => {
  const { dan, sam, group, pin, seenBy } = await stage({ startDate: '2026-07-01' });
  const room = await watchGroup(sam, group.id, /^notice:|^group:changed/);
  const { notice } = await ok(pin('  Saturday is at the bridge '));
  expect(notice).toMatchObject({ text: 'Saturday is at the bridge', author: { id: dan.id, displayName: 'Dan' } });
  expect((await ok(pin('Saturday is at the bridge'))).notice).toEqual(notice);
  expect(await room.heard(1)).toMatchObject([['notice:changed', { notice }]]);
  expect(await items(sam)).toMatchObject([{ title: 'Dan pinned a notice', body: notice.text, read: false }]);
  expect([await inboxKinds(sam), await items(dan)]).toEqual([['notice'], []]);
  expect(JSON.stringify(await ok(server.stranger.get(`/invites/${group.inviteCode}`)))).not.toContain('bridge');

  await ok(sam.post('/activity/read', {}));
  await ok(pin('Moved to eight'));
  expect(await items(sam)).toMatchObject([{ body: 'Moved to eight', read: false }]);
  expect((await ok(dan.get('/me/export'))).notices).toMatchObject([{ text: 'Moved to eight' }]);

  await ok(pin(null));
  expect([await seenBy(sam), await items(sam), await inboxKinds(sam)]).toEqual([null, [], []]);
});

test('a fourth notice in a day is pinned and listed with no notification', async () => {
  const { sam, pin } = await stage();
  const notified = [];
  for (const text of ['One', 'Two', 'Three', 'Four']) {
    await ok(pin(text));
    notified.push((await inboxKinds(sam)).length);
  }
  expect(notified).toEqual([1, 1, 1, 0]);
  expect(await items(sam)).toMatchObject([{ body: 'Four', read: false }]);
  server.clock.advance(DAY_MS);
  await ok(pin('Five'));
  expect(await inboxKinds(sam)).toEqual(['notice']);
});

test('a man who joins later finds it unread, and one who only asked sees nothing', async () => {
  const { dan, group, pin } = await stage();
  await ok(pin('Welcome'));
  await ok(dan.patch(group.path, { policy: 'approval' }));
  const mike = await server.signUp();
  await ok(group.join(mike));
  expect([(await ok(mike.get('/groups'))).items[0].notice, await items(mike)]).toEqual([null, []]);
  await ok(group.editMember(mike, { state: 'active' }));
  expect(await items(mike)).toMatchObject([{ body: 'Welcome', read: false }]);
  expect(await inboxKinds(mike)).not.toContain('notice');
});

test.each([
  ['leaves', ({ group, sam }) => group.leave(sam)],
  ['is removed', ({ group, sam }) => group.remove(sam)],
  ['deletes his account', ({ sam }) => sam.delete('/me', { password: sam.password })],
])('it is erased when its author %s', async (_, go) => {
  const staged = await stage();
  const { sam, joel, group, pin, seenBy } = staged;
  await ok(group.editMember(sam, { role: 'admin' }));
  await ok(pin('From Sam', sam));
  await ok(go(staged));
  expect([await seenBy(joel), await items(joel)]).toEqual([null, []]);
  expect(await server.ctx.db.selectFrom('notices').selectAll().where('groupId', '=', group.id).execute()).toEqual([]);
});

test('a block hides it, in the event too', async () => {
  const { dan, sam, joel, group, pin, seenBy } = await stage();
  await ok(sam.put(`/blocks/${dan.id}`));
  const room = await watchGroup(sam, group.id, /^notice:/);
  await ok(pin('Not for Sam'));
  expect(await room.heard(1)).toMatchObject([['notice:changed', { notice: null }]]);
  expect([await seenBy(sam), await items(sam)]).toEqual([null, []]);
  expect(await seenBy(joel)).toMatchObject({ text: 'Not for Sam' });
});

test('bad text is refused and the old notice stands; a finished group can only take it down', async () => {
  const { dan, sam, group, pin, seenBy } = await stage();
  await ok(pin('Stands'));
  for (const text of ['', '\u200b', 'a'.repeat(501), 'You faggot', undefined])
    expect((await pin(text)).status).toBe(400);
  await ok(dan.patch(group.path, { endDate: '2026-06-09' }));
  expect((await pin('Too late')).body.code).toBe('challenge_finished');
  expect(await seenBy(sam)).toMatchObject({ text: 'Stands' });
  expect((await ok(pin(null))).notice).toBeNull();
});

test('the editor removes a reported notice, and its author is told', async () => {
  const { dan, sam, pin, seenBy } = await stage();
  const { notice } = await ok(pin('Unkind words'));
  const report = await ok(sam.post('/reports', { targetType: 'notice', targetId: notice.id }));
  expect((await runCommand(server.env, 'reports', 'show', report.id)).stdout).toContain('Unkind words');
  expect(await runCommand(server.env, 'reports', 'remove', report.id)).toMatchObject({ code: 0 });
  expect(await seenBy(sam)).toBeNull();
  const told = await server.ctx.db.selectFrom('activity').select('kind').where('userId', '=', dan.id).execute();
  expect(told).toContainEqual({ kind: 'notice_removed' });
});
