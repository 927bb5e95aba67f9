// Changes to a group's dates and habits. Days that have begun keep the schedule and the passages that they had.
import type { Day } from '@mens-social/core/days';
import type { ReadingPreview } from '@mens-social/core/groups/readings';
import type { Schedule } from '@mens-social/core/groups/schedule';
import { DATES_OUT_OF_ORDER, datesInOrder, ONE_READING } from '@mens-social/core/groups/schemas';
import type { NewReading, ReadingChange } from '@mens-social/core/groups/schemas';
import { membersOf, requireAdmin, todayOf } from '../access/membership';
import type { MemberKey } from '../access/membership';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { GroupRow, StoredHabit } from '../db/tables/groups';
import { invalid, notFound } from '../errors';
import { requireGroup } from './queries';
import { previewReadings, readingHabit, storeReadings } from './readings';
import type { GroupPlan } from './readings';
import { editedHabit, isActive, newHabit, storedHabits } from './stored-habits';

const planOf = (group: GroupRow): GroupPlan => ({
  startDate: group.startDate,
  endDate: group.endDate,
  habits: storedHabits(group),
});

/** The last day that has begun for any member. Null until the first check-in, when a change still applies to all days. */
async function lastFixedDay(ctx: Context, db: Db, groupId: string): Promise<Day | null> {
  const zones = await membersOf(db, groupId)
    .innerJoin('users', 'users.id', 'userId')
    .select('timezone')
    .distinct()
    .where((eb) => eb.exists(db.selectFrom('checkIns').select('id').where('checkIns.groupId', '=', groupId)))
    .execute();
  const days = zones.map((zone) => todayOf(ctx, zone));
  return days.sort().at(-1) ?? null;
}

const ownSchedule = (habit: StoredHabit): Schedule => ({
  active: isActive(habit),
  weekdays: habit.weekdays,
  perWeek: habit.perWeek,
});

const isSame = (one: unknown, other: unknown): boolean => JSON.stringify(one) === JSON.stringify(other);

/** A new habit can be ticked at once, but makes no day due that has begun. */
function withHistory(habit: StoredHabit, before: StoredHabit | undefined, lastFixed: Day | null): StoredHabit {
  if (lastFixed === null) return { ...habit, earlier: undefined };
  const { earlier = [] } = habit;
  const was = before ? ownSchedule(before) : { ...ownSchedule(habit), active: false };
  if (isSame(was, ownSchedule(habit)) || earlier.some(({ until }) => until >= lastFixed)) return habit;
  return { ...habit, earlier: [...earlier, { ...was, until: lastFixed }] };
}

/** Checks a changed plan, and records in its habits what their schedules were. */
function checkedPlan(group: GroupRow, change: Partial<GroupPlan>, lastFixed: Day | null): GroupPlan {
  const before = planOf(group);
  const plan = { ...before, ...change };
  if (!datesInOrder(plan)) throw invalid(DATES_OUT_OF_ORDER);
  if (plan.habits.filter((habit) => habit.reading && isActive(habit)).length > 1) throw invalid(ONE_READING);
  const reader = readingHabit(plan.habits);
  const habits = plan.habits.map((habit) => {
    const previous = before.habits.find(({ id }) => id === habit.id);
    // A retired habit keeps its reading only until another habit takes one.
    const kept = reader && habit !== reader ? editedHabit(habit, { reading: null }) : habit;
    return withHistory(kept, previous, lastFixed);
  });
  return { ...plan, habits };
}

/** All that decides which passage falls on which day. */
function readingTerms({ startDate, endDate, habits }: GroupPlan): unknown {
  const habit = readingHabit(habits);
  return habit && [startDate, endDate, habit.readingId, habit.weekdays];
}

/** Stores new dates or habits of a locked group, and answers them as stored. */
export async function changePlan(
  ctx: Context,
  trx: Trx,
  group: GroupRow,
  change: Partial<GroupPlan>,
): Promise<GroupPlan> {
  const lastFixed = await lastFixedDay(ctx, trx, group.id);
  const plan = checkedPlan(group, change, lastFixed);
  await trx
    .updateTable('groups')
    .set({ ...plan, habits: JSON.stringify(plan.habits) })
    .where('id', '=', group.id)
    .execute();
  if (!isSame(readingTerms(plan), readingTerms(planOf(group)))) await storeReadings(trx, group.id, plan, lastFixed);
  return plan;
}

const UNNAMED = { name: '', points: 1 };

export const previewNewPlan = (db: Db, { startDate, endDate = null, ...habit }: NewReading): Promise<ReadingPreview> =>
  previewReadings(db, { startDate, endDate, habits: [newHabit({ ...UNNAMED, ...habit })] });

/** The reading as it would be after a change of dates, of one habit, or with a new habit. It stores nothing. */
export async function previewChangedPlan(
  ctx: Context,
  admin: MemberKey,
  change: ReadingChange,
): Promise<ReadingPreview> {
  const group = await requireGroup(ctx.db, admin);
  requireAdmin(group);
  const { startDate = group.startDate, endDate = group.endDate, habitId, ...edit } = change;
  const stored = storedHabits(group);
  if (habitId && !stored.some(({ id }) => id === habitId)) throw notFound('That habit');
  const habits = stored.map((habit) => (habit.id === habitId ? editedHabit(habit, edit) : habit));
  if (!habitId && edit.reading) habits.push(newHabit({ ...UNNAMED, ...edit }));
  const lastFixed = await lastFixedDay(ctx, ctx.db, group.id);
  const plan = checkedPlan(group, { startDate, endDate, habits }, lastFixed);
  return previewReadings(ctx.db, plan, { groupId: group.id, lastFixed });
}
