import { RESET_CODE_MINUTES } from '@mens-social/core/accounts';
import type { ForgotAnswer, Reset, Session } from '@mens-social/core/accounts';
import type { Context } from '../context';
import { RefusalError } from '../errors';
import { contactOperator } from '../legal/contact';
import { limitGuesses, restoreAllowance, spend } from '../throttle';
import { findUserByEmail } from '../users/queries';
import { endSessions } from '../users/sessions';
import { allowanceHere, allowancesFor } from './networks';
import { hashSecret, matchesHash } from './passwords';
import { sendResetMail } from './reset-mail';
import { admit, signIn } from './sign-in';

const wrongCode = (): RefusalError =>
  new RefusalError(
    400,
    'wrong_code',
    'That code is wrong or has expired. Check the newest email, or ask for a new code.',
  );

async function beginReset(ctx: Context, email: string, network: string): Promise<void> {
  const user = await findUserByEmail(ctx.db, email);
  if (!user) return;
  const allowances = await allowancesFor(ctx, 'resetMail', { email, network, userId: user.id });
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
export function requestReset(ctx: Context, email: string, network: string): ForgotAnswer {
  ctx.jobs.inBackground('reset', () => new Promise(setImmediate).then(() => beginReset(ctx, email, network)));
  const sendsMail = ctx.settings.smtpUrl !== undefined;
  const message = sendsMail
    ? `If that email has an account, a code is on its way. It works for ${RESET_CODE_MINUTES} minutes.`
    : `This server does not send email, so your code has to be passed on to you. ${contactOperator(ctx.settings)}`;
  return { message, sendsMail };
}

/** Uses one of the code's tries, and returns the code's hash if this was it. */
async function tryCode(ctx: Context, userId: string, code: string): Promise<string | undefined> {
  const reset = await ctx.write((trx) =>
    trx
      .updateTable('passwordResets')
      .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
      .where('userId', '=', userId)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', ctx.now())
      .returning('codeHash')
      .executeTakeFirst(),
  );
  return ((await matchesHash(code, reset?.codeHash)) && reset?.codeHash) || undefined;
}

/** Sets the new password, ends every session, and signs him in. */
export async function resetPassword(ctx: Context, { email, code, password }: Reset, network: string): Promise<Session> {
  if (ctx.settings.standIn) return signIn(ctx, { email, password }, network);
  const userId = (await findUserByEmail(ctx.db, email))?.id;
  const attempt = { email, network, userId };
  const codeHash = await limitGuesses(ctx, await allowancesFor(ctx, 'resetCode', attempt), () =>
    tryCode(ctx, userId ?? '', code),
  );
  if (!userId || !codeHash) throw wrongCode();

  const passwordHash = await hashSecret(password);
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
    await endSessions(ctx, trx, userId);
    await restoreAllowance(trx, allowanceHere('password', attempt));
    return admit(ctx, trx, user, network);
  });
}
