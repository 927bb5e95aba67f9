import type { DoneHabit } from '@mens-social/core/checkins';
import { daysBetween } from '@mens-social/core/days';
import type { Recap } from '@mens-social/core/groups-recap';
import { lockGroup, membersOf } from '../access/membership';
import type { Db, Trx } from '../db/database';
import type { GroupRow } from '../db/tables/groups';
import { countedCheckIns } from './dates';
import { storedHabits } from './habits';

/** More than a recap shows, since a photo may be taken back or hidden from the reader. */
const PHOTOS_KEPT = 24;

async function countTotals(db: Db, group: GroupRow): Promise<Recap['totals']> {
  const alike = await countedCheckIns(db, group)
    .select(({ fn }) => ['habits', 'points', fn.countAll<number>().as('count')])
    .groupBy(['habits', 'points'])
    .execute();
  const totals = { checkIns: 0, points: 0 };
  const done = new Map<string, number>();
  for (const { habits, points, count } of alike) {
    totals.checkIns += count;
    totals.points += count * points;
    for (const { id } of JSON.parse(habits) as DoneHabit[]) done.set(id, (done.get(id) ?? 0) + count);
  }
  const habits = storedHabits(group).map(({ id, name }) => ({ id, name, count: done.get(id) ?? 0 }));
  return { ...totals, habits: habits.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count) };
}

async function longestRuns(db: Db, group: GroupRow): Promise<Map<string, number>> {
  const days = await countedCheckIns(db, group).select(['userId', 'date']).orderBy('userId').orderBy('date').execute();
  const longest = new Map<string, number>();
  let run = 0;
  days.forEach(({ userId, date }, at) => {
    const before = days[at - 1];
    run = before?.userId === userId && daysBetween(before.date, date) === 1 ? run + 1 : 1;
    longest.set(userId, Math.max(run, longest.get(userId) ?? 0));
  });
  return longest;
}

async function sharpensGiven(db: Db, group: GroupRow): Promise<Map<string, number>> {
  const givers = await countedCheckIns(db, group)
    .innerJoin('sharpens', 'checkInId', 'checkIns.id')
    .select(({ fn }) => ['sharpens.userId', fn.countAll<number>().as('count')])
    .groupBy('sharpens.userId')
    .execute();
  return new Map(givers.map(({ userId, count }) => [userId, count]));
}

/** Reads every check-in of the group, so what it finds is stored: until the next change, or for good once it is closed. */
export async function countRecap(trx: Trx, groupId: string): Promise<void> {
  const group = await lockGroup(trx, groupId);
  const stored = await trx
    .selectFrom('groups')
    .leftJoin('recaps', 'groupId', 'id')
    .select(['groups.revision', 'recaps.revision as countedAt', 'totals'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();
  const revision = group.closedAt === null ? stored.revision : null;
  if (stored.totals !== null && stored.countedAt === revision) return;

  const pictured = await countedCheckIns(trx, group)
    .select('id')
    .where('photo', 'is not', null)
    // A request for prayer is no trophy.
    .where('askPrayer', '=', 0)
    .orderBy('sharpenCount', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(PHOTOS_KEPT)
    .execute();
  const totals = JSON.stringify(await countTotals(trx, group));
  const [runs, given] = [await longestRuns(trx, group), await sharpensGiven(trx, group)];
  const figures = (await membersOf(trx, groupId).select('userId').execute()).map(({ userId }) => ({
    groupId,
    userId,
    longestRun: runs.get(userId) ?? 0,
    sharpensGiven: given.get(userId) ?? 0,
  }));

  await trx.deleteFrom('recaps').where('groupId', '=', groupId).execute();
  await trx.deleteFrom('recapFigures').where('groupId', '=', groupId).execute();
  await trx
    .insertInto('recaps')
    .values({ groupId, revision, totals, pictured: JSON.stringify(pictured.map(({ id }) => id)) })
    .execute();
  await trx.insertInto('recapFigures').values(figures).execute();
}
