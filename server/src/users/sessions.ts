import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@mens-social/core/days';
import { IDLE_DAYS } from '@mens-social/core/accounts/session-end';
import type { SessionEnd } from '@mens-social/core/accounts/session-end';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import type { Trx } from '../db/database';
import { signedOut } from '../errors';
import type { Tokens } from '../http/guard';
import { sessionRoom } from '../realtime/realtime';
import type { SignedInUser } from '../signed-in-user';

const IDLE_LIMIT_MS = IDLE_DAYS * DAY_MS;
const LAST_SEEN_STEP_MS = HOUR_MS;
/** An idle token is refused, not deleted, so that a wrong clock ends none for good. This bounds them instead. */
export const DEVICES_PER_ACCOUNT = 100;
const HASHES_PER_QUERY = 1000;

const hashToken = (token: string): string => hash('sha256', token, 'base64url');

const findSession = compileOnce((db, param: Param<{ tokenHash: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'email', 'displayName', 'timezone', 'photoKey', 'users.createdAt'])
    .select(['tokenHash', 'lastSeenAt', 'appVersion'])
    .where('tokenHash', '=', param('tokenHash'))
    .where('suspendedAt', 'is', null),
);

const markSeen = compileOnce((db, param: Param<{ tokenHash: string; now: number; appVersion: string | null }>) =>
  db
    .updateTable('sessions')
    .set({ lastSeenAt: param('now'), appVersion: param('appVersion') })
    .where('tokenHash', '=', param('tokenHash')),
);

async function whyEnded({ db }: Context, tokenHash: string): Promise<SessionEnd> {
  const ended = await db
    .selectFrom('endedSessions')
    .select('reason')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return ended?.reason ?? 'unknown';
}

async function authenticate(ctx: Context, token: string, appVersion?: string): Promise<SignedInUser> {
  const now = ctx.now();
  const tokenHash = hashToken(token);
  const [user] = await findSession(ctx.db, { tokenHash });
  if (!user) throw signedOut(await whyEnded(ctx, tokenHash));
  if (ctx.jobs.believedNow() - user.lastSeenAt >= IDLE_LIMIT_MS) throw signedOut('idle');
  // In the background, so that a read neither waits for the disk nor fails when it is full.
  if (Math.abs(now - user.lastSeenAt) > LAST_SEEN_STEP_MS || (appVersion && !user.appVersion))
    ctx.jobs.inBackground('last seen', () =>
      ctx.write((trx) => markSeen(trx, { tokenHash, now, appVersion: appVersion ?? user.appVersion }), {
        lane: 'last seen',
        actor: tokenHash,
      }),
    );
  return user;
}

/** Those of `tokenHashes` that `authenticate` would still accept. */
async function liveTokenHashes(ctx: Context, tokenHashes: string[]): Promise<Set<string>> {
  const live = new Set<string>();
  for (let start = 0; start < tokenHashes.length; start += HASHES_PER_QUERY) {
    const sessions = await ctx.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select('tokenHash')
      .where('tokenHash', 'in', tokenHashes.slice(start, start + HASHES_PER_QUERY))
      .where('lastSeenAt', '>', ctx.jobs.believedNow() - IDLE_LIMIT_MS)
      .where('suspendedAt', 'is', null)
      .execute();
    for (const { tokenHash } of sessions) live.add(tokenHash);
  }
  return live;
}

export const sessionTokens: Tokens = { authenticate, liveTokenHashes };

/** Returns the token, of which only the hash is kept. */
export async function startSession(ctx: Context, trx: Trx, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = ctx.now();
  const newest = trx
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc');
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', 'not in', newest.limit(DEVICES_PER_ACCOUNT - 1))
    .execute();
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, createdAt: now, lastSeenAt: now })
    .execute();
  return token;
}

/** Ends his sessions and their sockets: all, `only` one, or all `except` one, named by its token's hash. */
export async function endSessions(
  ctx: Context,
  trx: Trx,
  userId: string,
  { only, except, reason = 'revoked' }: { only?: string; except?: string; reason?: 'deleted' | 'revoked' } = {},
): Promise<void> {
  let sessions = trx.deleteFrom('sessions').where('userId', '=', userId);
  if (only) sessions = sessions.where('tokenHash', '=', only);
  if (except) sessions = sessions.where('tokenHash', '!=', except);
  for (const { tokenHash } of await sessions.returning('tokenHash').execute()) {
    await trx.insertInto('endedSessions').values({ tokenHash, userId, reason }).execute();
    trx.afterCommit(() => ctx.realtime.disconnect(sessionRoom(tokenHash)));
  }
}

/** A suspended man is signed out everywhere and cannot sign in. His data stays. */
export async function setSuspended(ctx: Context, trx: Trx, userId: string, suspended: boolean): Promise<void> {
  await trx
    .updateTable('users')
    .set({ suspendedAt: suspended ? ctx.now() : null })
    .where('id', '=', userId)
    .execute();
  if (suspended) await endSessions(ctx, trx, userId);
}
