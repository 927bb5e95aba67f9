import { addDays, daysBetween, weekdayOf, type Day } from './days';
import type { Change, HabitRecord } from './habits';

export type HabitHistory = Pick<HabitRecord, 'weekdays' | 'archived'>;

export interface HabitStreak {
  current: number;
  best: number;
}

const changeOn = <Value>(changes: Change<Value>[], day: Day): Change<Value> | undefined =>
  changes[changes.filter((change) => change.from <= day).length - 1];

const isArchivedOn = (habit: HabitHistory, day: Day): boolean => changeOn(habit.archived, day)?.value ?? false;

/** The first weekdays also cover the days before the habit was added, which he may fill in. */
const isScheduledOn = ({ weekdays }: HabitHistory, day: Day): boolean =>
  (changeOn(weekdays, day) ?? weekdays[0])?.value.includes(weekdayOf(day)) ?? false;

/** Whether a tick on `day` adds to the streak. One made on the day of archiving still does. */
export function isDueOn(habit: HabitHistory, day: Day): boolean {
  return isScheduledOn(habit, day) && !(isArchivedOn(habit, day) && isArchivedOn(habit, addDays(day, -1)));
}

/** Whether a day that would break the streak if left undone lies strictly between the two. */
function hasDueDayBetween(habit: HabitHistory, after: Day, before: Day): boolean {
  // Most ticks follow one another, and counting days is far cheaper than writing the next one out.
  if (daysBetween(after, before) <= 1) return false;
  let day = addDays(after, 1);
  while (day < before) {
    if (isArchivedOn(habit, day)) day = habit.archived.find((change) => change.from > day)?.from ?? before;
    else if (isScheduledOn(habit, day)) return true;
    else day = addDays(day, 1);
  }
  return false;
}

/** Consecutive due days marked done. Other days are skipped, and so is today while it is undone. */
export function habitStreak(habit: HabitHistory, doneDays: Iterable<Day>, today: Day): HabitStreak {
  let run = 0;
  let best = 0;
  let last: Day | undefined;
  for (const day of [...doneDays].sort()) {
    if (day > today || !isDueOn(habit, day)) continue;
    run = last && hasDueDayBetween(habit, last, day) ? 1 : run + 1;
    best = Math.max(best, run);
    last = day;
  }
  return { current: last && hasDueDayBetween(habit, last, today) ? 0 : run, best };
}
