import { setImmediate } from 'node:timers/promises';
import { addDays } from '@mens-social/core/days';
import type { Day } from '@mens-social/core/days';
import { countDueDays, isDueDay } from '@mens-social/core/groups/schedule';
import { lockGroup } from '../access/membership';
import type { Context } from '../context';
import type { Db, Trx } from '../db/database';
import type { GroupRow } from '../db/tables/groups';
import { GroupCache } from '../feed/cache';
import type { GroupAt } from '../feed/cache';
import { sharpenerIdsOf } from '../feed/cards';
import { lastDayOf } from './dates';
import { scoringHabitIds } from './days';
import { firstScoredDate, scoredDays } from './scored-days';
import type { ScoredDay } from './scored-days';
import { scheduleOf } from './stored-habits';

/** More than a recap shows, since a photo may be taken back or hidden from the reader. */
const PHOTOS_KEPT = 24;

const COLUMNS = ['id', 'userId', 'date', 'createdAt', 'habits', 'photoKey', 'askPrayer', 'sharpenCount'] as const;
type Counted = Pick<ScoredDay, (typeof COLUMNS)[number]> & { sharpenerIds: string | null };

/** One man's figures so far. Only due days make a run, and only they break one. */
interface Figures {
  dueDays: number;
  /** The number, from the start, of the last due day on which he checked in. */
  lastDueDay: number;
  run: number;
  longestRun: number;
  ticks: number;
  sharpensGiven: number;
}

interface Count {
  /** The men in the ranking, by id. */
  men: Map<string, Figures>;
  /** How often each habit earned them points, by id. */
  habits: Map<string, number>;
  pictured: Counted[];
}

const rankedIds = async (db: Db, groupId: string): Promise<string[]> =>
  (
    await db.selectFrom('memberships').select('userId').where('groupId', '=', groupId).where('ranked', '=', 1).execute()
  ).map(({ userId }) => userId);

/** The days that count, oldest first. Other requests get a turn after each week. */
async function* weekByWeek(db: Db, group: GroupRow): AsyncGenerator<Counted[]> {
  const end = lastDayOf(group);
  for (let from = group.startDate; ; await setImmediate()) {
    const first = await firstScoredDate(db, group.id, from);
    if (!first || first > end) return;
    const last = addDays(first, 6);
    from = addDays(last, 1);
    yield scoredDays(db, group.id, first, last < end ? last : end)
      .select([...COLUMNS, sharpenerIdsOf('scored')])
      .orderBy('date')
      .execute();
  }
}

/** Remembers each answer, since many check-ins share a date or a list of habits. */
function remembering<Answer>(work: (key: string) => Answer): (key: string) => Answer {
  const answers = new Map<string, Answer>();
  return (key) => {
    const answer = answers.get(key) ?? work(key);
    answers.set(key, answer);
    return answer;
  };
}

function addDueDay(man: Figures, number: number): void {
  man.run = man.lastDueDay === number - 1 ? man.run + 1 : 1;
  man.longestRun = Math.max(man.longestRun, man.run);
  man.lastDueDay = number;
  man.dueDays += 1;
}

const byMostSharpened = (a: Counted, b: Counted): number =>
  Number(b.sharpenCount) - Number(a.sharpenCount) || Number(b.createdAt) - Number(a.createdAt);

async function countCheckIns(db: Db, group: GroupRow): Promise<Count> {
  const schedule = scheduleOf(group);
  const dueDayNumber = remembering(
    (date: Day) => isDueDay(schedule, date) && countDueDays(schedule, group.startDate, date),
  );
  const habitIdsIn = remembering(scoringHabitIds);
  const count: Count = { men: new Map(), habits: new Map(), pictured: [] };
  for (const userId of await rankedIds(db, group.id))
    count.men.set(userId, { dueDays: 0, lastDueDay: 0, run: 0, longestRun: 0, ticks: 0, sharpensGiven: 0 });

  for await (const week of weekByWeek(db, group)) {
    for (const row of week) {
      for (const userId of row.sharpenerIds?.split(' ') ?? []) {
        const sharpener = count.men.get(userId);
        if (sharpener) sharpener.sharpensGiven += 1;
      }
      // A request for prayer is no trophy.
      if (row.photoKey !== null && !row.askPrayer) count.pictured.push(row);
      const man = count.men.get(row.userId);
      if (!man) continue;
      const [number, habitIds] = [dueDayNumber(row.date), habitIdsIn(row.habits)];
      if (number) addDueDay(man, number);
      man.ticks += habitIds.length;
      for (const id of habitIds) count.habits.set(id, (count.habits.get(id) ?? 0) + 1);
    }
    count.pictured.sort(byMostSharpened).splice(PHOTOS_KEPT);
  }
  return count;
}

async function storeCount(trx: Trx, group: GroupRow & GroupAt, count: Count): Promise<void> {
  const { id: groupId } = await lockGroup(trx, group.id);
  const stored = await trx.selectFrom('recaps').select('revision').where('groupId', '=', groupId).executeTakeFirst();
  if (stored && (stored.revision === null || stored.revision > group.revision)) return;

  const hasDueDays = countDueDays(scheduleOf(group), group.startDate, group.endDate ?? '2999-12-31') > 0;
  // Read again under the lock, since an account may have been deleted during the count.
  const figures = (await rankedIds(trx, groupId)).map((userId) => {
    const { longestRun = 0, sharpensGiven = 0, dueDays = 0, ticks = 0 } = count.men.get(userId) ?? {};
    return { groupId, userId, longestRun, sharpensGiven, timesKept: hasDueDays ? dueDays : ticks };
  });
  await trx.deleteFrom('recaps').where('groupId', '=', groupId).execute();
  await trx.deleteFrom('recapFigures').where('groupId', '=', groupId).execute();
  await trx
    .insertInto('recaps')
    .values({
      groupId,
      revision: group.closedAt === null ? group.revision : null,
      totals: JSON.stringify({ habits: [...count.habits].map(([id, times]) => ({ id, count: times })) }),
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
