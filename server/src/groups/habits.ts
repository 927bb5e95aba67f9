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
import { changePlan } from './plan';
import { editedHabit, isActive, newHabit, presentHabit, storedHabits } from './stored-habits';

const MAX_WITH_RETIRED = 5 * LIMITS.habitsPerGroup;

export function refuseNameInUse(habits: StoredHabit[], name: string): void {
  if (hasHabitNamed(habits.filter(isActive), name))
    throw new RefusalError(409, 'habit_name_taken', habitNameTaken(name));
}

/** Adds the habit to a locked group, or replaces the one with its id. */
async function saveHabit(ctx: Context, trx: Trx, group: GroupRow, habit: StoredHabit): Promise<GroupHabit> {
  const habits = [...new Map([...storedHabits(group), habit].map((each) => [each.id, each])).values()];
  const active = habits.filter(isActive).length;
  if (active === 0) throw invalid('A group needs at least one habit.');
  if (active > LIMITS.habitsPerGroup) throw overLimit(`A group can have ${LIMITS.habitsPerGroup} habits at most.`);
  if (habits.length > MAX_WITH_RETIRED)
    throw overLimit(`This group has had ${MAX_WITH_RETIRED} habits. Restore a retired one and rename it instead.`);
  const stored = await changePlan(ctx, trx, group, { habits });
  await broadcastChange(ctx, trx, group.id);
  return presentHabit(group.id, stored.habits.find(({ id }) => id === habit.id) ?? habit);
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
  return saveHabit(ctx, trx, group, newHabit(input));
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
    const before = habits.find(({ id }) => id === habitId);
    if (!before) throw notFound('That habit');
    const habit = editedHabit(before, fields);
    if (active !== undefined) habit.retiredAt = active ? undefined : (habit.retiredAt ?? ctx.now());
    const claimsName = !isActive(before) || !hasHabitNamed([before], habit.name);
    const others = habits.filter((other) => other !== before);
    if (claimsName && isActive(habit)) refuseNameInUse(others, habit.name);
    return saveHabit(ctx, trx, group, habit);
  });
}
