import type { TickedDays } from './ticked-days';
import { daysBetween, weekdayOf, type Day } from '../days';
import type { Change, HabitRecord } from '../records/habit';

type HabitHistory = Pick<HabitRecord, 'weekdays' | 'archived'>;

export interface HabitStreak {
  current: number;
  best: number;
}

/** Answers the value on the nth day from `origin`, and must be asked about days in order. */
function follow<Value>(changes: Change<Value>[], origin: Day, initial: Value): (nth: number) => Value {
  let value = initial;
  let next = 0;
  return (nth) => {
    for (let change = changes[next]; change && daysBetween(origin, change.from) <= nth; change = changes[++next])
      value = change.value;
    return value;
  };
}

/** On the day that he archives the habit or drops that weekday, a tick still counts, but its lack breaks nothing. */
type Duty = 'due' | 'optional' | 'free';

/** Bounds the cost of a streak, which is counted once for each correction. */
const MOST_CORRECTIONS = 9;

/** The weekdays that he chose on the day that he made the habit: his first choice, and his latest corrections. */
function firstDayChoices({ weekdays: [first, ...later] }: HabitHistory): number[][] {
  if (!first) return [[]];
  const corrections = later.filter(({ from }) => from <= first.from).slice(-MOST_CORRECTIONS);
  return [first, ...corrections].map(({ value }) => value);
}

/**
 * What the habit asks of the nth day from `origin`, for days in order.
 * `earlyWeekdays` cover the days before he made the habit, which he may fill in.
 */
function duties({ weekdays, archived }: HabitHistory, earlyWeekdays: number[], origin: Day): (nth: number) => Duty {
  const weekdaysOn = follow(weekdays, origin, earlyWeekdays);
  const isArchivedOn = follow(archived, origin, false);
  const firstWeekday = weekdayOf(origin);
  const dueBeforeChange = new Set(
    weekdays.flatMap(({ from }, place) =>
      weekdays[place - 1]?.value.includes(weekdayOf(from)) ? daysBetween(origin, from) : [],
    ),
  );
  return (nth) => {
    const isChosen = weekdaysOn(nth).includes((firstWeekday + nth) % 7);
    const [wasArchived, isArchived] = [isArchivedOn(nth - 1), isArchivedOn(nth)];
    if ((wasArchived && isArchived) || !(isChosen || dueBeforeChange.has(nth))) return 'free';
    return isChosen && !isArchived ? 'due' : 'optional';
  };
}

export const isDueOn = (habit: HabitHistory, day: Day): boolean =>
  duties(habit, firstDayChoices(habit).at(-1) ?? [], day)(0) === 'due';

/** The days, counted from `origin` and ending with `end`, between which one week's duties repeat. */
function turningPoints({ weekdays, archived }: HabitHistory, origin: Day, end: number): number[] {
  const nthOf = ({ from }: Change<unknown>): number => daysBetween(origin, from);
  const turns = [...weekdays, ...archived].map(nthOf).flatMap((nth) => [nth, nth + 1]);
  return [...turns.filter((nth) => nth > 0 && nth < end).sort((a, b) => a - b), end];
}

function countStreak(
  habit: HabitHistory,
  earlyWeekdays: number[],
  { first, marks }: TickedDays,
  today: Day,
): HabitStreak {
  const dutyOn = duties(habit, earlyWeekdays, first);
  const last = daysBetween(first, today);
  let current = 0;
  let best = 0;
  let nth = 0;
  for (const end of turningPoints(habit, first, marks ? last + 1 : 0)) {
    const start = nth;
    const week = Array.from({ length: Math.min(7, end - start) }, (_, at) => dutyOn(start + at));
    for (; nth < end; nth++) {
      const duty = week[(nth - start) % 7];
      if (duty !== 'free' && marks[nth] === '1') best = Math.max(best, ++current);
      else if (duty === 'due' && nth < last) current = 0;
    }
  }
  return { current, best };
}

/**
 * Consecutive due days marked done. Other days are skipped, and so is today while it is undone.
 * A correction on the first day applies to all days, but must not lower a streak that he saw, so the longest counts.
 */
export function habitStreak(habit: HabitHistory, ticked: TickedDays, today: Day): HabitStreak {
  const streaks = firstDayChoices(habit).map((earlyWeekdays) => countStreak(habit, earlyWeekdays, ticked, today));
  return {
    current: Math.max(...streaks.map(({ current }) => current)),
    best: Math.max(...streaks.map(({ best }) => best)),
  };
}
