// Invitations from "Go again". They belong to the new group: they outlast the old one, and end with the new one.
import { groupStatus } from '@mens-social/core/groups/challenge';
import type { Invitation, JoinResult } from '@mens-social/core/groups/schemas';
import { findRole, lockGroup, todayOf } from '../access/membership';
import type { MemberKey } from '../access/membership';
import { withdrawActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import { notFound } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { lockUser } from '../users/revision';
import { enter } from './joining';
import { particularsOf } from './preview';

const groupsInviting = (db: Db, userId: string) =>
  db
    .selectFrom('invitations')
    .innerJoin('groups', 'groups.id', 'groupId')
    .selectAll('groups')
    .where('userId', '=', userId);

export async function listInvitations(ctx: Context, user: SignedInUser): Promise<Invitation[]> {
  const groups = await groupsInviting(ctx.db, user.id).orderBy('createdAt', 'desc').execute();
  const open = groups.filter((group) => groupStatus(group, todayOf(ctx, user)) === 'active');
  return Promise.all(open.map(async (group) => ({ groupId: group.id, ...(await particularsOf(ctx.db, group)) })));
}

/** It takes no code, so that renewing the group's code shows it to no old member. A repeat answers the same. */
export function acceptInvitation(ctx: Context, user: SignedInUser, groupId: string): Promise<JoinResult> {
  return ctx.write(async (trx) => {
    await lockUser(trx, user.id);
    const group = await lockGroup(trx, groupId);
    const invited = await groupsInviting(trx, user.id).where('groupId', '=', groupId).executeTakeFirst();
    if (!invited && !(await findRole(trx, { groupId, userId: user.id }))) throw notFound('That group');
    return enter(ctx, trx, user, group);
  });
}

/** Ends one man's invitation to a group, or with no `userId` everyone's. */
export async function endInvitations(trx: Trx, of: MemberKey | { groupId: string }): Promise<void> {
  const ended = await trx
    .deleteFrom('invitations')
    .where((eb) => eb.and(of))
    .returningAll()
    .execute();
  for (const invitation of ended) await withdrawActivity(trx, { ...invitation, kind: 'rematch' });
}
