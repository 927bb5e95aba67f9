import type { Context } from '../context';
import { closeMailbox, switchEmailOff } from '../user-settings/email-off';
import { lockUser } from '../users/revision';

/** The man whose emails carry this key, unless his address has changed since or his account is closed. */
export async function ownerOfKey(ctx: Context, key: string): Promise<string | undefined> {
  const owner = await ctx.db
    .selectFrom('mailboxes')
    .innerJoin('users', 'users.email', 'mailboxes.email')
    .select('userId')
    .whereRef('users.id', '=', 'userId')
    .where('unsubscribeKey', '=', key)
    .executeTakeFirst();
  return owner?.userId;
}

async function withOwner(ctx: Context, key: string, change: typeof switchEmailOff): Promise<boolean> {
  const userId = await ownerOfKey(ctx, key);
  if (userId) await ctx.write((trx) => lockUser(trx, userId).then(() => change(ctx, trx, userId)));
  return userId !== undefined;
}

/** Answers false if the key is nobody's. */
export const unsubscribe = (ctx: Context, key: string): Promise<boolean> => withOwner(ctx, key, switchEmailOff);

export const closeRefusedMailbox = (ctx: Context, key: string): Promise<boolean> => withOwner(ctx, key, closeMailbox);
