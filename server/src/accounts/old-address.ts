import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mens-social/core/days';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { errorCode } from '../errors';
import { contactOperator } from '../legal/contact';
import { sendMail } from '../mail';

const RETRY_AFTER_MS = 10 * MINUTE_MS;

const letter = (
  ctx: Context,
): string => `The email address of your account has been changed, and this one no longer signs in to it.

If you changed it, there is nothing to do.
If you did not, someone else knows your password. ${contactOperator(ctx.settings)}
`;

/** Sends the letters that are due. One that fails stays for the next round. */
export async function mailOldAddresses(ctx: Context): Promise<void> {
  const now = ctx.now();
  const due = await ctx.write((trx) =>
    trx
      .updateTable('oldAddresses')
      .set({ mailDueAt: now + RETRY_AFTER_MS })
      .where('mailDueAt', '<=', now)
      .returningAll()
      .execute(),
  );
  for (const { id, userId, email } of due)
    await sendMail(ctx, { id: userId, email }, 'Your email address was changed', letter(ctx)).then(
      () => ctx.write((trx) => trx.deleteFrom('oldAddresses').where('id', '=', id).execute()),
      (error: unknown) =>
        ctx.log.warn({ userId, code: errorCode(error) }, 'An old address was not told, and will be tried again'),
    );
}

export async function tellOldAddress(
  ctx: Context,
  trx: Trx,
  { id: userId, email }: { id: string; email: string },
): Promise<void> {
  const now = ctx.now();
  await trx
    .insertInto('oldAddresses')
    .values({ id: randomUUID(), userId, email, changedAt: now, mailDueAt: now })
    .execute();
  trx.afterCommit(() => ctx.jobs.inBackground('old addresses', () => mailOldAddresses(ctx)));
}
