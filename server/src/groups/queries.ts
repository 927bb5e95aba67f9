import { membership } from '../access/membership';
import type { JoinedGroup, MemberKey } from '../access/membership';
import type { Db } from '../db/database';
import { notFound } from '../errors';

/** The access check of a read that needs the group's own row. */
export async function requireGroup(db: Db, member: MemberKey): Promise<JoinedGroup> {
  const group = await membership(db, member)
    .innerJoin('groups', 'groups.id', 'groupId')
    .selectAll('groups')
    .select('role')
    .executeTakeFirst();
  if (!group) throw notFound('That group');
  return group;
}
