import { ACTIVITY_KINDS } from '@mens-social/core/activity/kinds';
import { NOTIFICATION_PAGE } from '@mens-social/core/activity/notifications';
import type { NotificationItem } from '@mens-social/core/activity/notifications';
import { toInstant } from '@mens-social/core/wire';
import type { Page } from '@mens-social/core/wire';
import { sql } from 'kysely';
import type { Context } from '../context';
import { compileOnce } from '../db/compile-once';
import type { Param } from '../db/compile-once';
import { factsOf, itemsWithFacts } from './items';
import type { ItemWithFacts } from './items';
import { cutPage, positionAt } from './list';
import type { Position } from './list';

const waitingAfter = compileOnce((db, param: Param<Position & { userId: string }>) =>
  itemsWithFacts(db, param('userId'))
    .innerJoin('announcements', (join) =>
      join.onRef('announcements.key', '=', 'activity.key').on('announcements.userId', '=', param('userId')),
    )
    // Said again, so that the search starts from the few that wait and not from all his items.
    .where('activity.key', 'in', db.selectFrom('announcements').select('key').where('userId', '=', param('userId')))
    .select(['announcements.id', 'announcements.createdAt'])
    .where(sql<boolean>`("announcements"."createdAt", "announcements"."id") < (${param('createdAt')}, ${param('id')})`)
    .orderBy('announcements.createdAt', 'desc')
    .orderBy('announcements.id', 'desc')
    .limit(sql.lit(NOTIFICATION_PAGE + 1)),
);

function presentNotification(row: ItemWithFacts & Position): NotificationItem {
  const { id, kind, groupId, checkInId } = row;
  const { words, notification } = ACTIVITY_KINDS[kind];
  const facts = factsOf(row);
  const { titleParts, body = facts.group } = words(facts);
  const text = notification?.(facts) ?? { title: titleParts.join(''), body };
  return { id, kind, ...text, groupId, checkInId, createdAt: toInstant(row.createdAt) };
}

export async function listNotifications(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<NotificationItem>> {
  const rows = await waitingAfter(ctx.db, { userId, ...positionAt(cursor) });
  const nextCursor = cutPage(rows, NOTIFICATION_PAGE);
  return { items: rows.map(presentNotification), nextCursor };
}

/** Returns the ids that this call took, so that of two phones that race only one shows each. */
export async function acknowledge(ctx: Context, userId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const taken = await ctx.write((trx) =>
    trx.deleteFrom('announcements').where('userId', '=', userId).where('id', 'in', ids).returning('id').execute(),
  );
  return taken.map(({ id }) => id);
}
