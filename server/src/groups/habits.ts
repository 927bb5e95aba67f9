import { randomUUID } from 'node:crypto';
import { habitNameTaken, hasHabitNamed } from '@mens-social/core/groups/schemas';
import type { GroupHabit, GroupHabitEdit, GroupHabitInput } from '@mens-social/core/groups/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { administer } from '../access/membership';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { GroupRow, StoredHabit } from '../db/tables/groups';
import { invalid, notFound, overLimit, RefusalError } from '../errors';
import { broadcastChange } from '../feed/rooms';
import type { SignedInUser } from '../signed-in-user';

const MAX_WITH_RETIRED = 5 * LIMITS.habitsPerGroup;

const isActive = (habit: StoredHabit): boolean => habit.retiredAt === undefined;

export const storedHabits = (group: { habits: string }): StoredHabit[] => JSON.parse(group.habits);

export const habitsInUse = (group: GroupRow): { name: string; points: number }[] =>
  storedHabits(group)
    .filter(isActive)
    .map(({ name, points }) => ({ name, points }));

export const newHabit = ({ id = randomUUID(), name, points }: GroupHabitInput): StoredHabit => ({ id, name, points });

export function presentHabit(groupId: string, habit: StoredHabit): GroupHabit {
  return { id: habit.id, groupId, name: habit.name, points: habit.points, active: isActive(habit) };
}

export function refuseNameInUse(habits: StoredHabit[], name: string): void {
  if (hasHabitNamed(habits.filter(isActive), name))
    throw new RefusalError(409, 'habit_name_taken', habitNameTaken(name));
}

async function saveHabits(ctx: Context, trx: Trx, groupId: string, habits: StoredHabit[]): Promise<void> {
  const active = habits.filter(isActive).length;
  if (active === 0) throw invalid('A group needs at least one habit.');
  if (active > LIMITS.habitsPerGroup) throw overLimit(`A group can have ${LIMITS.habitsPerGroup} habits at most.`);
  if (habits.length > MAX_WITH_RETIRED)
    throw overLimit(`This group has had ${MAX_WITH_RETIRED} habits. Restore a retired one and rename it instead.`);
  await trx
    .updateTable('groups')
    .set({ habits: JSON.stringify(habits) })
    .where('id', '=', groupId)
    .execute();
  await broadcastChange(ctx, trx, groupId);
}

/** Adds a habit to a locked group. */
export async function appendHabit(
  ctx: Context,
  trx: Trx,
  group: GroupRow,
  input: GroupHabitInput,
): Promise<GroupHabit> {
  const habits = storedHabits(group);
  const replayed = habits.find(({ id }) => id === input.id);
  if (replayed) return presentHabit(group.id, replayed);
  refuseNameInUse(habits, input.name);
  const habit = newHabit(input);
  await saveHabits(ctx, trx, group.id, [...habits, habit]);
  return presentHabit(group.id, habit);
}

export function addHabit(
  ctx: Context,
  user: SignedInUser,
  groupId: string,
  input: GroupHabitInput,
): Promise<GroupHabit> {
  return administer(ctx, user, groupId, (trx, group) => appendHabit(ctx, trx, group, input));
}

export function editHabit(
  ctx: Context,
  user: SignedInUser,
  { id: groupId, habitId }: { id: string; habitId: string },
  { active, ...fields }: GroupHabitEdit,
): Promise<GroupHabit> {
  return administer(ctx, user, groupId, async (trx, group) => {
    const habits = storedHabits(group);
    const habit = habits.find(({ id }) => id === habitId);
    if (!habit) throw notFound('That habit');
    const claimsName = !isActive(habit) || !hasHabitNamed([habit], fields.name ?? habit.name);
    Object.assign(habit, fields);
    if (active !== undefined) habit.retiredAt = active ? undefined : (habit.retiredAt ?? ctx.now());
    if (claimsName && isActive(habit))
      refuseNameInUse(
        habits.filter((other) => other !== habit),
        habit.name,
      );
    await saveHabits(ctx, trx, groupId, habits);
    return presentHabit(groupId, habit);
  });
}
