import { CODES_PER_HOUR, RESET_CODE_MINUTES } from '@mens-social/core/accounts/schemas';
import type { ForgotAnswer, Reset, Session } from '@mens-social/core/accounts/schemas';
import type { Context } from '../context';
import { RefusalError } from '../errors';
import { contactOperator } from '../legal/contact';
import { limitGuesses, restoreAllowance, spend } from '../throttle';
import { findUserByEmail } from '../users/queries';
import { allowancesFor, attemptAt } from './callers';
import type { Caller } from './callers';
import { isLiveCode, wrongCode } from './codes';
import { hashSecret, matchesHash } from './passwords';
import { shutOutOthers } from './profile';
import { sendResetMail } from './reset-mail';
import { admit, signIn } from './sign-in';

async function beginReset(ctx: Context, email: string, caller: Caller): Promise<void> {
  const user = await findUserByEmail(ctx.db, email);
  if (!user) return;
  const allowances = allowancesFor('resetMail', await attemptAt(ctx.db, email, user.id, caller));
  const request = { requestedAt: ctx.now(), mailDueAt: ctx.now() };
  try {
    await ctx.write(async (trx) => {
      await spend(ctx, trx, allowances);
      await trx
        .insertInto('passwordResets')
        .values({ userId: user.id, triesLeft: 0, expiresAt: 0, ...request })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(request))
        .execute();
    });
  } catch (error) {
    if (error instanceof RefusalError) return;
    throw error;
  }
  await sendResetMail(ctx, user);
}

/** Answers before looking at the address, so that neither the words nor the time tell who has an account. */
export function requestReset(ctx: Context, email: string, caller: Caller): ForgotAnswer {
  ctx.jobs.inBackground('reset', () => new Promise(setImmediate).then(() => beginReset(ctx, email, caller)));
  const sendsMail = ctx.settings.smtpUrl !== undefined;
  const message = sendsMail
    ? `If that email has an account, we send it a code, but no more than ${CODES_PER_HOUR} in an hour. The newest one works for ${RESET_CODE_MINUTES} minutes.`
    : `This server does not send email, so your code has to be passed on to you. ${contactOperator(ctx.settings)}`;
  return { message, sendsMail };
}

/** Uses one of the code's tries, and returns the code's hash if this was it. */
async function tryCode(ctx: Context, userId: string, code: string, lane: string): Promise<string | undefined> {
  const reset = await ctx.write((trx) =>
    trx
      .updateTable('passwordResets')
      .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
      .where('userId', '=', userId)
      .where(isLiveCode(ctx.now()))
      .returning('codeHash')
      .executeTakeFirst(),
  );
  return ((await matchesHash(code, reset?.codeHash, lane)) && reset?.codeHash) || undefined;
}

/** Sets the new password, ends every session, and signs him in. */
export async function resetPassword(ctx: Context, { email, code, password }: Reset, caller: Caller): Promise<Session> {
  if (ctx.settings.standIn) return signIn(ctx, { email, password }, caller);
  const userId = (await findUserByEmail(ctx.db, email))?.id;
  const attempt = await attemptAt(ctx.db, email, userId, caller);
  const { lane } = attempt;
  const codeHash = await limitGuesses(
    ctx,
    allowancesFor('resetCode', attempt),
    () => tryCode(ctx, userId ?? '', code, lane),
    lane,
  );
  if (!userId || !codeHash) throw wrongCode();

  const passwordHash = await hashSecret(password, lane);
  return ctx.write(async (trx) => {
    const user = await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirst();
    const used = await trx
      .deleteFrom('passwordResets')
      .where('userId', '=', userId)
      .where('codeHash', '=', codeHash)
      .returning('userId')
      .executeTakeFirst();
    if (!user || !used) throw wrongCode();
    await shutOutOthers(ctx, trx, userId);
    await restoreAllowance(trx, allowancesFor('password', attempt)[0]);
    return admit(ctx, trx, user, caller);
  });
}
