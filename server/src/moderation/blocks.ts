import type { Person } from '@mens-social/core/checkins/schemas';
import { membershipsOf } from '../access/membership';
import { withdrawActivity } from '../activity/record';
import { withdrawReplies } from '../activity/replies';
import { withdrawSharpener } from '../activity/sharpeners';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import { invalid, notFound } from '../errors';
import { broadcastBlock } from '../feed/rooms';

/** Someone who is or was in one of his groups, or has asked to join one. Nobody else can be blocked or reported. */
export async function requireAcquaintance(db: Db, userId: string, otherId: string): Promise<Person> {
  if (userId === otherId) throw invalid('That is your own account.');
  const other = await membershipsOf(db, userId)
    .innerJoin('memberships as other', 'other.groupId', 'memberships.groupId')
    .innerJoin('users', 'users.id', 'other.userId')
    .select(['users.id', 'displayName', 'photoKey'])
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

/** Takes what the actor did out of a man's Activity. */
async function forget(trx: Trx, userId: string, actorId: string): Promise<void> {
  while (await withdrawSharpener(trx, actorId, { userId }));
  await withdrawReplies(trx, { userId, actorId });
  await withdrawActivity(trx, { userId, actorId });
}

export function block(ctx: Context, userId: string, blockedId: string): Promise<void> {
  return ctx.write(async (trx) => {
    await requireAcquaintance(trx, userId, blockedId);
    await broadcastBlock(ctx, trx, userId, blockedId);
    await trx
      .insertInto('blocks')
      .values({ userId, blockedId, createdAt: ctx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await forget(trx, userId, blockedId);
    await forget(trx, blockedId, userId);
  });
}

export async function unblock(ctx: Context, userId: string, blockedId: string): Promise<void> {
  await ctx.write(async (trx) => {
    const inForce = trx
      .selectFrom('blocks')
      .select('userId')
      .where((eb) => eb.and({ userId, blockedId }));
    if (!(await inForce.executeTakeFirst())) return;
    // Their groups are locked before the block's row, as in `block`. The other order can deadlock with it.
    await broadcastBlock(ctx, trx, userId, blockedId);
    await trx
      .deleteFrom('blocks')
      .where((eb) => eb.and({ userId, blockedId }))
      .execute();
  });
}
