import type { Person } from '@mens-social/core/checkins';
import type { Role } from '@mens-social/core/groups';
import { sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { forbidden, invalid, notFound } from '../errors';
import { withdrawNotices } from '../notifications/notify';

/** The ids of everyone whom he has blocked or who has blocked him, as a subquery. */
export function blockedWith(userId: string): RawBuilder<string> {
  return sql`(select "blockedId" from "blocks" where "blocks"."userId" = ${userId}
    union all select "blocks"."userId" from "blocks" where "blockedId" = ${userId})`;
}

/** A block hides what is written in both directions, but never from an admin of that group. */
export function isShownTo(readerId: string, role: Role | Expression<Role>, authorColumn: string): Expression<SqlBool> {
  return sql`(${role} = 'admin' or ${sql.ref(authorColumn)} not in ${blockedWith(readerId)})`;
}

/** The members who are not to hear of a live event that involves these men. */
export async function hiddenFrom(db: Db, groupId: string, involved: string[]): Promise<string[]> {
  const members = await db
    .selectFrom('memberships')
    .select('userId')
    .where('groupId', '=', groupId)
    .where('role', '!=', 'admin')
    .where((eb) => eb.or(involved.map((userId) => eb('userId', 'in', blockedWith(userId)))))
    .execute();
  return members.map(({ userId }) => userId);
}

/** An admin sees past a block, but he cannot reach across it either. */
export async function refuseIfBlocked(db: Db, userId: string, otherId: string): Promise<void> {
  const { blocked } = await db
    .selectNoFrom(sql<SqlBool>`${otherId} in ${blockedWith(userId)}`.as('blocked'))
    .executeTakeFirstOrThrow();
  if (blocked) throw forbidden('You cannot respond to this member.');
}

/** Someone who is or was in one of his groups, or has asked to join one. Nobody else can be blocked or reported. */
export async function requireAcquaintance(db: Db, userId: string, otherId: string): Promise<{ displayName: string }> {
  if (userId === otherId) throw invalid('That is your own account.');
  const other = await db
    .selectFrom('memberships as own')
    .innerJoin('memberships as other', 'other.groupId', 'own.groupId')
    .innerJoin('users', 'users.id', 'other.userId')
    .select('displayName')
    .where('own.userId', '=', userId)
    .where('own.state', '=', 'active')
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
