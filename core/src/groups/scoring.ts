// What a tick is worth, for the server that stores it and for the sheet that offers it.
import { z } from 'zod';
import { doneHabitSchema } from '../checkins/content';
import type { DoneHabit } from '../checkins/schemas';
import { addDays, weekdayOf, type Day } from '../days';
import { isWithinChallenge, type Challenge } from './challenge';
import { isDueDay, isDueMostDays, scheduleOn, weekStart, type ScheduledHabit } from './schedule';

/** The habits on one of his check-ins, stored or still waiting. */
export const tickedDaySchema = z.object({ date: z.string(), habits: z.array(doneHabitSchema) });
export type TickedDay = z.infer<typeof tickedDaySchema>;

type Habit = DoneHabit & ScheduledHabit;

/** In a list of ticked days, a later item replaces an earlier one of the same date. */
type TickedDays = readonly TickedDay[];

export const hasPerWeekHabit = (habits: readonly ScheduledHabit[]): boolean =>
  habits.some((habit) => [habit, ...(habit.earlier ?? [])].some(({ perWeek }) => perWeek));

const habitsByDate = (days: TickedDays): Map<Day, DoneHabit[]> =>
  new Map(days.map(({ date, habits }) => [date, habits]));

/** The days of that date's week on which this habit has earned him points. */
function scoredInWeek(challenge: Challenge, habitId: string, date: Day, days: TickedDays): Day[] {
  const monday = weekStart(date);
  const sunday = addDays(monday, 6);
  return [...habitsByDate(days)]
    .filter(([day]) => day >= monday && day <= sunday && isWithinChallenge(challenge, day))
    .filter(([, habits]) => habits.some(({ id, points }) => id === habitId && points > 0))
    .map(([day]) => day);
}

/** What a new tick earns: nothing on a weekday that is not the habit's, or once he has reached its weekly number. */
export function pointsFor(challenge: Challenge, habit: Habit, date: Day, days: TickedDays): number {
  const { weekdays, perWeek } = scheduleOn(habit, date);
  if (weekdays && !weekdays.includes(weekdayOf(date))) return 0;
  if (!perWeek) return habit.points;
  const otherDays = scoredInWeek(challenge, habit.id, date, days).filter((day) => day !== date);
  return otherDays.length < perWeek ? habit.points : 0;
}

/** A group with his own check-ins of this week and the last, as `GET /groups` gives it. */
export interface OwnWeek extends Challenge {
  habits: readonly Habit[];
  recentCheckIns?: TickedDays;
}

/** "2 of 3 this week". */
export interface WeekCount {
  habitId: string;
  done: number;
  perWeek: number;
}

/** How far he is with each per-week habit in the week of `date`. `waiting` are laid over his stored check-ins. */
export function weekCounts(group: OwnWeek, date: Day, waiting: TickedDays = []): WeekCount[] {
  const days = [...(group.recentCheckIns ?? []), ...waiting];
  return group.habits.flatMap((habit) => {
    const { perWeek } = scheduleOn(habit, date);
    if (!habit.active || !perWeek) return [];
    return { habitId: habit.id, done: scoredInWeek(group, habit.id, date, days).length, perWeek };
  });
}

/** A due day asks for a check-in. With few due days a rest day does too, while he is short of a per-week habit. */
export function asksForCheckIn(group: OwnWeek, date: Day, waiting: TickedDays = []): boolean {
  if (isDueDay(group, date)) return true;
  return !isDueMostDays(group, date) && weekCounts(group, date, waiting).some(({ done, perWeek }) => done < perWeek);
}

/**
 * What the sheet offers on `date`: each habit that would earn points, and each that his check-in of that date already
 * has, with its recorded name and points. `waiting` are laid over his stored check-ins.
 */
export function offeredHabits(group: OwnWeek, date: Day, waiting: TickedDays = []): DoneHabit[] {
  const days = [...(group.recentCheckIns ?? []), ...waiting];
  const recorded = habitsByDate(days).get(date) ?? [];
  return group.habits.flatMap((habit) => {
    const { id, name, points, active } = habit;
    const earns = active && pointsFor(group, habit, date, days) > 0;
    return recorded.find((done) => done.id === id) ?? (earns ? { id, name, points } : []);
  });
}
