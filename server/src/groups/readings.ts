// A group's reading as dated portions: planning them, storing them and listing them.
import { addDays } from '@mens-social/core/days';
import type { Day } from '@mens-social/core/days';
import type { Challenge } from '@mens-social/core/groups/challenge';
import { READING_LIMITS } from '@mens-social/core/groups/readings';
import type { DayReading, ReadingList, ReadingPreview } from '@mens-social/core/groups/readings';
import { countDueDays, isDueDay } from '@mens-social/core/groups/schedule';
import { requireRole } from '../access/membership';
import type { MemberKey } from '../access/membership';
import type { Db, Trx } from '../db/database';
import type { StoredHabit } from '../db/tables/groups';
import { portionsOf } from './reading-spread';
import type { Portion } from './reading-spread';
import { readingOf, readingRefused, referenceOf } from './reading-text';
import { isActive, scheduled } from './stored-habits';

const WORDS_PER_MINUTE = 200;

/** A group's dates and habits, as they are stored or as a change would leave them. */
export interface GroupPlan extends Challenge {
  habits: StoredHabit[];
}

/** The days of a reading that have begun. */
interface Kept {
  days: number;
  firstDate: Day | null;
  reached: number | null;
}

const NOTHING_KEPT: Kept = { days: 0, firstDate: null, reached: null };

export const readingHabit = (habits: StoredHabit[]): StoredHabit | undefined =>
  habits.find((habit) => habit.reading && isActive(habit));

function datedPortions(plan: GroupPlan, lastFixed: Day | null, kept: Kept): (Portion & DayReading)[] {
  const habit = readingHabit(plan.habits);
  if (!habit?.reading) return [];
  const { startDate, endDate } = plan;
  const alone = { startDate, endDate, habits: [scheduled(habit)] };
  let next = lastFixed !== null && lastFixed >= startDate ? addDays(lastFixed, 1) : startDate;
  const dueDays = endDate === null ? Infinity : countDueDays(alone, next, endDate);

  let limit = kept.firstDate && addDays(kept.firstDate, READING_LIMITS.days);
  return portionsOf(readingOf(habit.reading), kept.reached ?? 0, dueDays).map((portion) => {
    while (!isDueDay(alone, next)) next = addDays(next, 1);
    const date = next;
    next = addDays(date, 1);
    limit ??= addDays(date, READING_LIMITS.days);
    if (date >= limit)
      throw readingRefused(`A reading lasts ${READING_LIMITS.days} days at most. Shorten it, or set an earlier end.`);
    return { ...portion, date, passages: portion.spans.map(referenceOf) };
  });
}

function keptOf(db: Db, groupId: string, { habits }: GroupPlan, lastFixed: Day | null): Promise<Kept> | Kept {
  const readingId = readingHabit(habits)?.readingId;
  if (!readingId || lastFixed === null) return NOTHING_KEPT;
  return db
    .selectFrom('readings')
    .select(({ fn }) => [
      fn.countAll<number>().as('days'),
      fn.min<Day | null>('date').as('firstDate'),
      fn.max<number | null>('reached').as('reached'),
    ])
    .where((eb) => eb.and({ groupId, readingId }).and('date', '<=', lastFixed))
    .executeTakeFirstOrThrow();
}

/** Plans the reading afresh for the days after `lastFixed`, or for all days. The group must be locked. */
export async function storeReadings(trx: Trx, groupId: string, plan: GroupPlan, lastFixed: Day | null): Promise<void> {
  const portions = datedPortions(plan, lastFixed, await keptOf(trx, groupId, plan, lastFixed));
  await trx
    .deleteFrom('readings')
    .where('groupId', '=', groupId)
    .where('date', '>', lastFixed ?? '')
    .execute();
  const readingId = readingHabit(plan.habits)?.readingId;
  if (!readingId || portions.length === 0) return;
  const rows = portions.map(({ date, passages, reached }) => ({
    ...{ groupId, date, readingId, reached },
    passages: JSON.stringify(passages),
  }));
  await trx.insertInto('readings').values(rows).execute();
}

/** What `storeReadings` would store. A group that is being created has no id. */
export async function previewReadings(
  db: Db,
  plan: GroupPlan,
  { groupId = '', lastFixed = null }: { groupId?: string; lastFixed?: Day | null } = {},
): Promise<ReadingPreview> {
  const kept = await keptOf(db, groupId, plan, lastFixed);
  const portions = datedPortions(plan, lastFixed, kept);
  const words = portions.reduce((sum, portion) => sum + portion.words, 0);
  return {
    items: portions.map(({ date, passages }) => ({ date, passages })),
    keptDays: kept.days,
    minutesPerDay: portions.length && Math.max(1, Math.round(words / portions.length / WORDS_PER_MINUTE)),
  };
}

export const presentReading = ({ date, passages }: { date: Day; passages: string }): DayReading => ({
  date,
  passages: JSON.parse(passages),
});

export async function listReadings(
  db: Db,
  reader: MemberKey,
  { from, to }: { from: Day; to: Day },
): Promise<ReadingList> {
  await requireRole(db, reader.groupId, reader.userId);
  const readings = db.selectFrom('readings').where('groupId', '=', reader.groupId);
  const [rows, ends] = await Promise.all([
    readings.select(['date', 'passages']).where('date', '>=', from).where('date', '<=', to).orderBy('date').execute(),
    readings
      .select(({ fn }) => [fn.min<Day | null>('date').as('firstDate'), fn.max<Day | null>('date').as('lastDate')])
      .executeTakeFirstOrThrow(),
  ]);
  return { items: rows.map(presentReading), nextCursor: null, ...ends };
}
