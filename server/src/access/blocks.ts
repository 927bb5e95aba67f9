import type { Role } from '@mens-social/core/groups/schemas';
import { sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Operand } from '../db/compile-once';
import type { Db } from '../db/database';
import { forbidden } from '../errors';
import { isNotErased } from './erased';

/** The ids of everyone whom he has blocked or who has blocked him, as a subquery. */
export function blockedWith(userId: Operand<string>): RawBuilder<string> {
  return sql`(select "blockedId" from "blocks" where "blocks"."userId" = ${userId}
    union all select "blocks"."userId" from "blocks" where "blockedId" = ${userId})`;
}

/** A block hides what is written in both directions, but never from an admin of that group. */
export function isShownTo(readerId: Operand<string>, role: Operand<Role>, authorColumn: string): Expression<SqlBool> {
  return sql`(${isNotErased(authorColumn)}
    and (${role} = 'admin' or ${sql.ref(authorColumn)} not in ${blockedWith(readerId)}))`;
}

/** The same for a row of `comments`, which outlives its author. */
export function isCommentShownTo(readerId: Operand<string>, role: Operand<Role>): Expression<SqlBool> {
  return sql`("comments"."userId" is null or ${isShownTo(readerId, role, 'comments.userId')})`;
}

/** An admin sees past a block, but he cannot reach across it either. */
export async function refuseIfBlocked(db: Db, userId: string, otherId: string): Promise<void> {
  const { blocked } = await db
    .selectNoFrom(sql<SqlBool>`${otherId} in ${blockedWith(userId)}`.as('blocked'))
    .executeTakeFirstOrThrow();
  if (blocked) throw forbidden('You cannot respond to this member.');
}
