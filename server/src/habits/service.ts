import { randomUUID } from 'node:crypto';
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
import type { SignedInUser } from '../accounts/sessions';
import type { Context } from '../context';
import { notFound, RefusalError } from '../errors';
import { dayIn } from '../zones';
import { applyWrite } from './apply-write';
import { pullHabits } from './pull';
import { findHabitRow, isDone, loadHabits } from './queries';

export async function listHabits(ctx: Context, user: SignedInUser, id?: string): Promise<Habit[]> {
  const today = dayIn(user.timezone, ctx.now());
  return (await loadHabits(ctx.db, user.id, id)).map(({ record, doneDays }) => ({
    id: record.id,
    userId: user.id,
    createdAt: record.createdAt,
    ...habitState(record),
    streak: habitStreak(record, doneDays, today),
  }));
}

async function getHabit(ctx: Context, user: SignedInUser, id: string): Promise<Habit> {
  const [habit] = await listHabits(ctx, user, id);
  if (!habit) throw notFound('That habit');
  return habit;
}

function writeOne(ctx: Context, user: SignedInUser, write: HabitWrite): Promise<'stored' | 'deleted'> {
  return ctx.write(async (trx) => {
    const outcome = await applyWrite(trx, user.id, write, ctx.now());
    if (outcome instanceof RefusalError) throw outcome;
    return outcome;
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
  return getHabit(ctx, user, id);
}

export async function editHabit(ctx: Context, user: SignedInUser, id: string, edit: EditHabit): Promise<Habit> {
  await writeOne(ctx, user, writeOf(ctx, user, id, edit));
  return getHabit(ctx, user, id);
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
  const outcome = await writeOne(ctx, user, { id, ticks: [{ date, done, at: updatedAt }] });
  if (outcome === 'deleted') throw notFound('That habit');
  return { habitId: id, date, done: await isDone(ctx.db, { userId: user.id, id }, date) };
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
