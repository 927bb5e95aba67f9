import { setImmediate } from 'node:timers/promises';
import type { DoneHabit } from '@mens-social/core/checkins/schemas';
import { addDays } from '@mens-social/core/days';
import type { Day } from '@mens-social/core/days';
import type { Recap } from '@mens-social/core/groups/recap';
import { lockGroup, membersOf } from '../access/membership';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { CheckInRow } from '../db/tables/checkins';
import type { GroupRow } from '../db/tables/groups';
import { GroupCache } from '../feed/cache';
import type { GroupAt } from '../feed/cache';
import { SHARPENER_IDS } from '../feed/cards';
import { countedCheckIns } from './dates';
import { storedHabits } from './habits';

/** More than a recap shows, since a photo may be taken back or hidden from the reader. */
const PHOTOS_KEPT = 24;

const COLUMNS = [
  'id',
  'userId',
  'date',
  'createdAt',
  'habits',
  'points',
  'photoKey',
  'askPrayer',
  'sharpenCount',
] as const;
type Counted = Pick<CheckInRow, (typeof COLUMNS)[number]> & { sharpenerIds: string | null };

interface Count {
  checkIns: number;
  points: number;
  /** How many check-ins have each list of habits, by its JSON. */
  habitLists: Map<string, number>;
  runs: Map<string, { last: Day; length: number; longest: number }>;
  sharpensGiven: Map<string, number>;
  pictured: Counted[];
}

const addTo = (counts: Map<string, number>, key: string, more = 1): unknown =>
  counts.set(key, (counts.get(key) ?? 0) + more);

/** The check-ins that count, oldest first. Other requests get a turn after each week. */
async function* weekByWeek(db: Db, group: GroupRow): AsyncGenerator<Counted[]> {
  for (let { startDate } = group; ; await setImmediate()) {
    const next = await countedCheckIns(db, { ...group, startDate })
      .select('date')
      .orderBy('date')
      .limit(1)
      .executeTakeFirst();
    if (!next) return;
    startDate = addDays(next.date, 7);
    const endDate = group.endDate !== null && group.endDate < startDate ? group.endDate : addDays(startDate, -1);
    yield countedCheckIns(db, { id: group.id, startDate: next.date, endDate })
      .select([...COLUMNS, SHARPENER_IDS])
      .orderBy('date')
      .execute();
  }
}

async function countCheckIns(db: Db, group: GroupRow): Promise<Count> {
  const count: Count = {
    checkIns: 0,
    points: 0,
    habitLists: new Map(),
    runs: new Map(),
    sharpensGiven: new Map(),
    pictured: [],
  };
  let [day, dayBefore] = ['', ''];
  for await (const week of weekByWeek(db, group)) {
    for (const row of week) {
      if (row.date !== day) [day, dayBefore] = [row.date, addDays(row.date, -1)];
      const run = count.runs.get(row.userId);
      const length = run?.last === dayBefore ? run.length + 1 : 1;
      count.runs.set(row.userId, { last: day, length, longest: Math.max(length, run?.longest ?? 0) });
      count.checkIns += 1;
      count.points += row.points;
      addTo(count.habitLists, row.habits);
      for (const userId of row.sharpenerIds?.split(' ') ?? []) addTo(count.sharpensGiven, userId);
      // A request for prayer is no trophy.
      if (row.photoKey !== null && !row.askPrayer) count.pictured.push(row);
    }
    count.pictured.sort((a, b) => b.sharpenCount - a.sharpenCount || b.createdAt - a.createdAt).splice(PHOTOS_KEPT);
  }
  return count;
}

function totalsOf(group: GroupRow, { checkIns, points, habitLists }: Count): Recap['totals'] {
  const done = new Map<string, number>();
  for (const [list, count] of habitLists) for (const { id } of JSON.parse(list) as DoneHabit[]) addTo(done, id, count);
  const habits = storedHabits(group).map(({ id, name }) => ({ id, name, count: done.get(id) ?? 0 }));
  return { checkIns, points, habits: habits.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count) };
}

async function storeCount(trx: Trx, group: GroupRow & GroupAt, count: Count): Promise<void> {
  const { id: groupId } = await lockGroup(trx, group.id);
  const stored = await trx.selectFrom('recaps').select('revision').where('groupId', '=', groupId).executeTakeFirst();
  if (stored && (stored.revision === null || stored.revision > group.revision)) return;

  const figures = (await membersOf(trx, groupId).select('userId').execute()).map(({ userId }) => ({
    groupId,
    userId,
    longestRun: count.runs.get(userId)?.longest ?? 0,
    sharpensGiven: count.sharpensGiven.get(userId) ?? 0,
  }));
  await trx.deleteFrom('recaps').where('groupId', '=', groupId).execute();
  await trx.deleteFrom('recapFigures').where('groupId', '=', groupId).execute();
  await trx
    .insertInto('recaps')
    .values({
      groupId,
      revision: group.closedAt === null ? group.revision : null,
      totals: JSON.stringify(totalsOf(group, count)),
      pictured: JSON.stringify(count.pictured.map(({ id }) => id)),
    })
    .execute();
  await trx.insertInto('recapFigures').values(figures).execute();
}

const counting = new GroupCache<void>(() => 0);

/**
 * Reads every check-in of the group, so what it finds is stored: until the next change, or for good once the group is
 * closed. Men who ask meanwhile share the one count.
 */
export async function countRecap(ctx: Context, groupId: string): Promise<void> {
  const group = await ctx.db.selectFrom('groups').selectAll().where('id', '=', groupId).executeTakeFirst();
  if (!group) return;
  await counting.read(ctx, group, async () => {
    const count = await countCheckIns(ctx.db, group);
    await ctx.write((trx) => storeCount(trx, group, count));
  });
}
