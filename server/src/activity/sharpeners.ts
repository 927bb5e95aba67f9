import { blockedWith } from '../access/blocks';
import type { Db, Trx } from '../db/database';
import { SLICE } from '../db/slices';
import type { ActivityRow } from '../db/tables/notifications';

// The item of a check-in's sharpens names the latest two men. When one of them falls away, it is gathered afresh.

type ItemKey = Pick<ActivityRow, 'userId' | 'key'>;

const latestSharpens = (db: Db, { userId, checkInId }: Pick<ActivityRow, 'userId' | 'checkInId'>) =>
  db
    .selectFrom('sharpens')
    .select(['userId', 'createdAt'])
    .where('checkInId', '=', checkInId)
    .where('userId', 'not in', blockedWith(userId))
    .orderBy('createdAt', 'desc')
    .limit(3)
    .execute();

const unannounce = (db: Db, { userId, key, after }: ItemKey & { after: number }) =>
  db
    .deleteFrom('announcements')
    .where('userId', '=', userId)
    .where('key', '=', key)
    .where('createdAt', '>', after)
    .returning('id')
    .execute();

const endPause = (db: Db, { userId, checkInId }: Pick<ActivityRow, 'userId' | 'checkInId'>) =>
  db
    .deleteFrom('notificationLog')
    .where('userId', '=', userId)
    .where('kind', '=', 'sharpen')
    .where('key', '=', checkInId)
    .execute();

export const removeItem = (db: Db, { userId, key }: ItemKey): Promise<unknown> =>
  db.deleteFrom('activity').where('userId', '=', userId).where('key', '=', key).execute();

const rewriteItem = (db: Db, { userId, key, actorId, otherId, unread, createdAt }: ActivityRow) =>
  db
    .updateTable('activity')
    .set({ actorId, otherId, unread, createdAt })
    .where('userId', '=', userId)
    .where('key', '=', key)
    .execute();

async function gatherWithout(trx: Trx, item: ActivityRow, sharpenerId: string): Promise<void> {
  trx.hintSync(item.userId);
  const [latest, before] = (await latestSharpens(trx, item)).filter(({ userId }) => userId !== sharpenerId);
  // A notification that he never got must not keep the next one from him.
  if ((await unannounce(trx, { ...item, after: latest?.createdAt ?? 0 })).length > 0) await endPause(trx, item);
  if (!latest) return void (await removeItem(trx, item));
  const { userId: actorId, createdAt } = latest;
  const unread = Number(createdAt > (item.readAt ?? 0));
  await rewriteItem(trx, { ...item, actorId, otherId: before?.userId ?? null, unread, createdAt });
}

const itemOfCheckIn = (db: Db, { checkInId }: { checkInId: string }) =>
  db.selectFrom('activity').selectAll().where('checkInId', '=', checkInId).where('kind', '=', 'sharpen').execute();

/** He took a sharpen back. */
export async function withdrawSharpen(trx: Trx, sharpenerId: string, checkInId: string): Promise<void> {
  for (const item of await itemOfCheckIn(trx, { checkInId })) await gatherWithout(trx, item, sharpenerId);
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
