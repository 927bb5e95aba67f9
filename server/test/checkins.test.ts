import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createGroup, inboxKinds, uploadPhoto, watchGroup } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-10T09:00:00Z'));
const men = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));

test('a check-in with both habits and a photo reaches the feed, the ranking and the room, once', async () => {
  const [admin, man] = await men(2);
  const group = await createGroup(admin, [man]);
  const room = await watchGroup(admin, group.id);
  const body = { id: randomUUID(), habitIds: [group.run, group.read, group.run], photoKey: await uploadPhoto(man) };
  const answers = [];
  for (let retry = 0; retry < 4; retry++) answers.push(await ok(group.checkIn(man, body)));

  const card = { id: body.id, points: 15, late: false, author: { id: man.id }, photo: { width: 64, height: 48 } };
  expect(answers).toMatchObject([card, card, card, card]);
  expect(await group.feed(admin)).toMatchObject([card]);
  expect((await group.scores())[0]).toEqual([man.id, 15, 1]);
  expect(await room.heard(1)).toMatchObject([['checkin:new', card]]);

  server.clock.set('2026-06-11T00:00:01Z');
  expect(await ok(group.checkIn(man, body))).toMatchObject({ ...card, date: '2026-06-10' });
  expect((await group.checkIn(admin, { id: body.id })).body.code).toBe('id_taken');
  expect(await group.feed(admin)).toHaveLength(1);
});

test('a second check-in that day edits the first and keeps its thread; an older write is ignored', async () => {
  const [admin, man] = await men(2);
  const group = await createGroup(admin, [man]);
  const photoKey = await uploadPhoto(man);
  const { id } = await ok(group.checkIn(man, { note: 'First', photoKey, updatedAt: '2026-06-10T06:00:00Z' }));
  await ok(admin.put(`/checkins/${id}/sharpen`, { sharpened: true }));
  await ok(admin.post(`/checkins/${id}/comments`, { text: 'Good' }));

  const edit = { id: randomUUID(), habitIds: [group.read], note: null, updatedAt: '2026-06-10T08:00:00Z' };
  const edited = { id, points: 5, note: null, photoKey, sharpenCount: 1, commentCount: 1 };
  expect(await ok(group.checkIn(man, edit))).toMatchObject(edited);
  expect(await ok(group.checkIn(man, { note: 'Stale', updatedAt: '2026-06-10T07:00:00Z' }))).toMatchObject(edited);
  expect((await group.scores())[0]).toEqual([man.id, 5, 1]);
});

test('a write from before a deletion does not revive the check-in, and a later one starts afresh', async () => {
  const [admin, man] = await men(2);
  const group = await createGroup(admin, [man]);
  const write = { id: randomUUID(), updatedAt: '2026-06-10T08:00:00Z' };
  await ok(group.checkIn(man, write));
  await ok(admin.post(`/checkins/${write.id}/comments`, { text: 'Hm' }));
  await ok(admin.delete(`/checkins/${write.id}`));
  expect(await inboxKinds(man)).toEqual(['checkin_removed']);

  await server.runJobs();
  for (const replay of [write, { id: write.id }]) expect((await ok(group.checkIn(man, replay))).deleted).toBe(true);
  expect(await ok(man.get(group.path))).toMatchObject({ points: 0, lastCheckInDate: null });
  expect(await ok(group.checkIn(man))).toMatchObject({ deleted: false, commentCount: 0 });
  expect((await group.scores())[0]).toEqual([man.id, 10, 1]);
});

test('a queued check-in keeps its day for seven days, never from before he joined or from the future', async () => {
  const [man] = await men(1);
  const group = await createGroup(man);
  const on = (date: string, updatedAt?: string) => group.checkIn(man, { date, updatedAt });
  expect((await on('2026-06-09')).body.message).toMatch(/before you joined/);
  expect((await on('2026-06-11')).body.message).toMatch(/not begun/);

  server.clock.set('2026-06-18T09:00:00Z');
  expect((await on('2026-06-10')).body.message).toMatch(/within 7 days/);
  await ok(on('2026-06-18'));
  expect(await ok(on('2026-06-11', '2026-06-11T06:00:00Z'))).toMatchObject({
    late: true,
    createdAt: '2026-06-11T06:00:00.000Z',
  });
  expect((await group.feed(man)).map(({ date }) => date)).toEqual(['2026-06-18', '2026-06-11']);
  expect((await ok(man.get(group.path))).lastCheckInDate).toBe('2026-06-18');

  server.clock.set('2026-07-01T09:00:00Z');
  expect((await on('2026-06-11', '2026-06-11T06:00:00Z')).status).toBe(200);
  expect((await (await createGroup(man, [], { startDate: '2026-07-02' })).checkIn(man)).body.message).toMatch(
    /not started/,
  );
});

test('a habit retired while the check-in was queued still counts, but not on a later day', async () => {
  const [man] = await men(1);
  const group = await createGroup(man);
  await ok(man.patch(`${group.path}/habits/${group.run}`, { active: false }));
  server.clock.set('2026-06-11T09:00:00Z');
  expect((await ok(group.checkIn(man, { date: '2026-06-10' }))).points).toBe(10);
  for (const habitIds of [[group.run], [group.read, randomUUID()]])
    expect((await group.checkIn(man, { date: '2026-06-11', habitIds })).body.code).toBe('unknown_habit');
  expect((await group.checkIn(man, { habitIds: [] })).body.message).toMatch('Choose at least one habit.');
});

test('the feed and a long thread page without gaps or repeats while new posts arrive', async () => {
  const members = await men(3);
  const group = await createGroup(members[0], members.slice(1));
  const posted: string[] = [];
  for (let day = 10; day < 25; day++) {
    server.clock.set(`2026-06-${day}T09:00:00Z`);
    const updatedAt = `2026-06-${day}T08:00:00Z`;
    for (const man of members) posted.push((await ok(group.checkIn(man, { updatedAt }))).id);
  }
  async function everyPage(path: string, meanwhile: () => Promise<unknown>) {
    const pages = [await ok(members[0].get(path))];
    await meanwhile();
    while (pages.at(-1).nextCursor) pages.push(await ok(members[0].get(`${path}?cursor=${pages.at(-1).nextCursor}`)));
    return pages.map(({ items }) => items);
  }
  server.clock.set('2026-06-25T09:00:00Z');
  const feed = await everyPage(`${group.path}/checkins`, () => ok(group.checkIn(members[1])));
  expect(feed.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(
    feed
      .flat()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(posted.toSorted());

  const thread = `/checkins/${posted[0]}/comments`;
  const say = (text: unknown) => ok(members[0].post(thread, { text: `${text}` }));
  for (let count = 0; count < 101; count++) await say(count);
  const comments = (await everyPage(thread, () => say(101))).flat();
  expect(comments.map(({ text }) => Number(text))).toEqual([...Array(102).keys()]);
});

test('a sharpen carries its wanted state, and tells the owner at most once in ten minutes', async () => {
  const [owner, friend, another] = await men(3);
  const group = await createGroup(owner, [friend, another]);
  const { id } = await ok(group.checkIn(owner));
  const room = await watchGroup(owner, group.id);
  const sharpen = async (man, sharpened: boolean) => (await man.put(`/checkins/${id}/sharpen`, { sharpened })).body;

  expect((await sharpen(owner, true)).message).toBe('You cannot sharpen your own check-in.');
  const counts = [];
  for (const wanted of [true, true, false, false, true]) counts.push((await sharpen(friend, wanted)).sharpenCount);
  expect(counts).toEqual([1, 1, 0, 0, 1]);
  expect(await room.names(3)).toEqual(Array(3).fill('sharpen:changed'));
  expect(await inboxKinds(owner)).toEqual(['sharpen', 'member_joined']);

  server.clock.advance(10 * 60_000);
  await sharpen(another, true);
  expect(await inboxKinds(owner)).toEqual(['sharpen', 'sharpen', 'member_joined']);
  expect(await ok(friend.get(`/checkins/${id}`))).toMatchObject({
    sharpened: true,
    sharpeners: [{ id: friend.id }, { id: another.id }],
  });
  expect(await group.feed(owner)).toMatchObject([{ sharpened: false, sharpenCount: 2 }]);
});

test('a replayed comment is stored and announced once, and stays deleted', async () => {
  const [owner, friend] = await men(2);
  const group = await createGroup(owner, [friend]);
  const path = `/checkins/${(await ok(group.checkIn(owner))).id}/comments`;
  const room = await watchGroup(owner, group.id);
  const comment = { id: randomUUID(), text: '<b>Strong</b> work' };
  await Promise.all([1, 2, 3].map(() => ok(friend.post(path, comment))));
  expect(await room.heard(1)).toMatchObject([['comment:new', { ...comment, commentCount: 1 }]]);
  await ok(owner.post(path, { text: 'Thanks' }));
  expect(await room.heard(1)).toMatchObject([['comment:new', { text: 'Thanks', commentCount: 2 }]]);
  expect(await inboxKinds(owner)).toEqual(['comment', 'member_joined']);
  expect((await friend.post(path, { text: 'x'.repeat(301) })).body.message).toMatch(/1 character too long/);

  await Promise.all([1, 2].map(() => ok(friend.delete(`/comments/${comment.id}`))));
  expect(await ok(friend.post(path, comment))).toMatchObject({ deleted: true, text: '' });
  expect((await ok(owner.get(path))).items).toMatchObject([{ text: 'Thanks' }]);
  expect(await group.feed(owner)).toMatchObject([{ commentCount: 1 }]);
  expect(await inboxKinds(owner)).toEqual(['member_joined']);
});
