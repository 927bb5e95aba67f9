import { afterAll, beforeEach, expect, test } from 'vitest';
import { createGroup } from './support/groups';
import { ok, startServer } from './support/server';

// 1 June 2026 is a Monday.
const server = await startServer({ now: '2026-06-01T09:00:00Z' });
afterAll(() => server.close());
const onJune = (day: number, hour = 9) => server.clock.set(Date.UTC(2026, 5, day, hour));
beforeEach(() => onJune(1));

const [dan, sam, kenji] = await Promise.all(
  ['UTC', 'UTC', 'Asia/Tokyo'].map((timezone) => server.signUp({ timezone })),
);
const TRAIN = { name: 'Train', points: 10, perWeek: 3 };
const READ = { name: 'Read', points: 5, weekdays: [1, 2, 3, 4, 5, 6] };

async function pointsOn(days: number[], group, man = dan, habitIds = [group.run]) {
  const points = [];
  for (const day of days) {
    onJune(day);
    points.push((await ok(group.checkIn(man, { habitIds }))).points);
  }
  return points;
}

test('three times a week: Monday to Friday gives 30, the next Monday scores again, and no tick is scored twice', async () => {
  const group = await createGroup(dan, [], { habits: [TRAIN, READ] });
  expect(await pointsOn([1, 2, 3, 4, 5], group)).toEqual([10, 10, 10, 0, 0]);
  expect(await group.scores()).toEqual([[dan.id, 30, 5]]);

  await ok(group.checkIn(dan, { date: '2026-06-03', habitIds: [group.read] }));
  expect(await pointsOn([5], group, dan, [group.run, group.read])).toEqual([5]);
  expect(await pointsOn([6, 7, 8], group)).toEqual([10, 0, 10]);

  onJune(15);
  const { recentCheckIns } = await ok(dan.get(group.path));
  expect(recentCheckIns).toMatchObject([{ date: '2026-06-08', habits: [{ id: group.run, points: 10 }] }]);
});

test('a week of queued check-ins that arrive at once scores only the weekly number', async () => {
  const group = await createGroup(dan, [], { habits: [TRAIN] });
  onJune(7);
  await Promise.all([1, 2, 3, 4, 5, 6, 7].map((day) => ok(group.checkIn(dan, { date: `2026-06-0${day}` }))));
  expect(await group.scores()).toEqual([[dan.id, 30, 7]]);
});

test('a change of schedule applies from the first day that has begun for nobody, or before any check-in to all', async () => {
  const group = await createGroup(dan, [sam, kenji]);
  const edit = (body) => ok(dan.patch(`${group.path}/habits/${group.run}`, body));
  expect(await edit({ weekdays: [6] })).toMatchObject({ weekdays: [6], perWeek: null });
  expect(await pointsOn([1], group)).toEqual([0]);

  // It is already the 3rd in Tokyo.
  onJune(2, 20);
  await edit({ perWeek: 1 });
  expect(await edit({ perWeek: null })).toMatchObject({
    weekdays: null,
    perWeek: null,
    earlier: [{ until: '2026-06-03', weekdays: [6] }],
  });
  expect(await pointsOn([3, 4, 5], group)).toEqual([0, 10, 10]);
  expect((await ok(group.checkIn(sam, { date: '2026-06-02' }))).points).toBe(0);
});

test('a schedule passes through a suggestion and shows on the invitation; one that makes no sense is refused', async () => {
  const group = await createGroup(dan, [sam], { habits: [{ ...READ, reading: 'Mark' }] });
  const suggestion = await ok(sam.post(`${group.path}/suggestions`, TRAIN));
  expect(suggestion).toMatchObject(TRAIN);
  await ok(dan.patch(`${group.path}/suggestions/${suggestion.id}`, { state: 'accepted' }));
  expect((await ok(server.stranger.get(`/invites/${group.inviteCode}`))).habits).toEqual([
    { ...READ, reading: 'Mark' },
    TRAIN,
  ]);
  expect((await ok(sam.get('/me/export'))).habitSuggestions).toMatchObject([TRAIN]);

  const bad = [
    { weekdays: [] },
    { weekdays: [7] },
    { perWeek: 7 },
    { perWeek: 2, weekdays: [1] },
    { reading: 'Hello' },
  ];
  for (const schedule of bad)
    for (const path of ['habits', 'suggestions'])
      expect((await dan.post(`${group.path}/${path}`, { name: 'Fast', points: 1, ...schedule })).status).toBe(400);
  expect((await dan.patch(`${group.path}/habits/${group.run}`, { perWeek: 2 })).body.message).toMatch(/reading needs/);
  expect((await dan.post(`${group.path}/habits`, { name: 'B', points: 1, reading: 'Luke' })).body.message).toMatch(
    /one/,
  );
});

test('rest days break no run, and the recap honours nine in ten of the due days', async () => {
  const habits = [READ, TRAIN, { name: 'Meet', points: 20, weekdays: [6] }];
  const group = await createGroup(dan, [sam], { habits, endDate: '2026-06-11' });
  const [read, train] = [group.run, group.read];
  await pointsOn([1, 2, 3, 4, 5, 6, 8, 9, 11], group);
  await pointsOn([1, 2, 3, 4, 5, 6, 7, 8, 9], group, sam, [read, train]);
  // Neither makes the Sunday before it due.
  await ok(dan.post(`${group.path}/habits`, { name: 'Pray', points: 1 }));
  await ok(dan.patch(`${group.path}/habits/${read}`, { weekdays: null }));

  onJune(12);
  expect(await ok(dan.get(`${group.path}/recap`))).toMatchObject({
    dueDays: 10,
    honoured: [dan.id],
    own: { longestRun: 8 },
    totals: { habits: [17, 5, 0, 0].map((count) => ({ count })) },
  });
  const counts = async () => (await ok(dan.get(`${group.path}/members/${sam.id}/habits`))).items;
  expect((await counts()).map(({ name, count, asked }) => `${name} ${count}/${asked}`)).toEqual([
    'Read 8/10',
    'Train 5/6',
    'Meet 0/1',
    'Pray 0/2',
  ]);
});

test('a group with no due days is honoured by its weekly numbers, and a block hides a man’s counts', async () => {
  const joel = await server.signUp();
  const group = await createGroup(dan, [sam, joel], { habits: [TRAIN], endDate: '2026-06-07' });
  await pointsOn([1, 2, 3], group, sam);
  await pointsOn([4, 5], group, joel);
  onJune(8);
  expect(await ok(dan.get(`${group.path}/recap`))).toMatchObject({ dueDays: 0, honoured: [sam.id] });
  await ok(sam.put(`/blocks/${joel.id}`));
  expect((await ok(joel.get(`${group.path}/members/${sam.id}/habits`))).items).toEqual([]);
});

test('a man is not asked for the days before he joined', async () => {
  const group = await createGroup(dan, [], { habits: [READ, TRAIN] });
  onJune(10);
  await ok(group.join(sam));
  await pointsOn([10, 11], group, sam);
  expect((await ok(dan.get(`${group.path}/members/${sam.id}/habits`))).items).toMatchObject([
    { name: 'Read', count: 2, asked: 2 },
    { name: 'Train', count: 0, asked: 3 },
  ]);
});
