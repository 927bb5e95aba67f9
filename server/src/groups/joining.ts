import { DAY_MS } from '@mens-social/core/days';
import type { JoinResult } from '@mens-social/core/groups/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { countOf } from '@mens-social/core/text';
import { isStorable } from '@mens-social/core/wire';
import { lockGroup, refuseIfFinished } from '../access/membership';
import type { MemberKey } from '../access/membership';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { GroupRow, MembershipRow } from '../db/tables/groups';
import { overLimit, RefusalError } from '../errors';
import { writeInGroup } from '../feed/revision';
import { broadcastChange } from '../feed/rooms';
import { showNoticeTo } from './notice';
import type { SignedInUser } from '../signed-in-user';
import { limitGuesses } from '../throttle';
import { lockUser } from '../users/revision';

const WRONG_CODES_PER_HOUR = 10;
const WAIT_AFTER_DECLINE_MS = 7 * DAY_MS;

export const codeNotFound = (): RefusalError => new RefusalError(404, 'code_not_found', 'Code not found');

export const alreadyAnswered = (outcome: string): RefusalError =>
  new RefusalError(409, 'already_answered', `Already answered: ${outcome}.`);

export function findMembership(db: Db, { groupId, userId }: MemberKey): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Call with his user row locked. Requests count too, so that no approval can take him past the limit. */
export async function refuseTooManyGroups(trx: Trx, userId: string): Promise<void> {
  const own = await trx
    .selectFrom('memberships')
    .select('groupId')
    .where('userId', '=', userId)
    .where('state', 'in', ['active', 'pending'])
    .execute();
  if (own.length >= LIMITS.groupsPerUser)
    throw overLimit(`You can be in ${LIMITS.groupsPerUser} groups at most. Leave one first.`);
}

/** Makes him a member of a locked group, or one who waits. A returning member's points are still there. */
export async function enrol(
  ctx: Context,
  trx: Trx,
  { groupId, userId, role, state }: MemberKey & { role: MembershipRow['role']; state: 'active' | 'pending' },
): Promise<void> {
  const { count, latest } = await trx
    .selectFrom('memberships')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.max<number | null>('joinedAt').as('latest')])
    .where('groupId', '=', groupId)
    .where('state', '=', state)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.membersPerGroup)
    throw overLimit(
      state === 'active'
        ? `This group is full: it has ${LIMITS.membersPerGroup} members.`
        : 'This group has too many requests waiting. Try again later.',
    );

  // Strictly later than every other member's, since it breaks ties in the ranking.
  const joinedAt = Math.max(ctx.now(), (latest ?? 0) + 1);
  const standing = { role, state, joinedAt, declinedAt: null, ...(state === 'active' && { ranked: 1, barred: 0 }) };
  await trx
    .insertInto('memberships')
    .values({ groupId, userId, points: 0, days: 0, ranked: 0, barred: 0, ...standing })
    .onConflict((conflict) => conflict.columns(['groupId', 'userId']).doUpdateSet(standing))
    .execute();
  if (state === 'active') await showNoticeTo(ctx, trx, { groupId, userId });
  await broadcastChange(ctx, trx, groupId);
}

/** Lets in a man who has asked, and tells him. */
export async function admit(ctx: Context, trx: Trx, { groupId, userId }: MemberKey): Promise<void> {
  await enrol(ctx, trx, { groupId, userId, role: 'member', state: 'active' });
  await recordActivity(ctx, trx, { kind: 'join_approved', to: [userId], groupId });
}

/** For a group that has just been opened: first come, first in, while there is room. A removed man goes on waiting. */
export async function admitThoseWaiting(ctx: Context, trx: Trx, groupId: string): Promise<void> {
  const men = await trx
    .selectFrom('memberships')
    .select(['userId', 'state'])
    .where('groupId', '=', groupId)
    .where('state', 'in', ['active', 'pending'])
    .where('barred', '=', 0)
    .orderBy('joinedAt')
    .execute();
  const waiting = men.filter(({ state }) => state === 'pending');
  const room = LIMITS.membersPerGroup - (men.length - waiting.length);
  for (const { userId } of waiting.slice(0, room)) await admit(ctx, trx, { groupId, userId });
}

function refuseIfJustDeclined(ctx: Context, declinedAt: number | null | undefined): void {
  const wait = (declinedAt ?? -Infinity) + WAIT_AFTER_DECLINE_MS - ctx.now();
  // A longer wait was stored while the clock was wrong.
  if (wait <= 0 || wait > WAIT_AFTER_DECLINE_MS) return;
  const days = countOf(Math.ceil(wait / DAY_MS), 'day');
  throw new RefusalError(409, 'recently_declined', `Your last request was declined. You can ask again in ${days}.`);
}

async function spendInvitation(trx: Trx, member: MemberKey): Promise<boolean> {
  const spent = await trx
    .deleteFrom('invitations')
    .where((eb) => eb.and(member))
    .returning('userId')
    .execute();
  return spent.length > 0;
}

/** Joins a group, or asks to. His user row and the group must be locked. */
export async function enter(ctx: Context, trx: Trx, user: SignedInUser, group: GroupRow): Promise<JoinResult> {
  const member = { groupId: group.id, userId: user.id };
  const answer = (state: JoinResult['state']): JoinResult => ({ groupId: group.id, name: group.name, state });

  const before = await findMembership(trx, member);
  if (before?.state === 'active') return answer('active');
  const welcome = (await spendInvitation(trx, member)) || group.policy === 'open';
  const state = welcome && !before?.barred ? 'active' : 'pending';
  refuseIfFinished(ctx, user, group);
  if (before?.state === state) return answer(state);

  if (state === 'pending') refuseIfJustDeclined(ctx, before?.declinedAt);
  if (before?.state !== 'pending') await refuseTooManyGroups(trx, user.id);
  await enrol(ctx, trx, { ...member, role: 'member', state });
  const toAdmins = { to: 'admins', groupId: group.id, actorId: user.id } as const;
  const dayBegan = `${ctx.now() - (ctx.now() % DAY_MS)}`;
  await recordActivity(
    ctx,
    trx,
    state === 'pending'
      ? { ...toAdmins, kind: 'join_request' }
      : { ...toAdmins, kind: 'member_joined', detail: dayBegan },
  );
  return answer(state);
}

export async function findGroupByCode(db: Db, code: string): Promise<GroupRow | undefined> {
  if (!isStorable(code)) return undefined;
  return db.selectFrom('groups').selectAll().where('inviteCode', '=', code).executeTakeFirst();
}

export async function joinByCode(ctx: Context, user: SignedInUser, code: string): Promise<JoinResult> {
  const found = await limitGuesses(ctx, [{ key: `invite:${user.id}`, limit: WRONG_CODES_PER_HOUR }], () =>
    findGroupByCode(ctx.db, code),
  );
  if (!found) throw codeNotFound();

  return writeInGroup(ctx, found.id, async (trx) => {
    await lockUser(trx, user.id);
    const group = await lockGroup(trx, found.id);
    if (group.inviteCode !== code) throw codeNotFound();
    return enter(ctx, trx, user, group);
  });
}
