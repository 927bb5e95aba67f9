import type { DoneHabit } from '@mens-social/core/checkins/schemas';
import type { Day } from '@mens-social/core/days';
import type { CheckInDay, DaysQuery, HabitCount } from '@mens-social/core/groups/board';
import { timesAsked } from '@mens-social/core/groups/schedule';
import { sql } from 'kysely';
import { isShownTo } from '../access/blocks';
import { isNotErased } from '../access/erased';
import { todayOf } from '../access/membership';
import type { MemberKey } from '../access/membership';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Operand, Param } from '../db/compile-once';
import type { Db } from '../db/database';
import { GroupCache } from '../feed/cache';
import type { ReadGroup } from '../feed/reader';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';
import { lastDayOf } from './dates';
import { requireGroup } from './queries';
import { scoredDays } from './scored-days';
import { scheduled, storedHabits } from './stored-habits';

const daysBetween = (db: Db, groupId: Operand<string>, from: Operand<Day>, to: Operand<Day>) =>
  scoredDays(db, groupId, from, to).select(['userId', 'date', 'points', 'id', 'habits']).orderBy('date');

const everyonesDays = compileOnce((db, param: Param<DaysQuery & { groupId: string }>) =>
  daysBetween(db, param('groupId'), param('from'), param('to')),
);

const doneIn = (habits: string): DoneHabit[] => JSON.parse(habits);

/** The habits on a check-in, from their JSON, whose tick earned points. */
export const scoringHabitIds = (habits: string): string[] =>
  doneIn(habits).flatMap(({ id, points }) => (points > 0 ? id : []));

function presentDay(row: Awaited<ReturnType<typeof everyonesDays>>[number]): CheckInDay {
  const { userId, date, points, id: checkInId, habits } = row;
  return { userId, date, points, checkInId, habitIds: doneIn(habits).map(({ id }) => id) };
}

async function daysAsHeSeesThem(db: Db, group: ReadGroup, { from, to, userId }: DaysQuery): Promise<CheckInDay[]> {
  const days = daysBetween(db, group.id, from, to)
    .select(['photoKey', 'photo'])
    .select(sql<boolean | number>`${isShownTo(group.userId, group.role, 'scored.userId')}`.as('shown'))
    .where(isNotErased('scored.userId'));
  const rows = await (userId ? days.where('userId', '=', userId) : days).execute();
  return rows.map((row) => {
    if (!row.shown) return presentDay({ ...row, id: null, habits: '[]' });
    const { photoKey, photo } = row;
    return userId && photo ? { ...presentDay(row), photo: { photoKey, ...JSON.parse(photo) } } : presentDay(row);
  });
}

const asPage = (items: CheckInDay[]): Buffer => Buffer.from(JSON.stringify({ items, nextCursor: null }));

const boards = new GroupCache<Buffer>((json) => json.length);

export async function daysJson(ctx: Context, group: ReadGroup, query: DaysQuery): Promise<Buffer> {
  if (group.filtered || query.userId) return asPage(await daysAsHeSeesThem(ctx.db, group, query));
  const build = async (): Promise<Buffer> =>
    asPage((await everyonesDays(ctx.db, { ...query, groupId: group.id })).map(presentDay));
  return boards.read(ctx, group, build, query.from + query.to);
}

/** One man's count for each habit in use, and for each retired one that he did. A block hides them, as it does his posts. */
export async function countHabits(ctx: Context, reader: SignedInUser, man: MemberKey): Promise<HabitCount[]> {
  const { groupId, userId } = man;
  const group = await requireGroup(ctx.db, { groupId, userId: reader.id });
  const shown = await ctx.db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'userId')
    .select(['joinedAt', 'timezone'])
    .where((eb) => eb.and({ groupId, userId }))
    .where(isShownTo(reader.id, group.role, 'memberships.userId'))
    .where('ranked', '=', 1)
    .executeTakeFirst();
  if (!shown) return [];

  const lists = await scoredDays(ctx.db, groupId, group.startDate, lastDayOf(group))
    .where('userId', '=', userId)
    .select(({ fn }) => ['habits', fn.countAll<number>().as('days')])
    .groupBy('habits')
    .execute();
  const counts = new Map<string, number>();
  for (const { habits, days } of lists)
    for (const id of scoringHabitIds(habits)) counts.set(id, (counts.get(id) ?? 0) + days);

  const today = todayOf(ctx, reader);
  const joinedOn = dayIn(shown.timezone ?? reader.timezone, shown.joinedAt);
  const hisPart = { startDate: joinedOn > group.startDate ? joinedOn : group.startDate, endDate: group.endDate };
  return storedHabits(group)
    .map(scheduled)
    .filter(({ id, active }) => active || counts.has(id))
    .map((habit) => {
      const count = counts.get(habit.id) ?? 0;
      // A man whose calendar is ahead of the reader's may have done more than has been asked here.
      return { id: habit.id, name: habit.name, count, asked: Math.max(count, timesAsked(hisPart, habit, today)) };
    });
}
