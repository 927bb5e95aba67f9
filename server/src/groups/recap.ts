import type { Standing } from '@mens-social/core/groups/ranking';
import { isNineInTen, timesToKeep } from '@mens-social/core/groups/recap';
import type { Recap, RecapPhoto } from '@mens-social/core/groups/recap';
import { countDueDays } from '@mens-social/core/groups/schedule';
import { isShownTo } from '../access/blocks';
import { membership, todayOf } from '../access/membership';
import type { MemberKey } from '../access/membership';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { notFound } from '../errors';
import { cachedRanking } from '../feed/ranking';
import type { Role } from '@mens-social/core/groups/schemas';
import type { SignedInUser } from '../signed-in-user';
import { spendFirst } from '../throttle';
import { countRecap } from './recap-count';
import { rematchFor } from './rematch';
import { isActive, scheduleOf, storedHabits } from './stored-habits';

const PHOTOS_SHOWN = 8;
/** A count reads the whole challenge, so one man cannot ask for it without end by changing the group in between. */
const RECOUNTS_PER_HOUR = 100;

async function loadCount(db: Db, reader: MemberKey) {
  const row = await membership(db, reader)
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .leftJoin('recaps', 'recaps.groupId', 'groups.id')
    .leftJoin('recapFigures as own', (join) =>
      join.onRef('own.groupId', '=', 'groups.id').on('own.userId', '=', reader.userId),
    )
    .selectAll('groups')
    .select(['role', 'points', 'days', 'longestRun', 'sharpensGiven', 'totals', 'pictured'])
    .select('recaps.revision as countedAt')
    .executeTakeFirst();
  if (!row) throw notFound('That group');
  return row;
}

async function visiblePhotos(db: Db, ids: string[], readerId: string, role: Role): Promise<RecapPhoto[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('checkIns')
    .innerJoin('users', 'users.id', 'userId')
    .select(['checkIns.id as checkInId', 'displayName', 'date', 'checkIns.photoKey', 'photo'])
    .where('checkIns.id', 'in', ids)
    .where('photo', 'is not', null)
    .where(isShownTo(readerId, role, 'checkIns.userId'))
    .$narrowType<{ photo: string }>()
    .orderBy('sharpenCount', 'desc')
    .orderBy('checkIns.createdAt', 'desc')
    .limit(PHOTOS_SHOWN)
    .execute();
  return rows.map(({ photoKey, photo, ...shot }) => ({ ...shot, photo: { photoKey, ...JSON.parse(photo) } }));
}

/** Check-ins and points are the ranking's own, so the two always agree. */
function totalsOf(group: { habits: string; totals: string | null }, standings: Standing[]): Recap['totals'] {
  const counted: { habits: { id: string; count: number }[] } = JSON.parse(group.totals ?? '');
  const counts = new Map(counted.habits.map(({ id, count }) => [id, count]));
  return {
    checkIns: standings.reduce((sum, { days }) => sum + days, 0),
    points: standings.reduce((sum, { points }) => sum + points, 0),
    habits: storedHabits(group)
      .filter((habit) => isActive(habit) || counts.has(habit.id))
      .map(({ id, name }) => ({ id, name, count: counts.get(id) ?? 0 }))
      .sort((a, b) => b.count - a.count),
  };
}

async function honouredIn(db: Db, groupId: string, standings: Standing[], toKeep: number): Promise<string[]> {
  const figures = await db
    .selectFrom('recapFigures')
    .select(['userId', 'timesKept'])
    .where('groupId', '=', groupId)
    .execute();
  const kept = new Map(figures.map(({ userId, timesKept }) => [userId, timesKept]));
  return standings.map(({ userId }) => userId).filter((userId) => isNineInTen(kept.get(userId) ?? 0, toKeep));
}

export async function readRecap(ctx: Context, user: SignedInUser, groupId: string): Promise<Recap> {
  const reader = { groupId, userId: user.id };
  let count = await loadCount(ctx.db, reader);
  if (count.totals === null || (count.countedAt ?? count.revision) !== count.revision) {
    await spendFirst(ctx, [{ key: `recount ${user.id}`, limit: RECOUNTS_PER_HOUR }]);
    await countRecap(ctx, groupId);
    count = await loadCount(ctx.db, reader);
  }
  const { points, days, longestRun, sharpensGiven } = count;
  const { standings } = await cachedRanking(ctx, count);
  const [schedule, today] = [scheduleOf(count), todayOf(ctx, user)];
  return {
    totals: totalsOf(count, standings),
    dueDays: countDueDays(schedule, count.startDate, today),
    honoured: await honouredIn(ctx.db, groupId, standings, timesToKeep(schedule, today)),
    photos: await visiblePhotos(ctx.db, JSON.parse(count.pictured ?? ''), user.id, count.role),
    own: { points, days, longestRun: longestRun ?? 0, sharpensGiven: sharpensGiven ?? 0 },
    rematch: await rematchFor(ctx, ctx.db, count, user),
  };
}
