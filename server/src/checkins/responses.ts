import { findRole } from '../access/membership';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { CheckInRow } from '../db/tables/checkins';
import { notFound } from '../errors';
import { notify } from '../notifications/notify';
import type { Notice } from '../notifications/notify';

export type Counter = 'sharpenCount' | 'commentCount';

/** Returns the new count, and holds the check-in's lock from here on. */
export async function changeCount(trx: Trx, checkInId: string, counter: Counter, by: number): Promise<number> {
  const counts = await trx
    .updateTable('checkIns')
    .set(counter, (eb) => eb(counter, '+', by))
    .where('id', '=', checkInId)
    .returning(['sharpenCount', 'commentCount'])
    .executeTakeFirst();
  if (!counts) throw notFound('That check-in');
  return counts[counter];
}

/** Tells the author of a response to his check-in, unless it is his own or he is no longer in the group. */
export async function notifyAuthor(
  ctx: Context,
  trx: Trx,
  { id, groupId, userId }: CheckInRow,
  notice: Omit<Notice, 'userId'>,
): Promise<void> {
  if (userId !== notice.actorId && (await findRole(trx, { groupId, userId })))
    await notify(ctx, trx, { ...notice, userId, groupId, checkInId: id });
}
