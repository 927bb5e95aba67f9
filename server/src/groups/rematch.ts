import { groupStatus } from '@mens-social/core/groups/challenge';
import { hasHabitNamed } from '@mens-social/core/groups/schemas';
import type { JoinResult, RematchInput } from '@mens-social/core/groups/schemas';
import type { Recap } from '@mens-social/core/groups/recap';
import { lockAsMember, membersOf, requireAdmin, todayOf } from '../access/membership';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { GroupRow } from '../db/tables/groups';
import { invalid, notFound, RefusalError } from '../errors';
import { broadcastChange } from '../feed/rooms';
import type { SignedInUser } from '../signed-in-user';
import { lockUser } from '../users/revision';
import { acceptInvitation } from './invitations';
import { requireGroup } from './queries';
import { foundGroup } from './service';
import { habitsInUse } from './stored-habits';

/** The group that follows this one, with how he stands towards it. */
function findSequel(db: Db, { rematchId }: GroupRow, userId: string) {
  if (!rematchId) return undefined;
  return db
    .selectFrom('groups')
    .leftJoin('memberships as own', (join) => join.onRef('own.groupId', '=', 'groups.id').on('own.userId', '=', userId))
    .leftJoin('invitations as asked', (join) =>
      join.onRef('asked.groupId', '=', 'groups.id').on('asked.userId', '=', userId),
    )
    .select(['id', 'creatorId', 'startDate', 'endDate', 'own.state', 'asked.userId as invited'])
    .where('id', '=', rematchId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

export async function rematchFor(ctx: Context, db: Db, group: GroupRow, user: SignedInUser): Promise<Recap['rematch']> {
  const sequel = await findSequel(db, group, user.id);
  if (!sequel) return null;
  const joined = sequel.state === 'active';
  const invited = sequel.invited !== null && groupStatus(sequel, todayOf(ctx, user)) === 'active';
  return joined || invited
    ? { groupId: sequel.id, startDate: sequel.startDate, endDate: sequel.endDate, joined }
    : null;
}

/** "Go again": a new group like the old one, to which the old members are invited. Returns its id. */
export async function startRematch(
  ctx: Context,
  user: SignedInUser,
  groupId: string,
  input: RematchInput,
): Promise<string> {
  const challenge = { startDate: input.startDate, endDate: input.endDate ?? null };
  const today = todayOf(ctx, user);
  return ctx.write(async (trx) => {
    await lockUser(trx, user.id);
    const group = await lockAsMember(trx, groupId, user);
    requireAdmin(group);
    if (groupStatus(group, today) === 'active')
      throw new RefusalError(409, 'challenge_running', 'This challenge has not finished yet.');
    if (groupStatus(challenge, today) === 'finished') throw invalid('That end date has passed.');

    const sequel = await findSequel(trx, group, user.id);
    if (sequel && groupStatus(sequel, today) === 'active') {
      const sameDates = sequel.startDate === challenge.startDate && sequel.endDate === challenge.endDate;
      if (sameDates && sequel.creatorId === user.id) return sequel.id;
      throw new RefusalError(409, 'already_going_again', 'This group is already going again.');
    }

    const { name, description, policy } = group;
    const habits = habitsInUse(group).filter((habit, at, all) => !hasHabitNamed(all.slice(0, at), habit.name));
    const rematchId = await foundGroup(ctx, trx, user, { name, description, policy, habits, ...input });
    const others = membersOf(trx, groupId).where('userId', '!=', user.id);
    await trx
      .insertInto('invitations')
      .columns(['groupId', 'userId'])
      .expression(others.select(({ val }) => [val(rematchId).as('groupId'), 'userId']))
      .execute();
    await trx.updateTable('groups').set({ rematchId }).where('id', '=', groupId).execute();
    await recordActivity(ctx, trx, { kind: 'rematch', to: 'invited', groupId: rematchId, actorId: user.id });
    await broadcastChange(ctx, trx, groupId);
    return rematchId;
  });
}

/** Accepts the invitation by the id of the old group. */
export async function joinRematch(ctx: Context, user: SignedInUser, groupId: string): Promise<JoinResult> {
  const rematch = await rematchFor(ctx, ctx.db, await requireGroup(ctx.db, { groupId, userId: user.id }), user);
  if (!rematch) throw notFound('That invitation');
  return acceptInvitation(ctx, user, rematch.groupId);
}
