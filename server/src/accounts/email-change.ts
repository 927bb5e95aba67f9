import { CODES_PER_HOUR, RESET_CODE_MINUTES, TRIES_PER_CODE } from '@mens-social/core/accounts/schemas';
import type { EmailChange, EmailChangeAnswer, User } from '@mens-social/core/accounts/schemas';
import { MINUTE_MS } from '@mens-social/core/days';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { errorCode, RefusalError } from '../errors';
import { sendMail } from '../mail';
import type { SignedInUser } from '../signed-in-user';
import { spend } from '../throttle';
import { closeMailbox } from '../user-settings/email-off';
import { confirmMailbox } from '../user-settings/mailbox';
import { emailTaken, findUserByEmail, loadUser, presentUser } from '../users/queries';
import { lockUser } from '../users/revision';
import { isLiveCode, newCode, wrongCode } from './codes';
import { tellOldAddress } from './old-address';
import { hashSecret, matchesHash } from './passwords';
import { updateUser } from './profile';
import { withPassword } from './sign-in';

const DUPLICATE = /^(SQLITE_CONSTRAINT_UNIQUE|23505)$/;

const letter = (code: string): string => `Your confirmation code is ${code}

Type it into the app to make this the email address of your account.
It works for ${RESET_CODE_MINUTES} minutes.

If you did not ask for it, ignore this email. Nothing changes without the code.
`;

async function setEmail(trx: Trx, userId: string, email: string): Promise<User> {
  // A code in the old mailbox must not open the account any more.
  await trx.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  return updateUser(trx, userId, { email }).catch((error: unknown) =>
    Promise.reject(DUPLICATE.test(errorCode(error)) ? emailTaken() : error),
  );
}

/** Replaces any code that he was sent before. */
export async function storeCode(
  ctx: Context,
  trx: Trx,
  userId: string,
  email: string,
  codeHash: string,
): Promise<void> {
  await spend(ctx, trx, [
    { key: `email change by ${userId}`, limit: CODES_PER_HOUR },
    { key: `email change to ${email}`, limit: CODES_PER_HOUR },
  ]);
  const waiting = {
    email,
    codeHash,
    triesLeft: TRIES_PER_CODE,
    expiresAt: ctx.now() + RESET_CODE_MINUTES * MINUTE_MS,
  };
  await trx
    .insertInto('emailChanges')
    .values({ userId, ...waiting })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(waiting))
    .execute();
}

export async function mailCode(
  ctx: Context,
  to: { id: string; email: string },
  subject: string,
  text: string,
): Promise<void> {
  try {
    await sendMail(ctx, to, subject, text);
  } catch (error) {
    ctx.log.warn({ userId: to.id, code: errorCode(error) }, 'A confirmation email was not sent');
    throw new RefusalError(503, 'mail_failed', 'The code could not be sent. Check the address, or try again later.');
  }
}

export async function requestEmailChange(
  ctx: Context,
  user: SignedInUser,
  { email, password }: EmailChange,
): Promise<EmailChangeAnswer> {
  if (!ctx.settings.smtpUrl) {
    const change = (trx: Trx): Promise<User> =>
      closeMailbox(ctx, trx, user.id).then(() => setEmail(trx, user.id, email));
    return { codeSent: false, user: await withPassword(ctx, user, password, change) };
  }
  const code = newCode();
  const codeHash = await hashSecret(code, user.id);
  await withPassword(ctx, user, password, async (trx) => {
    const holder = await findUserByEmail(trx, email);
    if (holder?.id === user.id) throw new RefusalError(409, 'email_taken', 'That is your email already.');
    if (holder) throw emailTaken();
    await storeCode(ctx, trx, user.id, email, codeHash);
  });
  await mailCode(ctx, { id: user.id, email }, 'Confirm your new email address', letter(code));
  return { codeSent: true, user: presentUser(await loadUser(ctx.db, user.id)) };
}

/** The code can be given again while it lasts, as when the answer was lost, and then changes nothing. */
export async function confirmEmailChange(ctx: Context, userId: string, code: string): Promise<User> {
  const waiting = await ctx.write((trx) =>
    trx
      .updateTable('emailChanges')
      .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
      .where('userId', '=', userId)
      .where(isLiveCode(ctx.now()))
      .returning('codeHash')
      .executeTakeFirst(),
  );
  if (!waiting || !(await matchesHash(code, waiting.codeHash, userId))) throw wrongCode();

  return ctx.write(async (trx) => {
    await lockUser(trx, userId);
    const confirmed = await trx
      .updateTable('emailChanges')
      .set((eb) => ({ triesLeft: eb('triesLeft', '+', 1) }))
      .where((eb) => eb.and({ userId, codeHash: waiting.codeHash }))
      .returning('email')
      .executeTakeFirst();
    if (!confirmed) throw wrongCode();
    await confirmMailbox(trx, userId, confirmed.email);
    const before = await loadUser(trx, userId);
    if (before.email === confirmed.email) return presentUser(before);
    await tellOldAddress(ctx, trx, before);
    return setEmail(trx, userId, confirmed.email);
  });
}
