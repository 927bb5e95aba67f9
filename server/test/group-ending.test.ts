import { afterEach, beforeEach, expect, test } from 'vitest';
import { createGroup, inboxKinds, uploadPhoto } from './support/groups';
import { ok, startServer, type TestServer } from './support/server';

let server: TestServer;
let dan, sam, joel, group;
beforeEach(async () => {
  server = await startServer({ now: '2026-06-01T09:00:00Z' });
  [dan, sam, joel] = await Promise.all(['Dan', 'Sam', 'Joel'].map((displayName) => server.signUp({ displayName })));
  group = await createGroup(dan, [sam, joel], { endDate: '2026-06-07' });
});
afterEach(() => server.close());

const onJune = (day: number, hour = 9) => server.clock.set(Date.UTC(2026, 5, day, hour));
const titles = async (man) =>
  (await ok(man.get('/activity'))).items.flatMap(({ kind, title }) => (kind === 'member_joined' ? [] : title));
const recap = (man) => ok(man.get(`${group.path}/recap`));
const places = async () =>
  (await ok(dan.get(`${group.path}/ranking`))).items.map((man) => `${man.displayName} ${man.points}`);
const deleteAccount = async (man) => {
  await ok(man.delete('/me', { password: man.password }));
  await server.ctx.jobs.settled();
};

test('the result stands when the winner leaves the day after the end, and later deletes his account', async () => {
  for (const man of [sam, joel]) await ok(group.checkIn(man));
  onJune(8);
  await ok(group.leave(sam));
  expect(await places()).toEqual(['Sam 10', 'Joel 10', 'Dan 0']);

  onJune(20);
  await deleteAccount(sam);
  expect(await places()).toEqual(['Deleted user 10', 'Joel 10', 'Dan 0']);
  const { winner } = await ok(dan.get(group.path));
  expect(winner).toMatchObject({ displayName: 'Deleted user', photoKey: null, days: 1, lastCheckInDate: null });
  expect(winner.userId).not.toBe(sam.id);
});

test('a man who goes before the end date drops off, as does one whose last day is then moved', async () => {
  const paul = await server.signUp({ displayName: 'Paul' });
  await ok(group.join(paul));
  onJune(6);
  await deleteAccount(paul);
  onJune(7);
  await ok(group.leave(sam));
  await deleteAccount(joel);
  expect(await places()).toEqual(['Dan 0', 'Sam 0', 'Deleted user 0']);
  await ok(dan.patch(group.path, { endDate: '2026-06-14' }));
  expect(await places()).toEqual(['Dan 0']);
});

test('each man hears of the end once, on his own calendar, and a late check-in corrects the result', async () => {
  const kenji = await server.signUp({ timezone: 'Asia/Tokyo' });
  await ok(group.join(kenji));
  await ok(group.checkIn(sam));
  onJune(7, 16);
  await server.runJobs();
  expect([await titles(kenji), await titles(dan)]).toEqual([['Dawn Runners has ended. Sam leads.'], []]);

  onJune(8);
  await server.runJobs();
  expect(await titles(dan)).toEqual(['Dawn Runners has ended. Sam leads.']);
  await ok(group.checkIn(joel, { date: '2026-06-07', habitIds: [group.run, group.read] }));
  onJune(10);
  await server.runJobs();
  expect(await titles(dan)).toEqual(['Dawn Runners has ended. Joel won.']);
  expect(await inboxKinds(dan)).toEqual(['result', 'member_joined']);
});

test('a request that the end overtakes is answered', async () => {
  const paul = await server.signUp();
  await ok(dan.patch(group.path, { policy: 'approval' }));
  await ok(group.join(paul));
  onJune(8);
  await server.runJobs();
  expect((await ok(paul.get('/groups'))).items).toEqual([]);
  expect(await inboxKinds(paul)).toEqual(['join_declined']);
});

test('the recap counts the group and the reader, follows a late check-in, and shows only photos that he may see', async () => {
  const posts = [];
  for (const day of [1, 2, 3, 5, 6]) {
    onJune(day);
    posts.push(await ok(group.checkIn(sam, day < 4 && { photoKey: await uploadPhoto(sam), askPrayer: day === 3 })));
  }
  await ok(joel.put(`/checkins/${posts[0].id}/sharpen`, { sharpened: true }));
  onJune(8);
  expect((await recap(sam)).own).toEqual({ points: 50, days: 5, longestRun: 3, sharpensGiven: 0 });

  await ok(group.checkIn(joel, { date: '2026-06-07', habitIds: [group.run, group.read] }));
  const totals = {
    checkIns: 6,
    points: 65,
    habits: [
      { name: 'Run', count: 6 },
      { name: 'Read', count: 1 },
    ],
  };
  expect(await recap(joel)).toMatchObject({
    totals,
    own: { points: 15, days: 1, longestRun: 1, sharpensGiven: 1 },
    photos: [{ checkInId: posts[0].id }, { checkInId: posts[1].id }],
  });

  onJune(12);
  await server.runJobs();
  await ok(sam.patch(`/checkins/${posts[0].id}`, { photoKey: null }));
  await ok(sam.put(`/blocks/${joel.id}`));
  expect(await recap(dan)).toMatchObject({ totals, photos: [{ checkInId: posts[1].id }] });
  expect(await recap(joel)).toMatchObject({ totals, photos: [] });
});

test('a recap of many weeks carries runs across them, and counts nothing outside the dates', async () => {
  group = await createGroup(dan, [sam], { endDate: '2026-08-31' });
  const days = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 40, 41, 43];
  for (const day of days) {
    onJune(day);
    await ok(dan.put(`/checkins/${(await ok(group.checkIn(sam))).id}/sharpen`, { sharpened: true }));
  }
  await ok(dan.patch(group.path, { startDate: '2026-06-02', endDate: '2026-07-11' }));

  const [dans, sams] = await Promise.all([dan, sam].map(recap));
  expect(sams).toMatchObject({ totals: { checkIns: 13, points: 130 }, own: { days: 13, longestRun: 11 } });
  expect(dans).toMatchObject({ totals: sams.totals, own: { longestRun: 0, sharpensGiven: 13 } });
});

test('one man can have a recap counted anew 100 times an hour, and can always read a current one', async () => {
  const changeAndRead = async (nth: number) => {
    await ok(group.checkIn(sam, { note: `Edit ${nth}` }));
    return sam.get(`${group.path}/recap`);
  };
  for (let nth = 0; nth < 100; nth++) await ok(changeAndRead(nth));
  expect(await changeAndRead(100)).toMatchObject({ status: 429 });
  await recap(dan);
  expect((await recap(sam)).totals.checkIns).toBe(1);
});

test('going again makes one group with the same habits, whose old members are invited and need no approval', async () => {
  const dates = { startDate: '2026-06-15', endDate: '2026-06-21' };
  const again = (body = dates) => dan.post(`${group.path}/rematch`, body);
  await ok(dan.patch(group.path, { policy: 'approval' }));
  await ok(dan.patch(`${group.path}/habits/${group.read}`, { active: false }));
  expect((await again()).body.code).toBe('challenge_running');

  onJune(8);
  const [next, replayed] = await Promise.all([ok(again()), ok(again())]);
  expect(next).toMatchObject({
    ...dates,
    id: replayed.id,
    policy: 'approval',
    memberCount: 1,
    habits: [{ name: 'Run', points: 10 }],
  });
  expect((await again({ ...dates, startDate: '2026-06-16' })).body.code).toBe('already_going_again');
  expect(await titles(sam)).toEqual(['Dan invites you to go again']);
  expect((await ok(sam.get('/groups'))).items).toHaveLength(1);
  expect((await recap(sam)).rematch).toEqual({ ...dates, groupId: next.id, joined: false });

  const byCode = async (man) => (await ok(man.post('/groups/join', { code: next.inviteCode }))).state;
  expect(await ok(sam.post(`${group.path}/rematch/join`))).toMatchObject({ groupId: next.id, state: 'active' });
  expect([await byCode(joel), await byCode(await server.signUp())]).toEqual(['active', 'pending']);

  await ok(dan.delete(`/groups/${next.id}/members/${sam.id}`));
  expect((await recap(sam)).rematch).toBeNull();
  expect((await sam.post(`${group.path}/rematch/join`)).status).toBe(404);
  expect(await byCode(sam)).toBe('pending');
});

const invitedTo = async (man) => (await ok(man.get('/invitations'))).items.map(({ name }) => name);
const goAgain = (more = {}) => ok(dan.post(`${group.path}/rematch`, { startDate: '2026-06-15', ...more }));

test('invitations to go again, with a new name and habits, outlast the old group and can be declined', async () => {
  onJune(8);
  const habits = [{ name: 'Read', points: 5, weekdays: [1, 3], reading: 'Luke' }];
  const next = await goAgain({ name: 'Summer in Luke', description: null, habits });
  expect(next).toMatchObject({ name: 'Summer in Luke', description: '', habits });
  expect(next.readings[1]).toEqual({ date: '2026-06-17', passages: ['Luke 2'] });
  await ok(group.leave(sam));
  await ok(dan.delete(group.path));
  for (const man of [sam, joel])
    expect([await invitedTo(man), await titles(man)]).toEqual([['Summer in Luke'], ['Dan invites you to go again']]);

  for (let tries = 0; tries < 2; tries++)
    expect(await ok(sam.post(`/invitations/${next.id}/accept`))).toMatchObject({ groupId: next.id, state: 'active' });
  await ok(joel.delete(`/invitations/${next.id}`));
  expect([await invitedTo(sam), await invitedTo(joel), await titles(joel)]).toEqual([[], [], []]);
});

test('invitations end when the new group is deleted, or finishes', async () => {
  onJune(8);
  await ok(dan.delete(`/groups/${(await goAgain()).id}`));
  expect([await invitedTo(sam), await titles(sam)]).toEqual([[], []]);
  await goAgain({ endDate: '2026-06-16' });
  onJune(17);
  expect(await invitedTo(sam)).toEqual([]);
  onJune(21);
  await server.runJobs();
  expect(await titles(sam)).not.toContain('Dan invites you to go again');
});

test('a man whose last day is still running can accept', async () => {
  const hank = await server.signUp({ timezone: 'Pacific/Honolulu' });
  await ok(group.join(hank));
  onJune(8, 2);
  const next = await goAgain();
  expect([(await ok(hank.get(group.path))).status, await invitedTo(hank)]).toEqual(['active', ['Dawn Runners']]);
  expect((await ok(hank.post(`/invitations/${next.id}/accept`))).state).toBe('active');
});

test.each(['open', 'approval'])('the link of a finished group says so, with the policy %s', async (policy) => {
  await ok(dan.patch(group.path, { policy }));
  const statusOn = async (day) => {
    onJune(day, 20);
    return (await ok(server.stranger.get(`/invites/${group.inviteCode}`))).status;
  };
  expect([await statusOn(7), await statusOn(8)]).toEqual([undefined, 'finished']);
});

test('ranking, recap and board agree after a man leaves early, and a post and an account are deleted after the end', async () => {
  const paul = await server.signUp();
  await ok(group.join(paul));
  const posts = [];
  for (const day of [1, 2]) {
    onJune(day);
    for (const man of [sam, joel, paul]) posts.push(await ok(group.checkIn(man)));
  }
  await ok(group.leave(paul));
  async function expectAgreement() {
    const ranking = (await ok(dan.get(`${group.path}/ranking`))).items;
    const days = (await ok(dan.get(`${group.path}/days?from=2026-06-01&to=2026-06-07`))).items;
    const onBoard = ({ userId }) => days.reduce((sum, day) => sum + (day.userId === userId ? day.points : 0), 0);
    expect([ranking.map(({ points }) => points), ranking.map(onBoard)]).toEqual(Array(2).fill([20, 20, 0]));
    expect((await recap(dan)).totals).toMatchObject({ points: 40, checkIns: 4 });
  }

  onJune(8);
  await ok(sam.delete(`/checkins/${posts[0].id}`));
  await expectAgreement();
  expect((await recap(sam)).own.longestRun).toBe(2);
  expect((await ok(sam.get('/me/export'))).daysOfDeletedCheckIns).toMatchObject([{ date: '2026-06-01', points: 10 }]);
  await deleteAccount(sam);
  await expectAgreement();
  expect(JSON.stringify(await server.ctx.db.selectFrom('keptDays').selectAll().execute())).not.toContain(sam.id);
  onJune(20);
  await server.runJobs();
  await deleteAccount(joel);
  await expectAgreement();
});

test('a man who leaves on the last day keeps his place, marked as left', async () => {
  onJune(7);
  await ok(group.leave(sam));
  expect((await ok(dan.get(`${group.path}/ranking`))).items.map(({ left }) => left)).toEqual([
    undefined,
    true,
    undefined,
  ]);
});
