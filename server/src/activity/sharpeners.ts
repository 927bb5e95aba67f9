import { blockedWith } from '../access/blocks';
import type { Db, Trx } from '../db/database';
import { SLICE } from '../db/slices';
import type { ActivityRow } from '../db/tables/notifications';

// The item of a check-in's sharpens names the latest two men. When one of them falls away, it is gathered afresh.

export const removeItem = (db: Db, { userId, key }: Pick<ActivityRow, 'userId' | 'key'>): Promise<unknown> =>
  db.deleteFrom('activity').where('userId', '=', userId).where('key', '=', key).execute();

/** Takes back a notification that still waits. One that he never got must not keep the next one from him. */
async function withdrawNotification(trx: Trx, { userId, key, checkInId }: ActivityRow, after: number): Promise<void> {
  const { numDeletedRows } = await trx
    .deleteFrom('announcements')
    .where((eb) => eb.and({ userId, key }).and('createdAt', '>', after))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return;
  await trx
    .deleteFrom('notificationLog')
    .where((eb) => eb.and({ userId, kind: 'sharpen' }).and('key', '=', checkInId))
    .execute();
}

async function gatherWithout(trx: Trx, item: ActivityRow, sharpenerId: string): Promise<void> {
  const { userId, key, checkInId, readAt } = item;
  trx.raiseVersion(userId, 'activity');
  const [latest, before] = await trx
    .selectFrom('sharpens')
    .select(['userId as actorId', 'createdAt'])
    .where('checkInId', '=', checkInId)
    .where('userId', '!=', sharpenerId)
    .where('userId', 'not in', blockedWith(userId))
    .orderBy('createdAt', 'desc')
    .limit(2)
    .execute();
  await withdrawNotification(trx, item, latest?.createdAt ?? 0);
  if (!latest) return void (await removeItem(trx, item));
  await trx
    .updateTable('activity')
    .set({ ...latest, otherId: before?.actorId ?? null, unread: Number(latest.createdAt > (readAt ?? 0)) })
    .where((eb) => eb.and({ userId, key }))
    .execute();
}

/** He took a sharpen back. */
export async function withdrawSharpen(trx: Trx, sharpenerId: string, checkInId: string): Promise<void> {
  const item = await trx
    .selectFrom('activity')
    .selectAll()
    .where((eb) => eb.and({ checkInId, kind: 'sharpen' }))
    .executeTakeFirst();
  if (item) await gatherWithout(trx, item, sharpenerId);
}

/** His sharpens no longer count: for one man after a block, or for all when his account goes. True if more remain. */
export async function withdrawSharpener(
  trx: Trx,
  sharpenerId: string,
  from: { userId?: string } = {},
): Promise<boolean> {
  const items = await trx
    .selectFrom('activity')
    .selectAll()
    .where((eb) => eb.and({ kind: 'sharpen', ...from }).and(eb.or({ actorId: sharpenerId, otherId: sharpenerId })))
    .limit(SLICE)
    .execute();
  for (const item of items) await gatherWithout(trx, item, sharpenerId);
  return items.length === SLICE;
}
