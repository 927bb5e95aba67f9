import { RESET_CODE_MINUTES, TRIES_PER_CODE } from '@mens-social/core/accounts/schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import type { Context } from '../context';
import { errorCode } from '../errors';
import { removeSavedMail, sendMail } from '../mail';
import { newCode } from './codes';
import { hashSecret } from './passwords';

const RETRY_AFTER_MS = 2 * MINUTE_MS;
const GIVE_UP_AFTER_MS = 6 * HOUR_MS;

const letter = (code: string): string => `Your password reset code is ${code}

Type it into the app with your new password.
It works once, for ${RESET_CODE_MINUTES} minutes.

If you did not ask for it, ignore this email. Your password is unchanged.
`;

/** Each attempt makes a new code, so none is stored in the clear and a delayed mail still has its full time. */
export async function sendResetMail(ctx: Context, user: { id: string; email: string }): Promise<void> {
  const code = newCode();
  const codeHash = await hashSecret(code, user.id);
  const now = ctx.now();
  const claimed = await ctx.write((trx) =>
    trx
      .updateTable('passwordResets')
      .set({
        codeHash,
        triesLeft: TRIES_PER_CODE,
        expiresAt: now + RESET_CODE_MINUTES * MINUTE_MS,
        mailDueAt: now + RETRY_AFTER_MS,
      })
      .where('userId', '=', user.id)
      .where('mailDueAt', '<=', now)
      .where((eb) =>
        eb.exists(eb.selectFrom('users').select('id').where('id', '=', user.id).where('email', '=', user.email)),
      )
      .returning('userId')
      .executeTakeFirst(),
  );
  if (!claimed) return;

  try {
    await sendMail(ctx, user, 'Your password reset code', letter(code));
  } catch (error) {
    // A mail server's own words quote the address.
    return ctx.log.warn(
      { userId: user.id, code: errorCode(error) },
      'A reset email was not sent, and will be tried again',
    );
  }
  await ctx.write((trx) =>
    trx
      .updateTable('passwordResets')
      .set({ mailDueAt: null })
      .where('userId', '=', user.id)
      .where('codeHash', '=', codeHash)
      .where('mailDueAt', '=', now + RETRY_AFTER_MS)
      .execute(),
  );
}

export async function retryResetMail(ctx: Context): Promise<void> {
  const waiting = await ctx.db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select(['id', 'email'])
    .where('mailDueAt', '<=', ctx.now())
    .where('requestedAt', '>', ctx.now() - GIVE_UP_AFTER_MS)
    .orderBy('mailDueAt')
    .limit(20)
    .execute();
  await Promise.all(waiting.map((user) => sendResetMail(ctx, user)));
}

/** Nothing that was kept for an email stays longer than a day. */
export async function sweepMail(ctx: Context): Promise<void> {
  const dayAgo = ctx.now() - DAY_MS;
  await ctx.write(async (trx) => {
    await trx.deleteFrom('passwordResets').where('requestedAt', '<', dayAgo).execute();
    await trx.deleteFrom('emailChanges').where('expiresAt', '<', ctx.now()).execute();
    await trx.deleteFrom('oldAddresses').where('changedAt', '<', dayAgo).execute();
  });
  await removeSavedMail(ctx, ({ savedAt }) => savedAt < dayAgo);
}
