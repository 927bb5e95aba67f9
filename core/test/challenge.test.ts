import { expect, test } from 'vitest';
import { challengePhase, checkInObstacle } from '../src/groups/challenge';
import { doneHabits } from '../src/checkins/schemas';
import { challengeDay } from '../src/groups/schedule';
import { rankingWithCheckIn, rankMembers } from '../src/groups/ranking';

const june = { startDate: '2026-06-01', endDate: '2026-06-30', habits: [{ active: true }] };

test('both dates of a challenge are inclusive', () => {
  const days = ['2026-05-31', '2026-06-01', '2026-06-30', '2026-07-01'];
  expect(days.map((day) => challengePhase(june, day))).toEqual(['upcoming', 'running', 'running', 'finished']);
  expect(days.map((day) => challengeDay(june, day))).toEqual([
    null,
    { day: 1, length: 30 },
    { day: 30, length: 30 },
    null,
  ]);
  expect(challengeDay({ ...june, endDate: null }, '2026-07-01')).toEqual({ day: 31, length: null });
});

test.each([
  ['2026-06-10', '2026-06-17', true],
  ['2026-06-10', '2026-06-18', false],
  ['2026-06-28', '2026-07-02', true],
  ['2026-06-28', '2026-07-03', false],
  ['2026-07-01', '2026-07-01', false],
  ['2026-06-05', '2026-06-06', true],
  ['2026-06-04', '2026-06-06', false],
])('a check-in made on %s and arriving on %s is accepted: %s', (date, today, accepted) => {
  expect(checkInObstacle(june, date, { today, joinedOn: '2026-06-05' }) === null).toBe(accepted);
});

test('a preview of the ranking adds a day for a new check-in, and only the difference for an edit', () => {
  const member = { displayName: '', photoKey: null, joinedAt: '2026-06-01T00:00:00.000Z', lastCheckInDate: null };
  const standings = rankMembers([
    { ...member, userId: 'dan', points: 90, days: 6 },
    { ...member, userId: 'me', points: 75, days: 6 },
  ]);
  const checkIn = { userId: 'me', date: '2026-06-10' };
  expect(rankingWithCheckIn(standings, { ...checkIn, points: 15 })[0]).toMatchObject({
    userId: 'me',
    points: 90,
    days: 7,
    rank: 1,
  });
  expect(rankingWithCheckIn(standings, { ...checkIn, points: 15, replacedPoints: 10 })[1]).toMatchObject({
    points: 80,
    days: 6,
    rank: 2,
  });
});

test('a habit already on a check-in keeps its recorded name and points', () => {
  const [run, read] = [
    { id: 'run', name: 'Sprint', points: 50 },
    { id: 'read', name: 'Read', points: 5 },
  ];
  const recorded = { id: 'run', name: 'Run', points: 10 };
  expect(doneHabits(['read', 'run'], [run, read], [recorded])).toEqual([recorded, read]);
});
