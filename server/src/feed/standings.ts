import { groupStatus, isSettled, isWithinChallenge } from '@mens-social/core/challenge';
import type { Challenge } from '@mens-social/core/challenge';
import { latestDayOnEarth, type Day } from '@mens-social/core/days';
import { rankMembers } from '@mens-social/core/ranking';
import type { Ranking, Standing } from '@mens-social/core/ranking';
import { toInstant } from '@mens-social/core/wire';
import type { ExpressionBuilder } from 'kysely';
import { membership, membershipsOf, membersOf, todayOf } from '../access/membership';
import type { MemberKey } from '../access/membership';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Db, Trx } from '../db/database';
import type { Tables } from '../db/tables';
import { notFound } from '../errors';
import type { SignedInUser } from '../signed-in-user';

type ChallengeGroup = Challenge & { id: string };

const rankedMembers = compileOnce((db, { groupId }: { groupId: string }) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'photoKey', 'points', 'days', 'joinedAt', 'lastCheckInDate'])
    .where('groupId', '=', groupId)
    .where('ranked', '=', 1),
);

const challengeOfMember = compileOnce((db, { groupId, userId }: MemberKey) =>
  membership(db, { groupId, userId })
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['id', 'startDate', 'endDate']),
);

/** True once no member, in whatever timezone, can still send a check-in that counts. */
export async function isFrozen(ctx: Context, db: Db, group: ChallengeGroup): Promise<boolean> {
  if (group.endDate === null || !isSettled(group, latestDayOnEarth(ctx.now()))) return false;
  const zones = await membersOf(db, group.id)
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['timezone', 'frozenAt'])
    .distinct()
    .execute();
  return zones.every((zone) => zone.frozenAt !== null || isSettled(group, todayOf(ctx, zone)));
}

/** Call before his timezone changes: his calendar may go back a day, and his final rankings must not reopen. */
export async function keepRankingsFrozen(ctx: Context, trx: Trx, userId: string): Promise<void> {
  const groups = await membershipsOf(trx, userId)
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['id', 'startDate', 'endDate'])
    .where('frozenAt', 'is', null)
    .orderBy('id')
    .execute();
  for (const group of groups)
    if (await isFrozen(ctx, trx, group))
      await trx.updateTable('groups').set({ frozenAt: ctx.now() }).where('id', '=', group.id).execute();
}

async function standingsIn(db: Db, groupId: string): Promise<Standing[]> {
  const members = await rankedMembers(db, { groupId });
  return rankMembers(members.map((member) => Object.assign(member, { joinedAt: toInstant(member.joinedAt) })));
}

async function rankingState(ctx: Context, user: SignedInUser, group: ChallengeGroup): Promise<Ranking['state']> {
  if (groupStatus(group, todayOf(ctx, user)) === 'active') return 'live';
  return (await isFrozen(ctx, ctx.db, group)) ? 'final' : 'provisional';
}

export async function loadRanking(ctx: Context, user: SignedInUser, group: ChallengeGroup): Promise<Ranking> {
  return { items: await standingsIn(ctx.db, group.id), nextCursor: null, state: await rankingState(ctx, user, group) };
}

export async function readRanking(ctx: Context, user: SignedInUser, groupId: string): Promise<Ranking> {
  const [[group], items] = await Promise.all([
    challengeOfMember(ctx.db, { groupId, userId: user.id }),
    standingsIn(ctx.db, groupId),
  ]);
  if (!group) throw notFound('That group');
  return { items, nextCursor: null, state: await rankingState(ctx, user, group) };
}

/** The totals of a membership that is being updated, as its check-ins give them. */
function summed(eb: ExpressionBuilder<Tables, 'memberships'>, { startDate, endDate }: Challenge) {
  const counted = eb
    .selectFrom('checkIns')
    .whereRef('checkIns.userId', '=', 'memberships.userId')
    .whereRef('checkIns.groupId', '=', 'memberships.groupId')
    .where('date', '>=', startDate)
    .where('date', '<=', endDate ?? '9999');
  return {
    points: counted.select(({ fn, lit }) => fn.coalesce(fn.sum<number>('checkIns.points'), lit(0)).as('points')),
    days: counted.select(({ fn }) => fn.countAll<number>().as('days')),
    lastCheckInDate: counted.select(({ fn }) => fn.max('date').as('date')),
  };
}

/** Sums every member's totals afresh, after the dates have moved. */
export async function recountTotals(trx: Trx, group: ChallengeGroup): Promise<void> {
  const members = trx.updateTable('memberships').where('groupId', '=', group.id);
  // Locked first, so that the sums see every check-in that was on its way.
  await members.set((eb) => ({ days: eb.ref('days') })).execute();
  await members.set((eb) => summed(eb, group)).execute();
}

/** Takes a check-in that has just been deleted out of its author's totals. His membership must be locked. */
export async function deductCheckIn(
  trx: Trx,
  group: ChallengeGroup,
  { userId, date, points }: { userId: string; date: Day; points: number },
): Promise<void> {
  if (!isWithinChallenge(group, date)) return;
  await trx
    .updateTable('memberships')
    .set((eb) => ({
      points: eb('points', '-', points),
      days: eb('days', '-', 1),
      lastCheckInDate: summed(eb, group).lastCheckInDate,
    }))
    .where('groupId', '=', group.id)
    .where('userId', '=', userId)
    .execute();
}
