import { setTimeout } from 'node:timers/promises';
import type { AccountDeletion } from '@mens-social/core/accounts/schemas';
import { DELETED_USER } from '@mens-social/core/checkins/schemas';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { SignedInUser } from '../signed-in-user';
import type { EraseStep, PersonalData } from '../users/personal-data';
import { lockUser } from '../users/revision';
import { endSessions } from '../users/sessions';
import { withPassword } from './sign-in';

/** An ordinary account is erased before the answer. A very large one is finished afterwards. */
const ANSWER_WITHIN_MS = 2000;

/** Ends his tokens, hides his posts, drops his name and email, and records that the rest is to be erased. */
export async function closeAccount(ctx: Context, trx: Trx, userId: string, eraseComments = false): Promise<void> {
  await lockUser(trx, userId);
  await trx
    .insertInto('erasures')
    .values({ userId, eraseComments: Number(eraseComments) })
    .execute();
  await endSessions(ctx, trx, userId, { reason: 'deleted' });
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

const hiding = (parts: PersonalData[]): EraseStep[] => parts.flatMap((part) => part.hide ?? []);
const erasing = (parts: PersonalData[]): EraseStep[] => [...parts.flatMap((part) => part.erase ?? []), eraseUser];

/** Holds the erasure's row, so that two processes that both take it up work in turn. */
function runSlice(ctx: Context, step: EraseStep, userId: string): Promise<boolean> {
  return ctx.write(async (trx) => {
    const erasure = await trx
      .updateTable('erasures')
      .set((eb) => ({ eraseComments: eb.ref('eraseComments') }))
      .where('userId', '=', userId)
      .returning('eraseComments')
      .executeTakeFirst();
    return erasure !== undefined && step(ctx, trx, { userId, eraseComments: erasure.eraseComments === 1 });
  });
}

async function runSteps(ctx: Context, steps: EraseStep[], userId: string): Promise<void> {
  for (const step of steps)
    do {
      if (ctx.jobs.stopping) return;
    } while (await runSlice(ctx, step, userId));
}

/** Finishes what a crash or a shutdown interrupted. */
export async function finishErasures(ctx: Context, parts: PersonalData[]): Promise<void> {
  for (const { userId } of await ctx.db.selectFrom('erasures').select('userId').execute())
    await runSteps(ctx, [...hiding(parts), ...erasing(parts)], userId);
}

/** Call once the account is closed. */
export async function eraseSoon(ctx: Context, parts: PersonalData[], userId: string): Promise<void> {
  await runSteps(ctx, hiding(parts), userId);
  const erased = new Promise<void>((resolve) =>
    ctx.jobs.inBackground('erasure', () => runSteps(ctx, erasing(parts), userId).finally(resolve)),
  );
  await Promise.race([erased, setTimeout(ANSWER_WITHIN_MS, undefined, { ref: false })]);
}

export async function deleteAccount(
  ctx: Context,
  parts: PersonalData[],
  user: SignedInUser,
  { password, eraseComments }: AccountDeletion,
): Promise<void> {
  await withPassword(ctx, user, password, (trx) => closeAccount(ctx, trx, user.id, eraseComments));
  await eraseSoon(ctx, parts, user.id);
}
