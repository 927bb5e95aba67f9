import { ACTIVITY_PAGE_SIZE, MOST_UNREAD } from '@mens-social/core/activity/schemas';
import type { ActivityItem, ActivityPage, ActivityRead } from '@mens-social/core/activity/schemas';
import { ACTIVITY_KINDS } from '@mens-social/core/activity/kinds';
import { toInstant } from '@mens-social/core/wire';
import { sql } from 'kysely';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import { invalidCursor } from '../errors';
import { factsOf, itemsWithFacts, oldestKept, visibleItems } from './items';
import type { ItemWithFacts } from './items';

export type Position = { createdAt: number; id: string };
type ActivityOwner = { userId: string; oldest: number };

export function positionAt(cursor: string | undefined): Position {
  if (cursor === undefined) return { createdAt: Number.MAX_SAFE_INTEGER, id: '' };
  const [, createdAt, id] = /^(\d{1,15})\.(.+)$/.exec(cursor) ?? [];
  if (!id) throw invalidCursor();
  return { createdAt: Number(createdAt), id };
}

/** Cuts rows that were read one past a page down to that page, and answers the cursor of the next. */
export function cutPage(rows: Position[], size: number): string | null {
  const last = rows.splice(size).length > 0 ? rows.at(-1) : undefined;
  return last ? `${last.createdAt}.${last.id}` : null;
}

const itemsAfter = compileOnce((db, param: Param<ActivityOwner & Position>) =>
  itemsWithFacts(db, param('userId'))
    .select(['activity.id', 'activity.createdAt', 'unread'])
    .where('activity.createdAt', '>', param('oldest'))
    .where(sql<boolean>`("activity"."createdAt", "activity"."id") < (${param('createdAt')}, ${param('id')})`)
    .orderBy('activity.createdAt', 'desc')
    .orderBy('activity.id', 'desc')
    .limit(sql.lit(ACTIVITY_PAGE_SIZE + 1)),
);

const unreadItems = compileOnce((db, param: Param<ActivityOwner>) =>
  db
    .selectFrom(
      visibleItems(db, param('userId'))
        .select('unread')
        .where('unread', '=', sql.lit(1))
        .where('activity.createdAt', '>', param('oldest'))
        .limit(sql.lit(MOST_UNREAD))
        .as('items'),
    )
    .select(({ fn }) => fn.countAll<number>().as('unread')),
);

const unreadNoticeItems = compileOnce((db, param: Param<{ userId: string }>) =>
  visibleItems(db, param('userId'))
    .select(['activity.id', 'activity.groupId'])
    .where('unread', '=', sql.lit(1))
    .where('kind', '=', sql.lit('notice' as const)),
);

async function countUnread(ctx: Context, userId: string): Promise<number> {
  return (await unreadItems(ctx.db, { userId, oldest: oldestKept(ctx) }))[0]?.unread ?? 0;
}

function presentItem(row: ItemWithFacts & Position & { unread: number }): ActivityItem {
  const { titleParts, body = null } = ACTIVITY_KINDS[row.kind].words(factsOf(row));
  return {
    id: row.id,
    kind: row.kind,
    read: row.unread === 0,
    createdAt: toInstant(row.createdAt),
    title: titleParts.join(''),
    titleParts,
    body,
    actor: row.actorId ? { id: row.actorId, displayName: row.actorName ?? '', photoKey: row.actorPhotoKey } : null,
    count: row.count,
    groupId: row.groupId,
    groupName: row.groupName,
    checkInId: row.checkInId,
    commentId: row.commentId,
  };
}

export async function listActivity(ctx: Context, userId: string, cursor?: string): Promise<ActivityPage> {
  const [rows, unread, unreadNotices] = await Promise.all([
    itemsAfter(ctx.db, { userId, oldest: oldestKept(ctx), ...positionAt(cursor) }),
    countUnread(ctx, userId),
    unreadNoticeItems(ctx.db, { userId }),
  ]);
  const nextCursor = cutPage(rows, ACTIVITY_PAGE_SIZE);
  return { items: rows.map(presentItem), nextCursor, unread, unreadNotices };
}

/** Answers how many are still unread. */
export async function markRead(ctx: Context, userId: string, { ids, checkInId }: ActivityRead): Promise<number> {
  if (ids?.length !== 0)
    await ctx.write(async (trx) => {
      const unread = trx
        .updateTable('activity')
        .set({ unread: 0, readAt: ctx.now() })
        .where((eb) => eb.and({ userId, checkInId }))
        .where('unread', '=', sql.lit(1));
      const { numUpdatedRows } = await (ids ? unread.where('id', 'in', ids) : unread).executeTakeFirstOrThrow();
      if (numUpdatedRows > 0) trx.raiseVersion(userId, 'activity');
    });
  return countUnread(ctx, userId);
}
