import { randomUUID } from 'node:crypto';
import type { Session, SignIn, SignUp } from '@mens-social/core/accounts';
import type { Context } from '../context';
import { RefusalError } from '../errors';
import { hashSecret, matchesHash } from './passwords';
import { startSession } from './sessions';
import { checkTimezone, emailTaken, findUserByEmail, presentUser } from './users';

export async function signUp(
  ctx: Context,
  { displayName, email, password, timezone = 'UTC' }: SignUp,
): Promise<Session> {
  checkTimezone(timezone);
  const passwordHash = await hashSecret(password);
  return ctx.write(async (trx) => {
    const user = await trx
      .insertInto('users')
      .values({ id: randomUUID(), email, passwordHash, displayName, timezone, createdAt: ctx.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw emailTaken();
    return { token: await startSession(ctx, trx, user.id), user: presentUser(user) };
  });
}

export async function signIn(ctx: Context, { email, password }: SignIn): Promise<Session> {
  const user = await findUserByEmail(ctx.db, email);
  if (!(await matchesHash(password, user?.passwordHash)) || !user)
    throw new RefusalError(401, 'wrong_credentials', 'That email and password do not match.');
  return { token: await ctx.write((trx) => startSession(ctx, trx, user.id)), user: presentUser(user) };
}
