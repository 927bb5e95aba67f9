import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../src/days';
import {
  MILESTONES,
  milestoneGained,
  milestonesEarned,
  nextMilestone,
  recentDaysRead,
  streakOf,
  withDays,
} from '../src/reading/streak';

const day = (offset) => addDays('2026-02-20', offset);
const span = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => day(first + index));

/** The rule as the product states it, for reads that arrive in order. */
function countInOrder(offsets) {
  let current = 0;
  let best = 0;
  let last = -Infinity;
  for (const offset of [...offsets].sort((a, b) => a - b)) {
    if (offset !== last) current = offset === last + 1 ? current + 1 : 1;
    best = Math.max(best, current);
    last = offset;
  }
  return { current, best, last };
}

const batches = fc.array(fc.array(fc.nat(45), { minLength: 1, maxLength: 5 }), { minLength: 1, size: 'large' });

test('reads give the same streak in any order, in any batches, with any repeats', () => {
  fc.assert(
    fc.property(batches, fc.integer({ min: -1, max: 4 }), (arrivals, daysSince) => {
      const runs = arrivals.reduce((known, batch) => withDays(known, batch.map(day)), []);
      const { current, best, last } = countInOrder(arrivals.flat());
      expect(streakOf(runs, day(last + daysSince))).toEqual({
        current: daysSince > 1 ? 0 : current,
        best,
        lastReadDate: day(last),
      });
    }),
    { seed: 27, numRuns: 100 },
  );
});

test('in any order of arrival, the best milestone is congratulated and a repeat never is', () => {
  fc.assert(
    fc.property(batches, (arrivals) => {
      let runs = [];
      let highest = 0;
      for (const batch of arrivals) {
        const after = withDays(runs, batch.map(day));
        highest = Math.max(highest, milestoneGained(runs, after)?.milestone ?? 0);
        expect(milestoneGained(after, withDays(after, batch.map(day)))).toBeUndefined();
        runs = after;
      }
      const { best } = countInOrder(arrivals.flat());
      expect(highest).toBe(Math.max(0, ...MILESTONES.filter((milestone) => milestone <= best)));
    }),
    { seed: 17, numRuns: 40 },
  );
});

test('a long run meets each milestone once, and a new run meets them again', () => {
  let runs = [];
  const met = [...span(0, 399), ...span(402, 405)].flatMap((date) => {
    const before = runs;
    runs = withDays(runs, [date]);
    return milestoneGained(before, runs)?.milestone ?? [];
  });
  expect(met).toEqual([3, 7, 14, 30, 50, 100, 365, 3]);
});

test('days that pass several milestones at once gain only the highest', () => {
  const before = withDays([], span(0, 1));
  expect(milestoneGained(before, withDays(before, span(2, 15)))).toEqual({ milestone: 14, date: day(13) });
});

test('joining two runs gains nothing that one of them had reached', () => {
  const before = withDays([], [...span(0, 1), ...span(3, 5)]);
  expect(milestoneGained(before, withDays(before, [day(2)]))).toBeUndefined();
});

test('an earned milestone keeps the day when it was first reached', () => {
  expect(milestonesEarned(withDays([], [...span(0, 3), ...span(10, 17)]))).toEqual([
    { milestone: 3, date: day(2) },
    { milestone: 7, date: day(16) },
  ]);
});

test('a man who has never read has no streak, and three days to go', () => {
  expect(streakOf([], day(0))).toEqual({ current: 0, best: 0, lastReadDate: null });
  expect([0, 3, 364, 365].map(nextMilestone)).toEqual([3, 7, 365, undefined]);
});

test('the last 30 mornings survive a slip, and an unread today takes nothing from them', () => {
  const runs = [
    { first: '2026-05-01', last: '2026-06-09' },
    { first: '2026-06-13', last: '2026-06-20' },
  ];
  expect(['2026-06-20', '2026-06-21', '2026-06-22', '2026-08-01'].map((today) => recentDaysRead(runs, today))).toEqual([
    27, 27, 26, 0,
  ]);
});
