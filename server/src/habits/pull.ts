import type { HabitsPull } from '@mens-social/core/habits/schemas';
import { habitKind, isLiveHabit } from '@mens-social/core/records/habit';
import { dayTickOf, tickKind } from '@mens-social/core/records/tick';
import type { Context } from '../context';
import { changesSince } from '../sync/pull';
import { recordIn } from '../sync/queries';

export async function pullHabits(
  { db }: Context,
  user: { id: string },
  { cursor }: { cursor?: string },
): Promise<HabitsPull> {
  const after = Number(/^\d+$/.exec(cursor ?? '')?.[0]);
  const { rows, end, more } = await changesSince(db, {
    userId: user.id,
    after,
    size: 2000,
    kinds: [habitKind, tickKind],
  });
  const habits = rows.filter(({ kind }) => kind === habitKind.name).map((row) => recordIn(habitKind, row));
  return {
    since: cursor ?? null,
    cursor: String(end),
    more,
    habits: habits.filter(isLiveHabit),
    deleted: habits.filter((habit) => !isLiveHabit(habit)).map(({ id }) => id),
    logs: rows.filter(({ kind }) => kind === tickKind.name).map((row) => dayTickOf(recordIn(tickKind, row))),
  };
}
