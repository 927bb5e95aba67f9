import { canAppointAdmins } from '@mens-social/core/groups/schemas';
import type { Member, MemberEdit, Role } from '@mens-social/core/groups/schemas';
import { toInstant } from '@mens-social/core/wire';
import { administer, requireRole } from '../access/membership';
import type { JoinedGroup, MemberKey } from '../access/membership';
import { recordActivity, withdrawActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import { forbidden, invalid, notFound } from '../errors';
import { broadcastChange } from '../feed/rooms';
import type { SignedInUser } from '../signed-in-user';
import { admit, alreadyAnswered, findMembership } from './joining';
import { isPresent, lastAdmin, successorTo } from './leaving';

async function loadMembers(db: Db, reader: MemberKey & { role: Role }): Promise<Member[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('blocks', (join) => join.onRef('blockedId', '=', 'users.id').on('blocks.userId', '=', reader.userId))
    .select(['memberships.userId', 'displayName', 'photoKey', 'role', 'state', 'joinedAt', 'blockedId'])
    .where('groupId', '=', reader.groupId)
    .where('state', 'in', reader.role === 'admin' ? ['active', 'pending'] : ['active'])
    .$narrowType<{ state: Member['state'] }>()
    .orderBy('joinedAt')
    .execute();
  return rows.map(({ blockedId, joinedAt, ...member }) => ({
    ...member,
    joinedAt: toInstant(joinedAt),
    blocked: blockedId !== null,
  }));
}

export async function listMembers(ctx: Context, user: SignedInUser, groupId: string): Promise<Member[]> {
  return loadMembers(ctx.db, { groupId, userId: user.id, role: await requireRole(ctx.db, groupId, user.id) });
}

async function changeRole(ctx: Context, trx: Trx, group: JoinedGroup, target: MemberKey, role: Role): Promise<void> {
  if (target.userId === group.creatorId) throw forbidden('The creator stays an admin.');
  if (role === 'member' && (await successorTo(trx, target))?.role !== 'admin') throw lastAdmin();
  await trx
    .updateTable('memberships')
    .set({ role })
    .where('groupId', '=', target.groupId)
    .where('userId', '=', target.userId)
    .execute();
  if (role === 'admin') await recordActivity(ctx, trx, { kind: 'made_admin', to: [target.userId], groupId: group.id });
  else await withdrawActivity(trx, { ...target, kind: 'made_admin' });
  await broadcastChange(ctx, trx, group.id);
}

export function editMember(ctx: Context, user: SignedInUser, target: MemberKey, edit: MemberEdit): Promise<Member> {
  return administer(ctx, user, target.groupId, async (trx, group) => {
    const member = await findMembership(trx, target);
    if (edit.state && member?.declinedAt) throw alreadyAnswered('his request was declined');
    if (!isPresent(member)) throw notFound('That member');
    if (edit.state && member.state === 'pending') await admit(ctx, trx, target);
    if (edit.role && edit.role !== member.role) {
      if (!canAppointAdmins(group, user.id)) throw forbidden('Only the creator can change who is an admin.');
      if ((edit.state ?? member.state) !== 'active') throw invalid('Approve his request first.');
      await changeRole(ctx, trx, group, target, edit.role);
    }
    const members = await loadMembers(trx, { groupId: group.id, userId: user.id, role: 'admin' });
    const edited = members.find(({ userId }) => userId === target.userId);
    if (!edited) throw notFound('That member');
    return edited;
  });
}
