import { setTimeout } from 'node:timers/promises';
import type { AccountDeletion } from '@mens-social/core/accounts/schemas';
import { DELETED_USER } from '@mens-social/core/checkins/schemas';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { SignedInUser } from '../signed-in-user';
import type { EraseStep, Erasure, PersonalData } from '../users/personal-data';
import { lockUser } from '../users/revision';
import { endSessions } from '../users/sessions';
import { withPassword } from './sign-in';

/** An ordinary account is erased before the answer. A very large one is finished afterwards. */
const ANSWER_WITHIN_MS = 2000;
/** Enough for a man in ten groups. More would keep other writes waiting. */
const SLICES_WHILE_CLOSING = 10;
/** With the jobs' tick, an interrupted erasure goes on within a minute. */
export const ERASURE_RETRY_MS = 30_000;

const hiding = (parts: PersonalData[]): EraseStep[] => parts.flatMap((part) => part.hide ?? []);

/**
 * Ends his tokens, drops his name and email, and records that the rest is to be erased. It also hides his posts and
 * hands on his groups in the same write, so that no failure can leave a closed account as a group's admin.
 */
export async function closeAccount(ctx: Context, trx: Trx, parts: PersonalData[], erasure: Erasure): Promise<void> {
  const { userId, eraseComments } = erasure;
  await lockUser(trx, userId);
  await trx
    .insertInto('erasures')
    .values({ userId, eraseComments: Number(eraseComments) })
    .execute();
  await endSessions(ctx, trx, userId, { reason: 'deleted' });
  for (const step of hiding(parts))
    for (let slice = 0; slice < SLICES_WHILE_CLOSING; slice++) if (!(await step(ctx, trx, erasure))) break;
  // Last, because on PostgreSQL a new email holds up every write that names him, and those hold their group's lock.
  await trx
    .updateTable('users')
    // An id is unique, and is no address that anyone could sign in with.
    .set({ email: userId, passwordHash: '', displayName: DELETED_USER, photoKey: null })
    .where('id', '=', userId)
    .execute();
}

const eraseUser: EraseStep = async (ctx, trx, { userId }) => {
  await trx.deleteFrom('users').where('id', '=', userId).execute();
  trx.afterCommit(() => ctx.database.scrub());
  return false;
};

const erasing = (parts: PersonalData[]): EraseStep[] => [...parts.flatMap((part) => part.erase ?? []), eraseUser];

/** A slice changes rows that his groups' writes change too, so it takes their locks first, as they do. */
async function lockHisGroups({ database }: Context, trx: Trx, userId: string): Promise<void> {
  if (database.kind !== 'postgres') return;
  const his = trx.selectFrom('memberships').select('groupId').where('userId', '=', userId);
  await trx.selectFrom('groups').select('id').where('id', 'in', his).orderBy('id').forNoKeyUpdate().execute();
}

/** Holds the erasure's row, so that two processes that both take it up work in turn. */
function runSlice(ctx: Context, step: EraseStep, userId: string): Promise<boolean> {
  return ctx.write(async (trx) => {
    const erasure = await trx
      .updateTable('erasures')
      .set((eb) => ({ eraseComments: eb.ref('eraseComments') }))
      .where('userId', '=', userId)
      .returning('eraseComments')
      .executeTakeFirst();
    if (!erasure) return false;
    await lockHisGroups(ctx, trx, userId);
    return step(ctx, trx, { userId, eraseComments: erasure.eraseComments === 1 });
  });
}

async function runSteps(ctx: Context, steps: EraseStep[], userId: string): Promise<void> {
  for (const step of steps)
    do {
      if (ctx.jobs.stopping) return;
    } while (await runSlice(ctx, step, userId));
}

/** Finishes what a crash, a shutdown or a lost connection interrupted. */
export async function finishErasures(ctx: Context, parts: PersonalData[]): Promise<void> {
  for (const { userId } of await ctx.db.selectFrom('erasures').select('userId').execute())
    await runSteps(ctx, [...hiding(parts), ...erasing(parts)], userId);
}

/** Call once the account is closed. It never fails, for the account stays closed and `finishErasures` does the rest. */
export async function eraseSoon(ctx: Context, parts: PersonalData[], userId: string): Promise<void> {
  const hidden = runSteps(ctx, hiding(parts), userId);
  const erased = hidden.then(() => runSteps(ctx, erasing(parts), userId));
  ctx.jobs.inBackground('erasure', () => erased);
  await Promise.allSettled([hidden]);
  await Promise.race([Promise.allSettled([erased]), setTimeout(ANSWER_WITHIN_MS, undefined, { ref: false })]);
}

export async function deleteAccount(
  ctx: Context,
  parts: PersonalData[],
  user: SignedInUser,
  { password, eraseComments = false }: AccountDeletion,
): Promise<void> {
  await withPassword(ctx, user, password, (trx) => closeAccount(ctx, trx, parts, { userId: user.id, eraseComments }));
  await eraseSoon(ctx, parts, user.id);
}
