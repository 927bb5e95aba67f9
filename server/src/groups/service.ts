import { randomInt, randomUUID } from 'node:crypto';
import type { GroupEdit, GroupInput } from '@mens-social/core/groups/schemas';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@mens-social/core/groups/codes';
import { administer, findRole, lockAsMember, requireAdmin } from '../access/membership';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { GroupRow } from '../db/tables/groups';
import { idTaken } from '../errors';
import { broadcastChange, shutOut } from '../feed/rooms';
import { eraseNotice } from './notice';
import type { SignedInUser } from '../signed-in-user';
import { lockUser } from '../users/revision';
import { followNewDates } from './dates';
import { endInvitations } from './invitations';
import { admitThoseWaiting, enrol, refuseTooManyGroups } from './joining';
import { changePlan } from './plan';
import { storeReadings } from './readings';
import { newHabit } from './stored-habits';

async function unusedCode(trx: Trx): Promise<string> {
  const letter = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  const code = Array.from({ length: INVITE_CODE_LENGTH }, letter).join('');
  const taken = await trx.selectFrom('groups').select('id').where('inviteCode', '=', code).executeTakeFirst();
  return taken ? unusedCode(trx) : code;
}

/** Returns the group's id. His user row must be locked. */
export async function foundGroup(ctx: Context, trx: Trx, user: SignedInUser, input: GroupInput): Promise<string> {
  const { id = randomUUID(), name, startDate, endDate = null, policy } = input;
  const habits = input.habits.map(newHabit);
  if (new Set(habits.map((habit) => habit.id)).size < habits.length) throw idTaken();

  if (await findRole(trx, { groupId: id, userId: user.id })) return id;
  await refuseTooManyGroups(trx, user.id);
  const created = await trx
    .insertInto('groups')
    .values({
      ...{ id, name, startDate, endDate, policy },
      description: input.description ?? '',
      creatorId: user.id,
      inviteCode: await unusedCode(trx),
      habits: JSON.stringify(habits),
      createdAt: ctx.now(),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw idTaken();
  await storeReadings(trx, id, { startDate, endDate, habits }, null);
  await enrol(ctx, trx, { groupId: id, userId: user.id, role: 'admin', state: 'active' });
  return id;
}

export function createGroup(ctx: Context, user: SignedInUser, input: GroupInput): Promise<string> {
  return ctx.write(async (trx) => {
    await lockUser(trx, user.id);
    return foundGroup(ctx, trx, user, input);
  });
}

export function editGroup(ctx: Context, user: SignedInUser, groupId: string, edit: GroupEdit): Promise<void> {
  return administer(ctx, user, groupId, async (trx, group) => {
    const { name, description, startDate, endDate, policy } = { ...group, ...edit };
    await changePlan(ctx, trx, group, { startDate, endDate });
    await trx
      .updateTable('groups')
      .set({ name, description: description ?? '', policy })
      .where('id', '=', groupId)
      .execute();
    await followNewDates(trx, group, { startDate, endDate });
    if (policy === 'open' && group.policy !== 'open') await admitThoseWaiting(ctx, trx, groupId);
    await broadcastChange(ctx, trx, groupId);
  });
}

export function renewCode(ctx: Context, user: SignedInUser, groupId: string): Promise<void> {
  return administer(ctx, user, groupId, async (trx) => {
    await trx
      .updateTable('groups')
      .set({ inviteCode: await unusedCode(trx) })
      .where('id', '=', groupId)
      .execute();
    await broadcastChange(ctx, trx, groupId);
  });
}

/** Hides a locked group from everyone at once. Its check-ins and photos are left to the hourly purge. */
export async function disband(ctx: Context, trx: Trx, { id: groupId, name }: GroupRow): Promise<void> {
  await trx
    .updateTable('groups')
    .set({ deletedAt: ctx.now(), inviteCode: null, creatorId: null, name: '', description: '', habits: '[]' })
    .where('id', '=', groupId)
    .execute();
  await eraseNotice(trx, { groupId });
  const members = await trx
    .deleteFrom('memberships')
    .where('groupId', '=', groupId)
    .returning(['userId', 'state'])
    .execute();
  for (const { userId, state } of members)
    if (state === 'active' || state === 'pending') shutOut(ctx, trx, groupId, userId);
  await endInvitations(trx, { groupId });
  const waiting = members.filter(({ state }) => state === 'pending').map(({ userId }) => userId);
  await recordActivity(ctx, trx, { kind: 'join_declined', to: waiting, detail: name });
}

export function deleteGroup(ctx: Context, user: SignedInUser, groupId: string): Promise<void> {
  return ctx.write(async (trx) => {
    const group = await lockAsMember(trx, groupId, user);
    requireAdmin(group);
    await disband(ctx, trx, group);
  });
}
