import type { Role } from '@mens-social/core/groups';
import { sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../db/database';
import { forbidden } from '../errors';
import { isNotErased } from './erased';

/** The ids of everyone whom he has blocked or who has blocked him, as a subquery. */
export function blockedWith(userId: string): RawBuilder<string> {
  return sql`(select "blockedId" from "blocks" where "blocks"."userId" = ${userId}
    union all select "blocks"."userId" from "blocks" where "blockedId" = ${userId})`;
}

/** A block hides what is written in both directions, but never from an admin of that group. */
export function isShownTo(readerId: string, role: Role | Expression<Role>, authorColumn: string): Expression<SqlBool> {
  return sql`(${isNotErased(authorColumn)}
    and (${role} = 'admin' or ${sql.ref(authorColumn)} not in ${blockedWith(readerId)}))`;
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
