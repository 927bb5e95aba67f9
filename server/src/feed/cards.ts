import { FEED_PAGE_SIZE } from '@mens-social/core/checkins';
import type { CheckIn, DoneHabit, SharedCheckIn } from '@mens-social/core/checkins';
import type { Day } from '@mens-social/core/days';
import type { Role } from '@mens-social/core/groups';
import { toInstant } from '@mens-social/core/wire';
import type { Page } from '@mens-social/core/wire';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { isShownTo } from '../access/blocks';
import { asReader, requireRole } from '../access/membership';
import type { MemberKey } from '../access/membership';
import { compileOnce } from '../db/compile-once';
import type { Db } from '../db/database';
import type { CheckInRow } from '../db/tables/checkins';
import { invalidCursor, notFound } from '../errors';

/** A check-in with what its card shows of the author. */
export interface CardRow extends CheckInRow {
  displayName: string;
  avatarKey: string | null;
  /** 1 if the reader has sharpened it. */
  sharpened?: number | null;
}

const cards = (db: Db, readerId: string) =>
  db
    .selectFrom('checkIns')
    .innerJoin('users', 'users.id', 'checkIns.userId')
    .selectAll('checkIns')
    .select(['displayName', 'users.photoKey as avatarKey'])
    .select(
      sql<number | null>`case when "sharpenCount" > 0 then
        (select 1 from "sharpens" where "checkInId" = "checkIns"."id" and "sharpens"."userId" = ${readerId})
      end`.as('sharpened'),
    );

export function presentCheckIn(row: CardRow): CheckIn {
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
    sharpenCount: row.sharpenCount,
    commentCount: row.commentCount,
    sharpened: row.sharpened === 1,
    late: row.late === 1,
    createdAt,
    updatedAt: row.updatedAt === row.createdAt ? createdAt : toInstant(row.updatedAt),
  };
}

export function forEveryReader(checkIn: CheckIn): SharedCheckIn {
  const shared: SharedCheckIn & { sharpened?: boolean } = { ...checkIn };
  delete shared.sharpened;
  return shared;
}

type Position = Pick<CheckInRow, 'date' | 'createdAt' | 'id'>;
const TOP: Position = { date: '9999', createdAt: 0, id: '' };

/** Hides a value from PostgreSQL's planner, which then keeps one plan: planning a page costs more than reading it. */
const opaque = <Value extends string>(value: Value): RawBuilder<Value> => sql`(select ${value})`;

const feedAfter = compileOnce(
  (db, { groupId, userId, role, date, createdAt, id }: MemberKey & Position & { role: Role }) =>
    cards(db, userId)
      .where('groupId', '=', opaque(groupId))
      .where(sql<boolean>`("date", "checkIns"."createdAt", "checkIns"."id") < (${opaque(date)}, ${createdAt}, ${id})`)
      .where(isShownTo(userId, opaque(role), 'checkIns.userId'))
      .orderBy('date', 'desc')
      .orderBy('checkIns.createdAt', 'desc')
      .orderBy('checkIns.id', 'desc')
      .limit(sql.lit(FEED_PAGE_SIZE + 1)),
);

function readCursor(cursor: string): Position {
  const [, date, createdAt, id] = /^([\d-]{10})~(\d{1,15})~(.+)$/.exec(cursor) ?? [];
  if (!date || !id) throw invalidCursor();
  return { date, createdAt: Number(createdAt), id };
}

export async function readFeed(db: Db, { groupId, userId }: MemberKey, cursor?: string): Promise<Page<CheckIn>> {
  const role = await requireRole(db, groupId, userId);
  const rows = await feedAfter(db, { groupId, userId, role, ...(cursor ? readCursor(cursor) : TOP) });
  const last = rows.splice(FEED_PAGE_SIZE).length > 0 ? rows.at(-1) : undefined;
  return { items: rows.map(presentCheckIn), nextCursor: last ? `${last.date}~${last.createdAt}~${last.id}` : null };
}

const cardOfDay = compileOnce((db, { groupId, userId, date }: MemberKey & { date: Day }) =>
  cards(db, userId).where('checkIns.userId', '=', userId).where('groupId', '=', groupId).where('date', '=', date),
);

export async function findOwnCheckIn(db: Db, day: MemberKey & { date: Day }): Promise<CheckIn | null> {
  const [row] = await cardOfDay(db, day);
  return row ? presentCheckIn(row) : null;
}

const visibleCard = compileOnce((db, { checkInId, userId }: { checkInId: string; userId: string }) =>
  cards(db, userId)
    .innerJoin(asReader(db, userId), 'reader.groupId', 'checkIns.groupId')
    .innerJoin('groups', 'groups.id', 'checkIns.groupId')
    .select(['reader.role', 'groups.name as groupName', 'startDate', 'endDate'])
    .where('checkIns.id', '=', checkInId)
    .where((eb) => isShownTo(userId, eb.ref('reader.role'), 'checkIns.userId')),
);

export type VisibleCheckIn = CardRow & { role: Role; groupName: string; startDate: Day; endDate: Day | null };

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
