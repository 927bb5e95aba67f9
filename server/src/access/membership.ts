import { CHALLENGE_FINISHED, groupStatus } from '@mens-social/core/groups/challenge';
import type { Challenge } from '@mens-social/core/groups/challenge';
import type { Day } from '@mens-social/core/days';
import type { Role } from '@mens-social/core/groups/schemas';
import type { AliasedExpression, SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { Operand } from '../db/compile-once';
import type { Db, Trx } from '../db/database';
import type { Tables } from '../db/tables';
import type { GroupRow } from '../db/tables/groups';
import { forbidden, notFound, RefusalError } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';

// Locks are taken in this order: user, group, photo. A group's lock covers its memberships and check-ins.

export type MemberKey = { groupId: string; userId: string };
/** A group with the role of the active member who is acting in it. */
export type JoinedGroup = GroupRow & { role: Role };

export const todayOf = (ctx: Context, user: { timezone: string }): Day => dayIn(user.timezone, ctx.now());

export function refuseIfFinished(ctx: Context, user: SignedInUser, challenge: Challenge): void {
  if (groupStatus(challenge, todayOf(ctx, user)) === 'finished')
    throw new RefusalError(409, 'challenge_finished', CHALLENGE_FINISHED);
}

type Memberships = SelectQueryBuilder<Tables, 'memberships', object>;

/** The one rule of who is in a group. Every query that decides what a man may see or do starts from it. */
export const activeMemberships = (db: Db): Memberships =>
  db.selectFrom('memberships').where('memberships.state', '=', 'active');

export const membershipsOf = (db: Db, userId: Operand<string>): Memberships =>
  activeMemberships(db).where('memberships.userId', '=', userId);

export const membersOf = (db: Db, groupId: Operand<string>): Memberships =>
  activeMemberships(db).where('memberships.groupId', '=', groupId);

/** One row if he is in the group, and otherwise none. */
export const membership = (db: Db, { groupId, userId }: Record<keyof MemberKey, Operand<string>>): Memberships =>
  membersOf(db, groupId).where('memberships.userId', '=', userId);

/** His groups as the table `reader`: joining it on `reader.groupId` leaves only rows of groups that he is in. */
export const asReader = (
  db: Db,
  userId: Operand<string>,
): AliasedExpression<{ groupId: string; role: Role }, 'reader'> =>
  membershipsOf(db, userId).select(['groupId', 'role']).as('reader');

const activeRole = (db: Db, { groupId, userId }: MemberKey) =>
  membership(db, { groupId, userId }).select('role').execute();

export async function findRole(db: Db, member: MemberKey): Promise<Role | undefined> {
  return (await activeRole(db, member))[0]?.role;
}

/** To anyone but an active member, a group does not exist. */
export async function requireRole(db: Db, groupId: string, userId: string): Promise<Role> {
  const role = await findRole(db, { groupId, userId });
  if (!role) throw notFound('That group');
  return role;
}

/** Every change to a group's settings, habits or members holds this lock, so that their rules hold in a race. */
export async function lockGroup(trx: Trx, groupId: string): Promise<GroupRow> {
  const group = await trx
    .updateTable('groups')
    .set({ deletedAt: null })
    .where('id', '=', groupId)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!group) throw notFound('That group');
  return group;
}

export async function lockAsMember(trx: Trx, groupId: string, user: SignedInUser): Promise<JoinedGroup> {
  return { ...(await lockGroup(trx, groupId)), role: await requireRole(trx, groupId, user.id) };
}

export function requireAdmin(group: { role: Role }): void {
  if (group.role !== 'admin') throw forbidden('Only an admin of the group can do that.');
}

/** An admin's change to a challenge that has not finished. */
export function administer<Result>(
  ctx: Context,
  user: SignedInUser,
  groupId: string,
  change: (trx: Trx, group: JoinedGroup) => Promise<Result>,
): Promise<Result> {
  return ctx.write(async (trx) => {
    const group = await lockAsMember(trx, groupId, user);
    requireAdmin(group);
    refuseIfFinished(ctx, user, group);
    return change(trx, group);
  });
}
