import { randomUUID } from 'node:crypto';
import type { Session, SignIn, SignUp } from '@mens-social/core/accounts/schemas';
import { MINUTE_MS } from '@mens-social/core/days';
import { LIMITS } from '@mens-social/core/limits';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { RefusalError } from '../errors';
import { contactOperator } from '../legal/contact';
import type { SignedInUser } from '../signed-in-user';
import { limitGuesses, spend, spendFirst } from '../throttle';
import { emailTaken, findUserByEmail, loadUser, presentUser } from '../users/queries';
import type { UserRow } from '../users/queries';
import { startSession } from '../users/sessions';
import { usableZone } from '../zones';
import { allowancesFor, attemptAt, rememberCaller } from './callers';
import type { Caller } from './callers';
import { hashSecret, matchesHash } from './passwords';

/** From one network in ten minutes: far more than a church hall holds, far fewer than a script would like. */
const SIGN_UPS_PER_NETWORK = 2000;
const WRONG_PASSWORDS_PER_NETWORK = 2000;
const NETWORK_WINDOW_MS = 10 * MINUTE_MS;
const SIGN_INS_PER_HOUR = 100;
const WRONG_CONFIRMATIONS_PER_HOUR = 10;

const wrongCredentials = (): RefusalError =>
  new RefusalError(401, 'wrong_credentials', 'That email and password do not match.');

const isHisPassword = async (
  ctx: Context,
  password: string,
  user: UserRow | undefined,
  lane: string,
): Promise<boolean> => ctx.settings.standIn ?? matchesHash(password, user?.passwordHash, lane);

export async function admit(ctx: Context, trx: Trx, user: UserRow, caller: Caller): Promise<Session> {
  if (user.suspendedAt !== null)
    throw new RefusalError(403, 'suspended', `This account is suspended. ${contactOperator(ctx.settings)}`);
  await spend(ctx, trx, [{ key: `sign-in ${user.id}`, limit: SIGN_INS_PER_HOUR }]);
  await rememberCaller(ctx, trx, user.id, caller);
  return { token: await startSession(ctx, trx, user.id), user: presentUser(user) };
}

export async function signUp(ctx: Context, form: SignUp, caller: Caller): Promise<Session> {
  const { displayName, email, password } = form;
  const { network } = caller;
  const timezone = usableZone(form) ?? 'UTC';
  if (ctx.settings.standIn && (await findUserByEmail(ctx.db, email))) return signIn(ctx, form, caller);
  const allowance = { key: `sign-up ${network}`, limit: SIGN_UPS_PER_NETWORK, windowMs: NETWORK_WINDOW_MS };
  await spendFirst(ctx, [allowance], network);
  const passwordHash = await hashSecret(password, network);
  return ctx.write(async (trx) => {
    const user = await trx
      .insertInto('users')
      .values({ id: randomUUID(), email, passwordHash, displayName, timezone, createdAt: ctx.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw emailTaken();
    return admit(ctx, trx, user, caller);
  });
}

export async function signIn(ctx: Context, { email, password }: SignIn, caller: Caller): Promise<Session> {
  if (ctx.settings.standIn && !(await findUserByEmail(ctx.db, email)))
    return signUp(
      ctx,
      { email, password, displayName: email.slice(0, Math.min(email.indexOf('@'), LIMITS.displayName)) },
      caller,
    );
  return withCredentials(ctx, { email, password }, caller, (trx, user) => admit(ctx, trx, user, caller));
}

/** Runs a write for the man whom an email and password prove. */
export async function withCredentials<Result>(
  ctx: Context,
  { email, password }: SignIn,
  caller: Caller,
  work: (trx: Trx, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const found = await findUserByEmail(ctx.db, email);
  const attempt = await attemptAt(ctx.db, email, found?.id, caller);
  const { lane } = attempt;
  const allowances = allowancesFor('password', attempt);
  allowances.push({ key: `passwords ${lane}`, limit: WRONG_PASSWORDS_PER_NETWORK, windowMs: NETWORK_WINDOW_MS });
  const guess = async (): Promise<UserRow | undefined> =>
    (await isHisPassword(ctx, password, found, lane)) ? found : undefined;
  const proven = await limitGuesses(ctx, allowances, guess, lane);
  if (!proven) throw wrongCredentials();

  return ctx.write(async (trx) => {
    const user = await lockWithPassword(trx, proven);
    if (!user) throw wrongCredentials();
    return work(trx, user);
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

const wrongPassword = (): RefusalError => new RefusalError(403, 'wrong_password', 'That password is not right.');

/** Refuses unless `password` is his. Tries count per session, so nobody else can use his up. */
export async function checkPassword(ctx: Context, { id, tokenHash }: SignedInUser, password: string): Promise<UserRow> {
  const user = await loadUser(ctx.db, id);
  const guess = async (): Promise<UserRow | undefined> =>
    (await isHisPassword(ctx, password, user, id)) ? user : undefined;
  const allowance = { key: `confirmation ${tokenHash}`, limit: WRONG_CONFIRMATIONS_PER_HOUR };
  if (!(await limitGuesses(ctx, [allowance], guess, id))) throw wrongPassword();
  return user;
}

/** Runs a write for which a signed-in man must give his password. */
export async function withPassword<Result>(
  ctx: Context,
  signedIn: SignedInUser,
  password: string,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const user = await checkPassword(ctx, signedIn, password);
  return ctx.write(async (trx) => {
    if (!(await lockWithPassword(trx, user))) throw wrongPassword();
    return work(trx);
  });
}
