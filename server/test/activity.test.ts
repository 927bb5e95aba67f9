import { DAY_MS, MINUTE_MS } from '@mens-social/core/days';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createGroup } from './support/groups';
import { nextEvent, ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T09:00:00Z' });
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-10T09:00:00Z'));

const activity = async (man) => (await ok(man.get('/activity'))).items;
const titles = async (man, path = '/activity') => (await ok(man.get(path))).items.map(({ title }) => title);
const waiting = (man) => titles(man, '/notifications');
const later = (call) => (server.clock.advance(1000), ok(call()));

/** Sam's check-in, in a group that Ed runs. */
async function thread() {
  const [ed, sam, joel, dan, mike] = await Promise.all(
    ['Ed', 'Sam', 'Joel', 'Dan', 'Mike'].map((displayName) => server.signUp({ displayName })),
  );
  const group = await createGroup(ed, [sam, joel, dan, mike]);
  const { id } = await ok(group.checkIn(sam));
  const path = `/checkins/${id}`;
  const sharpen = (man, sharpened = true) => later(() => man.put(`${path}/sharpen`, { sharpened }));
  const say = (man, text = 'Well run') => later(() => man.post(`${path}/comments`, { text }));
  return { ed, sam, joel, dan, mike, group, id, path, sharpen, say };
}

test('sharpens gather into one item, which each new one makes unread again', async () => {
  const { ed, sam, joel, dan, mike, group, id, sharpen } = await thread();
  await sharpen(joel);
  await sharpen(dan);
  const [seen] = await activity(sam);
  expect(seen).toMatchObject({ title: 'Dan and Joel sharpened your check-in', groupId: group.id, checkInId: id });

  await sharpen(mike);
  expect(await ok(sam.post('/activity/read', { ids: [seen.id] }))).toEqual({ unread: 1 });
  expect(await ok(sam.post('/activity/read'))).toEqual({ unread: 0 });
  await sharpen(ed);
  expect(await activity(sam)).toMatchObject([
    { title: 'Ed, Mike and 2 more sharpened your check-in', count: 4, read: false },
  ]);
  await sharpen(ed, false);
  expect(await activity(sam)).toMatchObject([{ title: 'Mike, Dan and 1 more sharpened your check-in', read: true }]);
});

test.each(['before', 'after'])(
  'one man takes his sharpen back %s another sharpens: the second is told',
  async (when) => {
    const { sam, joel, dan, sharpen } = await thread();
    await sharpen(joel);
    if (when === 'before') await sharpen(joel, false);
    await sharpen(dan);
    await sharpen(joel, false);
    expect([await waiting(sam), await titles(sam)]).toEqual(Array(2).fill(['Dan sharpened your check-in']));
  },
);

test('a sharpen that was announced and taken back still counts against the ten minutes', async () => {
  const { sam, joel, dan, sharpen } = await thread();
  await sharpen(joel);
  await ok(sam.post('/notifications/ack', { ids: (await ok(sam.get('/notifications'))).items.map(({ id }) => id) }));
  expect(await activity(sam)).toMatchObject([{ read: false }]);
  await sharpen(joel, false);
  await sharpen(joel);
  expect(await waiting(sam)).toEqual([]);
  server.clock.advance(10 * MINUTE_MS);
  await sharpen(dan);
  expect(await waiting(sam)).toEqual(['Dan and Joel sharpened your check-in']);
});

test('a comment reaches the author and the men who commented before, whatever their switches say', async () => {
  const { sam, joel, dan, mike, say } = await thread();
  await ok(joel.patch('/me/settings', { socialOn: false }));
  await say(joel);
  await say(dan, 'Saturday?');
  await say(sam, 'Saturday.');
  expect(await titles(sam)).toEqual(['Dan commented on your check-in', 'Joel commented on your check-in']);
  expect(await activity(joel)).toMatchObject([
    { kind: 'reply', title: 'Sam replied on his check-in', body: 'Saturday.' },
  ]);
  expect([await waiting(joel), await waiting(dan), await titles(mike)]).toEqual([
    [],
    ['Sam replied on his check-in'],
    [],
  ]);
});

test('a request for prayer is told once, without his words, and only while it stands', async () => {
  const { sam, joel, group, sharpen } = await thread();
  const ask = (askPrayer: boolean) => later(() => group.checkIn(sam, { askPrayer, note: 'I fell again' }));
  await ask(true);
  await ask(false);
  expect([await titles(joel), await waiting(joel)]).toEqual([[], []]);
  await ask(true);
  expect([await titles(joel), await waiting(joel)]).toEqual(Array(2).fill(['Sam asked for prayer']));
  expect(JSON.stringify([await activity(joel), await ok(joel.get('/notifications'))])).not.toContain('fell');
  await sharpen(joel);
  expect(await titles(sam)).toEqual(['Joel is praying for you']);
});

const erase = (man) => man.delete('/me', { password: man.password, eraseComments: true });

test.each([
  ['he deletes the comment', ({ dan, comment }) => dan.delete(`/comments/${comment.id}`)],
  ['the check-in is deleted', ({ sam, path }) => sam.delete(path)],
  ['the reader blocks him', ({ joel, dan }) => joel.put(`/blocks/${dan.id}`)],
  ['he blocks the reader', ({ joel, dan }) => dan.put(`/blocks/${joel.id}`)],
  ['the check-in’s author blocks the reader', ({ joel, sam }) => sam.put(`/blocks/${joel.id}`)],
  ['the reader leaves', ({ joel, group }) => group.leave(joel)],
  ['he deletes his account', ({ dan }) => erase(dan)],
  ['the check-in’s author deletes his account', ({ sam }) => erase(sam)],
  ['the group is deleted', ({ ed, group }) => ed.delete(group.path), 'group:gone'],
])('his words go from the list, the inbox, the export and open phones when %s', async (_, act, hint = 'sync') => {
  const stage = await thread();
  const { joel, dan, say } = stage;
  await say(joel);
  const comment = await say(dan, 'Between us');
  expect(await activity(joel)).toMatchObject([{ body: 'Between us' }]);
  const hinted = nextEvent(await joel.connect(), hint);
  await ok(act({ ...stage, comment }));
  await hinted;
  expect(await ok(joel.get('/activity'))).toEqual({ items: [], nextCursor: null, unread: 0, unreadNotices: [] });
  expect(await ok(joel.get('/me/export'))).toMatchObject({ activity: [], notifications: [] });
});

test('a man who is blocked or gone is neither named nor counted among the sharpens', async () => {
  const { ed, sam, joel, dan, mike, sharpen } = await thread();
  for (const man of [ed, joel, dan, mike]) await sharpen(man);
  await ok(sam.put(`/blocks/${joel.id}`));
  expect(await titles(sam)).toEqual(['Mike, Dan and 1 more sharpened your check-in']);
  await ok(erase(mike));
  await server.runJobs();
  expect(await titles(sam)).toEqual(['Dan and Ed sharpened your check-in']);
  await ok(dan.put(`/blocks/${sam.id}`));
  await ok(ed.patch('/me', { displayName: 'Edward' }));
  expect(await titles(sam)).toEqual(['Edward sharpened your check-in']);
});

test('a man is told what an admin removed, and after his own removal sees nothing else of the group', async () => {
  const { ed, sam, joel, group, path, say } = await thread();
  await ok(ed.delete(`/comments/${(await say(joel)).id}`));
  expect(await titles(joel)).toEqual(['An admin removed your comment']);
  await ok(ed.delete(path));
  expect(await titles(sam)).toEqual(['An admin removed your check-in']);
  await ok(group.remove(sam));
  expect(await activity(sam)).toMatchObject([{ title: 'An admin removed you from Dawn Runners', groupId: null }]);
});

test('Activity is his alone: nobody else lists it or marks it read', async () => {
  const { ed, sam, joel, group, say } = await thread();
  const [pending, outsider] = [await server.signUp({ displayName: 'Paul' }), await server.signUp()];
  await ok(ed.patch(group.path, { policy: 'approval' }));
  await ok(group.join(pending));
  await later(() => group.checkIn(sam, { askPrayer: true }));
  await say(joel);
  const ids = (await activity(sam)).map(({ id }) => id);
  for (const man of [ed, pending, outsider]) await ok(man.post('/activity/read', { ids }));

  expect(await activity(sam)).toMatchObject([{ kind: 'comment', read: false }]);
  expect(await Promise.all([ed, joel, pending, outsider].map((man) => titles(man)))).toEqual([
    ['Sam asked for prayer', 'Paul asked to join', 'Mike, Dan and 2 more joined'],
    ['Sam asked for prayer'],
    [],
    [],
  ]);
  for (const call of [server.stranger.get('/activity'), server.stranger.post('/activity/read')])
    expect((await call).status).toBe(401);
});

test('the pull brings the first page only when it has changed, as by a read mark on another phone', async () => {
  const { sam, joel, say } = await thread();
  await say(joel);
  const { page, cursor } = (await ok(sam.get('/sync/changes'))).activity;
  const pullAgain = async () => (await ok(sam.get(`/sync/changes?activity=${cursor}`))).activity.page;
  expect([page, await pullAgain()]).toEqual([await ok(sam.get('/activity')), null]);
  const hinted = nextEvent(await sam.connect(), 'sync');
  await ok(sam.post('/activity/read'));
  await hinted;
  expect(await pullAgain()).toMatchObject({ items: [{ read: true }], unread: 0 });
});

test('a long list pages without gaps, is exported whole, and is gone after 90 days', async () => {
  const { sam, joel, dan, say } = await thread();
  for (let count = 0; count < 45; count++) await say(count % 2 ? joel : dan, String(count));
  const bodies = [];
  for (let query = ''; query !== '?cursor=null';) {
    const page = await ok(sam.get(`/activity${query}`));
    bodies.push(...page.items.map(({ body }) => Number(body)));
    query = `?cursor=${page.nextCursor}`;
  }
  expect(bodies.reverse()).toEqual([...Array(45).keys()]);
  expect((await ok(sam.get('/me/export'))).activity).toHaveLength(45);
  expect(await ok(sam.post('/activity/read', { ids: [] }))).toEqual({ unread: 45 });
  expect((await sam.get('/activity?cursor=nonsense')).status).toBe(400);

  server.clock.advance(89 * DAY_MS);
  await server.runJobs();
  expect((await ok(sam.get('/activity'))).unread).toBe(45);
  server.clock.advance(2 * DAY_MS);
  expect(await ok(sam.get('/activity'))).toMatchObject({ items: [], unread: 0 });
  await server.runJobs();
  expect(await server.ctx.db.selectFrom('activity').select('id').execute()).toEqual([]);
});
