import { randomUUID } from 'node:crypto';
import { isTicked } from '@mens-social/core/habits/ticked-days';
import { DAY_MS, type Day } from '@mens-social/core/days';
import type { CreateHabit, EditHabit, Habit } from '@mens-social/core/habits/schemas';
import { habitStreak } from '@mens-social/core/habits/streak';
import {
  changesOfEdit,
  habitAfter,
  habitKind,
  habitState,
  isLiveHabit,
  type HabitRecord,
  type SyncedHabit,
} from '@mens-social/core/records/habit';
import { tickId, type DayTick } from '@mens-social/core/records/tick';
import { toInstant } from '@mens-social/core/wire';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import type { EditClock } from '../sync/edit-times';
import { findRecord } from '../sync/queries';
import { writeAs, writeRecord, type Proposal } from '../sync/write';
import { dayIn } from '../zones';
import { loadDoneDays, loadHabits, type StoredHabit } from './queries';
import { habitRules, tickRules } from './rules';

function present(ctx: Context, user: SignedInUser, { record, doneDays }: StoredHabit): Habit {
  const streak = habitStreak(record, doneDays, dayIn(user.timezone, ctx.now()));
  return { id: record.id, userId: user.id, createdAt: record.createdAt, ...habitState(record), streak };
}

export async function listHabits(ctx: Context, user: SignedInUser): Promise<Habit[]> {
  return (await loadHabits(ctx.db, user.id)).map((habit) => present(ctx, user, habit));
}

async function requireHabit(
  { db }: Context,
  user: SignedInUser,
  record: SyncedHabit | undefined,
): Promise<StoredHabit> {
  if (!isLiveHabit(record)) throw notFound('That habit');
  return { record, doneDays: await loadDoneDays(db, user.id, record.id) };
}

function changed(
  known: SyncedHabit | undefined,
  { deletedAt, ...changes }: Partial<HabitRecord> & { deletedAt?: string },
): SyncedHabit {
  if (known && !isLiveHabit(known)) return known;
  const habit = habitAfter(known, changes);
  if (!habit) throw notFound('That habit');
  return deletedAt && deletedAt >= habitState(habit).updatedAt ? { id: habit.id, deletedAt } : habit;
}

/** An edit holds from the day on which it was made. */
function changesOf(user: SignedInUser, edit: EditHabit, clock: EditClock): Partial<HabitRecord> {
  const at = clock.timeOf(edit.updatedAt, edit);
  return changesOfEdit(edit, toInstant(at), dayIn(user.timezone, Math.max(at, DAY_MS)));
}

const writeHabit = (
  ctx: Context,
  user: SignedInUser,
  id: string,
  propose: Proposal<SyncedHabit>['propose'],
): Promise<SyncedHabit | undefined> => writeAs(ctx, user, (scope) => writeRecord(scope, habitRules, { id, propose }));

export async function createHabit(ctx: Context, user: SignedInUser, input: CreateHabit): Promise<Habit> {
  const { id = randomUUID(), createdAt = input.updatedAt, updatedAt = createdAt } = input;
  const habit = await writeHabit(
    ctx,
    user,
    id,
    (known, clock) =>
      known ??
      changed(known, {
        ...changesOf(user, { ...input, updatedAt }, clock),
        id,
        createdAt: toInstant(clock.timeOf(createdAt, id)),
      }),
  );
  return present(ctx, user, await requireHabit(ctx, user, habit));
}

export async function editHabit(ctx: Context, user: SignedInUser, id: string, edit: EditHabit): Promise<Habit> {
  const habit = await writeHabit(ctx, user, id, (known, clock) => changed(known, changesOf(user, edit, clock)));
  return present(ctx, user, await requireHabit(ctx, user, habit));
}

export async function deleteHabit(ctx: Context, user: SignedInUser, id: string): Promise<void> {
  await writeHabit(ctx, user, id, (known, clock) => changed(known, { deletedAt: toInstant(clock.arrival) }));
}

/** Answers with the day as it now stands, which a later tick may have decided. */
export async function putLog(
  ctx: Context,
  user: SignedInUser,
  { id: habitId, date }: { id: string; date: Day },
  { done, updatedAt }: { done: boolean; updatedAt?: string },
): Promise<DayTick> {
  const id = tickId(habitId, date);
  await writeAs(ctx, user, (scope) =>
    writeRecord(scope, tickRules, {
      id,
      propose: (_known, clock) => ({ value: done, at: clock.timeOf(updatedAt, done), id }),
    }),
  );
  const { doneDays } = await requireHabit(ctx, user, await findRecord(ctx.db, habitKind, user.id, habitId));
  return { habitId, date, done: isTicked(doneDays, date) };
}
