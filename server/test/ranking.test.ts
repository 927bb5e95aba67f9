import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createGroup, uploadPhoto } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set('2026-06-10T09:00:00Z'));
const men = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));

test('ties go to more days, then to whoever joined first, and members with no points are listed', async () => {
  const [idle, first, second, steady] = await men(4);
  const group = await createGroup(idle, [first, second, steady]);
  await ok(group.checkIn(second));
  await ok(group.checkIn(first));
  await ok(group.checkIn(steady, { habitIds: [group.read] }));
  server.clock.set('2026-06-11T09:00:00Z');
  await ok(group.checkIn(steady, { habitIds: [group.read] }));
  expect(await group.scores()).toEqual([
    [steady.id, 10, 2],
    [first.id, 10, 1],
    [second.id, 10, 1],
    [idle.id, 0, 0],
  ]);
  expect(await ok(steady.get(group.path))).toMatchObject({ rank: 1, todayCheckIn: { points: 5, date: '2026-06-11' } });
  expect(await ok(first.get(group.path))).toMatchObject({ rank: 2, todayCheckIn: null, lastCheckInDate: '2026-06-10' });
});

test('changing a habit never changes the points already earned', async () => {
  const [man] = await men(1);
  const group = await createGroup(man);
  await ok(group.checkIn(man));
  server.clock.set('2026-06-11T09:00:00Z');
  await ok(group.checkIn(man));
  await ok(man.patch(`${group.path}/habits/${group.run}`, { name: 'Sprint', points: 50 }));
  expect((await ok(group.checkIn(man, { note: 'Edited' }))).habits).toMatchObject([{ name: 'Run', points: 10 }]);
  server.clock.set('2026-06-12T09:00:00Z');
  await ok(group.checkIn(man));
  expect(await group.scores()).toEqual([[man.id, 70, 3]]);
});

test('only points within the dates count, also after the dates move', async () => {
  const [man] = await men(1);
  const group = await createGroup(man);
  await ok(group.checkIn(man));
  server.clock.set('2026-06-11T09:00:00Z');
  await ok(group.checkIn(man, { habitIds: [group.read] }));
  await ok(man.patch(group.path, { startDate: '2026-06-11' }));
  expect(await group.scores()).toEqual([[man.id, 5, 1]]);
  await ok(man.patch(group.path, { startDate: '2026-06-10' }));
  expect(await group.scores()).toEqual([[man.id, 15, 2]]);
});

test('a deleted check-in takes its points and its day with it, if it counted', async () => {
  const [man] = await men(1);
  const group = await createGroup(man);
  const made = [];
  for (const day of [10, 11, 12]) {
    server.clock.set(`2026-06-${day}T09:00:00Z`);
    made.push(await ok(group.checkIn(man, { habitIds: day === 12 ? [group.run, group.read] : [group.read] })));
  }
  await ok(man.patch(group.path, { startDate: '2026-06-11' }));
  const afterDeleting = async ({ id }) => {
    await ok(man.delete(`/checkins/${id}`));
    return (await ok(man.get(`${group.path}/ranking`))).items[0];
  };
  expect(await afterDeleting(made[0])).toMatchObject({ points: 20, days: 2, lastCheckInDate: '2026-06-12' });
  expect(await afterDeleting(made[2])).toMatchObject({ points: 5, days: 1, lastCheckInDate: '2026-06-11' });
  expect(await afterDeleting(made[1])).toMatchObject({ points: 0, days: 0, lastCheckInDate: null });
});

test('each member meets the end on his own calendar, and the ranking is final only when all have', async () => {
  const east = await server.signUp({ timezone: 'Pacific/Auckland' });
  const west = await server.signUp({ timezone: 'Pacific/Honolulu' });
  const group = await createGroup(east, [west], { endDate: '2026-06-12' });
  const state = async () => (await ok(east.get(`${group.path}/ranking`))).state;

  server.clock.set('2026-06-12T20:00:00Z');
  expect((await ok(east.get(group.path))).status).toBe('finished');
  expect((await ok(west.get(group.path))).status).toBe('active');
  expect((await group.checkIn(east)).body.message).toBe('This challenge has finished.');
  expect(await ok(group.checkIn(east, { date: '2026-06-12' }))).toMatchObject({ late: true });

  server.clock.set('2026-06-14T20:00:00Z');
  expect((await group.checkIn(east, { date: '2026-06-11' })).status).toBe(409);
  await ok(group.checkIn(west, { date: '2026-06-12', habitIds: [group.run, group.read] }));
  expect(await state()).toBe('provisional');
  server.clock.set('2026-06-15T11:00:00Z');
  expect(await state()).toBe('final');
  expect((await ok(east.get(group.path))).winner).toMatchObject({ userId: west.id, points: 15 });
});

test('a final ranking stays final when a member flies west, back into the last day for queued check-ins', async () => {
  const [winner, traveller] = await men(2);
  const group = await createGroup(winner, [traveller], { endDate: '2026-06-10' });
  const post = await ok(group.checkIn(winner, { habitIds: [group.read] }));
  const provisional = await createGroup(winner, [traveller], { endDate: '2026-06-11' });
  server.clock.set('2026-06-13T02:00:00Z');
  const final = await ok(winner.get(`${group.path}/ranking`));
  expect(final.state).toBe('final');

  await ok(traveller.patch('/me', { timezone: 'Pacific/Honolulu' }));
  expect((await group.checkIn(traveller, { date: '2026-06-10' })).body.message).toBe('This challenge has finished.');
  await ok(winner.delete(`/checkins/${post.id}`));
  expect(await ok(winner.get(`${group.path}/ranking`))).toEqual(final);
  await ok(provisional.checkIn(traveller, { date: '2026-06-11' }));
});

test('a finished group is read-only, and not even the deletion of an account alters its frozen ranking', async () => {
  const [admin, winner, other, stranger] = await men(4);
  const group = await createGroup(admin, [winner, other], { endDate: '2026-06-10' });
  const post = await ok(group.checkIn(winner, { note: 'Done', photoKey: await uploadPhoto(winner) }));
  const path = `/checkins/${post.id}`;
  const comment = await ok(other.post(`${path}/comments`, { text: 'Well run' }));
  const frozen = await group.scores();
  server.clock.set('2026-06-13T09:00:00Z');

  const refused = await Promise.all([
    admin.patch(group.path, { endDate: '2026-07-01' }),
    admin.patch(`${group.path}/habits/${group.run}`, { points: 1 }),
    admin.delete(path),
    group.remove(winner),
    group.join(stranger),
    other.put(`${path}/sharpen`, { sharpened: true }),
    other.post(`${path}/comments`, { text: 'Late' }),
    other.post(`${group.path}/suggestions`, { name: 'Swim', points: 1 }),
  ]);
  expect(refused.map(({ body }) => body.code)).toEqual(refused.map(() => 'challenge_finished'));

  await ok(other.post('/reports', { targetType: 'checkin', targetId: post.id }));
  await ok(other.delete(`/comments/${comment.id}`));
  expect(await ok(winner.patch(path, { photoKey: null, note: null }))).toMatchObject({
    photo: null,
    note: null,
    points: 10,
  });
  await ok(winner.delete(path));
  await ok(group.leave(winner));
  await ok(group.leave(admin));
  expect(await group.scores(other)).toEqual(frozen);

  await ok(winner.delete('/me', { password: winner.password }));
  expect(await group.scores(other)).toEqual([[expect.not.stringMatching(winner.id), 10, 1], ...frozen.slice(1)]);
  await ok(other.delete(group.path));
});

test("each man's row in the list of groups agrees with the ranking, through ties, leavers and deleted accounts", async () => {
  const all = await men(9);
  const group = await createGroup(all[0], all.slice(1), { endDate: '2026-06-12' });
  const staying = new Set(all);
  async function expectAgreement(today) {
    const { items } = await ok(all[0].get(`${group.path}/ranking`));
    const present = items.filter(({ lastCheckInDate }) => lastCheckInDate === today).map(({ userId }) => userId);
    for (const man of staying) {
      const [row] = (await ok(man.get('/groups'))).items;
      expect(row.standing).toEqual(items.find(({ userId }) => userId === man.id));
      expect(row.leader).toEqual(items[0].points ? items[0] : null);
      expect([row.memberCount, row.today.count]).toEqual([staying.size, present.length]);
      expect(row.today.people.map(({ id }) => id)).toEqual(present.slice(0, 4));
    }
  }

  await expectAgreement('2026-06-10');
  const choices = [[group.run], [group.read], [group.run, group.read], null];
  for (const day of [10, 11, 12]) {
    server.clock.set(`2026-06-${day}T09:00:00Z`);
    for (const [at, habitIds] of fc.sample(fc.constantFrom(...choices), { seed: day, numRuns: 9 }).entries())
      if (habitIds) await ok(group.checkIn(all[at], { habitIds }));
    await expectAgreement(`2026-06-${day}`);
  }
  server.clock.set('2026-06-13T09:00:00Z');
  for (const [at, man] of all.slice(1).entries()) {
    await ok(at % 2 ? group.leave(man) : man.delete('/me', { password: man.password }));
    await server.ctx.jobs.settled();
    staying.delete(man);
    await expectAgreement('2026-06-13');
  }
});
