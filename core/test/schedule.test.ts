import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../src/days';
import { hasGoneQuiet } from '../src/groups/board';
import { challengeDay, countDueDays, isDueDay, timesAsked } from '../src/groups/schedule';
import { offeredHabits, weekCounts } from '../src/groups/scoring';
import { remindersOn } from '../src/reminders/plan';

const habit = (id, schedule) => ({ id, name: id, points: 10, active: true, ...schedule });
const read = habit('read', { weekdays: [1, 2, 3, 4, 5, 6] });
const train = habit('train', { perWeek: 3 });
const meet = habit('meet', { weekdays: [6] });
// From a Wednesday to a Saturday.
const lent = { startDate: '2027-02-10', endDate: '2027-03-27', habits: [read, train, meet] };
const feb = (day) => addDays('2027-01-31', day);
const trained = (day, points = 10) => ({ date: feb(day), habits: [{ id: 'train', name: 'train', points }] });

test('Lent without its Sundays has forty days, and a group that meets weekly counts calendar days', () => {
  expect([10, 13, 14, 22].map((day) => challengeDay(lent, feb(day)).day)).toEqual([1, 4, 4, 11]);
  expect(challengeDay(lent, lent.endDate)).toEqual({ day: 40, length: 40 });
  expect(challengeDay({ ...lent, habits: [train, meet] }, feb(22))).toEqual({ day: 13, length: 46 });
  expect(lent.habits.map((each) => timesAsked(lent, each, '2027-12-31'))).toEqual([40, 21, 7]);
});

test('counting due days agrees with asking day by day, through any changes of schedule', () => {
  const schedule = fc.record({
    active: fc.boolean(),
    weekdays: fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })),
    perWeek: fc.option(fc.constant(2), { freq: 2 }),
  });
  const day = fc.integer({ min: 0, max: 70 });
  const habits = fc
    .tuple(schedule, fc.uniqueArray(fc.tuple(day, schedule), { selector: ([until]) => until }))
    .map(([now, earlier]) => ({
      ...now,
      earlier: earlier.sort(([a], [b]) => a - b).map(([until, was]) => ({ ...was, until: feb(until) })),
    }));
  fc.assert(
    fc.property(fc.array(habits, { maxLength: 3 }), day, day, (habits, from, length) => {
      const group = { ...lent, habits };
      const due = Array.from({ length }, (_, at) => feb(from + at)).filter((date) => isDueDay(group, date));
      expect(countDueDays(group, feb(from), feb(from + length - 1))).toBe(due.length);
    }),
    { seed: 22 },
  );
});

test('a week in which the number changed is asked for once', () => {
  const changed = { ...train, earlier: [{ active: true, perWeek: 2, until: feb(17) }] };
  expect(timesAsked(lent, changed, feb(28))).toBe(2 + 2 + 3);
});

test('the sheet offers what is due, with waiting check-ins laid over stored ones', () => {
  const group = { ...lent, recentCheckIns: [trained(13), trained(15), trained(16)] };
  const offered = (day, waiting = []) => offeredHabits(group, feb(day), waiting).map(({ id }) => id);
  expect([offered(17), offered(20), offered(21)]).toEqual([['read', 'train'], ['read', 'train', 'meet'], ['train']]);
  expect(weekCounts(group, feb(17))).toEqual([{ habitId: 'train', done: 2, perWeek: 3 }]);

  const waiting = [trained(17)];
  expect([17, 18, 21, 22].map((day) => offered(day, waiting).includes('train'))).toEqual([true, false, false, true]);
  expect(offered(18, [...waiting, { date: feb(16), habits: [] }])).toContain('train');
  expect(offeredHabits(group, feb(21), [...waiting, trained(21, 0)])).toEqual(trained(21, 0).habits);
});

test.each([
  ['three due days, past a Sunday', lent.habits, 18],
  ['seven days, where few are due', [train, meet], 21],
])('a man last in on Saturday goes quiet after %s', (_, habits, first) => {
  const man = { lastCheckInDate: feb(13), joinedOn: feb(1) };
  const quietOn = (day, more = {}) => hasGoneQuiet({ ...lent, habits }, { ...man, ...more }, feb(day));
  expect([quietOn(first - 1), quietOn(first), quietOn(first, { left: true })]).toEqual([false, true, false]);
});

test('the evening reminder rests with the group, unless few days are due and he is short of a weekly habit', () => {
  const reminded = (habits, recentCheckIns = []) => {
    const groups = [{ ...lent, id: 'g', name: 'Lent', checkedInOn: [], habits, recentCheckIns }];
    const facts = { settings: { groupReminderOn: true }, hasRead: () => true, groups };
    return [19, 20, 21, 22].filter((day) => remindersOn(facts, feb(day)).length > 0);
  };
  expect(reminded(lent.habits)).toEqual([19, 20, 22]);
  expect(reminded([train, meet])).toEqual([19, 20, 21, 22]);
  expect(reminded([train, meet], [trained(15), trained(16), trained(17)])).toEqual([20, 22]);
});
