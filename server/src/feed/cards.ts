import { DELETED_USER } from '@mens-social/core/checkins/schemas';
import type { CheckIn, DoneHabit } from '@mens-social/core/checkins/schemas';
import type { Day } from '@mens-social/core/days';
import type { SharedCheckIn, ResponseCounts } from '@mens-social/core/groups/events';
import type { Role } from '@mens-social/core/groups/schemas';
import { toInstant } from '@mens-social/core/wire';
import { sql } from 'kysely';
import type { AliasedExpression, Expression, SelectQueryBuilder, SqlBool } from 'kysely';
import { isCommentShownTo, isShownTo } from '../access/blocks';
import { membership } from '../access/membership';
import { compileOnce } from '../db/compile-once';
import type { Operand, Param } from '../db/compile-once';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { CheckInRow, PrayerColumns } from '../db/tables/checkins';
import { notFound } from '../errors';

/** A check-in with what its card shows of the author, and of the responses if it has any. */
export interface CardRow extends CheckInRow {
  displayName: string;
  avatarKey: string | null;
  /** 1 if the reader has sharpened it. */
  sharpened?: number | null;
  /** The counts without those who are hidden from the viewer. */
  shownSharpens?: number | null;
  shownComments?: number | null;
  commentId?: string | null;
  commentText?: string | null;
  commenterId?: string | null;
  commenterName?: string | null;
  commenterAvatar?: string | null;
}

interface Viewer {
  userId: Operand<string>;
  role: Operand<Role>;
}

/** With `viewer`, only the check-ins and responses that are shown to him. Whether he is a member is not checked here. */
export function cards(db: Db, viewer?: Viewer): SelectQueryBuilder<Tables, 'checkIns', CardRow> {
  const shown = (column: string): Expression<SqlBool> =>
    viewer ? isShownTo(viewer.userId, viewer.role, column) : sql`true`;
  const sharpens = sql`"sharpens" where "checkInId" = "checkIns"."id" and ${shown('sharpens.userId')}`;
  const comments = sql`"comments" where "comments"."checkInId" = "checkIns"."id" and "comments"."deleted" = 0
    and ${viewer ? isCommentShownTo(viewer.userId, viewer.role) : sql`true`}`;
  const latestId = sql<string>`case when "commentCount" > 0 then
    (select "comments"."id" from ${comments} order by "comments"."position" desc limit 1) end`;
  const recount = (stored: string, rows: Expression<unknown>) =>
    sql<number | null>`case when ${sql.ref(stored)} > 0 then (select count(*) from ${rows}) end`;

  const rows = db
    .selectFrom('checkIns')
    .innerJoin('users', 'users.id', 'checkIns.userId')
    .leftJoin('comments as latest', (join) => join.on('latest.id', '=', latestId))
    .leftJoin('users as commenter', 'commenter.id', 'latest.userId')
    .selectAll('checkIns')
    .select([
      'users.displayName',
      'users.photoKey as avatarKey',
      'latest.id as commentId',
      'latest.text as commentText',
    ])
    .select(['commenter.id as commenterId', 'commenter.displayName as commenterName'])
    .select('commenter.photoKey as commenterAvatar')
    .$if(viewer !== undefined, (query) =>
      query.select([
        recount('sharpenCount', sharpens).as('shownSharpens'),
        recount('commentCount', comments).as('shownComments'),
      ]),
    )
    .where(shown('checkIns.userId'));
  return db.selectFrom(rows.as('checkIns')).selectAll('checkIns');
}

function latestComment(row: CardRow): CheckIn['latestComment'] {
  const { commentId, commentText, commenterId = null, commenterName, commenterAvatar = null } = row;
  if (!commentId || !commentText) return null;
  const author = { id: commenterId, displayName: commenterName ?? DELETED_USER, photoKey: commenterAvatar };
  return { id: commentId, author, text: commentText };
}

const presentCounts = (row: CardRow): ResponseCounts => ({
  sharpenCount: row.shownSharpens ?? row.sharpenCount,
  commentCount: row.shownComments ?? row.commentCount,
  latestComment: latestComment(row),
});

export const presentPrayer = ({
  prayerState: state,
  prayerAnswer: answer,
  prayerDate: date,
}: PrayerColumns): CheckIn['prayer'] => (state && date ? { state, answer, date } : null);

export function forEveryReader(row: CardRow): SharedCheckIn {
  const habits: DoneHabit[] = JSON.parse(row.habits);
  const createdAt = toInstant(row.createdAt);
  return {
    id: row.id,
    groupId: row.groupId,
    userId: row.userId,
    author: { id: row.userId, displayName: row.displayName, photoKey: row.avatarKey },
    date: row.date,
    habitIds: habits.map(({ id }) => id),
    habits,
    points: row.points,
    photoKey: row.photoKey,
    photo: row.photo === null ? null : JSON.parse(row.photo),
    note: row.note,
    askPrayer: row.askPrayer === 1,
    prayer: presentPrayer(row),
    sharpenCount: row.sharpenCount,
    commentCount: row.commentCount,
    late: row.late === 1,
    createdAt,
    updatedAt: row.updatedAt === row.createdAt ? createdAt : toInstant(row.updatedAt),
  };
}

export const presentCheckIn = (row: CardRow): CheckIn =>
  Object.assign(forEveryReader(row), presentCounts(row), { sharpened: row.sharpened === 1 });

/** The men who sharpened a check-in, with a space between them. */
export const sharpenerIdsOf = (table: string): AliasedExpression<string | null, 'sharpenerIds'> =>
  sql<string | null>`case when "sharpenCount" > 0 then
  (select string_agg("sharpens"."userId", ' ') from "sharpens" where "checkInId" = ${sql.id(table, 'id')})
end`.as('sharpenerIds');

const cardAsShown = compileOnce((db, param: Param<{ checkInId: string; userId: string; role: Role }>) =>
  cards(db, { userId: param('userId'), role: param('role') }).where('checkIns.id', '=', param('checkInId')),
);

/** The responses that this member, who is no admin, can see; without one, all of them. */
export async function countResponses(db: Db, checkInId: string, memberId?: string): Promise<ResponseCounts> {
  const [row] = await cardAsShown(db, { checkInId, userId: memberId ?? '', role: memberId ? 'member' : 'admin' });
  if (!row) throw notFound('That check-in');
  return presentCounts(row);
}

/** The check-ins that he may see, in whichever of his groups. */
export function cardsOfHisGroups(
  db: Db,
  userId: Operand<string>,
): SelectQueryBuilder<Tables, 'checkIns', CardRow & { role: Role }> {
  const role = membership(db, { userId, groupId: sql.ref('checkIns.groupId') })
    .select('role')
    .$asScalar();
  return cards(db, { userId, role }).select(role.as('role')).where(role, 'is not', null);
}

export const sharpenedBy = (userId: Operand<string>): AliasedExpression<number | null, 'sharpened'> =>
  sql<number | null>`(select 1 from "sharpens"
    where "checkInId" = "checkIns"."id" and "sharpens"."userId" = ${userId})`.as('sharpened');

const visibleCard = compileOnce((db, param: Param<{ checkInId: string; userId: string }>) =>
  cardsOfHisGroups(db, param('userId'))
    .innerJoin('groups', 'groups.id', 'checkIns.groupId')
    .select(['groups.name as groupName', 'startDate', 'endDate', 'groups.revision'])
    .select(sharpenedBy(param('userId')))
    .where('checkIns.id', '=', param('checkInId')),
);

export interface VisibleCheckIn extends CardRow {
  role: Role;
  groupName: string;
  startDate: Day;
  endDate: Day | null;
  revision: number;
}

export async function findVisibleCheckIn(
  db: Db,
  checkInId: string,
  userId: string,
): Promise<VisibleCheckIn | undefined> {
  return (await visibleCard(db, { checkInId, userId }))[0];
}

/** The access check for everything done to one check-in: he is active in its group, and no block hides it from him. */
export async function requireCheckIn(db: Db, checkInId: string, userId: string): Promise<VisibleCheckIn> {
  const row = await findVisibleCheckIn(db, checkInId, userId);
  if (!row) throw notFound('That check-in');
  return row;
}
