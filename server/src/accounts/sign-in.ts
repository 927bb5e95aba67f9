import { randomUUID } from 'node:crypto';
import type { Session, SignIn, SignUp } from '@mens-social/core/accounts';
import { MINUTE_MS } from '@mens-social/core/days';
import { LIMITS } from '@mens-social/core/limits';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { RefusalError } from '../errors';
import { contactOperator } from '../legal/contact';
import type { SignedInUser } from '../signed-in-user';
import { limitGuesses, spendFirst } from '../throttle';
import { checkTimezone, emailTaken, findUserByEmail, loadUser, presentUser } from '../users/queries';
import type { UserRow } from '../users/queries';
import { startSession } from '../users/sessions';
import { allowancesFor, rememberNetwork } from './networks';
import { hashSecret, matchesHash } from './passwords';

/** From one network in ten minutes: far more than a church hall holds, far fewer than a script would like. */
const SIGN_UPS_PER_NETWORK = 2000;
const WRONG_PASSWORDS_PER_NETWORK = 2000;
const NETWORK_WINDOW_MS = 10 * MINUTE_MS;
const WRONG_CONFIRMATIONS_PER_HOUR = 10;

const wrongCredentials = (): RefusalError =>
  new RefusalError(401, 'wrong_credentials', 'That email and password do not match.');

const isHisPassword = async (ctx: Context, password: string, user: UserRow | undefined): Promise<boolean> =>
  ctx.settings.standIn ?? matchesHash(password, user?.passwordHash);

export async function admit(ctx: Context, trx: Trx, user: UserRow, network: string): Promise<Session> {
  if (user.suspendedAt !== null)
    throw new RefusalError(403, 'suspended', `This account is suspended. ${contactOperator(ctx.settings)}`);
  await rememberNetwork(ctx, trx, user.id, network);
  return { token: await startSession(ctx, trx, user.id), user: presentUser(user) };
}

export async function signUp(ctx: Context, form: SignUp, network: string): Promise<Session> {
  const { displayName, email, password, timezone = 'UTC' } = form;
  checkTimezone(timezone);
  if (ctx.settings.standIn && (await findUserByEmail(ctx.db, email))) return signIn(ctx, form, network);
  const allowance = { key: `sign-up ${network}`, limit: SIGN_UPS_PER_NETWORK, windowMs: NETWORK_WINDOW_MS };
  await spendFirst(ctx, [allowance]);
  const passwordHash = await hashSecret(password);
  return ctx.write(async (trx) => {
    const user = await trx
      .insertInto('users')
      .values({ id: randomUUID(), email, passwordHash, displayName, timezone, createdAt: ctx.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw emailTaken();
    return admit(ctx, trx, user, network);
  });
}

export async function signIn(ctx: Context, { email, password }: SignIn, network: string): Promise<Session> {
  const found = await findUserByEmail(ctx.db, email);
  if (!found && ctx.settings.standIn)
    return signUp(
      ctx,
      { email, password, displayName: email.slice(0, Math.min(email.indexOf('@'), LIMITS.displayName)) },
      network,
    );

  const allowances = await allowancesFor(ctx, 'password', { email, network, userId: found?.id });
  allowances.push({ key: `passwords ${network}`, limit: WRONG_PASSWORDS_PER_NETWORK, windowMs: NETWORK_WINDOW_MS });
  const proven = await limitGuesses(ctx, allowances, async () =>
    (await isHisPassword(ctx, password, found)) ? found : undefined,
  );
  if (!proven) throw wrongCredentials();

  return ctx.write(async (trx) => {
    const user = await lockWithPassword(trx, proven);
    if (!user) throw wrongCredentials();
    return admit(ctx, trx, user, network);
  });
}

/** Locks his row, unless his password has changed since it was checked: a reset must shut out a guess in flight. */
function lockWithPassword(trx: Trx, { id, passwordHash }: UserRow): Promise<UserRow | undefined> {
  return trx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .returningAll()
    .executeTakeFirst();
}

/** Runs a write for which a signed-in man must give his password. Tries count per session, so nobody else can use his up. */
export async function withPassword<Result>(
  ctx: Context,
  { id, tokenHash }: SignedInUser,
  password: string,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const wrongPassword = new RefusalError(403, 'wrong_password', 'That password is not right.');
  const user = await loadUser(ctx.db, id);
  const allowance = { key: `confirmation ${tokenHash}`, limit: WRONG_CONFIRMATIONS_PER_HOUR };
  if (!(await limitGuesses(ctx, [allowance], async () => (await isHisPassword(ctx, password, user)) || undefined)))
    throw wrongPassword;
  return ctx.write(async (trx) => {
    if (!(await lockWithPassword(trx, user))) throw wrongPassword;
    return work(trx);
  });
}
