import type { Challenge } from '@mens-social/core/groups/challenge';
import type { Role } from '@mens-social/core/groups/schemas';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { blockedWith } from '../access/blocks';
import { membership } from '../access/membership';
import type { MemberKey } from '../access/membership';
import { compileOnce } from '../db/compile-once';
import type { Operand, Param } from '../db/compile-once';
import type { Db } from '../db/database';
import { notFound } from '../errors';
import type { GroupAt } from './cache';

/** A group as one active member finds it at this moment. */
export interface ReadGroup extends GroupAt, Challenge {
  userId: string;
  role: Role;
  /** Something may be hidden from him, so posts that were built for everyone will not do. */
  filtered: SqlBool;
}

/** True if a block, or an account that is being erased, may hide someone in this group from him. */
const mayMissSomeone = (userId: Operand<string>): RawBuilder<SqlBool> =>
  sql`(exists ${blockedWith(userId)} or exists (select 1 from "erasures" where exists (
    select 1 from "memberships" as "erased"
    where "erased"."groupId" = "groups"."id" and "erased"."userId" = "erasures"."userId")))`;

const groupOfMember = compileOnce((db, param: Param<MemberKey>) =>
  membership(db, { groupId: param('groupId'), userId: param('userId') })
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['id', 'revision', 'startDate', 'endDate', 'userId', 'role'])
    .select(mayMissSomeone(param('userId')).as('filtered')),
);

/** The access check for whatever is cached of a group. It asks the database on every request. */
export async function requireReader(db: Db, member: MemberKey): Promise<ReadGroup> {
  const [group] = await groupOfMember(db, member);
  if (!group) throw notFound('That group');
  return group;
}
