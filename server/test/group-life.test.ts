import { afterAll, beforeEach, expect, test } from 'vitest';
import { createGroup, inboxKinds, uploadPhoto } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-01T09:00:00Z' });
afterAll(() => server.close());

const onJune = (day: number) => server.clock.set(Date.UTC(2026, 5, day, 9));
beforeEach(() => onJune(1));

const men = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const kinds = async (man) => (await ok(man.get('/activity'))).items.map(({ kind }) => kind);
const refusal = async (call) => (await call).body.code;

test('the days hold one item per check-in, follow each write, and keep a blocked man’s day without his post', async () => {
  const [dan, sam, joel] = await men(3);
  const group = await createGroup(dan, [sam, joel]);
  const days = async (man, more = '') =>
    (await ok(man.get(`${group.path}/days?from=2026-06-02&to=2026-06-08${more}`))).items;
  await ok(group.checkIn(sam));
  onJune(2);
  const photoKey = await uploadPhoto(sam);
  const run = await ok(group.checkIn(sam, { photoKey }));
  expect(await days(joel)).toHaveLength(1);
  onJune(3);
  const note = await ok(group.checkIn(dan, { habitIds: [], note: 'Not today' }));

  const his = { userId: sam.id, date: '2026-06-02', points: 10, checkInId: run.id, habitIds: [group.run] };
  const noted = { userId: dan.id, date: '2026-06-03', points: 0, checkInId: note.id, habitIds: [] };
  expect(await days(joel)).toEqual([his, noted]);
  expect(await days(joel, `&userId=${sam.id}`)).toMatchObject([{ ...his, photo: { photoKey } }]);

  await ok(sam.put(`/blocks/${joel.id}`));
  expect(await days(joel)).toEqual([{ ...his, checkInId: null, habitIds: [] }, noted]);
  expect(await days(joel, `&userId=${sam.id}`)).toEqual([{ ...his, checkInId: null, habitIds: [] }]);
  expect(await days(dan)).toEqual([his, noted]);

  for (const query of ['', 'from=2026-06-09&to=2026-06-02', 'from=2026-01-01&to=2026-06-02'])
    expect(await refusal(dan.get(`${group.path}/days?${query}`))).toBe('invalid');
});

test('"Thinking of you" reaches only a quiet man, once a day from each, with one notification in all', async () => {
  const [dan, sam, paul] = await men(3);
  const group = await createGroup(dan, [sam, paul]);
  const send = (from, to = paul) => from.post(`${group.path}/members/${to.id}/encouragement`, {});
  await ok(group.checkIn(paul));
  onJune(4);
  expect(await refusal(send(dan))).toBe('not_quiet');

  onJune(5);
  await Promise.all([dan, dan, sam].map((man) => ok(send(man))));
  expect(await refusal(send(paul))).toBe('forbidden');
  expect(await kinds(paul)).toEqual(['encouragement', 'encouragement']);
  expect(await inboxKinds(paul)).toEqual(['encouragement']);
  expect([await kinds(dan), await kinds(sam)]).toEqual([['member_joined'], []]);

  onJune(6);
  await ok(send(dan));
  expect(await kinds(paul)).toHaveLength(3);
  await ok(paul.put(`/blocks/${sam.id}`));
  const before = await kinds(paul);
  expect([(await send(sam)).status, await kinds(paul)]).toEqual([204, before]);
  await ok(group.checkIn(paul, { habitIds: [], note: 'Still here' }));
  expect(await refusal(send(dan))).toBe('not_quiet');
});

test('a code shows an open group, only the name of one that needs approval, and never a member', async () => {
  const [dan, sam] = await men(2);
  const group = await createGroup(dan);
  const preview = () => server.stranger.get(`/invites/${group.inviteCode.toLowerCase()}`);
  const code = `${group.inviteCode.slice(0, 3)} ${group.inviteCode.slice(3)}.`;
  expect(await ok(sam.post('/groups/join', { code }))).toMatchObject({ state: 'active' });
  expect(await ok(preview())).toEqual({
    name: 'Dawn Runners',
    policy: 'open',
    description: 'Up before the sun',
    startDate: '2026-06-01',
    endDate: null,
    habits: [
      { name: 'Run', points: 10 },
      { name: 'Read', points: 5 },
    ],
    memberCount: 2,
  });
  await ok(dan.patch(group.path, { policy: 'approval' }));
  expect(await ok(preview())).toEqual({ name: 'Dawn Runners', policy: 'approval' });
  await ok(dan.post(`${group.path}/code`));
  expect(await refusal(preview())).toBe('code_not_found');
});

test('a hundred wrong codes suspend the preview, and joining still works', async () => {
  onJune(20);
  const [dan, sam] = await men(2);
  const group = await createGroup(dan);
  for (let tries = 0; tries < 100; tries++) expect((await server.stranger.get('/invites/000000')).status).toBe(404);
  expect((await server.stranger.get(`/invites/${group.inviteCode}`)).status).toBe(429);
  const code = `Join my group “Dawn Runners”. The invite code is ${group.inviteCode}.\n${group.inviteUrl}`;
  expect(await ok(sam.post('/groups/join', { code }))).toMatchObject({ state: 'active' });
});

test('a declined man is told and waits a week; a removed one is told too', async () => {
  const [dan, sam] = await men(2);
  const group = await createGroup(dan, [sam], { policy: 'approval' });
  await ok(group.remove(sam));
  expect(await kinds(sam)).toEqual(['join_declined']);
  onJune(7);
  expect((await group.join(sam)).body).toMatchObject({
    code: 'recently_declined',
    message: expect.stringMatching(/again in \d day/),
  });
  onJune(9);
  expect(await ok(group.join(sam))).toMatchObject({ state: 'pending' });
  await ok(group.editMember(sam, { state: 'active' }));
  await ok(group.remove(sam));
  expect(await kinds(sam)).toEqual(['member_removed', 'join_declined']);
});

test('opening a group admits those who wait, but not a man who was removed; deleting it answers him', async () => {
  const [dan, sam, joel] = await men(3);
  const group = await createGroup(dan, [joel]);
  await ok(group.remove(joel));
  await ok(dan.patch(group.path, { policy: 'approval' }));
  for (const man of [joel, sam]) await ok(group.join(man));
  expect(await ok(dan.patch(group.path, { policy: 'open' }))).toMatchObject({ memberCount: 2, requestCount: 1 });
  expect(await kinds(sam)).toEqual(['join_approved']);
  await ok(dan.delete(group.path));
  expect(await kinds(joel)).toEqual(['join_declined', 'member_removed']);
});

test('an admin learns how many check-ins new dates would leave out', async () => {
  const [dan] = await men(1);
  const group = await createGroup(dan);
  for (const day of [1, 2, 3, 4]) {
    onJune(day);
    await ok(group.checkIn(dan));
  }
  const leftOut = async (dates) => (await ok(dan.get(`${group.path}/uncounted?${dates}`))).checkIns;
  expect(await leftOut('startDate=2026-05-01')).toBe(0);
  expect(await leftOut('startDate=2026-06-03')).toBe(2);
  expect(await leftOut('startDate=2026-06-03&endDate=2026-06-03')).toBe(3);
});

test('no way leads to two habits of one name', async () => {
  const [dan, sam] = await men(2);
  const group = await createGroup(dan, [sam]);
  const habits = `${group.path}/habits`;
  const run = { name: ' run', points: 3 };
  const swim = await ok(sam.post(`${group.path}/suggestions`, { name: 'Swim', points: 3 }));
  await ok(dan.post(habits, { name: 'SWIM', points: 3 }));
  const refusals = [
    await refusal(dan.post(habits, run)),
    await refusal(sam.post(`${group.path}/suggestions`, run)),
    await refusal(dan.patch(`${habits}/${group.read}`, run)),
    await refusal(dan.patch(`${group.path}/suggestions/${swim.id}`, { state: 'accepted' })),
  ];
  await ok(dan.patch(`${habits}/${group.run}`, { name: 'RUN', active: false }));
  await ok(dan.post(habits, run));
  refusals.push(await refusal(dan.patch(`${habits}/${group.run}`, { active: true })));
  expect(refusals).toEqual(Array(5).fill('habit_name_taken'));
  await expect(createGroup(dan, [], { habits: [run, run] })).rejects.toThrow('already has a habit called “run”');
});

test('of two admins who answer one request, the second is told that it was already answered', async () => {
  const [dan, sam, joel, paul] = await men(4);
  const group = await createGroup(dan, [sam, joel, paul], { policy: 'approval' });
  await ok(group.editMember(sam, { state: 'active', role: 'admin' }));
  const reject = (man, by) => by.delete(`${group.path}/members/${man.id}?state=pending`);
  await ok(group.editMember(joel, { state: 'active' }));
  await ok(reject(paul, dan));
  for (const late of [reject(joel, sam), group.editMember(paul, { state: 'active' }, sam)])
    expect((await late).body).toMatchObject({
      code: 'already_answered',
      message: expect.stringMatching(/^Already answered/),
    });
  await ok(reject(paul, sam));
  expect([await kinds(joel), await kinds(paul)]).toEqual([['join_approved'], ['join_declined']]);
});

test('admins hear who joined, in one item a day, and of suggestions; a man hears the answer, and that he is an admin', async () => {
  const [dan, sam, joel, paul, tim] = await Promise.all(
    ['Dan', 'Sam', 'Joel', 'Paul', 'Tim'].map((displayName) => server.signUp({ displayName })),
  );
  const titles = async (man) => (await ok(man.get('/activity'))).items.map(({ title }) => title);
  const group = await createGroup(dan, [sam, joel, paul]);
  expect([await titles(dan), await inboxKinds(dan)]).toEqual([['Paul, Joel and 1 more joined'], ['member_joined']]);
  onJune(2);
  await ok(group.join(tim));
  onJune(3);
  const { id } = await ok(sam.post(`${group.path}/suggestions`, { name: 'Swim', points: 3 }));
  expect((await titles(dan)).slice(0, 2)).toEqual(['Sam suggested a habit', 'Tim joined']);

  await ok(dan.patch(`${group.path}/suggestions/${id}`, { state: 'declined' }));
  await ok(group.editMember(joel, { role: 'admin' }));
  expect([await titles(sam), await titles(joel), await titles(paul)]).toEqual([
    ['The habit that you suggested was declined'],
    ['You are now an admin of Dawn Runners'],
    [],
  ]);
});
