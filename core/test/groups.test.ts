import { expect, test } from 'vitest';
import { boardDays, boardOf, hasGoneQuiet } from '../src/groups/board';
import { findCode } from '../src/groups/codes';

test.each([
  'K7M 2QX.',
  ' k7m-2qx ',
  '“K7M2QX”',
  'K7M\u200b2QX',
  'Ｋ７Ｍ２ＱＸ',
  'K 7 M 2 Q X',
  'https://men.example/join/k7m2qx?utm_source=chat',
  'Prayer group starts Monday, use K7M 2QX. See you there',
  'PRAYER group, code: k7m2qx',
  'Join my group “MEN 247” on Christian Men’s Social. The invite code is K7M2QX.',
  'Join my group “x/join/ABCDEF” on Christian Men’s Social. The invite code is K7M2QX.\nhttps://men.example/join/K7M2QX',
])('the code is found in %j', (pasted) => {
  expect(findCode(pasted)).toBe('K7M2QX');
});

test('a code of letters alone is found, and an ordinary word is not taken for one', () => {
  expect(findCode('Prayer starts soon. The code is bcdfgh!')).toBe('BCDFGH');
  expect(['Prayer starts soon', 'K7M2Q', 'K7M2QXX', ''].map(findCode)).toEqual([null, null, null, null]);
});

const june = { startDate: '2026-06-01', endDate: '2026-06-28', habits: [{ active: true }] };

test.each([
  ['last in on Friday', '2026-06-05', '2026-05-20', '2026-06-08', '2026-06-09'],
  ['never in', null, '2026-05-20', '2026-06-03', '2026-06-04'],
  ['a latecomer', null, '2026-06-10', '2026-06-13', '2026-06-14'],
  ['back after leaving', '2026-06-02', '2026-06-10', '2026-06-13', '2026-06-14'],
])('%s goes quiet after three whole days, until the end', (_, lastCheckInDate, joinedOn, eve, day) => {
  const quietOn = (today) => hasGoneQuiet(june, { lastCheckInDate, joinedOn }, today);
  expect([eve, day, '2026-06-28', '2026-06-29'].map(quietOn)).toEqual([false, true, true, false]);
});

test('the board lets a latecomer lead, counts a day with no points, and stops at the end of the challenge', () => {
  const man = (userId, points) => ({ userId, points, days: 9, joinedAt: '2026-06-01T00:00:00Z' });
  const board = boardOf(
    june,
    [man('veteran', 300), man('weary', 100), man('late', 10)],
    [
      { userId: 'late', date: '2026-06-03', points: 10 },
      { userId: 'weary', date: '2026-06-03', points: 0 },
      { userId: 'veteran', date: '2026-05-31', points: 50 },
      { userId: 'gone', date: '2026-06-02', points: 99 },
    ],
  );
  expect(board.map(({ userId, points, days }) => [userId, points, days])).toEqual([
    ['late', 10, 1],
    ['weary', 0, 1],
    ['veteran', 0, 0],
  ]);
  expect(boardDays(june, '2026-07-20')).toMatchObject({ from: '2026-06-22', to: '2026-06-28' });
});
