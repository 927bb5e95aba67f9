// A thread's replies are one item for each man, which shows the latest. If that reply goes, it shows the one before.
import { sql } from 'kysely';
import { blockedWith } from '../access/blocks';
import { isNotErased } from '../access/erased';
import type { Trx } from '../db/database';

/** For a row of `activity`: the newest comment that he can see, by another man, since his own first one. */
const latestReply = sql<string | null>`(select "reply"."id" from "comments" as "reply"
  where "reply"."checkInId" = "activity"."checkInId" and "reply"."deleted" = 0
    and "reply"."userId" != "activity"."userId"
    and "reply"."userId" not in ${blockedWith(sql.ref('activity.userId'))} and ${isNotErased('reply.userId')}
    and "reply"."position" > (select min("own"."position") from "comments" as "own"
      where "own"."checkInId" = "activity"."checkInId" and "own"."userId" = "activity"."userId")
  order by "reply"."position" desc limit 1)`;

const ofReply = <Value>(column: 'userId' | 'createdAt') =>
  sql<Value>`(select ${sql.id(column)} from "comments" where "comments"."id" = "activity"."commentId")`;

async function showLatestReply(trx: Trx, key: string, userIds: string[]): Promise<void> {
  const items = trx.updateTable('activity').where('key', '=', key).where('userId', 'in', userIds);
  await items.set({ commentId: latestReply }).execute();
  await trx
    .deleteFrom('activity')
    .where('key', '=', key)
    .where('userId', 'in', userIds)
    .where('commentId', 'is', null)
    .execute();
  const createdAt = ofReply<number>('createdAt');
  const unread = sql<number>`case when ${createdAt} > coalesce("readAt", 0) then 1 else 0 end`;
  await items.set({ actorId: ofReply<string>('userId'), createdAt, unread }).execute();
  // A notification that is newer than the item was for the reply that has gone.
  await trx
    .deleteFrom('announcements')
    .where('key', '=', key)
    .where('userId', 'in', userIds)
    .where('createdAt', '>', (eb) =>
      eb
        .selectFrom('activity')
        .select('activity.createdAt')
        .whereRef('activity.userId', '=', 'announcements.userId')
        .where('activity.key', '=', key),
    )
    .execute();
  for (const userId of userIds) trx.raiseVersion(userId, 'activity');
}

type Shown = Partial<Record<'userId' | 'actorId' | 'checkInId' | 'commentId', string>>;

/**
 * Call once a reply is deleted, or its writer blocked or erased, with the fields of the items that show it. With a
 * `limit` it takes only that many, and answers true if there may be more.
 */
export async function withdrawReplies(trx: Trx, shown: Shown, limit?: number): Promise<boolean> {
  const matching = trx
    .selectFrom('activity')
    .select(['userId', 'key'])
    .where((eb) => eb.and(shown))
    // Items from before replies gathered have other keys, and go with their comment.
    .where('key', 'like', 'reply:%');
  const items = await (limit ? matching.limit(limit) : matching).execute();
  for (const key of new Set(items.map((item) => item.key))) {
    const userIds = items.filter((item) => item.key === key).map(({ userId }) => userId);
    await showLatestReply(trx, key, userIds);
  }
  return items.length === limit;
}
