import { latestDayOnEarth } from '@mens-social/core/days';
import type { Change, HabitWrite } from '@mens-social/core/habits';
import { toInstant } from '@mens-social/core/wire';

/** Edit times that lay in the future when they arrived, each with the time that it was given instead. */
export type CappedTimes = [claimed: number, given: number][];

const REMEMBERED = 200;

/** The write with every time in UTC and none later than `now`. A replayed write gets the times it got at first. */
export function capTimes(
  write: HabitWrite,
  known: CappedTimes,
  now: number,
): { write: HabitWrite; capped: CappedTimes } {
  const capped = new Map(known);
  const cap = (at: string): string => {
    const claimed = Math.max(0, Date.parse(at));
    if (claimed > now && !capped.has(claimed)) capped.set(claimed, now);
    return toInstant(capped.get(claimed) ?? claimed);
  };
  const lastDay = latestDayOnEarth(now);
  const capChange = <Value>({ from, at, value }: Change<Value>): Change<Value> => ({
    from: from > lastDay ? lastDay : from,
    at: cap(at),
    value,
  });
  const { id, createdAt, name, weekdays, archived, ticks, deletedAt } = write;
  return {
    write: {
      id,
      createdAt: createdAt && cap(createdAt),
      name: name && { value: name.value, at: cap(name.at) },
      weekdays: weekdays?.map(capChange),
      archived: archived?.map(capChange),
      ticks: ticks?.map((tick) => ({ ...tick, at: cap(tick.at) })),
      deletedAt: deletedAt && cap(deletedAt),
    },
    capped: [...capped].slice(-REMEMBERED),
  };
}
