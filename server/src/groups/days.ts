import type { CheckInDay, DaysQuery } from '@mens-social/core/groups/board';
import { sql } from 'kysely';
import { isShownTo } from '../access/blocks';
import { isNotErased } from '../access/erased';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Operand, Param } from '../db/compile-once';
import type { Db } from '../db/database';
import { GroupCache } from '../feed/cache';
import type { ReadGroup } from '../feed/reader';

const checkInsBetween = (db: Db, groupId: Operand<string>, from: Operand<string>, to: Operand<string>) =>
  db
    .selectFrom('checkIns')
    .select(['userId', 'date', 'points'])
    .where('groupId', '=', groupId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date');

const everyonesDays = compileOnce((db, param: Param<DaysQuery & { groupId: string }>) =>
  checkInsBetween(db, param('groupId'), param('from'), param('to')).select('id as checkInId'),
);

async function daysAsHeSeesThem(db: Db, group: ReadGroup, { from, to, userId }: DaysQuery): Promise<CheckInDay[]> {
  const shown = isShownTo(group.userId, group.role, 'checkIns.userId');
  const days = checkInsBetween(db, group.id, from, to)
    .select(sql<string | null>`case when ${shown} then "id" end`.as('checkInId'))
    .where(isNotErased('checkIns.userId'));
  if (!userId) return days.execute();

  const his = await days.select(['photoKey', 'photo']).where('userId', '=', userId).execute();
  return his.map(({ photoKey, photo, ...day }) =>
    photo && day.checkInId ? { ...day, photo: { photoKey, ...JSON.parse(photo) } } : day,
  );
}

const asPage = (items: CheckInDay[]): Buffer => Buffer.from(JSON.stringify({ items, nextCursor: null }));

const boards = new GroupCache<Buffer>((json) => json.length);

export async function daysJson(ctx: Context, group: ReadGroup, query: DaysQuery): Promise<Buffer> {
  if (group.filtered || query.userId) return asPage(await daysAsHeSeesThem(ctx.db, group, query));
  const build = async (): Promise<Buffer> => asPage(await everyonesDays(ctx.db, { ...query, groupId: group.id }));
  return boards.read(ctx, group, build, query.from + query.to);
}
