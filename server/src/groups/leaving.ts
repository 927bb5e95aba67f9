import { groupStatus, keepsPlace } from '@mens-social/core/groups/challenge';
import { canRemoveMember } from '@mens-social/core/groups/schemas';
import type { MemberRemoval } from '@mens-social/core/groups/schemas';
import { lockAsMember, lockGroup, membersOf, refuseIfFinished, requireAdmin, todayOf } from '../access/membership';
import type { MemberKey } from '../access/membership';
import { recordActivity, withdrawActivity } from '../activity/record';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { GroupRow, MembershipRow } from '../db/tables/groups';
import { forbidden, notFound, RefusalError } from '../errors';
import { broadcastChange, shutOut } from '../feed/rooms';
import type { SignedInUser } from '../signed-in-user';
import { alreadyAnswered, findMembership } from './joining';
import { eraseNotice } from './notice';
import { disband } from './service';

export const isPresent = (member?: MembershipRow): member is MembershipRow =>
  member?.state === 'active' || member?.state === 'pending';

/** Who would lead the group without him: the longest-serving admin, else member. */
export function successorTo(trx: Trx, { groupId, userId }: MemberKey): Promise<MembershipRow | undefined> {
  return membersOf(trx, groupId)
    .selectAll()
    .where('userId', '!=', userId)
    .orderBy((eb) => eb('role', '=', 'admin'), 'desc')
    .orderBy('joinedAt')
    .limit(1)
    .executeTakeFirst();
}

export function lastAdmin(): RefusalError {
  return new RefusalError(409, 'last_admin', 'You are the last admin. Promote another member first.');
}

async function keepsHisPlace(ctx: Context, trx: Trx, group: GroupRow, userId: string): Promise<boolean> {
  const man = await trx.selectFrom('users').select('timezone').where('id', '=', userId).executeTakeFirstOrThrow();
  return keepsPlace(group, todayOf(ctx, man));
}

/** A request has `lapsed` when the challenge ended before anyone answered it. */
type Departure = 'left' | 'removed' | 'declined' | 'lapsed';

/** Ends a membership or request in a locked group, which is left with an admin, or deleted if it has nobody. */
export async function depart(
  ctx: Context,
  trx: Trx,
  group: GroupRow,
  member: MembershipRow,
  how: Departure = 'left',
): Promise<void> {
  const { groupId, userId } = member;
  const successor = await successorTo(trx, member);
  if (!successor) return disband(ctx, trx, group);

  const memberships = trx.updateTable('memberships').where('groupId', '=', groupId);
  const barred = how === 'removed' || member.barred === 1;
  const ranked = (await keepsHisPlace(ctx, trx, group, userId)) ? member.ranked : 0;
  await memberships
    .set({ state: barred ? 'removed' : 'left', barred: Number(barred), role: 'member', ranked })
    .set({ declinedAt: how === 'declined' ? ctx.now() : null })
    .where('userId', '=', userId)
    .execute();
  if (successor.role !== 'admin') {
    await memberships.set({ role: 'admin' }).where('userId', '=', successor.userId).execute();
    await recordActivity(ctx, trx, { kind: 'made_admin', to: [successor.userId], groupId });
  }
  if (group.creatorId === userId)
    await trx.updateTable('groups').set({ creatorId: null }).where('id', '=', groupId).execute();
  await trx
    .deleteFrom('suggestions')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .where('state', '=', 'open')
    .execute();

  await eraseNotice(trx, { groupId, authorId: userId });
  await withdrawActivity(trx, { groupId, userId });
  for (const kind of ['join_request', 'suggestion'] as const)
    await withdrawActivity(trx, { groupId, actorId: userId, kind });
  if (how !== 'left') {
    const kind = how === 'removed' ? 'member_removed' : 'join_declined';
    await recordActivity(ctx, trx, { kind, to: [userId], detail: group.name });
  }
  shutOut(ctx, trx, groupId, userId);
  await broadcastChange(ctx, trx, groupId);
}

/** Leaves, or takes back his request. Anyone may leave a finished group, where nobody can be promoted any more. */
export function leaveGroup(ctx: Context, user: SignedInUser, groupId: string): Promise<void> {
  return ctx.write(async (trx) => {
    const group = await lockGroup(trx, groupId);
    const member = await findMembership(trx, { groupId, userId: user.id });
    if (!isPresent(member)) throw notFound('That group');
    const running = groupStatus(group, todayOf(ctx, user)) === 'active';
    if (running && (await successorTo(trx, member))?.role === 'member') throw lastAdmin();
    await depart(ctx, trx, group, member);
  });
}

/** Removes a member, or turns down a request. */
export function removeMember(ctx: Context, user: SignedInUser, target: MemberKey, only: MemberRemoval): Promise<void> {
  return ctx.write(async (trx) => {
    const group = await lockAsMember(trx, target.groupId, user);
    requireAdmin(group);
    const member = await findMembership(trx, target);
    if (only.state && member?.state === 'active') throw alreadyAnswered('his request was approved');
    if (only.state && member?.declinedAt) return;
    if (!isPresent(member)) throw notFound('That member');
    if (member.state === 'active') refuseIfFinished(ctx, user, group);
    if (!canRemoveMember(group, user.id, member))
      throw forbidden(
        member.userId === group.creatorId ? 'The creator cannot be removed.' : 'Only the creator can remove an admin.',
      );
    await depart(ctx, trx, group, member, member.state === 'active' ? 'removed' : 'declined');
  });
}
