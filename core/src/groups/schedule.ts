// The one rule of which days a group's habits ask for. Scores, runs, reminders and readings all follow it.
import { z } from 'zod';
import { addDays, daysBetween, weekdayOf, type Day } from '../days';
import { EVERY_WEEKDAY } from '../habits/schemas';
import { challengePhase, isWithinChallenge, type Challenge } from './challenge';

/** With neither `weekdays` (0 is Sunday) nor `perWeek`, a habit is due every day. */
const scheduleSchema = z.object({
  active: z.boolean(),
  weekdays: z.array(z.int()).nullish(),
  perWeek: z.int().nullish(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduledHabitSchema = scheduleSchema.extend({
  /** Earlier schedules, oldest first. Each held up to and including its `until`. */
  earlier: z.array(scheduleSchema.extend({ until: z.string() })).optional(),
});
export type ScheduledHabit = z.infer<typeof scheduledHabitSchema>;

/** A challenge with its habits, retired ones too. */
export interface ScheduledChallenge extends Challenge {
  habits: readonly ScheduledHabit[];
}

/** With this many due days a week or more, a challenge is counted in due days. */
const MOST_DAYS = 5;

export const scheduleOn = (habit: ScheduledHabit, day: Day): Schedule =>
  habit.earlier?.find(({ until }) => day <= until) ?? habit;

/** The Monday of the week that holds `day`. */
export const weekStart = (day: Day): Day => addDays(day, -((weekdayOf(day) + 6) % 7));

/** The weekdays on which a daily or weekday habit is due, by the schedules that hold on `day`. */
function dueWeekdays(habits: readonly ScheduledHabit[], day: Day): Set<number> {
  const fixed = habits.map((habit) => scheduleOn(habit, day)).filter(({ active, perWeek }) => active && !perWeek);
  return new Set(fixed.flatMap(({ weekdays }) => weekdays ?? EVERY_WEEKDAY));
}

/** Any other day of the challenge is a rest day: he can check in on it, but cannot miss it. */
export const isDueDay = (group: ScheduledChallenge, day: Day): boolean =>
  isWithinChallenge(group, day) && dueWeekdays(group.habits, day).has(weekdayOf(day));

export const isDueMostDays = ({ habits }: ScheduledChallenge, day: Day): boolean =>
  dueWeekdays(habits, day).size >= MOST_DAYS;

/** The part of `from` to `to` that is within the challenge, cut wherever a schedule changed. */
function periodsOf(group: ScheduledChallenge, from: Day, to: Day): { first: Day; last: Day }[] {
  const start = from > group.startDate ? from : group.startDate;
  const end = group.endDate !== null && group.endDate < to ? group.endDate : to;
  if (end < start) return [];
  const changes = new Set(group.habits.flatMap(({ earlier = [] }) => earlier.map(({ until }) => until)));
  const lastDays = [...[...changes].filter((until) => until >= start && until < end).sort(), end];
  return lastDays.map((last, at) => {
    const before = lastDays[at - 1];
    return { first: before ? addDays(before, 1) : start, last };
  });
}

/** Both dates are inclusive. It counts whole weeks at once, so a long challenge costs no more than a short one. */
export function countDueDays(group: ScheduledChallenge, from: Day, to: Day): number {
  let count = 0;
  for (const { first, last } of periodsOf(group, from, to))
    for (const weekday of dueWeekdays(group.habits, first)) {
      const daysToFirst = (weekday - weekdayOf(first) + 7) % 7;
      count += Math.floor((daysBetween(first, last) - daysToFirst) / 7) + 1;
    }
  return count;
}

/** How many ticks a habit has asked for up to and including `to`. A part week asks for a whole week's number. */
export function timesAsked({ startDate, endDate }: Challenge, habit: ScheduledHabit, to: Day): number {
  const alone = { startDate, endDate, habits: [habit] };
  let count = countDueDays(alone, startDate, to);
  let countedWeek: Day | undefined;
  for (const { first, last } of periodsOf(alone, startDate, to)) {
    const { active, perWeek } = scheduleOn(habit, first);
    if (!active || !perWeek) continue;
    const weeks = daysBetween(weekStart(first), weekStart(last)) / 7 + (weekStart(first) === countedWeek ? 0 : 1);
    count += weeks * perWeek;
    countedWeek = weekStart(last);
  }
  return count;
}

/**
 * "Day 11 of 40", where a rest day keeps the number of the day before it. `length` is null for an open-ended
 * challenge, and the whole is null unless the challenge is running.
 */
export function challengeDay(group: ScheduledChallenge, today: Day): { day: number; length: number | null } | null {
  if (challengePhase(group, today) !== 'running') return null;
  const { startDate, endDate } = group;
  const daysTo = (last: Day): number =>
    isDueMostDays(group, today) ? Math.max(1, countDueDays(group, startDate, last)) : daysBetween(startDate, last) + 1;
  return { day: daysTo(today), length: endDate === null ? null : daysTo(endDate) };
}
