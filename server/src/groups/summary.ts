// What the list of groups shows of each group's members. The database works it out, so that no ranking is read whole.
import type { Day } from '@mens-social/core/days';
import { FACES } from '@mens-social/core/groups/presence';
import type { Score } from '@mens-social/core/groups/presence';
import { RANK_ORDER, rankMembers } from '@mens-social/core/groups/ranking';
import type { Standing } from '@mens-social/core/groups/ranking';
import { sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import { notFound } from '../errors';
import { GroupCache } from '../feed/cache';
import type { GroupAt } from '../feed/cache';
import { formerPlaces, memberPlaces, presentScore } from '../feed/standings';

type GroupOnDay = { id: string; today: Day };

const isAheadOfOwn = RANK_ORDER.reduceRight(
  (onTie, { field, highestFirst }) => {
    const [other, own] = [sql.id('other', field), sql.id('own', field)];
    return sql`${other} ${sql.raw(highestFirst ? '>' : '<')} ${own} or ${other} = ${own} and (${onTie})`;
  },
  sql`false`,
);

/** For a query in which `own` is his membership. */
export const membersAhead = sql<number>`(select count(*) from "memberships" as "other"
  where "other"."groupId" = "own"."groupId" and (${isAheadOfOwn}) and "other"."ranked" = 1)`;

const isPresent = (param: Param<GroupOnDay>): Expression<SqlBool> => sql`"lastCheckInDate" >= ${param('today')}`;

const countWhere = (condition: Expression<unknown>): RawBuilder<number> => sql`count(*) filter (where ${condition})`;

const countsOf = compileOnce((db, param: Param<GroupOnDay>) =>
  db
    .selectFrom('memberships')
    .where('groupId', '=', param('id'))
    .select([
      db.selectFrom('groups').select('revision').where('id', '=', param('id')).as('revision'),
      countWhere(sql`"state" = 'active'`).as('memberCount'),
      countWhere(sql`"state" = 'pending'`).as('requestCount'),
      countWhere(sql`${isPresent(param)} and "ranked" = 1`).as('presentCount'),
      sql<number>`(select count(*) from "suggestions" where "groupId" = ${param('id')} and "state" = 'open')`.as(
        'suggestionCount',
      ),
    ]),
);

/** The best member, the best few of those who are in, and the places of deleted accounts. */
const placesToShow = compileOnce((db, param: Param<GroupOnDay>) => {
  const ranked = RANK_ORDER.reduce(
    (query, { field, highestFirst }) => query.orderBy(field, highestFirst ? 'desc' : 'asc'),
    db.selectFrom('memberships').select('userId').where('groupId', '=', param('id')).where('ranked', '=', sql.lit(1)),
  );
  const faces = ranked.where(isPresent(param)).limit(sql.lit(FACES));
  const shown = db
    .selectFrom(faces.as('faces'))
    .select('userId')
    .union(sql<{ userId: string }>`select ${ranked.limit(sql.lit(1))}`);
  return memberPlaces(db, param('id'))
    .where('userId', 'in', shown)
    .unionAll(formerPlaces(db, param('id')));
});

/** The same for all members on one day. */
interface Summary {
  /** The revision that the counts are of, which is a later one if a write came in between. */
  revision: number | null;
  memberCount: number;
  requestCount: number;
  presentCount: number;
  suggestionCount: number;
  /** In the order of the ranking, of which only the first has his true rank. */
  shown: Standing[];
  former: Score[];
}

const summaries = new GroupCache<Summary>(({ shown }) => 600 * shown.length);

export function summaryOf(ctx: Context, group: GroupAt, today: Day): Summary | Promise<Summary> {
  async function build(): Promise<Summary> {
    const values = { id: group.id, today };
    const [[counts], places] = await Promise.all([countsOf(ctx.db, values), placesToShow(ctx.db, values)]);
    if (!counts) throw notFound('That group');
    const former = places.filter(({ displayName }) => displayName === null).map(presentScore);
    return { shown: rankMembers(places.map(presentScore)), former, ...counts };
  }
  return summaries.read(ctx, group, build, today);
}

/** His place in the whole ranking. `ahead` counts the members before him, and no deleted accounts. */
export function standingOf(own: Score, ahead: number, { former }: Summary): Standing {
  const amongFormer = rankMembers([own, ...former]).findIndex(({ userId }) => userId === own.userId);
  return { rank: ahead + amongFormer + 1, ...own };
}
