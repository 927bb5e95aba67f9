import { groupStatus, isSettled, isWithinChallenge } from '@mens-social/core/groups/challenge';
import type { Challenge } from '@mens-social/core/groups/challenge';
import { DELETED_USER } from '@mens-social/core/checkins/schemas';
import { latestDayOnEarth, type Day } from '@mens-social/core/days';
import type { Score, ScoreMove } from '@mens-social/core/groups/presence';
import { rankMembers } from '@mens-social/core/groups/ranking';
import type { Ranking, Standing } from '@mens-social/core/groups/ranking';
import { toInstant } from '@mens-social/core/wire';
import { sql } from 'kysely';
import type { ExpressionBuilder, SelectQueryBuilder } from 'kysely';
import { membershipsOf, membersOf, todayOf } from '../access/membership';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Operand, Param } from '../db/compile-once';
import type { Db, Trx } from '../db/database';
import type { Tables } from '../db/tables';
import type { MembershipRow } from '../db/tables/groups';

type ChallengeGroup = Challenge & { id: string };

/** A score as it is stored. A deleted account's place has no name, and an id that leads to no user. */
interface Place extends Pick<MembershipRow, 'userId' | 'points' | 'days' | 'joinedAt' | 'lastCheckInDate' | 'state'> {
  displayName: string | null;
  photoKey: string | null;
}
type Places<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, Place>;

export const memberPlaces = (db: Db, groupId: Operand<string>): Places<'memberships' | 'users'> =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'points', 'days', 'joinedAt'])
    .select(['lastCheckInDate', 'state', 'displayName', 'photoKey'])
    .where('groupId', '=', groupId)
    .where('ranked', '=', 1);

export const formerPlaces = (db: Db, groupId: Operand<string>): Places<'formerPlaces'> =>
  db
    .selectFrom('formerPlaces')
    .select(['id as userId', 'points', 'days', 'joinedAt'])
    .select([sql.lit(null).as('lastCheckInDate'), sql.lit('left' as const).as('state')])
    .select([sql.lit(null).as('displayName'), sql.lit(null).as('photoKey')])
    .where('groupId', '=', groupId);

export const presentScore = (place: Place): Score => ({
  userId: place.userId,
  displayName: place.displayName ?? DELETED_USER,
  photoKey: place.photoKey,
  points: place.points,
  days: place.days,
  joinedAt: toInstant(place.joinedAt),
  lastCheckInDate: place.lastCheckInDate,
  left: place.state !== 'active' || undefined,
});

const placesIn = compileOnce((db, param: Param<{ groupId: string }>) =>
  memberPlaces(db, param('groupId')).unionAll(formerPlaces(db, param('groupId'))),
);

export const standingsIn = async (db: Db, groupId: string): Promise<Standing[]> =>
  rankMembers((await placesIn(db, { groupId })).map(presentScore));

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

export async function rankingState(ctx: Context, today: Day, group: ChallengeGroup): Promise<Ranking['state']> {
  if (groupStatus(group, today) === 'active') return 'live';
  return (await isFrozen(ctx, ctx.db, group)) ? 'final' : 'provisional';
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

/** Sums every member's totals afresh, after the dates of a locked group have moved. */
export async function recountTotals(trx: Trx, group: ChallengeGroup): Promise<void> {
  await trx
    .updateTable('memberships')
    .set((eb) => summed(eb, group))
    .where('groupId', '=', group.id)
    .execute();
}

/** Takes a check-in that has just been deleted out of its author's totals. The group must be locked. */
export async function deductCheckIn(
  trx: Trx,
  group: ChallengeGroup,
  { userId, date, points }: { userId: string; date: Day; points: number },
): Promise<ScoreMove | undefined> {
  if (!isWithinChallenge(group, date)) return undefined;
  const [before] = (await memberPlaces(trx, group.id).where('userId', '=', userId).execute()).map(presentScore);
  const totals = await trx
    .updateTable('memberships')
    .set((eb) => ({
      points: eb('points', '-', points),
      days: eb('days', '-', 1),
      lastCheckInDate: summed(eb, group).lastCheckInDate,
    }))
    .where('groupId', '=', group.id)
    .where('userId', '=', userId)
    .returning(['points', 'days', 'lastCheckInDate'])
    .executeTakeFirstOrThrow();
  return before && { before, after: { ...before, ...totals }, date, points: null };
}
