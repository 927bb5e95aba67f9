import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NO_DAYS, withTicks } from '../src/habits/ticked-days';
import { addDays, weekdayOf } from '../src/days';
import { EVERY_WEEKDAY, habitFormSchema } from '../src/habits/schemas';
import { habitStreak, isDueOn } from '../src/habits/streak';
import { changesOfEdit, habitAfter, habitKind, habitState } from '../src/records/habit';

const MON_WED_FRI = [1, 3, 5];
// 1 June 2026 is a Monday.
const june = (day) => addDays('2026-05-31', day);
const edit = (day, fields, time = '08:00') => changesOfEdit(fields, `${june(day)}T${time}:00.000Z`, june(day));
const habit = (weekdays, ...edits) =>
  [{ ...edit(1, { name: 'Run', weekdays }, '06:00'), id: 'h', createdAt: '2026-06-01T06:00:00.000Z' }, ...edits].reduce(
    habitAfter,
    undefined,
  );
const streak = (record, days, today) =>
  habitStreak(
    record,
    withTicks(
      NO_DAYS,
      days.map((day) => ({ date: june(day), done: true })),
    ),
    june(today),
  );

describe('the streak of a personal habit', () => {
  test('acceptance 11: a daily habit done on the last 3 days shows 3', () => {
    expect(streak(habit(EVERY_WEEKDAY), [8, 9, 10], 10)).toEqual({ current: 3, best: 3 });
  });

  test('an undone today keeps it, and an undone yesterday ends it', () => {
    expect(streak(habit(EVERY_WEEKDAY), [7, 8, 9], 10)).toEqual({ current: 3, best: 3 });
    expect(streak(habit(EVERY_WEEKDAY), [7, 8, 9], 11)).toEqual({ current: 0, best: 3 });
  });

  test('days that are not due neither break it nor add to it', () => {
    expect(streak(habit(MON_WED_FRI), [1, 2, 3, 5, 6], 8)).toEqual({ current: 3, best: 3 });
  });

  test('days filled in from before the habit was added count', () => {
    expect(streak(habit(EVERY_WEEKDAY), [-1, 0, 1], 1).current).toBe(3);
  });

  test('new weekdays apply from the day of the change', () => {
    const nowDaily = habit(MON_WED_FRI, edit(15, { weekdays: EVERY_WEEKDAY }));
    expect(streak(nowDaily, [1, 3, 5, 8, 10, 12, 15], 15)).toEqual({ current: 7, best: 7 });
    expect(streak(nowDaily, [1, 3, 5, 8, 10, 12, 15], 17).current).toBe(0);
  });

  test('weekdays corrected on the day of creation apply to all days, in any order of arrival', () => {
    const edits = [edit(1, { weekdays: [2, 4] }, '07:00'), edit(1, { weekdays: MON_WED_FRI })];
    for (const corrected of [habit(EVERY_WEEKDAY, ...edits), habit(EVERY_WEEKDAY, ...edits.toReversed())]) {
      expect(streak(corrected, [-6, -4, -2, 1], 1)).toEqual({ current: 4, best: 4 });
      expect(streak(corrected, [-6, -5, -4, -2, 1], 1).current).toBe(4);
      expect(streak(corrected, [-6, -2, 1], 1).current).toBe(2);
      expect([-3, -2].map((day) => isDueOn(corrected, june(day)))).toEqual([false, true]);
    }
    expect(streak(habit(EVERY_WEEKDAY, edit(2, { weekdays: MON_WED_FRI })), [-6, -4, -2, 1], 2).current).toBe(1);
  });

  test('a weekday added on the day of creation leaves the days that he filled in', () => {
    const withSaturday = habit(MON_WED_FRI, edit(1, { weekdays: [1, 3, 5, 6] }));
    expect(streak(withSaturday, [-9, -6, -4, -2, 1], 1).current).toBe(5);
  });

  test('dropping today’s weekday keeps today’s tick', () => {
    const noWednesday = habit(EVERY_WEEKDAY, edit(3, { weekdays: [0, 1, 2, 4, 5, 6] }));
    expect(streak(noWednesday, [1, 2, 3], 3).current).toBe(3);
    expect(streak(noWednesday, [1, 2, 4], 4).current).toBe(3);
  });

  test("archiving freezes it with that day's tick, and restoring carries it on", () => {
    const archived = habit(EVERY_WEEKDAY, edit(3, { archived: true }));
    expect(streak(archived, [1, 2], 300).current).toBe(2);
    expect(streak(archived, [1, 2, 3, 9], 300).current).toBe(3);
    const restored = habitAfter(archived, edit(20, { archived: false }));
    expect(streak(restored, [1, 2, 3, 20], 21).current).toBe(4);
    expect(streak(restored, [1, 2, 3], 21)).toEqual({ current: 0, best: 3 });
  });

  test('archiving does not mend a streak that had already ended', () => {
    expect(streak(habit(EVERY_WEEKDAY, edit(5, { archived: true })), [1, 2], 9)).toEqual({ current: 0, best: 2 });
  });

  const someDay = fc.integer({ min: 1, max: 40 });
  const someWeekdays = fc.subarray(EVERY_WEEKDAY, { minLength: 1 });
  const someEdits = fc.uniqueArray(
    fc.tuple(
      someDay,
      fc.record({ name: fc.string(), weekdays: someWeekdays, archived: fc.boolean() }, { requiredKeys: [] }),
    ),
    { selector: ([day]) => day, maxLength: 8 },
  );

  test('it agrees with walking through the calendar day by day', () => {
    const property = fc.property(
      someWeekdays,
      someEdits,
      fc.uniqueArray(someDay, { size: 'max', maxLength: 40 }),
      (first, edits, done) => {
        const expected = { current: 0, best: 0 };
        let state = { weekdays: first, archived: false };
        for (let day = 1; day <= 40; day++) {
          const { archived: wasArchived, weekdays: before } = state;
          state = { ...state, ...new Map(edits).get(day) };
          const [wasDue, isDue] = [before, state.weekdays].map((days) => days.includes(weekdayOf(june(day))));
          if (!(wasDue || isDue) || (state.archived && wasArchived)) continue;
          if (done.includes(day)) expected.best = Math.max(expected.best, ++expected.current);
          else if (day < 40 && isDue && !state.archived) expected.current = 0;
        }
        expect(streak(habit(first, ...edits.map(([day, fields]) => edit(day, fields))), done, 40)).toEqual(expected);
      },
    );
    fc.assert(property, { seed: 11, numRuns: 300 });
  });

  test('no change of weekdays lowers the streak that he was shown', () => {
    const changes = fc.array(fc.tuple(fc.nat(3), someWeekdays), { maxLength: 9 });
    const property = fc.property(
      someWeekdays,
      changes,
      fc.array(fc.integer({ min: -9, max: 28 })),
      (first, changes, missed) => {
        let [record, today] = [habit(first), 1];
        for (const [nth, [daysLater, weekdays]] of changes.entries()) {
          today += daysLater;
          const done = Array.from({ length: today + 10 }, (_, at) => at - 9).filter((day) => !missed.includes(day));
          const shown = streak(record, done, today);
          record = habitAfter(record, edit(today, { weekdays }, `08:0${nth}`));
          expect(streak(record, done, today).current).toBeGreaterThanOrEqual(shown.current);
          expect(streak(record, done, today).best).toBeGreaterThanOrEqual(shown.best);
        }
      },
    );
    fc.assert(property, { seed: 13, numRuns: 300 });
  });

  test('edits give the same habit in any order, replayed, or made on separate copies', () => {
    const property = fc.property(someEdits, (edits) => {
      const writes = edits.map(([day, fields]) => edit(day, fields));
      const expected = habit(MON_WED_FRI, ...writes);
      expect(habit(MON_WED_FRI, ...[...writes].reverse(), ...writes)).toEqual(expected);
      expect(writes.map((write) => habit(MON_WED_FRI, write)).reduce(habitKind.merge, habit(MON_WED_FRI))).toEqual(
        expected,
      );
    });
    fc.assert(property, { seed: 12 });
  });
});

test('a stale archiving does not undo a newer name', () => {
  const record = habit(MON_WED_FRI, edit(9, { name: 'Swim' }), edit(4, { name: 'Walk', archived: true }));
  expect(habitState(record)).toMatchObject({ name: 'Swim', archived: true, updatedAt: '2026-06-09T08:00:00.000Z' });
});

test('the form cleans its input and says what is wrong', () => {
  const problem = (form) => habitFormSchema.safeParse(form).error?.issues[0].message;
  expect(habitFormSchema.parse({ name: ' Run ', weekdays: [5, 1, 5] })).toEqual({ name: 'Run', weekdays: [1, 5] });
  expect(problem({ name: '💪'.repeat(40), weekdays: [0] })).toBeUndefined();
  expect(problem({ name: 'x'.repeat(41), weekdays: [0] })).toBe('The name is 1 character too long (40 at most).');
  expect(problem({ name: 'Run', weekdays: [] })).toBe('Choose at least one day.');
  expect(problem({ name: 'Run', weekdays: [7] })).toMatch(/0 \(Sunday\) to 6/);
});
