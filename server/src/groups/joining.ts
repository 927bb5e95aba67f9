import type { JoinResult } from '@mens-social/core/groups';
import { LIMITS } from '@mens-social/core/limits';
import { isStorable } from '@mens-social/core/wire';
import { lockGroup, refuseIfFinished } from '../access/membership';
import type { MemberKey } from '../access/membership';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { MembershipRow } from '../db/tables/groups';
import { overLimit, RefusalError } from '../errors';
import { announceChange } from '../feed/rooms';
import type { SignedInUser } from '../signed-in-user';
import { limitGuesses } from '../throttle';
import { lockUser } from '../users/revision';

const WRONG_CODES_PER_HOUR = 10;

const codeNotFound = (): RefusalError => new RefusalError(404, 'code_not_found', 'Code not found');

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
  const standing = { role, state, joinedAt, ...(state === 'active' && { ranked: 1, barred: 0 }) };
  await trx
    .insertInto('memberships')
    .values({ groupId, userId, points: 0, days: 0, ranked: 0, barred: 0, ...standing })
    .onConflict((conflict) => conflict.columns(['groupId', 'userId']).doUpdateSet(standing))
    .execute();
  await announceChange(ctx, trx, groupId);
}

export async function joinByCode(ctx: Context, user: SignedInUser, code: string): Promise<JoinResult> {
  const found = await limitGuesses(ctx, [{ key: `invite:${user.id}`, limit: WRONG_CODES_PER_HOUR }], async () =>
    isStorable(code)
      ? ctx.db.selectFrom('groups').select('id').where('inviteCode', '=', code).executeTakeFirst()
      : undefined,
  );
  if (!found) throw codeNotFound();

  return ctx.write(async (trx) => {
    await lockUser(trx, user.id);
    const group = await lockGroup(trx, found.id);
    if (group.inviteCode !== code) throw codeNotFound();
    const member = { groupId: group.id, userId: user.id };
    const answer = (state: JoinResult['state']): JoinResult => ({ groupId: group.id, name: group.name, state });

    const before = await findMembership(trx, member);
    if (before?.state === 'active') return answer('active');
    const state = group.policy === 'open' && !before?.barred ? 'active' : 'pending';
    if (before?.state === state) return answer(state);

    refuseIfFinished(ctx, user, group);
    if (before?.state !== 'pending') await refuseTooManyGroups(trx, user.id);
    await enrol(ctx, trx, { ...member, role: 'member', state });
    if (state === 'pending')
      await recordActivity(ctx, trx, { kind: 'join_request', to: 'admins', groupId: group.id, actorId: user.id });
    return answer(state);
  });
}
