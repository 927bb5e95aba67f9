import { ACTIVITY_DAYS } from '@mens-social/core/activity/schemas';
import type { ActivityFacts } from '@mens-social/core/activity/kinds';
import { DAY_MS } from '@mens-social/core/days';
import { inline } from '@mens-social/core/text';
import { sql } from 'kysely';
import type { Nullable, SelectQueryBuilder, SelectQueryBuilderWithLeftJoin } from 'kysely';
import { blockedWith } from '../access/blocks';
import { isNotErased } from '../access/erased';
import { membershipsOf } from '../access/membership';
import type { Context } from '../context';
import type { Operand } from '../db/compile-once';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { ActivityRow } from '../db/tables/notifications';

type WithCheckIn = { [Name in keyof Tables]: Name extends 'checkIns' ? Nullable<Tables[Name]> : Tables[Name] };

export type ItemWithFacts = Pick<
  ActivityRow,
  'kind' | 'actorId' | 'otherId' | 'groupId' | 'checkInId' | 'commentId' | 'detail'
> &
  Record<'actorName' | 'actorPhotoKey' | 'otherName' | 'groupName' | 'comment' | 'notice', string | null> & {
    askPrayer: number | null;
    count: number;
  };

export const oldestKept = (ctx: Context): number => ctx.now() - ACTIVITY_DAYS * DAY_MS;

const invitationsOf = (db: Db, userId: Operand<string>) =>
  db.selectFrom('invitations').select('invitations.groupId').where('invitations.userId', '=', userId);

/** How many other members joined on the day that a `member_joined` item gathers. */
const JOINED_THAT_DAY = sql`(select cast(count(*) as integer) from "memberships" m
  where m."groupId" = "activity"."groupId" and m."state" = 'active' and m."role" = 'member'
    and m."joinedAt" - cast("detail" as bigint) between 0 and ${sql.lit(DAY_MS - 1)})`;

/** His items whose source is still there and his to see. This holds even where nothing withdrew the others. */
export const visibleItems = (
  db: Db,
  userId: Operand<string>,
): SelectQueryBuilder<WithCheckIn, 'activity' | 'checkIns', object> =>
  db
    .selectFrom('activity')
    .leftJoin('checkIns', 'checkIns.id', 'activity.checkInId')
    .where('activity.userId', '=', userId)
    .where((eb) =>
      eb.and([
        eb('activity.groupId', 'is', null)
          .or('activity.groupId', 'in', membershipsOf(db, userId).select('groupId'))
          .or(eb('kind', '=', sql.lit('rematch' as const)).and('activity.groupId', 'in', invitationsOf(db, userId))),
        eb('activity.checkInId', 'is', null).or('checkIns.id', 'is not', null),
        eb('actorId', 'is', null).or(eb('actorId', 'not in', blockedWith(userId)).and(isNotErased('actorId'))),
        eb('kind', '!=', sql.lit('reply' as const)).or('otherId', 'not in', blockedWith(userId)),
        eb('kind', '!=', sql.lit('prayer' as const)).or('askPrayer', '=', sql.lit(1)),
        eb('kind', '!=', sql.lit('prayer_answered' as const)).or('prayerState', '=', sql.lit('answered' as const)),
      ]),
    );

/** The same, with what their sources say now. */
export const itemsWithFacts = (
  db: Db,
  userId: Operand<string>,
): SelectQueryBuilderWithLeftJoin<WithCheckIn, 'activity' | 'checkIns', ItemWithFacts, 'users as actor'> =>
  visibleItems(db, userId)
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .select([
      'kind',
      'actorId',
      'otherId',
      'activity.groupId',
      'activity.checkInId',
      'commentId',
      'detail',
      'askPrayer',
    ])
    .select(['actor.displayName as actorName', 'actor.photoKey as actorPhotoKey'])
    .select(({ selectFrom }) => [
      selectFrom('users').select('displayName').whereRef('users.id', '=', 'otherId').as('otherName'),
      selectFrom('groups').select('name').whereRef('groups.id', '=', 'activity.groupId').as('groupName'),
      selectFrom('comments').select('text').whereRef('comments.id', '=', 'commentId').as('comment'),
      selectFrom('notices')
        .select('text')
        .whereRef('notices.groupId', '=', 'activity.groupId')
        .where('kind', '=', sql.lit('notice' as const))
        .as('notice'),
      sql<number>`case when "kind" = 'member_joined' then ${JOINED_THAT_DAY}
        when "kind" != 'sharpen' then 1
        when not exists ${blockedWith(userId)} then "sharpenCount"
        else (select cast(count(*) as integer) from "sharpens"
          where "sharpens"."checkInId" = "checkIns"."id" and "sharpens"."userId" not in ${blockedWith(userId)})
      end`.as('count'),
    ]);

export const factsOf = (row: ItemWithFacts): ActivityFacts => ({
  actor: inline(row.actorName ?? ''),
  other: inline(row.otherName ?? ''),
  group: inline(row.groupName ?? ''),
  comment: row.comment ?? '',
  notice: row.notice ?? '',
  detail: inline(row.detail ?? ''),
  count: row.count,
  askPrayer: row.askPrayer === 1,
  actorIsOther: row.actorId === row.otherId,
});
