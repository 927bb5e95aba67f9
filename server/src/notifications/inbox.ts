import { DAY_MS } from '@mens-social/core/days';
import { INBOX_PAGE } from '@mens-social/core/notifications';
import type { InboxItem } from '@mens-social/core/notifications';
import { dated } from '@mens-social/core/wire';
import type { Page } from '@mens-social/core/wire';
import type { Context } from '../context';
import { newestFirst } from '../db/paging';

const KEPT_MS = 30 * DAY_MS;

export function listInbox(ctx: Context, userId: string, cursor?: string, size = INBOX_PAGE): Promise<Page<InboxItem>> {
  const waiting = ctx.db
    .selectFrom('notifications')
    .select(['id', 'kind', 'title', 'body', 'groupId', 'checkInId', 'createdAt'])
    .where('userId', '=', userId);
  return newestFirst(waiting, { cursor, size }, dated);
}

/** Returns the ids that this call took, so that of two phones that race only one shows each. */
export async function acknowledge(ctx: Context, userId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const taken = await ctx.write((trx) =>
    trx.deleteFrom('notifications').where('userId', '=', userId).where('id', 'in', ids).returning('id').execute(),
  );
  return taken.map(({ id }) => id);
}

export async function sweepInbox(ctx: Context): Promise<void> {
  const now = ctx.now();
  await ctx.write(async (trx) => {
    await trx
      .deleteFrom('notifications')
      .where('createdAt', '<', now - KEPT_MS)
      .execute();
    await trx.deleteFrom('notificationLog').where('repeatsAt', '<=', now).execute();
  });
}
