import { randomUUID } from 'node:crypto';
import { isMarked } from '@mens-social/core/day-marks';
import { DAY_MS, type Day } from '@mens-social/core/days';
import type {
  CreateHabit,
  EditHabit,
  Habit,
  HabitBatch,
  HabitBatchAnswer,
  HabitLog,
  HabitWrite,
} from '@mens-social/core/habits';
import { habitState, writeOfEdit } from '@mens-social/core/habits-merge';
import { habitStreak } from '@mens-social/core/habits-streak';
import { toInstant } from '@mens-social/core/wire';
import type { Context } from '../context';
import { notFound, RefusalError } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { applyWrite } from './apply-write';
import { pullHabits } from './pull';
import { findHabit, findHabitRow, loadHabits, type StoredHabit } from './queries';

function present(ctx: Context, user: SignedInUser, { record, doneDays }: StoredHabit): Habit {
  const streak = habitStreak(record, doneDays, dayIn(user.timezone, ctx.now()));
  return { id: record.id, userId: user.id, createdAt: record.createdAt, ...habitState(record), streak };
}

export async function listHabits(ctx: Context, user: SignedInUser): Promise<Habit[]> {
  return (await loadHabits(ctx.db, user.id)).map((habit) => present(ctx, user, habit));
}

async function requireHabit(ctx: Context, user: SignedInUser, id: string): Promise<StoredHabit> {
  const habit = await findHabit(ctx.db, { userId: user.id, id });
  if (!habit) throw notFound('That habit');
  return habit;
}

function writeOne(ctx: Context, user: SignedInUser, write: HabitWrite): Promise<void> {
  return ctx.write(async (trx) => {
    const outcome = await applyWrite(trx, user.id, write, ctx.now());
    if (outcome instanceof RefusalError) throw outcome;
  });
}

/** An edit holds from the day on which it was made. */
function writeOf(ctx: Context, user: SignedInUser, id: string, edit: EditHabit): HabitWrite {
  const at = edit.updatedAt ?? toInstant(ctx.now());
  return writeOfEdit(id, edit, at, dayIn(user.timezone, Math.min(Math.max(Date.parse(at), DAY_MS), ctx.now())));
}

export async function createHabit(ctx: Context, user: SignedInUser, input: CreateHabit): Promise<Habit> {
  const { id = randomUUID(), createdAt = input.updatedAt ?? toInstant(ctx.now()), updatedAt = createdAt } = input;
  const isReplay = input.id !== undefined && (await findHabitRow(ctx.db, { userId: user.id, id })) !== undefined;
  if (!isReplay) await writeOne(ctx, user, { ...writeOf(ctx, user, id, { ...input, updatedAt }), createdAt });
  return present(ctx, user, await requireHabit(ctx, user, id));
}

export async function editHabit(ctx: Context, user: SignedInUser, id: string, edit: EditHabit): Promise<Habit> {
  await writeOne(ctx, user, writeOf(ctx, user, id, edit));
  return present(ctx, user, await requireHabit(ctx, user, id));
}

export async function deleteHabit(ctx: Context, user: SignedInUser, id: string): Promise<void> {
  await writeOne(ctx, user, { id, deletedAt: toInstant(ctx.now()) });
}

/** Answers with the day as it now stands, which a later tick may have decided. */
export async function putLog(
  ctx: Context,
  user: SignedInUser,
  { id, date }: { id: string; date: Day },
  { done, updatedAt = toInstant(ctx.now()) }: { done: boolean; updatedAt?: string },
): Promise<HabitLog> {
  await writeOne(ctx, user, { id, ticks: [{ date, done, at: updatedAt }] });
  return { habitId: id, date, done: isMarked((await requireHabit(ctx, user, id)).doneDays, date) };
}

export async function applyBatch(ctx: Context, user: SignedInUser, batch: HabitBatch): Promise<HabitBatchAnswer> {
  const refused = await ctx.write(async (trx) => {
    const refusals: HabitBatchAnswer['refused'] = [];
    for (const write of batch.writes) {
      const outcome = await applyWrite(trx, user.id, write, ctx.now());
      if (outcome instanceof RefusalError)
        refusals.push({ id: write.id, code: outcome.code, message: outcome.message });
    }
    return refusals;
  });
  return { refused, changes: await pullHabits(ctx, user, batch) };
}
