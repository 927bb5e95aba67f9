import { ACTIVITY_KINDS } from '@mens-social/core/activity/kinds';
import type { ActivityKind } from '@mens-social/core/activity/kinds';
import type { Db } from '../db/database';

/**
 * Of the men who have just got one event's items, those with no notification waiting for that item. One that waits is
 * worded when it is fetched, so it already tells of the latest event.
 */
export async function withNoneWaiting(
  db: Db,
  kind: ActivityKind,
  items: { userId: string; key: string }[],
): Promise<string[]> {
  const userIds = items.map(({ userId }) => userId);
  const { gathers, pause } = ACTIVITY_KINDS[kind];
  // A kind with a pause has its own rule for how often he is told.
  if (!items[0] || !gathers || pause) return userIds;
  const rows = await db
    .selectFrom('announcements')
    .select('userId')
    .where('userId', 'in', userIds)
    .where('key', '=', items[0].key)
    .execute();
  const waiting = new Set(rows.map(({ userId }) => userId));
  return userIds.filter((userId) => !waiting.has(userId));
}
