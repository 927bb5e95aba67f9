import type { Person } from '@mens-social/core/checkins';
import { membershipsOf } from '../access/membership';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { invalid, notFound } from '../errors';
import { withdrawNotices } from '../notifications/notify';

/** Someone who is or was in one of his groups, or has asked to join one. Nobody else can be blocked or reported. */
export async function requireAcquaintance(db: Db, userId: string, otherId: string): Promise<{ displayName: string }> {
  if (userId === otherId) throw invalid('That is your own account.');
  const other = await membershipsOf(db, userId)
    .innerJoin('memberships as other', 'other.groupId', 'memberships.groupId')
    .innerJoin('users', 'users.id', 'other.userId')
    .select('displayName')
    .where('other.userId', '=', otherId)
    .limit(1)
    .executeTakeFirst();
  if (!other) throw notFound('That member');
  return other;
}

export function listBlocked(db: Db, userId: string): Promise<Person[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName', 'photoKey'])
    .where('userId', '=', userId)
    .orderBy('blocks.createdAt', 'desc')
    .execute();
}

export function block(ctx: Context, userId: string, blockedId: string): Promise<void> {
  return ctx.write(async (trx) => {
    await requireAcquaintance(trx, userId, blockedId);
    await trx
      .insertInto('blocks')
      .values({ userId, blockedId, createdAt: ctx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await withdrawNotices(trx, { userId, actorId: blockedId });
    await withdrawNotices(trx, { userId: blockedId, actorId: userId });
  });
}

export async function unblock(ctx: Context, userId: string, blockedId: string): Promise<void> {
  await ctx.write((trx) =>
    trx.deleteFrom('blocks').where('userId', '=', userId).where('blockedId', '=', blockedId).execute(),
  );
}
